import BetterSqlite from 'better-sqlite3';

import { upsertRecords } from '@/lib/database/records-database';

import { openRecordsDatabase } from '../../../test/support/records-database';
import { openSqliteDatabase } from '../../../test/support/sqlite-connection';
import { getDatabaseByteCount, isExportOverdue } from './storage-queries';

const today = '2027-01-31';

const getTimestamp = (date: string | null) => date && new Date(`${date}T23:30`).toISOString();

describe(`isExportOverdue on ${today}`, () => {
  test.each([
    { recordDate: '2027-01-02', exportDate: null, expected: false },
    { recordDate: '2027-01-01', exportDate: null, expected: true },
    { recordDate: '2026-01-01', exportDate: '2027-01-02', expected: false },
    { recordDate: '2027-01-31', exportDate: '2027-01-01', expected: true },
  ])(
    'is $expected with a record from $recordDate and a last export of $exportDate',
    async ({ recordDate, exportDate, expected }) => {
      const database = await openRecordsDatabase();
      await upsertRecords(database, 'prayers', [
        {
          id: 'a',
          title: '家人',
          detail: '',
          status: 'praying',
          createdAt: getTimestamp(recordDate),
        },
      ]);

      expect(await isExportOverdue(database, getTimestamp(exportDate), today)).toBe(expected);
    }
  );

  test.each([null, '2026-01-01'])(
    'is false with only history and a last export of %s',
    async (exportDate) => {
      const database = await openRecordsDatabase();
      await upsertRecords(database, 'history', [
        { id: 'a', book: 1, chapter: 1, openedAt: getTimestamp('2026-01-01') },
      ]);

      expect(await isExportOverdue(database, getTimestamp(exportDate), today)).toBe(false);
    }
  );
});

test('getDatabaseByteCount returns the size of the database file', async () => {
  const fileContent = new BetterSqlite(':memory:').exec('CREATE TABLE items (id)').serialize();

  expect(await getDatabaseByteCount(openSqliteDatabase(fileContent))).toBe(fileContent.length);
});
