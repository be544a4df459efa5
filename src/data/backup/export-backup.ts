import type { Database } from '@/lib/database/database';
import type { Timestamp } from '@/lib/dates/timestamp';

import { backupFormat, backupVersion } from './backup';
import type { Backup } from './backup';
import { getAllRecords } from './backup-queries';
import { checkBackupSize, parseBackup, replacementCharacter } from './parse-backup';

/** Returns the text of a backup file. Throws a `BackupError` if import would refuse that text. */
export async function exportBackup(database: Database, exportedAt: Timestamp): Promise<string> {
  const records = await database.runTransaction(getAllRecords);
  const settings = { dailyReminderTime: null, lastOpenedAt: null, ...records.settings };
  const backup: Backup = {
    format: backupFormat,
    version: backupVersion,
    exportedAt,
    records: { ...records, settings },
  };

  const text = JSON.stringify(backup).replaceAll(replacementCharacter, '\\ufffd');
  checkBackupSize(new TextEncoder().encode(text).length);
  parseBackup(text);
  return text;
}
