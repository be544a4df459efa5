import { hasJournalText } from '@/data/journal/journal-entry';
import type { JournalEntry } from '@/data/journal/journal-entry';

import { getResolution } from './conflict';
import type { Conflict, MergeOptions, Resolutions } from './conflict';
import { combineOutcomes, createIdAssigner } from './outcome';
import type { MergeResult, Outcome } from './outcome';

/** Ignores paragraph order, because two devices join each other's text in opposite orders. */
function containsText(outer: JournalEntry, inner: JournalEntry): boolean {
  const innerText = inner.text.trim();
  return (
    innerText.length <= outer.text.length &&
    innerText.split('\n\n').every((paragraph) => outer.text.includes(paragraph.trim()))
  );
}

function joinTexts(local: JournalEntry, backup: JournalEntry): string {
  if (containsText(local, backup)) return local.text;
  return containsText(backup, local) ? backup.text : `${local.text}\n\n${backup.text}`;
}

function joinEntries(local: JournalEntry, backup: JournalEntry): JournalEntry {
  return {
    ...local,
    text: joinTexts(local, backup),
    favourite: local.favourite || backup.favourite,
    completedAt: local.completedAt ?? backup.completedAt,
    updatedAt: backup.updatedAt > local.updatedAt ? backup.updatedAt : local.updatedAt,
  };
}

/** Only the texts can conflict. Every resolution retains `favourite` and `completedAt`. */
function mergeEntry(
  local: JournalEntry,
  backup: JournalEntry,
  resolutions: Resolutions
): Outcome<JournalEntry> {
  const joined = joinEntries(local, backup);
  const fields = ['text', 'favourite', 'completedAt'] as const;
  if (fields.every((field) => joined[field] === local[field])) return { kind: 'identical' };
  if (joined.text === local.text || !hasJournalText(local)) {
    return { kind: 'new', writes: [joined] };
  }

  const conflict: Conflict = { type: 'journal', id: backup.id, local, backup };
  const entriesByResolution = { keepMine: local, takeBackup: backup, keepBoth: joined };
  const { text, updatedAt } = entriesByResolution[getResolution(conflict, resolutions)];
  return { kind: 'conflict', conflict, writes: [{ ...joined, text, updatedAt }] };
}

/** Matches by date, because two devices give one date different ids. */
export function mergeJournal(
  localEntries: readonly JournalEntry[],
  backupEntries: readonly JournalEntry[],
  { resolutions, createId }: MergeOptions
): MergeResult<JournalEntry> {
  const localByDate = new Map(localEntries.map((entry) => [entry.date, entry]));
  const assignId = createIdAssigner(localEntries, createId);

  return combineOutcomes(
    backupEntries.map((backup): Outcome<JournalEntry> => {
      const local = localByDate.get(backup.date);
      return local
        ? mergeEntry(local, backup, resolutions)
        : { kind: 'new', writes: [assignId(backup)] };
    })
  );
}
