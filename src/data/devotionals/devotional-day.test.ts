import { addCalendarDays } from '@/lib/dates/calendar-date';

import { getDevotionalDay } from './devotional-day';

test.each([
  ['2027-01-01', 1],
  ['2027-02-28', 59],
  ['2027-03-01', 60],
  ['2027-12-31', 365],
  ['2028-02-28', 59],
  ['2028-02-29', 59],
  ['2028-03-01', 60],
  ['2028-12-31', 365],
  ['2100-03-01', 60],
])('%s is day %i', (date, expectedDay) => {
  expect(getDevotionalDay(date)).toBe(expectedDay);
});

test('a leap year uses every day from 1 to 365 in order', () => {
  const dates = Array.from({ length: 366 }, (_, index) => addCalendarDays('2028-01-01', index));

  const distinctDays = [...new Set(dates.map(getDevotionalDay))];

  expect(distinctDays).toEqual(Array.from({ length: 365 }, (_, index) => index + 1));
});
