import type { Database, SqlExecutor } from './database';
import { migrateDatabase } from './migrate';
import { recordsMigrations } from './records-migrations';

const primaryKeys = {
  settings: 'key',
  history: 'id',
  journal: 'id',
  highlights: 'id',
  favorites: 'id',
  notes: 'id',
  plans: 'id',
  planDays: 'planId, "index"',
  prayers: 'id',
  downloads: 'id',
};

export type RecordTable = keyof typeof primaryKeys;

export async function prepareRecordsDatabase(database: Database): Promise<void> {
  await database.executeScript('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
  await migrateDatabase(database, recordsMigrations);
}

/**
 * Inserts `records`, or updates the rows that have their primary keys, with one statement.
 * The fields of the first record name the columns.
 */
export async function upsertRecords(
  database: SqlExecutor,
  table: RecordTable,
  records: readonly object[]
): Promise<void> {
  const [firstRecord] = records;
  if (!firstRecord) return;

  const fields = Object.keys(firstRecord);
  const columns = fields.map((field) => `"${field}"`);
  const values = fields.map((field) => `record.value ->> '${field}'`);
  const assignments = columns.map((column) => `${column} = excluded.${column}`);
  // Without a WHERE clause, SQLite parses ON CONFLICT as a join constraint.
  await database.run(
    `INSERT INTO ${table} (${columns.join()})
     SELECT ${values.join()} FROM json_each(?) AS record WHERE true
     ON CONFLICT (${primaryKeys[table]}) DO UPDATE SET ${assignments.join()}`,
    [JSON.stringify(records)]
  );
}
