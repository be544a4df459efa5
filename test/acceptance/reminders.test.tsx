import { act, screen } from '@testing-library/react-native';

import { saveTestPlan } from '../support/plans';
import {
  advanceTime,
  pickDateTime,
  pressControl,
  renderApp,
  setAppState,
} from '../support/render-app';
import { renderPlan } from '../support/render-plan';
import { createTestServices } from '../support/test-services';

async function tapNotification({ notifier }, id) {
  await act(async () => notifier.tapNotification(id));
  await advanceTime();
}

async function setPlanReminder(promptResult) {
  const services = await createTestServices();
  services.notifier.promptResult = promptResult;
  const plan = await saveTestPlan(services.recordsDatabase);
  await renderApp(services, `/plans/${plan.id}`);
  await pressControl(/读经提醒/);
  await pickDateTime(new Date(2027, 0, 8, 21, 30));
  return services;
}

test('setting a time requests permission and schedules the reminders', async () => {
  const { notifier } = await setPlanReminder('granted');

  expect(notifier.pending.size).toBe(14);
  expect(screen.queryByText(/通知未开启/)).toBeNull();
});

test('denied permission saves the time and links to the system settings', async () => {
  const { recordsDatabase, system } = await setPlanReminder('denied');

  await pressControl('前往设置');

  expect(system.openAppSettings).toHaveBeenCalledTimes(1);
  expect(await recordsDatabase.getAll('SELECT reminderTime FROM plans')).toEqual([
    { reminderTime: '21:30' },
  ]);
});

test('permission that is granted in the system settings takes effect on return', async () => {
  const { notifier } = await setPlanReminder('denied');
  notifier.permission = 'granted';

  await setAppState('active');

  expect(notifier.pending.size).toBe(14);
  expect(screen.queryByText(/通知未开启/)).toBeNull();
});

test('a stored time offers the permission prompt if it has never been shown', async () => {
  const services = await createTestServices();
  const plan = await saveTestPlan(services.recordsDatabase, { reminderTime: '21:00' });
  await renderApp(services, `/plans/${plan.id}`);

  await pressControl('允许通知');

  expect(services.notifier.pending.size).toBe(14);
});

test('turning a reminder off cancels its notifications', async () => {
  const { services } = await renderPlan('/plans/:id', { reminderTime: '21:00' });

  await pressControl('关闭提醒');

  expect(services.notifier.pending.size).toBe(0);
});

test('finishing a day cancels its reminder', async () => {
  const { services } = await renderPlan('/plans/:id/day/0', { reminderTime: '21:00' });

  await pressControl('箴言 1', 'checkbox');

  const [firstReminder] = services.notifier.pending.values();
  expect(firstReminder.date).toEqual(new Date(2027, 0, 9, 21));
});

test('returning to the foreground a week later schedules the next 14', async () => {
  const { services } = await renderPlan('/plans', { reminderTime: '21:00' });
  jest.setSystemTime(new Date(2027, 0, 15, 8));

  await setAppState('active');

  const dates = [...services.notifier.pending.values()].map(({ date }) => date);
  expect(dates).toEqual(
    Array.from({ length: 14 }, (_, index) => new Date(2027, 0, 15 + index, 21))
  );
});

test('a scheduling failure is reported', async () => {
  const { services } = await renderPlan('/plans', { reminderTime: '21:00' });
  services.notifier.schedule = () => Promise.reject(new Error('scheduling failed'));

  await setAppState('active');

  expect(screen.getByText(/提醒没能排好/)).toBeOnTheScreen();
});

test('tapping a plan reminder opens its day', async () => {
  const { services, plan } = await renderPlan('/plans', { reminderTime: '21:00' });

  await tapNotification(services, `plan:${plan.id}:2`);

  expect(screen.getByRole('checkbox', { name: '箴言 3' })).toBeVisible();
});

test('a plan reminder opens its day from a cold start', async () => {
  const services = await createTestServices();
  const plan = await saveTestPlan(services.recordsDatabase);
  services.notifier.launchPath = `/plans/${plan.id}/day/2`;

  await renderApp(services);

  expect(screen).toHavePathname(`/plans/${plan.id}/day/2`);
});

test('tapping the daily reminder opens Today', async () => {
  const services = await createTestServices({ dailyReminderTime: '06:30' });
  services.notifier.permission = 'granted';
  await renderApp(services, '/plans');
  await pressControl(/自定义计划/);

  await tapNotification(services, 'daily');

  expect(screen).toHavePathname('/');
});
