import { expect } from '@playwright/test';

import { openApp, test } from './fixtures';
import { getVerseRow } from './reader';

test.use({ viewport: { width: 320, height: 568 } });

test('Back from a reference returns to the same offset in the commentary', async ({ page }) => {
  await openApp(page, '/bible?book=43&chapter=3&verse=16');
  await getVerseRow(page, 16).click();
  await page.getByRole('button', { name: '研读' }).click();
  await page.getByRole('button', { name: 'ἠγάπησεν' }).waitFor();
  await page.getByRole('radio', { name: '注释' }).click();
  await page.getByRole('button', { name: '阅读整段注释' }).click();
  await page.getByRole('link', { name: '罗 5:8' }).click();
  await expect(page.getByRole('radio', { name: '注释' })).toBeHidden();

  await page.getByRole('button', { name: '返回', exact: true }).click();

  await expect(page.getByRole('link', { name: '罗 5:8' })).toBeInViewport();
});
