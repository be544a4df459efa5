import { groupHistoryByDay } from './history-days';

const createItem = (localTime) => ({ openedAt: new Date(localTime).toISOString() });

test('items are grouped at local midnight', () => {
  const items = ['2027-01-08T07:00', '2027-01-08T00:01', '2027-01-07T23:59'].map(createItem);

  const days = groupHistoryByDay(items);

  expect(days).toEqual([
    { date: '2027-01-08', items: [items[0], items[1]] },
    { date: '2027-01-07', items: [items[2]] },
  ]);
});
