import { randomUUID } from 'node:crypto';

import { getAllRecords } from '@/data/backup/backup-queries';
import { applyImport, previewImport } from '@/data/backup/import-backup';
import { getConflictKey, getOfferedResolutions } from '@/data/backup/merge/conflict';
import { parseBackup } from '@/data/backup/parse-backup';

import versionOneBackup from '../cases/backup-v1.json';
import { insertRecords } from './insert-records';
import { openRecordsDatabase } from './records-database';

export const sampleRecords = parseBackup(JSON.stringify(versionOneBackup)).records;

const emptyRecords = {
  journal: [],
  highlights: [],
  favorites: [],
  notes: [],
  plans: [],
  planDays: [],
  prayers: [],
  history: [],
  settings: {},
};

export function createBackupText(records = sampleRecords, header = {}) {
  return JSON.stringify({
    ...versionOneBackup,
    ...header,
    records: { ...emptyRecords, ...records },
  });
}

export function createPickedFile(text) {
  return { name: 'backup.json', byteCount: Buffer.byteLength(text), readText: async () => text };
}

export async function createDatabaseWithRecords(records = {}) {
  const database = await openRecordsDatabase();
  await insertRecords(database, records);
  return database;
}

/** Imports `records`, choosing `resolution` wherever it is offered and the default elsewhere. */
export async function importRecords(database, records, resolution) {
  const backup = { ...emptyRecords, ...records };
  const preview = await previewImport(database, backup, randomUUID);
  const conflicts = Object.values(preview).flatMap((report) => report.conflicts);
  const resolutions = new Map(
    conflicts
      .filter((conflict) => getOfferedResolutions(conflict).includes(resolution))
      .map((conflict) => [getConflictKey(conflict), resolution])
  );
  await applyImport(
    database,
    { ...versionOneBackup, records: backup },
    { resolutions, createId: randomUUID }
  );
  return { preview, conflicts, records: await getAllRecords(database) };
}

export async function mergeBackup(localRecords, backupRecords, resolution) {
  return importRecords(await createDatabaseWithRecords(localRecords), backupRecords, resolution);
}
