import type { Favorite, Highlight, Note } from '@/data/annotations/annotation';
import type { BackupSettings, PreferenceKey } from '@/data/backup/backup';
import type { JournalEntry } from '@/data/journal/journal-entry';
import type { PlanWithDays } from '@/data/plans/plan';
import type { PrayerItem } from '@/data/prayers/prayer-item';
import type { VerseRange } from '@/lib/scripture/reference';

export type Resolution = 'keepMine' | 'takeBackup' | 'keepBoth';

interface ConflictOf<Type, Version> {
  type: Type;
  /** The id of the backup's record, or the key of the setting. */
  id: string;
  local: Version;
  backup: Version;
}

/** Its versions contain only the verses of `range` whose colours differ. */
type HighlightConflict = ConflictOf<'highlights', Highlight[]> & { range: VerseRange };

export type Conflict =
  | ConflictOf<'journal', JournalEntry>
  | ConflictOf<'notes', Note>
  | HighlightConflict
  | ConflictOf<'favorites', Favorite>
  | ConflictOf<'plans', PlanWithDays>
  | ConflictOf<'prayers', PrayerItem>
  | (ConflictOf<'settings', BackupSettings> & { id: PreferenceKey });

/** The user's choices by `getConflictKey`. */
export type Resolutions = ReadonlyMap<string, Resolution>;

export interface MergeOptions {
  resolutions: Resolutions;
  createId: () => string;
}

export interface MergeReport {
  newCount: number;
  identicalCount: number;
  conflicts: Conflict[];
}

export function getConflictKey({ type, id }: Conflict): string {
  return `${type} ${id}`;
}

export function getOfferedResolutions({ type }: Conflict): Resolution[] {
  const canBothExist = ['journal', 'notes', 'plans', 'prayers'].includes(type);
  return canBothExist ? ['keepMine', 'takeBackup', 'keepBoth'] : ['keepMine', 'takeBackup'];
}

export function getResolution(conflict: Conflict, resolutions: Resolutions): Resolution {
  const canKeepBoth = getOfferedResolutions(conflict).includes('keepBoth');
  return resolutions.get(getConflictKey(conflict)) ?? (canKeepBoth ? 'keepBoth' : 'keepMine');
}
