import { openApp, setConditions } from '../fixtures';
import { test } from './fixtures';

test('prayer list and editor @main', async ({ page, t, captureScreen }) => {
  await openApp(page, '/prayers', { sampleRecords: 'typical' });
  await captureScreen('prayer-list');

  await page.getByRole('radio', { name: t('prayers:statuses.answered') }).click();
  await captureScreen('prayer-answered');

  await page.getByRole('button', { name: '工作的去向' }).click();
  await captureScreen('prayer-editor');
});

test('prayer states', async ({ page, captureScreen }) => {
  await openApp(page, '/prayers');
  await captureScreen('prayer-empty');

  await page.getByRole('button', { name: '添加祷告事项' }).first().click();
  await captureScreen('prayer-new');

  await setConditions(page, { storage: 'failingWrites' });
  await page
    .getByLabel('标题')
    .fill('为远方读书的孩子和他身边还不认识主的同学、老师与室友祷告'.repeat(2));
  await page.getByLabel('详情').fill('求主保守他的身体和心思，给他一间可以委身的教会。'.repeat(4));
  await page.getByRole('button', { name: '完成' }).click();
  await captureScreen('prayer-save-failed');

  await setConditions(page, { storage: 'working' });
  await page.getByRole('button', { name: '完成' }).click();
  await captureScreen('prayer-long-text');

  await page.getByRole('button', { name: '为远方读书的孩子' }).click();
  await page.getByLabel('标题').clear();
  await page.getByLabel('详情').clear();
  await captureScreen('prayer-emptied');
  await page.getByRole('button', { name: '完成' }).click();
  await captureScreen('prayer-deleted');
});
