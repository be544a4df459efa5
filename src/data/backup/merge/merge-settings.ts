import { preferenceKeys } from '@/data/backup/backup';
import type { BackupSettings, PreferenceKey } from '@/data/backup/backup';
import { defaultReadingState } from '@/data/reading/reading-state';
import { getVerseId } from '@/lib/scripture/verse-id';

import { getResolution } from './conflict';
import type { Conflict, MergeOptions } from './conflict';
import { combineOutcomes } from './outcome';
import type { MergeResult, Outcome } from './outcome';

export function getPreferenceValue(
  settings: BackupSettings,
  key: PreferenceKey
): string | number | null {
  return (key === 'userStatus' ? settings.userStatus?.value : settings[key]) ?? null;
}

/** Opening the reader stores the default position, so that value counts as never changed. */
function mergePosition(
  local: BackupSettings,
  { lastPosition }: BackupSettings
): Outcome<BackupSettings>[] {
  if (!lastPosition) return [];

  const defaultVerseId = getVerseId(defaultReadingState.lastPosition);
  const localVerseId = local.lastPosition ? getVerseId(local.lastPosition) : defaultVerseId;
  if (localVerseId === getVerseId(lastPosition)) return [{ kind: 'identical' }];
  return localVerseId === defaultVerseId ? [{ kind: 'new', writes: [{ lastPosition }] }] : [];
}

/** Each write holds one setting. A setting that is null in the backup is not imported. */
export function mergeSettings(
  local: BackupSettings,
  backup: BackupSettings,
  { resolutions }: MergeOptions
): MergeResult<BackupSettings> {
  const mergePreference = (key: PreferenceKey): Outcome<BackupSettings> => {
    const writes = [{ [key]: backup[key] }];
    if (local[key] === undefined) return { kind: 'new', writes };
    if (getPreferenceValue(local, key) === getPreferenceValue(backup, key)) {
      return { kind: 'identical' };
    }

    const conflict: Conflict = { type: 'settings', id: key, local, backup };
    const isReplaced = getResolution(conflict, resolutions) === 'takeBackup';
    return { kind: 'conflict', conflict, writes: isReplaced ? writes : [] };
  };

  const keys = preferenceKeys.filter((key) => getPreferenceValue(backup, key) !== null);
  return combineOutcomes([...keys.map(mergePreference), ...mergePosition(local, backup)]);
}
