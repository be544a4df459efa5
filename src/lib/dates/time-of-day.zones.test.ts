import { listUtcDates } from '../../../test/support/utc-dates';
import { toCalendarDate } from './calendar-date';
import { combineDateAndTime, toTimeOfDay } from './time-of-day';

const dates = listUtcDates('2027-01-01', 365);

test('a time is the same local time on every date', () => {
  const times = dates.map((date) => toTimeOfDay(combineDateAndTime(date, '07:30')));

  expect(new Set(times)).toEqual(new Set(['07:30']));
});

test.each(['00:00', '23:30'])('%s stays on its date when daylight saving changes', (time) => {
  expect(dates.map((date) => toCalendarDate(combineDateAndTime(date, time)))).toEqual(dates);
});
