import type { SqlExecutor } from '@/lib/database/database';
import { upsertRecords } from '@/lib/database/records-database';

import { hasPrayerText } from './prayer-item';
import type { PrayerItem, PrayerProgress, PrayerText } from './prayer-item';

/** Returns all items, most recently answered or created first. */
export function getPrayers(database: SqlExecutor): Promise<PrayerItem[]> {
  return database.getAll('SELECT * FROM prayers ORDER BY coalesce(answeredAt, createdAt) DESC, id');
}

export async function countActivePrayers(database: SqlExecutor): Promise<number> {
  const row = await database.getFirst<{ prayerCount: number }>(
    `SELECT count(*) AS prayerCount FROM prayers WHERE status = 'praying'`
  );
  return row?.prayerCount ?? 0;
}

export function savePrayer(database: SqlExecutor, prayer: PrayerItem): Promise<void> {
  return upsertRecords(database, 'prayers', [prayer]);
}

export function deletePrayer(database: SqlExecutor, id: string): Promise<void> {
  return database.run('DELETE FROM prayers WHERE id = ?', [id]);
}

/**
 * Applies `changes` to the stored item, or to `fallback` if no item has its id. Changes that would
 * leave the item without text are ignored.
 */
export async function savePrayerText(
  database: SqlExecutor,
  fallback: PrayerItem,
  changes: Partial<PrayerText>
): Promise<void> {
  const storedPrayer = await database.getFirst<PrayerItem>('SELECT * FROM prayers WHERE id = ?', [
    fallback.id,
  ]);
  const prayer = { ...fallback, ...storedPrayer, ...changes };
  if (hasPrayerText(prayer)) await savePrayer(database, prayer);
}

export function savePrayerProgress(
  database: SqlExecutor,
  { id, status, answeredAt }: PrayerProgress
): Promise<void> {
  return database.run('UPDATE prayers SET status = ?, answeredAt = ? WHERE id = ?', [
    status,
    answeredAt,
    id,
  ]);
}
