import { openRecordsDatabase } from '../../../test/support/records-database';
import {
  getEarlierJournalEntries,
  getJournalEntries,
  getJournalEntry,
  updateJournalEntry,
} from './journal-queries';

const updatedAt = '2027-01-08T00:00:00.000Z';
let database;

beforeEach(async () => {
  database = await openRecordsDatabase();
});

function updateEntry(date, changes, id = date) {
  return updateJournalEntry(database, date, changes, { id, updatedAt });
}

test('the first change creates an entry with the devotional day of its date', async () => {
  await updateEntry('2028-03-01', { text: '领受' }, 'first');

  expect(await getJournalEntry(database, '2028-03-01')).toEqual({
    id: 'first',
    day: 60,
    date: '2028-03-01',
    text: '领受',
    favourite: false,
    completedAt: null,
    updatedAt,
  });
});

test('a later change keeps the id and the other fields', async () => {
  await updateEntry('2027-01-08', { text: '领受' }, 'first');

  await updateEntry('2027-01-08', { favourite: true }, 'second');

  expect(await getJournalEntry(database, '2027-01-08')).toMatchObject({
    id: 'first',
    text: '领受',
    favourite: true,
  });
});

test.each(['  两端有空格 \n', `'); DROP TABLE journal; --`, '{"a": "\\n"} 🙏 𠮷', '007', 'null'])(
  'the text %j is stored unchanged',
  async (text) => {
    await updateEntry('2027-01-08', { text });

    expect(await getJournalEntry(database, '2027-01-08')).toMatchObject({ text });
  }
);

test.each([{ favourite: true }, { completedAt: updatedAt }])(
  'an entry with %j is kept when its text is emptied',
  async (changes) => {
    await updateEntry('2027-01-08', { text: '领受', ...changes });

    await updateEntry('2027-01-08', { text: '' });

    expect(await getJournalEntry(database, '2027-01-08')).toMatchObject({ text: '', ...changes });
  }
);

test('an entry with no text, favourite or completion is deleted', async () => {
  await updateEntry('2027-01-08', { text: '领受' });

  await updateEntry('2027-01-08', { text: '' });

  expect(await getJournalEntry(database, '2027-01-08')).toBeNull();
});

test('getJournalEntries returns only the requested dates', async () => {
  await updateEntry('2027-01-07', { text: '周四' });
  await updateEntry('2027-01-08', { text: '周五' });

  const entries = await getJournalEntries(database, ['2027-01-08', '2027-01-09']);

  expect(Object.keys(entries)).toEqual(['2027-01-08']);
});

test('earlier entries are those with text on the same day, newest first', async () => {
  await updateEntry('2024-01-08', { text: '三年前' });
  await updateEntry('2025-01-08', { text: ' \n', favourite: true });
  await updateEntry('2026-01-08', { text: '去年' });
  await updateEntry('2026-01-09', { text: '另一天' });
  await updateEntry('2027-01-08', { text: '今年' });

  const entries = await getEarlierJournalEntries(database, '2027-01-08');

  expect(entries.map(({ text }) => text)).toEqual(['去年', '三年前']);
});

test('February 28 of the same year is not an earlier entry of February 29', async () => {
  await updateEntry('2027-02-28', { text: '去年' });
  await updateEntry('2028-02-28', { text: '昨天' });

  const entries = await getEarlierJournalEntries(database, '2028-02-29');

  expect(entries.map(({ text }) => text)).toEqual(['去年']);
});
