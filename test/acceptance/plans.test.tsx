import { screen } from '@testing-library/react-native';

import { jonahInTwoDays, saveTestPlan } from '../support/plans';
import { advanceTime, pickDateTime, pressControl, renderApp } from '../support/render-app';
import { renderPlan } from '../support/render-plan';
import { createTestServices } from '../support/test-services';

const listMissedDays = () => screen.queryAllByLabelText(/，待补读$/);

test('acceptance check 6: three missed days are rescheduled from today', async () => {
  await renderApp(await createTestServices(), '/plans');
  await pressControl(/31 天读箴言/);
  await pressControl(/开始日期/);
  await pickDateTime(new Date(2027, 0, 5));
  await pressControl('开始计划');
  expect(listMissedDays()).toHaveLength(3);
  expect(screen.getByLabelText('预计读完 2月4日')).toBeVisible();
  expect(screen.getByText('重排后，将在2027年2月7日读完')).toBeVisible();

  await pressControl('从今天重排');
  await pressControl('确认重排');

  expect(screen.getByLabelText('1月8日，第 1 天，今天')).toBeVisible();
  expect(screen.getByLabelText('预计读完 2月7日')).toBeVisible();
  expect(listMissedDays()).toHaveLength(0);
  expect(screen.queryByText('从今天重排')).toBeNull();
});

test('acceptance check 7: archiving cancels the reminders and restoring schedules 14', async () => {
  const { services } = await renderPlan('/plans', { reminderTime: '07:00' });
  await pressControl(/31 天读箴言/);
  expect(services.notifier.pending.size).toBe(14);

  await pressControl('计划选项');
  await pressControl('归档计划');
  expect(services.notifier.pending.size).toBe(0);

  await pressControl('返回');
  await pressControl(/1 个计划/);
  await pressControl(/31 天读箴言/);
  await pressControl('恢复计划');
  expect(services.notifier.pending.size).toBe(14);
});

test('six plans and the daily reminder keep the 64 soonest notifications', async () => {
  const services = await createTestServices({ dailyReminderTime: '06:30' });
  services.notifier.permission = 'granted';
  for (const hour of [20, 19, 18, 17, 16, 15]) {
    await saveTestPlan(services.recordsDatabase, { reminderTime: `${hour}:00` });
  }
  const expectedPlanReminders = Array.from({ length: 63 }, (_, index) => ({
    date: new Date(2027, 0, 8 + Math.floor(index / 6), 15 + (index % 6)),
  }));

  await renderApp(services, '/plans');

  expect([...services.notifier.pending.values()]).toMatchObject([
    { dailyTime: '06:30' },
    ...expectedPlanReminders,
  ]);
});

test('Today lists the plans that are due, and one opens its day', async () => {
  const services = await createTestServices();
  const plan = await saveTestPlan(services.recordsDatabase, { startDate: '2027-01-07' });
  await saveTestPlan(services.recordsDatabase, jonahInTwoDays);
  await saveTestPlan(services.recordsDatabase, { startDate: '2027-01-09' });
  await saveTestPlan(services.recordsDatabase, { status: 'archived' });
  await renderApp(services);
  expect(screen.getAllByText(/^今天 · /)).toHaveLength(2);

  await pressControl(/今天 · 箴言 2/);

  expect(screen).toHavePathname(`/plans/${plan.id}/day/1`);
});

test('Today still lists a plan whose last date has passed unread', async () => {
  const overrides = { ...jonahInTwoDays, startDate: '2027-01-05' };
  const { plan } = await renderPlan('/', overrides, { 0: [true, true] });

  await pressControl(/1 天待补读/);

  expect(screen).toHavePathname(`/plans/${plan.id}`);
});

test('an unread day becomes missed at midnight', async () => {
  jest.setSystemTime(new Date(2027, 0, 8, 23, 59));
  await renderPlan('/plans/:id');

  await advanceTime(60_000);

  expect(screen.getByLabelText('1月8日，第 1 天，待补读')).toBeVisible();
});

test('deleting a plan asks first, then removes its days and reminders', async () => {
  const { services } = await renderPlan('/plans', { reminderTime: '21:00' });
  await pressControl(/31 天读箴言/);
  await pressControl('计划选项');
  await pressControl('删除计划');

  await pressControl('删除');

  expect(screen).toHavePathname('/plans');
  expect(await services.recordsDatabase.getAll('SELECT * FROM planDays')).toEqual([]);
  expect(services.notifier.pending.size).toBe(0);
});

test.each([
  '/plans/unknown',
  '/plans/00000000-0000-4000-8000-000000000000/edit',
  '/plans/:id/day/31',
  '/plans/new?templateId=unknown',
])('%s is not found', async (path) => {
  await renderPlan(path);

  expect(screen.getByText('找不到这一页')).toBeVisible();
});
