import { randomUUID } from 'node:crypto';

import { getJournalEntry, updateJournalEntry } from '@/data/journal/journal-queries';

import {
  createFavorite,
  createHighlight,
  createNote,
  recordFactory,
} from '../../../test/support/annotation-records';
import { insertRecords } from '../../../test/support/insert-records';
import { openRecordsDatabase } from '../../../test/support/records-database';
import { deleteFeedRecord } from './feed-deletion';

const entry = recordFactory.createJournalEntry(1, '学着安静', true);
let database;

beforeEach(async () => {
  database = await openRecordsDatabase();
});

async function insertAndDelete(table, kind, record, feedType = 'all') {
  await insertRecords(database, { [table]: [record] });
  return deleteFeedRecord(database, { ...record, kind }, feedType, randomUUID);
}

function getRows(table) {
  return database.getAll(`SELECT * FROM ${table}`);
}

describe.each([
  ['favorite', 'favorites', createFavorite('Psalm 23:1', { memory: 1, memoryBox: 4 })],
  ['highlight', 'highlights', createHighlight('Psalm 23:1', 'pink', 3)],
  ['note', 'notes', createNote('Psalm 23:1', '牧者', 3)],
  ['journal', 'journal', { ...entry, favourite: 1, completedAt: null }],
])('a %s record', (kind, table, record) => {
  test('is deleted', async () => {
    await insertAndDelete(table, kind, record);

    expect(await getRows(table)).toEqual([]);
  });

  test('is restored unchanged', async () => {
    const undoWrite = await insertAndDelete(table, kind, record);

    await undoWrite(database);

    expect(await getRows(table)).toEqual([record]);
  });
});

describe.each([
  ['all', { text: '', favourite: false }],
  ['favorite', { favourite: false }],
  ['journal', { text: '' }],
])('a completed favourite journal entry under the filter %s', (feedType, expectedChanges) => {
  test(`changes only by ${JSON.stringify(expectedChanges)}`, async () => {
    await insertAndDelete('journal', 'journal', entry, feedType);

    expect(await getJournalEntry(database, entry.date)).toEqual({ ...entry, ...expectedChanges });
  });

  test('is restored unchanged', async () => {
    const undoWrite = await insertAndDelete('journal', 'journal', entry, feedType);

    await undoWrite(database);

    expect(await getJournalEntry(database, entry.date)).toEqual(entry);
  });
});

test('Undo retains journal text that was written after the deletion', async () => {
  const undoWrite = await insertAndDelete('journal', 'journal', entry);
  await updateJournalEntry(database, entry.date, { text: '新写的' }, entry);

  await undoWrite(database);

  expect(await getJournalEntry(database, entry.date)).toMatchObject({ text: '学着安静\n\n新写的' });
});

test.each([
  ['favorite', 'favorites', createFavorite('Psalm 23:1'), createFavorite('Psalm 23:1')],
  [
    'highlight',
    'highlights',
    createHighlight('Psalm 23:1-3', 'pink'),
    createHighlight('Psalm 23:2', 'blue'),
  ],
])('Undo replaces a %s made on the same verses since', async (kind, table, record, newRecord) => {
  const undoWrite = await insertAndDelete(table, kind, record);
  await insertRecords(database, { [table]: [newRecord] });

  await undoWrite(database);

  expect(await getRows(table)).toMatchObject([{ id: record.id }]);
});
