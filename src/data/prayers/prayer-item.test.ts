import { applyPrayerStatus, getPrayerPeriod } from './prayer-item';

const firstAnswerTime = '2027-01-05T10:00:00.000Z';
const changeTime = '2027-01-08T10:00:00.000Z';

const getLocalTimestamp = (localTime: string) => new Date(localTime).toISOString();

test.each([
  ['praying', 'answered', null, changeTime],
  ['praying', 'archived', null, null],
  ['answered', 'praying', firstAnswerTime, null],
  ['answered', 'archived', firstAnswerTime, firstAnswerTime],
  ['archived', 'answered', firstAnswerTime, firstAnswerTime],
])('changing %s to %s maps answeredAt %s to %s', (status, nextStatus, answeredAt, expected) => {
  const progress = applyPrayerStatus({ id: 'a', status, answeredAt }, nextStatus, changeTime);

  expect(progress).toEqual({ id: 'a', status: nextStatus, answeredAt: expected });
});

test('the period of an answered item counts local dates up to the answer', () => {
  const item = {
    createdAt: getLocalTimestamp('2026-12-31T23:50'),
    answeredAt: getLocalTimestamp('2027-01-01T00:10'),
  };

  expect(getPrayerPeriod(item, '2027-06-01')).toEqual({
    startDate: '2026-12-31',
    answeredDate: '2027-01-01',
    dayCount: 2,
  });
});

test.each([
  ['2027-01-07', 1],
  ['2027-01-08', 1],
  ['2027-01-17', 10],
])('on %s, an item created on 2027-01-08 has a dayCount of %i', (today, expectedCount) => {
  const item = { createdAt: getLocalTimestamp('2027-01-08T07:00'), answeredAt: null };

  expect(getPrayerPeriod(item, today).dayCount).toBe(expectedCount);
});
