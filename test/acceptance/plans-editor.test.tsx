import { fireEvent, screen } from '@testing-library/react-native';

import { createBookSegment } from '@/data/plans/plan-passages';

import { createSegment, jonahInTwoDays } from '../support/plans';
import {
  advanceTime,
  pressControl,
  pressElement,
  renderApp,
  typeText,
} from '../support/render-app';
import { renderPlan } from '../support/render-plan';
import { createTestServices } from '../support/test-services';

async function submitReference(text) {
  await typeText('经文出处', text);
  fireEvent(screen.getByLabelText('经文出处'), 'submitEditing');
  await advanceTime();
}

async function addBook(name) {
  await pressControl('添加整卷');
  await pressElement(screen.getByLabelText(name));
}

test('a custom plan reads whole books in the chosen order and pace', async () => {
  await renderApp(await createTestServices(), '/plans/new');
  await typeText('计划名称', ' 两卷小书 ');
  await addBook('路得记');
  await addBook('约拿书');
  await pressControl('上移第 2 段');
  await typeText('每天章数', '２');

  await pressControl('开始计划');

  expect(screen.getByText('两卷小书')).toBeVisible();
  expect(screen.getByText('约拿书 1–2')).toBeVisible();
  expect(screen.getByLabelText('预计读完 1月11日')).toBeVisible();
});

test('the preview follows a typed start, end and day count', async () => {
  await renderApp(await createTestServices(), '/plans/new');

  await pressControl('添加一段');
  await submitReference('诗119:1');
  await submitReference('诗１１９：１７６');
  await pressControl('按总天数', 'radio');
  await typeText('总天数', '22');

  expect(screen.getByText('22 天 · 每天 8 节')).toBeVisible();
  expect(screen.getByText('诗篇 119:9–16')).toBeVisible();
});

test('an empty form reports the missing name and passages', async () => {
  await renderApp(await createTestServices(), '/plans/new');

  await pressControl('开始计划');

  expect(screen.getByRole('alert', { name: '请给计划起个名字' })).toBeVisible();
  expect(screen.getByRole('alert', { name: '请至少添加一段经文' })).toBeVisible();
});

test('a reversed segment gets a message and is not saved', async () => {
  const { plan, getStoredPlan } = await renderPlan('/plans/:id/edit');
  await pressControl(/第 1 段的终点/);
  await submitReference('诗23');

  await pressControl('保存');

  expect(screen.getByRole('alert', { name: '终点不能在起点之前' })).toBeVisible();
  expect((await getStoredPlan()).plan).toEqual(plan);
});

test('more days than verses gets a message', async () => {
  await renderPlan('/plans/:id/edit', {
    segments: [createSegment([19, 23, 1], [19, 23, 6])],
    days: 1,
  });

  await typeText('总天数', '7');

  expect(screen.getByRole('alert')).toHaveTextContent('所选经文共 6 节，最多可以分成 6 天');
});

test('a pace that needs over 730 days gets a message', async () => {
  await renderPlan('/plans/:id/edit', { segments: [createBookSegment(1, 66)] });

  await pressControl('按每天章数', 'radio');
  await typeText('每天章数', '1');

  expect(screen.getByRole('alert')).toHaveTextContent('这样会超过 730 天，每天至少要读 2 章');
});

test('no segment can be added to a plan that has 20', async () => {
  await renderPlan('/plans/:id/edit', { segments: Array(20).fill(createBookSegment(32)) });

  expect(screen.getByText('添加整卷')).toBeDisabled();
  expect(screen.getByText('添加一段')).toBeDisabled();
});

test('a slower pace keeps the chapters that were read', async () => {
  await renderPlan('/plans/:id', jonahInTwoDays, { 0: [false, true] });
  await pressControl('计划选项');
  await pressControl('编辑计划');

  await typeText('总天数', '4');
  await pressControl('保存');

  expect(screen.getByLabelText('1月8日，第 1 天，今天')).toBeVisible();
  expect(screen.getByLabelText('1月9日，第 2 天，已读')).toBeVisible();
});

test('after a failed save, the edits can be saved again', async () => {
  const { services, getStoredPlan } = await renderPlan('/plans/:id/edit');
  await typeText('计划名称', '智慧之月');
  services.storage.condition = 'failingWrites';
  await pressControl('保存');
  expect(screen.getByText(/没能保存/)).toBeOnTheScreen();
  services.storage.condition = 'working';

  await pressControl('保存');

  expect((await getStoredPlan()).plan.name).toBe('智慧之月');
});

test.each([
  ['取消', '/plans/new'],
  ['放弃', '/plans'],
])('leaving with unsaved text asks, and %s leads to %s', async (answer, expectedPathname) => {
  await renderApp(await createTestServices(), '/plans');
  await pressControl(/自定义计划/);
  await typeText('计划名称', '福音书');

  await pressControl('返回');
  await pressControl(answer);

  expect(screen).toHavePathname(expectedPathname);
});
