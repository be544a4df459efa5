import { backupSettingsSchema } from '@/data/backup/backup';
import type { BackupSettings } from '@/data/backup/backup';

import { getResolution } from './conflict';
import type { Conflict, MergeOptions, PreferenceKey } from './conflict';
import { combineOutcomes } from './outcome';
import type { MergeResult, Outcome } from './outcome';

export function getPreferenceValue(
  settings: BackupSettings,
  key: PreferenceKey
): string | number | null {
  return (key === 'userStatus' ? settings.userStatus?.value : settings[key]) ?? null;
}

/** Each write holds one setting. A setting that is null in the backup is not imported. */
export function mergeSettings(
  local: BackupSettings,
  backup: BackupSettings,
  { resolutions }: MergeOptions
): MergeResult<BackupSettings> {
  const mergeSetting = (key: keyof BackupSettings): Outcome<BackupSettings> => {
    const writes = [{ [key]: backup[key] }];
    if (local[key] === undefined) return { kind: 'new', writes };
    if (key === 'lastOpenedAt' || key === 'lastPosition') return { kind: 'identical' };
    if (getPreferenceValue(local, key) === getPreferenceValue(backup, key))
      return { kind: 'identical' };

    const conflict: Conflict = { type: 'settings', id: key, local, backup };
    const isReplaced = getResolution(conflict, resolutions) === 'takeBackup';
    return { kind: 'conflict', conflict, writes: isReplaced ? writes : [] };
  };

  const keys = backupSettingsSchema.keyof().options.filter((key) => (backup[key] ?? null) !== null);
  return combineOutcomes(keys.map(mergeSetting));
}
