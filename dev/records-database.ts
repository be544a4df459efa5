import { openDatabaseAsync } from 'expo-sqlite';

import { createDatabase } from '@/lib/database/database';
import type { Database } from '@/lib/database/database';

import { conditionsStore } from './conditions';
import { injectStorageFailures } from './failing-connection';

export async function openDevRecordsDatabase(): Promise<Database> {
  const connection = await openDatabaseAsync('records.db');
  return createDatabase(
    injectStorageFailures(connection, () => conditionsStore.getState().storage)
  );
}
