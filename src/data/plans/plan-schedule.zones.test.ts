import { createTestPlan } from '../../../test/support/plans';
import { listUtcDates } from '../../../test/support/utc-dates';
import { rescheduleUnreadDays } from './plan-schedule';
import { planTemplates } from './plan-templates';

const twoYearPlan = { ...planTemplates.bible365, days: 730, startDate: '2027-01-01' };

test('a plan has consecutive dates across daylight saving and a leap day', () => {
  const { days } = createTestPlan(twoYearPlan);

  expect(days.map((day) => day.scheduledDate)).toEqual(listUtcDates('2027-01-01', 730));
});

// America/Santiago repeats the hour before 2027-04-04 and skips the midnight of 2027-09-05.
test.each(['2027-04-03', '2027-04-04', '2027-09-05'])(
  'rescheduling on %s gives consecutive dates',
  (today) => {
    const days = rescheduleUnreadDays(createTestPlan(twoYearPlan).days, today);

    expect(days.map((day) => day.scheduledDate)).toEqual(listUtcDates(today, 730));
  }
);
