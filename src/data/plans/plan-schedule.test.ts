import { createTestPlan, jonahInTwoDays } from '../../../test/support/plans';
import { getDateSpan, rescheduleUnreadDays } from './plan-schedule';

const today = '2027-01-08';
const jonahInFourDays = { ...jonahInTwoDays, days: 4, startDate: '2027-01-06' };

const listDates = (days) => days.map(({ scheduledDate }) => scheduledDate);

test('a partial day moves to today with its read flags', () => {
  const { days } = createTestPlan(
    { ...jonahInTwoDays, startDate: '2027-01-01' },
    { 0: [true, false] }
  );

  const [firstDay] = rescheduleUnreadDays(days, today);

  expect(firstDay).toEqual({ ...days[0], scheduledDate: today, readFlags: [true, false] });
});

test('a finished past day keeps its date', () => {
  const { days } = createTestPlan(jonahInFourDays, { 1: [true] });

  const dates = listDates(rescheduleUnreadDays(days, today));

  expect(dates).toEqual(['2027-01-08', '2027-01-07', '2027-01-09', '2027-01-10']);
});

test('unfinished days start tomorrow if today is done', () => {
  const { days } = createTestPlan(jonahInFourDays, { 2: [true] });

  const dates = listDates(rescheduleUnreadDays(days, today));

  expect(dates).toEqual(['2027-01-09', '2027-01-10', '2027-01-08', '2027-01-11']);
});

test('the date of a day that was read ahead is skipped', () => {
  const { days } = createTestPlan(jonahInFourDays, { 3: [true] });

  const dates = listDates(rescheduleUnreadDays(days, today));

  expect(dates).toEqual(['2027-01-08', '2027-01-10', '2027-01-11', '2027-01-09']);
});

test('the end date is the latest date, whichever day has it', () => {
  const { days } = createTestPlan(jonahInFourDays, { 3: [true] });

  const span = getDateSpan(rescheduleUnreadDays(days, today));

  expect(span).toEqual({ startDate: '2027-01-08', endDate: '2027-01-11' });
});
