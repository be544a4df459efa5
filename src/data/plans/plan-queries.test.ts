import { jonahInTwoDays, saveTestPlan } from '../../../test/support/plans';
import { openRecordsDatabase } from '../../../test/support/records-database';
import { getPlanSummaries } from './plan-queries';

const today = '2027-01-08';

test('a summary counts a past partial day as missed', async () => {
  const database = await openRecordsDatabase();
  const plan = await saveTestPlan(
    database,
    { startDate: '2027-01-05', days: 16 },
    { 0: [true, true], 1: [true, false] }
  );

  const summaries = await getPlanSummaries(database, 'active', today);

  expect(summaries).toMatchObject([
    { plan, doneDayCount: 1, missedDayCount: 2, nextDate: '2027-01-06', currentDay: { index: 3 } },
  ]);
});

test('a finished plan has no next date', async () => {
  const database = await openRecordsDatabase();
  await saveTestPlan(
    database,
    { ...jonahInTwoDays, startDate: '2027-01-01' },
    { 0: [true, true], 1: [true, true] }
  );

  const summaries = await getPlanSummaries(database, 'active', today);

  expect(summaries).toMatchObject([{ doneDayCount: 2, nextDate: null, currentDay: null }]);
});

test('summaries list the plans of one status in order of creation', async () => {
  const database = await openRecordsDatabase();
  await saveTestPlan(database, { name: 'first' });
  await saveTestPlan(database, { name: 'archived', status: 'archived' });
  await saveTestPlan(database, { name: 'second' });

  const summaries = await getPlanSummaries(database, 'active', today);

  expect(summaries.map(({ plan }) => plan.name)).toEqual(['first', 'second']);
});
