import { createSegment, createTestPlan, jonahInTwoDays } from '../../../test/support/plans';
import { rescheduleUnreadDays } from './plan-schedule';
import { rebuildPlanDays } from './rebuild-plan-days';

const psalm1 = createSegment([19, 1, 1], [19, 1, 6]);
const psalm23 = createSegment([19, 23, 1], [19, 23, 6]);

const editPlan = (original, changes) => rebuildPlanDays(original, { ...original.plan, ...changes });
const listReadFlags = (days) => days.map((day) => day.readFlags);
const listDates = (days) => days.map((day) => day.scheduledDate);

function createRescheduledPlan() {
  const { plan, days } = createTestPlan(jonahInTwoDays, { 0: [true, true] });
  return { plan, days: rescheduleUnreadDays(days, '2027-01-20') };
}

test('a new name or reminder leaves the days unchanged', () => {
  const original = createRescheduledPlan();

  expect(editPlan(original, { name: '约拿', reminderTime: '21:00' })).toEqual(original.days);
});

test('a passage that becomes partly read is split at the boundary', () => {
  const original = createTestPlan({ segments: [psalm23], days: 3 }, { 0: [true] });

  const [day] = editPlan(original, { days: 1 });

  expect(day).toMatchObject({
    passages: [
      { verseStart: 1, verseEnd: 2 },
      { verseStart: 3, verseEnd: 6 },
    ],
    readFlags: [true, false],
    completedAt: null,
  });
});

test('read flags follow reordered segments', () => {
  const original = createTestPlan({ segments: [psalm1, psalm23], days: 2 }, { 0: [true] });

  const days = editPlan(original, { segments: [psalm23, psalm1] });

  expect(listReadFlags(days)).toEqual([[false], [true]]);
});

test('each occurrence of a repeated segment keeps its own flag', () => {
  const original = createTestPlan({ segments: [psalm23, psalm23], days: 2 }, { 1: [true] });

  const days = editPlan(original, { segments: [psalm23, psalm23, psalm23], days: 1 });

  expect(listReadFlags(days)).toEqual([[false, true, false]]);
});

test('removing a repetition keeps the verses read', () => {
  const original = createTestPlan({ segments: [psalm23, psalm23], days: 2 }, { 1: [true] });

  const days = editPlan(original, { segments: [psalm23], days: 1 });

  expect(listReadFlags(days)).toEqual([[true]]);
});

test('a longer plan continues after its rescheduled dates', () => {
  const days = editPlan(createRescheduledPlan(), { days: 3 });

  expect(listDates(days)).toEqual(['2027-01-08', '2027-01-20', '2027-01-21']);
});

test('a new start date makes the dates consecutive again', () => {
  const days = editPlan(createRescheduledPlan(), { startDate: '2027-02-01' });

  expect(listDates(days)).toEqual(['2027-02-01', '2027-02-02']);
});
