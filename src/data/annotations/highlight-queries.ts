import type { SqlExecutor } from '@/lib/database/database';
import { upsertRecords } from '@/lib/database/records-database';
import { containsRange } from '@/lib/scripture/range-rules';
import type { VerseRange } from '@/lib/scripture/reference';

import type { Highlight } from './annotation';
import { deleteAnnotations, getOverlappingRows } from './annotation-queries';
import { splitHighlight } from './highlight-rules';

export async function clearHighlights(
  transaction: SqlExecutor,
  range: VerseRange,
  createId: () => string
): Promise<void> {
  const highlights = await getOverlappingRows(transaction, 'highlights', range);
  const remainders = highlights.flatMap((highlight) => splitHighlight(highlight, range, createId));
  await deleteAnnotations(transaction, 'highlights', highlights);
  await upsertRecords(transaction, 'highlights', remainders);
}

/**
 * Replaces the highlights that `highlight` covers and splits those that it overlaps. Inside a
 * highlight of the same colour it changes nothing.
 */
export async function saveHighlight(
  transaction: SqlExecutor,
  highlight: Highlight,
  createId: () => string
): Promise<void> {
  const [existing] = await getOverlappingRows(transaction, 'highlights', highlight);
  if (existing?.color === highlight.color && containsRange(existing, highlight)) return;

  if (existing) await clearHighlights(transaction, highlight, createId);
  await upsertRecords(transaction, 'highlights', [highlight]);
}
