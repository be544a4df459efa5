import { deleteAnnotations } from '@/data/annotations/annotation-queries';
import { clearHistory } from '@/data/history/history-queries';
import { writePlanWithDays } from '@/data/plans/plan-mutations';
import { saveStoredValues } from '@/data/settings/stored-values';
import type { Database } from '@/lib/database/database';
import { upsertRecords } from '@/lib/database/records-database';

import type { BackupRecords } from './backup';
import { getAllRecords } from './backup-queries';
import type { MergeOptions, MergeReport } from './merge/conflict';
import { mergeRecords } from './merge/merge-records';
import type { RecordType } from './merge/merge-records';

export type ImportPreview = Record<RecordType, MergeReport>;

export async function previewImport(
  database: Database,
  backup: BackupRecords,
  createId: () => string
): Promise<ImportPreview> {
  const local = await database.runTransaction(getAllRecords);
  return mergeRecords(local, backup, { resolutions: new Map(), createId });
}

/** Repeats the merge inside the transaction, so that it includes any write since the preview. */
export function applyImport(
  database: Database,
  backup: BackupRecords,
  options: MergeOptions
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const merged = mergeRecords(await getAllRecords(transaction), backup, options);

    await deleteAnnotations(transaction, 'highlights', merged.highlights.deletions);
    await clearHistory(transaction);
    for (const table of [
      'journal',
      'notes',
      'highlights',
      'favorites',
      'prayers',
      'history',
    ] as const) {
      await upsertRecords(transaction, table, merged[table].writes);
    }
    for (const plan of merged.plans.writes) await writePlanWithDays(transaction, plan);
    for (const setting of merged.settings.writes) await saveStoredValues(transaction, setting);
  });
}
