import { getRangeKey } from '@/lib/scripture/reference-keys';
import { listVerseIds } from '@/lib/scripture/verse-id';

import { joinPlansWithDays } from './backup';
import type { BackupRecords } from './backup';
import { BackupError } from './backup-error';

const listsWithIds = [
  'journal',
  'highlights',
  'favorites',
  'notes',
  'plans',
  'prayers',
  'history',
] as const;

function checkUniqueKeys<Item>(
  listName: keyof BackupRecords,
  items: readonly Item[],
  getKeys: (item: Item) => (string | number)[]
): void {
  const seenKeys = new Set<string | number>();
  for (const [index, item] of items.entries()) {
    for (const key of getKeys(item)) {
      if (seenKeys.has(key)) {
        throw new BackupError({ kind: 'duplicate', path: `records.${listName}[${index}]` });
      }
      seenKeys.add(key);
    }
  }
}

/** Each day must belong to a plan, and each plan must have the indexes 0 to `days` − 1. */
function checkPlanDays(records: BackupRecords): void {
  const planIds = new Set(records.plans.map(({ id }) => id));
  const dayIndex = records.planDays.findIndex(({ planId }) => !planIds.has(planId));
  if (dayIndex >= 0) {
    throw new BackupError({ kind: 'invalidValue', path: `records.planDays[${dayIndex}].planId` });
  }

  const planIndex = joinPlansWithDays(records).findIndex(
    ({ plan, days }) => days.length !== plan.days || days.some((day, index) => day.index !== index)
  );
  if (planIndex >= 0) {
    throw new BackupError({ kind: 'invalidValue', path: `records.plans[${planIndex}].days` });
  }
}

/** Throws a `BackupError` if records that are each valid contradict one another. */
export function checkConsistency(records: BackupRecords): void {
  for (const listName of listsWithIds) {
    checkUniqueKeys<{ id: string }>(listName, records[listName], ({ id }) => [id]);
  }
  checkUniqueKeys('journal', records.journal, ({ date }) => [date]);
  checkUniqueKeys('favorites', records.favorites, (favorite) => [getRangeKey(favorite)]);
  checkUniqueKeys('highlights', records.highlights, listVerseIds);
  checkUniqueKeys('planDays', records.planDays, (day) => [`${day.planId} ${day.scheduledDate}`]);
  checkPlanDays(records);
}
