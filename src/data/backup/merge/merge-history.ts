import { maxHistoryItems } from '@/data/history/history-item';
import type { HistoryItem } from '@/data/history/history-item';
import { groupItems } from '@/lib/group-items';
import { getChapterKey } from '@/lib/scripture/reference-keys';

import type { MergeOptions } from './conflict';
import { createIdAssigner } from './outcome';
import type { MergeResult } from './outcome';

/**
 * Retains each chapter's latest item. `writes` is the whole resulting history, and a backup item
 * that is superseded or trimmed counts as identical, because it changes nothing.
 */
export function mergeHistory(
  localItems: readonly HistoryItem[],
  backupItems: readonly HistoryItem[],
  { createId }: MergeOptions
): MergeResult<HistoryItem> {
  const assignId = createIdAssigner(localItems, createId);
  const localItemSet = new Set(localItems);
  // The sort is stable, so a local item precedes a backup item that has the same time.
  const newestFirst = [...localItems, ...backupItems.map(assignId)].sort(
    (first, second) => Date.parse(second.openedAt) - Date.parse(first.openedAt)
  );
  const writes = [...groupItems(newestFirst, getChapterKey).values()]
    .flatMap((chapterItems) => chapterItems.slice(0, 1))
    .slice(0, maxHistoryItems);

  const newCount = writes.filter((item) => !localItemSet.has(item)).length;
  return { newCount, identicalCount: backupItems.length - newCount, conflicts: [], writes };
}
