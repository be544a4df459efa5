import { expect } from '@playwright/test';

import { openApp, test } from './fixtures';
import { swipeLeft } from './swipe';

test('a swipe reveals Delete, and the row that Undo restores is closed', async ({ page }) => {
  await openApp(page, '/notes', { sampleRecords: 'typical' });
  const row = page.getByRole('button', { name: /^笔记, 诗篇 23:4/ });
  const initialBox = await row.boundingBox();

  await swipeLeft(row);
  await page.getByText('删除', { exact: true }).first().click();
  await expect(row).toBeHidden();
  await page.getByRole('button', { name: '撤销' }).click();

  await expect.poll(() => row.boundingBox()).toEqual(initialBox);
});

test('changing the filter scrolls back to the first row', async ({ page }) => {
  await openApp(page, '/notes', { sampleRecords: 'tenYears' });
  const firstRow = page.getByRole('button', { name: /^黄色高亮, 创世记 1:1,/ });
  await firstRow.hover();
  await page.mouse.wheel(0, 3000);
  await expect(firstRow).not.toBeInViewport();

  await page.getByRole('radio', { name: '高亮' }).click();

  await expect(firstRow).toBeInViewport({ ratio: 1 });
});
