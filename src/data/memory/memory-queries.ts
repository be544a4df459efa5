import { parseFavoriteRow } from '@/data/annotations/annotation';
import type { Favorite, FavoriteRow } from '@/data/annotations/annotation';
import type { SqlExecutor } from '@/lib/database/database';
import type { CalendarDate } from '@/lib/dates/calendar-date';

import type { ReviewSchedule } from './memory-rules';

/** Returns every favourite in canonical order, whether or not it is in the deck. */
export async function getFavorites(database: SqlExecutor): Promise<Favorite[]> {
  const rows = await database.getAll<FavoriteRow>(
    'SELECT * FROM favorites ORDER BY book, chapter, verseStart, verseEnd'
  );
  return rows.map(parseFavoriteRow);
}

export async function countDueCards(database: SqlExecutor, today: CalendarDate): Promise<number> {
  const row = await database.getFirst<{ dueCount: number }>(
    'SELECT count(*) AS dueCount FROM favorites WHERE memory = 1 AND nextReview <= ?',
    [today]
  );
  return row?.dueCount ?? 0;
}

export function saveReviewSchedule(
  database: SqlExecutor,
  { id, memoryBox, nextReview }: ReviewSchedule & { id: string }
): Promise<void> {
  return database.run('UPDATE favorites SET memoryBox = ?, nextReview = ? WHERE id = ?', [
    memoryBox,
    nextReview,
    id,
  ]);
}
