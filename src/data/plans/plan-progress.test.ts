import { createTestPlan, jonahInTwoDays } from '../../../test/support/plans';
import {
  applyReadFlags,
  findNextPassageIndex,
  findOldestUnfinishedDay,
  getDayStatus,
  isDayMissed,
} from './plan-progress';

const today = '2027-01-08';
const now = '2027-01-08T01:00:00.000Z';

const createDay = (startDate, readFlags) =>
  createTestPlan({ ...jonahInTwoDays, startDate }, { 0: readFlags }).days[0];

test.each([
  ['2027-01-07', [true, true], 'done', false],
  ['2027-01-07', [true, false], 'partial', true],
  ['2027-01-07', [false, false], 'missed', true],
  ['2027-01-08', [false, false], 'due', false],
  ['2027-01-08', [false, true], 'partial', false],
  ['2027-01-09', [false, false], 'future', false],
  ['2027-01-09', [true, true], 'done', false],
])('a day on %s with flags %j is %s (missed: %s)', (date, readFlags, expectedStatus, isMissed) => {
  const day = createDay(date, readFlags);

  expect([getDayStatus(day, today), isDayMissed(day, today)]).toEqual([expectedStatus, isMissed]);
});

test('the oldest unfinished day skips finished days', () => {
  const { days } = createTestPlan({}, { 0: [true], 2: [true] });

  expect(findOldestUnfinishedDay(days)).toBe(days[1]);
});

test.each([
  ['skips a read passage', [false, true, false, false], 0, 2],
  ['returns to a skipped passage', [true, false, true, false], 3, 1],
  ['ends at the last unread passage', [true, false, true, true], 1, undefined],
  ['rereads a finished day in order', [true, true, true, true], 1, 2],
  ['ends at the last passage of a finished day', [true, true, true, true], 3, undefined],
])('reading %s', (_description, readFlags, passageIndex, expectedIndex) => {
  const [day] = createTestPlan({ ...jonahInTwoDays, days: 1 }, { 0: readFlags }).days;

  expect(findNextPassageIndex(day, passageIndex)).toBe(expectedIndex);
});

test('reading the last passage sets completedAt', () => {
  const day = createDay(today, [true, false]);

  expect(applyReadFlags(day, [true, true], now).completedAt).toBe(now);
});

test('clearing a read flag clears completedAt', () => {
  const day = createDay(today, [true, true]);

  expect(applyReadFlags(day, [false, true], now).completedAt).toBeNull();
});
