import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';

import { createDatabase } from '@/lib/database/database';
import type { Database } from '@/lib/database/database';
import { prepareRecordsDatabase } from '@/lib/database/records-database';
import { toCalendarDate } from '@/lib/dates/calendar-date';

import { conditionsStore } from './conditions';
import { injectStorageFailures } from './failing-connection';
import { RecordFactory } from './sample-records/record-factory';
import { insertSampleRecords } from './sample-records/sample-records';
import { createTenYearsOfRecords } from './sample-records/ten-years-of-records';
import { createTypicalRecords } from './sample-records/typical-records';

const sampleGenerators = { typical: createTypicalRecords, tenYears: createTenYearsOfRecords };

async function loadSampleRecords(database: Database): Promise<void> {
  const { sampleRecords } = conditionsStore.getState();
  if (sampleRecords === 'none') return;

  await prepareRecordsDatabase(database);
  const hasRecords = await database.getFirst(
    'SELECT id FROM journal UNION ALL SELECT id FROM highlights UNION ALL SELECT id FROM favorites LIMIT 1'
  );
  if (hasRecords) return;

  const factory = new RecordFactory(toCalendarDate(new Date()), randomUUID);
  await insertSampleRecords(database, sampleGenerators[sampleRecords](factory));
}

export async function openDevRecordsDatabase(): Promise<Database> {
  const connection = await openDatabaseAsync('records.db');
  await loadSampleRecords(createDatabase(connection));
  return createDatabase(
    injectStorageFailures(connection, () => conditionsStore.getState().storage)
  );
}
