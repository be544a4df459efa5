import { parseFavoriteRow } from '@/data/annotations/annotation';
import type { Favorite, FavoriteRow } from '@/data/annotations/annotation';
import { getQuotations } from '@/data/scripture/verse-queries';
import type { SqlExecutor } from '@/lib/database/database';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import type { Script } from '@/lib/scripture/script';

export interface MemoryCard {
  favorite: Favorite;
  text: string;
}

export type ReviewState =
  | { status: 'due'; card: MemoryCard; dueCount: number }
  | { status: 'finished'; nextReview: CalendarDate }
  | { status: 'emptyDeck' | 'noFavorites' };

interface Databases {
  recordsDatabase: SqlExecutor;
  scriptureDatabase: SqlExecutor;
}

const canonicalOrder = 'book, chapter, verseStart, verseEnd';

async function selectCards(
  { recordsDatabase, scriptureDatabase }: Databases,
  script: Script,
  favoritesSql: string
): Promise<MemoryCard[]> {
  const rows = await recordsDatabase.getAll<FavoriteRow>(favoritesSql);
  const quotations = await getQuotations(scriptureDatabase, rows, script);
  return rows.map((row, index) => ({
    favorite: parseFavoriteRow(row),
    text: quotations[index] ?? '',
  }));
}

/** Returns a card for every favourite, whether or not its `memory` flag is set. */
export function getAllCards(databases: Databases, script: Script): Promise<MemoryCard[]> {
  return selectCards(databases, script, `SELECT * FROM favorites ORDER BY ${canonicalOrder}`);
}

export async function countDueCards(database: SqlExecutor, today: CalendarDate): Promise<number> {
  const row = await database.getFirst<{ dueCount: number }>(
    'SELECT count(*) AS dueCount FROM favorites WHERE memory AND nextReview <= ?',
    [today]
  );
  return row?.dueCount ?? 0;
}

/** The card that has been due the longest is reviewed first. */
export async function getReviewState(
  databases: Databases,
  script: Script,
  today: CalendarDate
): Promise<ReviewState> {
  const [card] = await selectCards(
    databases,
    script,
    `SELECT * FROM favorites ORDER BY memory DESC, nextReview, ${canonicalOrder} LIMIT 1`
  );
  if (!card) return { status: 'noFavorites' };

  const { memory, nextReview } = card.favorite;
  if (!memory) return { status: 'emptyDeck' };
  if (nextReview > today) return { status: 'finished', nextReview };
  return { status: 'due', card, dueCount: await countDueCards(databases.recordsDatabase, today) };
}
