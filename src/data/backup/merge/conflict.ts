import type { Favorite, Highlight, Note } from '@/data/annotations/annotation';
import type { BackupSettings } from '@/data/backup/backup';
import type { JournalEntry } from '@/data/journal/journal-entry';
import type { PlanWithDays } from '@/data/plans/plan';
import type { PrayerItem } from '@/data/prayers/prayer-item';

export type Resolution = 'keepMine' | 'takeBackup' | 'keepBoth';

/** The settings that the user chooses, as opposed to those that ordinary use changes. */
export type PreferenceKey = Exclude<keyof BackupSettings, 'lastOpenedAt' | 'lastPosition'>;

interface ConflictOf<Type, Version> {
  type: Type;
  /** The id of the backup's record, or the key of the setting. */
  id: string;
  local: Version;
  backup: Version;
}

export type Conflict =
  | ConflictOf<'journal', JournalEntry>
  | ConflictOf<'notes', Note>
  | ConflictOf<'highlights', Highlight[]>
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

/** The default is `keepBoth`, which becomes `keepMine` where it is not offered. */
export function getResolution(conflict: Conflict, resolutions: Resolutions): Resolution {
  const resolution = resolutions.get(getConflictKey(conflict)) ?? 'keepBoth';
  return getOfferedResolutions(conflict).includes(resolution) ? resolution : 'keepMine';
}
