import type { Conflict, MergeReport } from './conflict';

/** How one item of the backup compares with the device, and the records to write for it. */
export type Outcome<Item> =
  | { kind: 'identical' }
  | { kind: 'new'; writes: Item[] }
  | { kind: 'conflict'; conflict: Conflict; writes: Item[] };

export interface MergeResult<Item> extends MergeReport {
  writes: Item[];
}

export function combineOutcomes<Item>(outcomes: readonly Outcome<Item>[]): MergeResult<Item> {
  return {
    newCount: outcomes.filter(({ kind }) => kind === 'new').length,
    identicalCount: outcomes.filter(({ kind }) => kind === 'identical').length,
    conflicts: outcomes.flatMap((outcome) =>
      outcome.kind === 'conflict' ? [outcome.conflict] : []
    ),
    writes: outcomes.flatMap((outcome) => (outcome.kind === 'identical' ? [] : outcome.writes)),
  };
}

/** Returns a function that replaces a record's id if writing it would overwrite a local record. */
export function createIdAssigner<Item extends { id: string }>(
  localItems: readonly Item[],
  createId: () => string
): (item: Item) => Item {
  const localIds = new Set(localItems.map(({ id }) => id));
  return (item) => (localIds.has(item.id) ? { ...item, id: createId() } : item);
}
