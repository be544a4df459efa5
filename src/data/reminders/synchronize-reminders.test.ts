import { FakeNotifier } from '../../../test/fakes/fake-notifier';
import { saveTestPlan } from '../../../test/support/plans';
import { openRecordsDatabase } from '../../../test/support/records-database';
import { getPlanReminders } from './reminder-queries';
import { synchronizeReminders } from './synchronize-reminders';

let database;
let notifier;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 7, 5) });
  database = await openRecordsDatabase();
  notifier = new FakeNotifier();
  notifier.permission = 'granted';
});

const loadReminders = async (overrides = {}) => ({
  planReminders: await getPlanReminders(database, '2027-01-08'),
  dailyReminderTime: null,
  language: 'zh-Hans',
  script: 'simplified',
  ...overrides,
});

const listPendingDates = () => [...notifier.pending.values()].map(({ date }) => date);

const listJanuaryDates = (firstDay, hour) =>
  Array.from({ length: 14 }, (_, index) => new Date(2027, 0, firstDay + index, hour));

test('a plan has its next 14 reminders', async () => {
  await saveTestPlan(database, { reminderTime: '21:00', startDate: '2027-01-05' });

  await synchronizeReminders(notifier, await loadReminders());

  expect(listPendingDates()).toEqual(listJanuaryDates(8, 21));
});

test('a time that has passed today is left out', async () => {
  await saveTestPlan(database, { reminderTime: '07:00' });

  await synchronizeReminders(notifier, await loadReminders());

  expect(listPendingDates()).toEqual(listJanuaryDates(9, 7));
});

test('finished days are left out', async () => {
  await saveTestPlan(database, { reminderTime: '21:00' }, { 0: [true], 1: [true] });

  await synchronizeReminders(notifier, await loadReminders());

  expect(listPendingDates()).toEqual(listJanuaryDates(10, 21));
});

test('a plan without a reminder time has no reminders', async () => {
  await saveTestPlan(database);

  await synchronizeReminders(notifier, await loadReminders());

  expect(notifier.pending.size).toBe(0);
});

test('a reminder names the plan and the passages, and links to the day', async () => {
  const plan = await saveTestPlan(database, { reminderTime: '21:00', days: 16 });

  await synchronizeReminders(notifier, await loadReminders());

  expect(notifier.pending.get(`plan:${plan.id}:1`)).toMatchObject({
    title: plan.name,
    body: '第 2 天：箴言 3–4',
    path: `/plans/${plan.id}/day/1`,
  });
});

test('plan reminders fill all 64 slots when the daily reminder is off', async () => {
  for (let index = 0; index < 5; index++) await saveTestPlan(database, { reminderTime: '21:00' });

  await synchronizeReminders(notifier, await loadReminders());

  expect(notifier.pending.size).toBe(64);
});

test('after two overlapping runs, only the reminders of the later run are pending', async () => {
  const plan = await saveTestPlan(database, { reminderTime: '21:00' });
  const earlierReminders = await loadReminders();
  await saveTestPlan(database, plan, { 0: [true], 1: [true], 2: [true], 3: [true] });
  const laterReminders = await loadReminders();

  await Promise.all([
    synchronizeReminders(notifier, earlierReminders),
    synchronizeReminders(notifier, laterReminders),
  ]);

  expect(listPendingDates()).toEqual(listJanuaryDates(12, 21));
});

test('turning the daily reminder off cancels it', async () => {
  await synchronizeReminders(notifier, await loadReminders({ dailyReminderTime: '06:30' }));

  await synchronizeReminders(notifier, await loadReminders());

  expect(notifier.pending.size).toBe(0);
});

test('nothing is scheduled while permission is denied', async () => {
  await saveTestPlan(database, { reminderTime: '21:00' });
  notifier.permission = 'denied';

  await synchronizeReminders(notifier, await loadReminders({ dailyReminderTime: '06:30' }));

  expect(notifier.pending.size).toBe(0);
});
