import fc from 'fast-check';

import { createDatabase } from '@/lib/database/database';
import { prepareRecordsDatabase } from '@/lib/database/records-database';

import {
  createDatabaseWithRecords,
  importRecords,
  mergeBackup,
} from '../../../test/support/backup-fixtures';
import { insertRecords } from '../../../test/support/insert-records';
import { recordsArbitrary } from '../../../test/support/record-arbitraries';
import { openSqliteConnection } from '../../../test/support/sqlite-connection';
import { getAllRecords } from './backup-queries';
import { checkConsistency } from './check-consistency';
import { exportBackup } from './export-backup';
import { parseBackup } from './parse-backup';

const parameters = { seed: 20270108, numRuns: 150 };
const resolutionArbitrary = fc.constantFrom('keepMine', 'takeBackup', 'keepBoth');

const ignoreHistoryOrder = (records) => ({ ...records, history: new Set(records.history) });

const listTexts = ({ journal, notes, prayers }) => [
  ...[...journal, ...notes].map(({ text }) => text.trim()),
  ...prayers.flatMap(({ title, detail }) => [title, detail]),
];

test('export and import into an empty database give equal records', async () => {
  const property = fc.asyncProperty(recordsArbitrary, async (expectedRecords) => {
    const text = await exportBackup(
      await createDatabaseWithRecords(expectedRecords),
      '2027-01-08T00:00:00.000Z'
    );

    const { records } = await mergeBackup({}, parseBackup(text).records);

    expect(ignoreHistoryOrder(records)).toEqual(ignoreHistoryOrder(expectedRecords));
  });

  await fc.assert(property, parameters);
});

test('a failure at any write leaves the database unchanged', async () => {
  const property = fc.asyncProperty(recordsArbitrary, recordsArbitrary, async (local, backup) => {
    const connection = openSqliteConnection();
    let remainingWriteCount = Infinity;
    const database = createDatabase({
      ...connection,
      runAsync: (sql, values) =>
        remainingWriteCount-- > 0
          ? connection.runAsync(sql, values)
          : Promise.reject(new Error('injected failure')),
    });
    await prepareRecordsDatabase(database);
    await insertRecords(database, local);
    const expectedRecords = await getAllRecords(database);

    for (let failureIndex = 0; ; failureIndex += 1) {
      remainingWriteCount = failureIndex;
      const [result] = await Promise.allSettled([importRecords(database, backup, 'takeBackup')]);
      if (result.status === 'fulfilled') break;

      expect(result.reason.message).toBe('injected failure');
      expect(await getAllRecords(database)).toEqual(expectedRecords);
    }
  });

  await fc.assert(property, { ...parameters, numRuns: 30 });
});

test('importing the same file again changes nothing', async () => {
  const property = fc.asyncProperty(
    recordsArbitrary,
    recordsArbitrary,
    resolutionArbitrary,
    async (local, backup, resolution) => {
      const database = await createDatabaseWithRecords(local);
      const { records: expectedRecords } = await importRecords(database, backup, resolution);

      const { records } = await importRecords(database, backup, resolution);

      expect(ignoreHistoryOrder(records)).toEqual(ignoreHistoryOrder(expectedRecords));
    }
  );

  await fc.assert(property, parameters);
});

test('merged records have no overlap, duplicate or incomplete plan', async () => {
  const property = fc.asyncProperty(
    recordsArbitrary,
    recordsArbitrary,
    resolutionArbitrary,
    async (local, backup, resolution) => {
      const { records } = await mergeBackup(local, backup, resolution);

      expect(() => checkConsistency(records)).not.toThrow();
    }
  );

  await fc.assert(property, parameters);
});

test('the default resolutions retain every text of both sides', async () => {
  const property = fc.asyncProperty(recordsArbitrary, recordsArbitrary, async (local, backup) => {
    const { records } = await mergeBackup(local, backup);

    const mergedText = listTexts(records).join('\n');
    const lostTexts = [local, backup]
      .flatMap(listTexts)
      .filter((text) => !mergedText.includes(text));
    expect(lostTexts).toEqual([]);
  });

  await fc.assert(property, parameters);
});
