import { expect } from '@playwright/test';

import { openApp, setLocalTime, test } from './fixtures';

test('a plan is created, followed, missed and rescheduled', async ({ page }) => {
  const getButton = (name) => page.getByRole('button', { name });
  await openApp(page, '/plans');
  await getButton('90 天读新约').click();
  await getButton('开始计划').click();

  await getButton('今天 · 第 1 天').click();
  await getButton('开始阅读').click();
  for (const nextPosition of ['第 1 天 · 2 / 3', '第 1 天 · 3 / 3']) {
    await getButton('读完，继续').click();
    await expect(page.getByText(nextPosition)).toBeVisible();
  }
  await getButton(/^读完了$/).click();
  await expect(page.getByText('第 1 天读完了')).toBeVisible();

  await setLocalTime(page, '2027-01-16T07:05');
  await openApp(page, '/plans');
  await getButton('7 天待补读').click();
  await expect(getButton(/，待补读$/)).toHaveCount(7);
  await expect(page.getByLabel('预计读完 4月7日')).toBeVisible();

  await getButton('从今天重排').click();
  await getButton('确认重排').click();
  await expect(getButton('1月8日，第 1 天，已读')).toBeVisible();
  await expect(getButton('1月16日，第 2 天，今天')).toBeVisible();
  await expect(page.getByLabel('预计读完 4月14日')).toBeVisible();
});

test('a day of Psalm 119 opens in the reader at its first verse', async ({ page }) => {
  const getButton = (name) => page.getByRole('button', { name });
  await openApp(page, '/plans/new');
  await page.getByLabel('计划名称').fill('诗篇一一九篇');
  await getButton('添加一段').click();
  await page.getByLabel('经文出处').fill('诗119:1-176');
  await page.keyboard.press('Enter');
  await page.getByRole('radio', { name: '按总天数' }).click();
  await page.getByLabel('总天数').fill('22');
  await getButton('开始计划').click();

  await getButton('第 14 天').click();
  await getButton('阅读诗篇 119:105–112').click();

  await expect(getButton(/^105 /)).toBeInViewport();
});
