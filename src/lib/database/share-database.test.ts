import { openSqliteDatabase } from '../../../test/support/sqlite-connection';
import { shareDatabase } from './share-database';

test('every call returns the same database', async () => {
  const openDatabase = shareDatabase(async () => openSqliteDatabase());

  const [first, second] = await Promise.all([openDatabase(), openDatabase()]);

  expect(second).toBe(first);
});

test('a failed open is repeated by the next call', async () => {
  const expectedDatabase = openSqliteDatabase();
  const openDatabase = shareDatabase(
    jest
      .fn()
      .mockRejectedValueOnce(new Error('injected failure'))
      .mockResolvedValue(expectedDatabase)
  );
  await Promise.allSettled([openDatabase()]);

  expect(await openDatabase()).toBe(expectedDatabase);
});
