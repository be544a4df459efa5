import { openSqliteDatabase } from '../../../test/support/sqlite-connection';
import { migrateDatabase } from './migrate';

const createTable = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('first')";
const addColumn = 'ALTER TABLE notes ADD COLUMN color TEXT';

test('a later release applies only the new migrations and retains the rows', async () => {
  const database = openSqliteDatabase();
  await migrateDatabase(database, [createTable]);

  await migrateDatabase(database, [createTable, addColumn]);

  expect(await database.getAll('SELECT * FROM notes')).toEqual([{ text: 'first', color: null }]);
});

test('a failed migration leaves the previous version intact', async () => {
  const database = openSqliteDatabase();

  const result = migrateDatabase(database, [createTable, 'DELETE FROM notes; INVALID']);

  await expect(result).rejects.toMatchObject({ code: 'SQLITE_ERROR' });
  expect(await database.getFirst('PRAGMA user_version')).toEqual({ user_version: 1 });
  expect(await database.getAll('SELECT * FROM notes')).toEqual([{ text: 'first' }]);
});

test('a database from a newer release is refused', async () => {
  const database = openSqliteDatabase();
  await migrateDatabase(database, [createTable, addColumn]);

  const result = migrateDatabase(database, [createTable]);

  await expect(result).rejects.toThrow('user_version must be at most 1, received 2');
});
