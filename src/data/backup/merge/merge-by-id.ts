import type { Note } from '@/data/annotations/annotation';
import type { PlanWithDays } from '@/data/plans/plan';
import type { PrayerItem } from '@/data/prayers/prayer-item';
import { getRangeKey } from '@/lib/scripture/reference-keys';

import { getResolution } from './conflict';
import type { Conflict, MergeOptions } from './conflict';
import { combineOutcomes } from './outcome';
import type { MergeResult, Outcome } from './outcome';

interface IdentityRules<Item> {
  getId: (item: Item) => string;
  /** The values that make two items identical. They exclude the id and `updatedAt`. */
  getContent: (item: Item) => unknown[];
  copyWithId: (item: Item, id: string) => Item;
  createConflict: (versions: { id: string; local: Item; backup: Item }) => Conflict;
}

export const noteRules: IdentityRules<Note> = {
  getId: ({ id }) => id,
  getContent: (note) => [getRangeKey(note), note.text],
  copyWithId: (note, id) => ({ ...note, id }),
  createConflict: (versions) => ({ type: 'notes', ...versions }),
};

export const prayerRules: IdentityRules<PrayerItem> = {
  getId: ({ id }) => id,
  getContent: (item) => [item.title, item.detail, item.status, item.createdAt, item.answeredAt],
  copyWithId: (item, id) => ({ ...item, id }),
  createConflict: (versions) => ({ type: 'prayers', ...versions }),
};

export const planRules: IdentityRules<PlanWithDays> = {
  getId: ({ plan }) => plan.id,
  getContent: ({ plan, days }) => [
    [plan.name, plan.startDate, plan.reminderTime, plan.status],
    days.map((day) => [day.scheduledDate, day.passages.map(getRangeKey), day.readFlags]),
  ],
  copyWithId: ({ plan, days }, id) => ({
    plan: { ...plan, id },
    days: days.map((day) => ({ ...day, planId: id })),
  }),
  createConflict: (versions) => ({ type: 'plans', ...versions }),
};

/** Merges a record type of which two versions can exist side by side. */
export function mergeById<Item>(
  localItems: readonly Item[],
  backupItems: readonly Item[],
  rules: IdentityRules<Item>,
  { resolutions, createId }: MergeOptions
): MergeResult<Item> {
  const getContentKey = (item: Item): string => JSON.stringify(rules.getContent(item));
  const localById = new Map(localItems.map((item) => [rules.getId(item), item]));
  const localContents = new Set(localItems.map(getContentKey));
  const backupContents = new Set(backupItems.map(getContentKey));

  const mergeItem = (backup: Item): Outcome<Item> => {
    if (localContents.has(getContentKey(backup))) return { kind: 'identical' };

    const id = rules.getId(backup);
    const local = localById.get(id);
    if (!local) return { kind: 'new', writes: [backup] };

    const conflict = rules.createConflict({ id, local, backup });
    // If the backup also holds the local content under another id, that item counts as identical,
    // so the content must survive being replaced.
    const isLocalInBackup = backupContents.has(getContentKey(local));
    const writesByResolution = {
      keepMine: [],
      takeBackup: isLocalInBackup ? [backup, rules.copyWithId(local, createId())] : [backup],
      keepBoth: [rules.copyWithId(backup, createId())],
    };
    return {
      kind: 'conflict',
      conflict,
      writes: writesByResolution[getResolution(conflict, resolutions)],
    };
  };

  return combineOutcomes(backupItems.map(mergeItem));
}
