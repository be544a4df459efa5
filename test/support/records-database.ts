import type { Database } from '@/lib/database/database';
import { prepareRecordsDatabase } from '@/lib/database/records-database';

import { openSqliteDatabase } from './sqlite-connection';

/** Opens and migrates a records database, in memory unless `filePath` is given. */
export async function openRecordsDatabase(filePath?: string): Promise<Database> {
  const database = openSqliteDatabase(filePath);
  await prepareRecordsDatabase(database);
  return database;
}
