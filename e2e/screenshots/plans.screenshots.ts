import { openApp, setConditions } from '../fixtures';
import { test } from './fixtures';

const pressButton = (page, name) => page.getByRole('button', { name }).last().click();

async function pickValue(page, t, fieldLabel, value) {
  await pressButton(page, fieldLabel);
  await page.getByTestId('date-time-picker').fill(value);
  await pressButton(page, t('actions.done'));
  await page.getByTestId('date-time-picker').waitFor({ state: 'detached' });
}

async function submitReference(page, text) {
  await page.getByLabel('经文出处').fill(text);
  await page.keyboard.press('Enter');
}

test('list, detail, day and editor @main', async ({ page, t, captureScreen }) => {
  await openApp(page, '/plans', { sampleRecords: 'typical' });
  await captureScreen('plans-list');
  await pressButton(page, t('plans:templates.bible365.name'));
  await pickValue(page, t, t('plans:editor.startDate'), '2027-01-03');
  await captureScreen('plans-new-template');
  await pressButton(page, t('plans:editor.create'));

  await pressButton(page, t('plans:catchUp'));
  for (const index of [0, 1, 2, 3]) await page.getByRole('checkbox').nth(index).click();
  await captureScreen('plans-day-done');
  await pressButton(page, t('plans:day.next'));
  await page.getByRole('checkbox', { checked: false }).first().click();
  await captureScreen('plans-day');
  await pressButton(page, t('plans:day.openPlan'));
  await page.getByText(t('plans:statistics.chapters')).scrollIntoViewIfNeeded();
  await captureScreen('plans-detail');

  await pressButton(page, t('plans:reschedule.action'));
  await captureScreen('plans-reschedule');
  await page.keyboard.press('Escape');
  await pressButton(page, t('plans:actions.menu'));
  await pressButton(page, t('plans:actions.edit'));
  await captureScreen('plans-edit');
});

test('custom plan', async ({ page, t, captureScreen }) => {
  await openApp(page, '/plans', { notifications: 'denied' });
  await captureScreen('plans-empty');
  await pressButton(page, '新建计划');
  await captureScreen('plans-new-sheet');
  await pressButton(page, '自定义计划');
  await captureScreen('plans-custom-empty');

  await page.getByLabel('计划名称').fill('和周五晚上的青年团契一起慢慢读帖撒罗尼迦前书与登山宝训');
  await pressButton(page, '添加整卷');
  await page.getByRole('radio', { name: '新约' }).click();
  await captureScreen('plans-book-picker');
  await pressButton(page, '帖撒罗尼迦前书');
  await pressButton(page, '添加一段');
  await submitReference(page, '太5:3');
  await captureScreen('plans-verse-picker');
  await submitReference(page, '太4');
  await captureScreen('plans-custom-reversed');
  await pressButton(page, '第 2 段的终点');
  await pressButton(page, '第 7 章');
  await page.getByRole('radio', { name: '按总天数' }).click();
  await page.getByLabel('总天数').fill('300');
  await pickValue(page, t, '读经提醒', '21:30');
  await page.getByText('选好经文和进度').scrollIntoViewIfNeeded();
  await captureScreen('plans-custom-denied');
  await page.getByLabel('总天数').fill('14');
  await page.getByText('显示更多').scrollIntoViewIfNeeded();
  await captureScreen('plans-custom-preview');
  await pressButton(page, '返回');
  await captureScreen('plans-discard');
  await pressButton(page, '取消');

  await pressButton(page, '开始计划');
  await captureScreen('plans-detail-long-name');
  await pressButton(page, '返回');
  await captureScreen('plans-list-long-name');
});

test('reading, finishing, archiving and deleting', async ({ page, captureScreen }) => {
  await openApp(page, '/plans');
  await pressButton(page, '自定义计划');
  await page.getByLabel('计划名称').fill('八福');
  await pressButton(page, '添加一段');
  await submitReference(page, '太5:3-12');
  await pressButton(page, '开始计划');
  await pressButton(page, '今天 · 第 1 天');
  await pressButton(page, '聆听');
  await captureScreen('plans-day-listening');
  await pressButton(page, '开始阅读');
  await captureScreen('plans-reading');
  await pressButton(page, '读完了');
  await captureScreen('plans-day-finished');
  await pressButton(page, '查看计划日历');
  await captureScreen('plans-detail-finished');

  await pressButton(page, '归档计划');
  await captureScreen('plans-detail-archived');
  await page.getByText('进度都还在').waitFor({ state: 'hidden' });
  await pressButton(page, '返回');
  await pressButton(page, '1 个计划');
  await captureScreen('plans-archive');
  await pressButton(page, '八福');
  await pressButton(page, '计划选项');
  await captureScreen('plans-menu');
  await pressButton(page, '删除计划');
  await captureScreen('plans-delete');
  await pressButton(page, /^删除$/);
  await captureScreen('plans-archive-empty');
});

test('read failure', async ({ page, captureScreen }) => {
  await openApp(page, '/plans', { sampleRecords: 'typical' });
  await page.getByText('进行中').waitFor();
  await setConditions(page, { storage: 'failingReads' });
  await pressButton(page, '今天 · ');
  await captureScreen('plans-read-failure');
});
