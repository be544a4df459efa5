import type { SqlExecutor } from '@/lib/database/database';
import { upsertRecords } from '@/lib/database/records-database';

import { maxHistoryItems } from './history-item';
import type { HistoryItem } from './history-item';

const newestFirst = 'ORDER BY openedAt DESC, rowid DESC';

export function getHistory(database: SqlExecutor): Promise<HistoryItem[]> {
  return database.getAll<HistoryItem>(`SELECT * FROM history ${newestFirst}`);
}

/** Deletes all but the newest `maxHistoryItems` items. */
function trimHistory(database: SqlExecutor): Promise<void> {
  return database.run(
    `DELETE FROM history WHERE id NOT IN (SELECT id FROM history ${newestFirst} LIMIT ?)`,
    [maxHistoryItems]
  );
}

/** `item` replaces any earlier item for its chapter, so that paging back and forth evicts none. */
export async function addHistoryItem(database: SqlExecutor, item: HistoryItem): Promise<void> {
  const { book, chapter } = item;
  await database.run('DELETE FROM history WHERE book = ? AND chapter = ?', [book, chapter]);
  await upsertRecords(database, 'history', [item]);
  await trimHistory(database);
}

export function clearHistory(database: SqlExecutor): Promise<void> {
  return database.run('DELETE FROM history');
}
