import { openSqliteDatabase } from '../../../test/support/sqlite-connection';

async function createNumbersDatabase() {
  const database = openSqliteDatabase();
  await database.executeScript('CREATE TABLE numbers (value INTEGER)');
  return database;
}

test('a failed transaction is rolled back', async () => {
  const database = await createNumbersDatabase();

  const result = database.runTransaction(async (transaction) => {
    await transaction.run('INSERT INTO numbers VALUES (1)');
    throw new Error('injected failure');
  });

  await expect(result).rejects.toThrow('injected failure');
  expect(await database.getAll('SELECT * FROM numbers')).toEqual([]);
});

test('a concurrent write does not join a transaction that is rolled back', async () => {
  const database = await createNumbersDatabase();

  await Promise.allSettled([
    database.runTransaction(() => Promise.reject(new Error('injected failure'))),
    database.run('INSERT INTO numbers VALUES (2)'),
  ]);

  expect(await database.getAll('SELECT * FROM numbers')).toEqual([{ value: 2 }]);
});

test('overlapping transactions both commit', async () => {
  const database = await createNumbersDatabase();
  const insertNumber = (value) =>
    database.runTransaction((transaction) =>
      transaction.run('INSERT INTO numbers VALUES (?)', [value])
    );

  await Promise.all([insertNumber(1), insertNumber(2)]);

  expect(await database.getAll('SELECT * FROM numbers')).toEqual([{ value: 1 }, { value: 2 }]);
});
