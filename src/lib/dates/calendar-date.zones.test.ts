import { listUtcDates } from '../../../test/support/utc-dates';
import {
  addCalendarDays,
  countDaysBetween,
  getWeekDates,
  parseCalendarDate,
  toCalendarDate,
} from './calendar-date';

const startDate = '2027-01-01';
const dates = listUtcDates(startDate, 731);

test('every date survives parsing and formatting', () => {
  expect(dates.map((date) => toCalendarDate(parseCalendarDate(date)))).toEqual(dates);
});

test.each([
  [0, 0],
  [23, 59],
])('%i:%i belongs to the local date', (hour, minute) => {
  expect(toCalendarDate(new Date(2027, 0, 8, hour, minute))).toBe('2027-01-08');
});

test('adding days neither skips nor repeats a date', () => {
  expect(dates.map((_, index) => addCalendarDays(startDate, index))).toEqual(dates);
});

test('a day of 23 or 25 hours counts as one', () => {
  expect(dates.map((date) => countDaysBetween(startDate, date))).toEqual([...dates.keys()]);
});

test('a week runs from Sunday to Saturday across the new year', () => {
  expect(getWeekDates('2027-01-01')).toEqual(listUtcDates('2026-12-27', 7));
});
