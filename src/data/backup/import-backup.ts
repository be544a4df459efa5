import { deleteAnnotations } from '@/data/annotations/annotation-queries';
import { clearHistory } from '@/data/history/history-queries';
import { writePlanWithDays } from '@/data/plans/plan-write-queries';
import { saveStoredValues } from '@/data/settings/settings-queries';
import { userRecordTables } from '@/data/storage/storage-queries';
import type { Database, SqlExecutor } from '@/lib/database/database';
import { upsertRecords } from '@/lib/database/records-database';

import type { Backup, BackupRecords } from './backup';
import { getAllRecords } from './backup-queries';
import type { MergeOptions, MergeReport } from './merge/conflict';
import { mergeRecords } from './merge/merge-records';
import type { MergedRecords, RecordType } from './merge/merge-records';

export type ImportPreview = Record<RecordType, MergeReport>;

export interface ImportResult {
  /** True if the import wrote a reminder time, which requires notification permission. */
  hasReminders: boolean;
}

const upsertedTables = [
  'journal',
  'notes',
  'highlights',
  'favorites',
  'prayers',
  'history',
] as const;

export async function previewImport(
  database: Database,
  backup: BackupRecords,
  createId: () => string
): Promise<ImportPreview> {
  const local = await database.runTransaction(getAllRecords);
  return mergeRecords(local, backup, { resolutions: new Map(), createId });
}

async function writeMergedRecords(transaction: SqlExecutor, merged: MergedRecords): Promise<void> {
  await deleteAnnotations(transaction, 'highlights', merged.highlights.deletions);
  await clearHistory(transaction);
  for (const table of upsertedTables) await upsertRecords(transaction, table, merged[table].writes);
  for (const plan of merged.plans.writes) await writePlanWithDays(transaction, plan);
  for (const setting of merged.settings.writes) await saveStoredValues(transaction, setting);
}

function hasReminderTimes({ plans, settings }: MergedRecords): boolean {
  return (
    settings.writes.some(({ dailyReminderTime }) => dailyReminderTime) ||
    plans.writes.some(({ plan }) => plan.status === 'active' && plan.reminderTime)
  );
}

/** Repeats the merge inside the transaction, so that it includes any write since the preview. */
export function applyImport(
  database: Database,
  { records, exportedAt }: Pick<Backup, 'records' | 'exportedAt'>,
  options: MergeOptions
): Promise<ImportResult> {
  return database.runTransaction(async (transaction) => {
    const local = await getAllRecords(transaction);
    const merged = mergeRecords(local, records, options);
    await writeMergedRecords(transaction, merged);

    // If the device had no records, the file is an export of all that it now has.
    if (userRecordTables.every((table) => local[table].length === 0)) {
      await saveStoredValues(transaction, { lastExportedAt: exportedAt });
    }
    return { hasReminders: hasReminderTimes(merged) };
  });
}
