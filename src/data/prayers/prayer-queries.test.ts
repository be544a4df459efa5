import { openRecordsDatabase } from '../../../test/support/records-database';
import { getPrayers, savePrayer, savePrayerText } from './prayer-queries';

const prayer = {
  id: 'a',
  title: '家人的健康',
  detail: '下周复查。',
  status: 'praying',
  createdAt: '2027-01-05T10:00:00.000Z',
  answeredAt: null,
};

async function openDatabase(prayers) {
  const database = await openRecordsDatabase();
  for (const item of prayers) await savePrayer(database, item);
  return database;
}

test('orders items by their answer time, or else their creation time', async () => {
  const database = await openDatabase([
    prayer,
    { ...prayer, id: 'b', createdAt: '2027-01-06T10:00:00.000Z' },
    { ...prayer, id: 'c', status: 'answered', answeredAt: '2027-01-07T10:00:00.000Z' },
  ]);

  expect((await getPrayers(database)).map(({ id }) => id)).toEqual(['c', 'b', 'a']);
});

describe('savePrayerText', () => {
  test('retains the stored fields when the fallback is stale', async () => {
    const storedPrayer = { ...prayer, detail: '结果正常。', status: 'archived' };
    const database = await openDatabase([storedPrayer]);

    await savePrayerText(database, prayer, { title: `妈妈's 100% "健康"` });

    expect(await getPrayers(database)).toEqual([{ ...storedPrayer, title: `妈妈's 100% "健康"` }]);
  });

  test('ignores a change that leaves only whitespace', async () => {
    const database = await openDatabase([{ ...prayer, detail: '' }]);

    await savePrayerText(database, prayer, { title: '\u3000\n' });

    expect(await getPrayers(database)).toEqual([{ ...prayer, detail: '' }]);
  });

  test('creates a missing item from the fallback', async () => {
    const database = await openDatabase([]);

    await savePrayerText(database, prayer, { title: '新的工作' });

    expect(await getPrayers(database)).toEqual([{ ...prayer, title: '新的工作' }]);
  });
});
