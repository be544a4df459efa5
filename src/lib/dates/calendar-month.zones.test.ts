import { listUtcDates } from '../../../test/support/utc-dates';
import { addCalendarMonths, getMonthWeeks } from './calendar-month';

test.each([
  ['2027-12', 1, '2028-01'],
  ['2027-01', -1, '2026-12'],
])('%s plus %i months is %s', (month, monthCount, expectedMonth) => {
  expect(addCalendarMonths(month, monthCount)).toBe(expectedMonth);
});

test.each([
  ['2026-02', 4, '2026-02-01'],
  ['2027-01', 6, '2026-12-27'],
  ['2027-04', 5, '2027-03-28'],
  ['2027-09', 5, '2027-08-29'],
])('%s has %i whole weeks from %s', (month, weekCount, firstDate) => {
  expect(getMonthWeeks(month).flat()).toEqual(listUtcDates(firstDate, weekCount * 7));
});
