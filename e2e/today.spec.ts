import { expect } from '@playwright/test';

import { openApp, test } from './fixtures';

test('the journal keeps its focus and every keystroke across autosaves', async ({ page }) => {
  const text = 'He leads me beside still waters.';
  const input = page.getByRole('textbox', { name: '我的领受' });
  await openApp(page, '/devotional/2027-01-08');

  await input.click();
  await page.keyboard.type(text, { delay: 100 });
  await page.getByText('已保存').waitFor();
  await expect(input).toBeFocused();
  await openApp(page, '/devotional/2027-01-08');

  await expect(input).toHaveValue(text);
});

test('the preview of an entry scrolls to the journal', async ({ page }) => {
  await openApp(page, '/devotional/2027-01-07', { sampleRecords: 'typical' });

  await page.getByRole('button', { name: '这一天写下的领受' }).click();

  await expect(page.getByRole('textbox')).toBeInViewport({ ratio: 1 });
});

test('a tap on the selected Today tab scrolls to the top', async ({ page }) => {
  await openApp(page, '/', { sampleRecords: 'typical' });
  await page.getByRole('textbox').scrollIntoViewIfNeeded();

  await page.getByRole('tab', { name: '今日' }).click();

  await expect(page.getByRole('button', { name: '开始安静默想' })).toBeInViewport();
});
