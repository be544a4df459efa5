import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { RecordFactory } from '../../dev/sample-records/record-factory';
import { insertSampleRecords } from '../../dev/sample-records/sample-records';
import { pressControl, relaunchApp, renderApp, setAppState } from '../support/render-app';
import { createTestServices } from '../support/test-services';

const factory = new RecordFactory('2027-01-08', randomUUID);
const dismissLabel = '今天不再显示这条建议';
const dueCard = factory.createFavorite(
  1,
  { book: 43, chapter: 3, verseStart: 16, verseEnd: 16 },
  0
);

async function renderToday({ status = 'steady', journal = [], favorites = [], plans = [] }) {
  const services = await createTestServices({
    userStatus: { value: status, setAt: factory.getTimestamp(0) },
  });
  const records = {
    journal,
    favorites,
    plans,
    highlights: [],
    notes: [],
    prayers: [],
    history: [],
  };
  await insertSampleRecords(services.recordsDatabase, records);
  await renderApp(services);
  return services;
}

test('choosing Struggling on More makes Today suggest a comfort topic', async () => {
  await renderApp(await createTestServices(), '/more');

  await pressControl('挣扎', 'radio');
  await pressControl('今日', 'tab');
  await pressControl(/读经与祷告/);

  expect(screen.getByRole('heading', { name: '安慰与扶持' })).toBeVisible();
});

test('Busy opens the shortest plan day that is due', async () => {
  const shortPlan = factory.createPlan(1, 'proverbs31', 1);
  await renderToday({ status: 'busy', plans: [factory.createPlan(0, 'bible180', 0), shortPlan] });

  await pressControl(/最短的读起，还有 22 节/);

  expect(screen).toHavePathname(`/plans/${shortPlan.plan.id}/day/1`);
});

test('Busy with the plan day finished passes to the next rule', async () => {
  const plans = [factory.createPlan(0, 'proverbs31', 1)];

  await renderToday({ status: 'busy', plans, favorites: [dueCard] });

  expect(screen.getByText('有 1 段经文等你温习')).toBeVisible();
});

test('three missed days open the Reschedule sheet of the plan', async () => {
  await renderToday({ plans: [factory.createPlan(3, 'proverbs31', 0)] });

  await pressControl(/有 3 天还没读/);

  expect(screen.getByText(/还没读完的 31 天/)).toBeVisible();
});

test('the default suggestion opens the guided meditation of today', async () => {
  await renderToday({});

  await pressControl(/安静十分钟/);

  expect(screen).toHavePathname('/meditation/2027-01-08');
});

test('a completed devotion leaves nothing to suggest', async () => {
  await renderToday({ journal: [factory.createJournalEntry(0, '')] });

  expect(screen.queryByRole('button', { name: dismissLabel })).toBeNull();
});

test.each([
  ['opened', /温习背诵卡/],
  ['dismissed', dismissLabel],
])('a suggestion %s today passes to the next, after a relaunch too', async (_, buttonName) => {
  const services = await renderToday({ favorites: [dueCard] });

  await pressControl(buttonName);
  await relaunchApp(services);

  expect(screen.getByText('安静十分钟')).toBeVisible();
});

test('a dismissed suggestion returns on the next day', async () => {
  await renderToday({ favorites: [dueCard] });
  await pressControl(dismissLabel);

  jest.setSystemTime(new Date(2027, 0, 9, 7));
  await setAppState('active');

  expect(screen.getByText('温习背诵卡')).toBeVisible();
});
