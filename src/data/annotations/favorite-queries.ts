import type { SqlExecutor } from '@/lib/database/database';
import { upsertRecords } from '@/lib/database/records-database';
import { isSameRange } from '@/lib/scripture/range-rules';
import type { VerseRange } from '@/lib/scripture/reference';

import { parseFavoriteRow } from './annotation';
import type { Favorite } from './annotation';
import { deleteAnnotations, getOverlappingRows } from './annotation-queries';

/** Returns the deleted favourite, or null if none has exactly `range`. */
export async function deleteFavorite(
  transaction: SqlExecutor,
  range: VerseRange
): Promise<Favorite | null> {
  const rows = await getOverlappingRows(transaction, 'favorites', range);
  const row = rows.find((candidate) => isSameRange(candidate, range));
  if (!row) return null;

  await deleteAnnotations(transaction, 'favorites', [row]);
  return parseFavoriteRow(row);
}

/** Replaces any favourite that has the same range. */
export async function saveFavorite(transaction: SqlExecutor, favorite: Favorite): Promise<void> {
  await deleteFavorite(transaction, favorite);
  await upsertRecords(transaction, 'favorites', [favorite]);
}
