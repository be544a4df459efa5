import { expect } from '@playwright/test';

import { openApp, test } from './fixtures';

/** Plays the stand-in's 60-second tone with expo-audio, and opens the player sheet. */
async function openPlayerSheet(page) {
  await openApp(page, '/bible?book=39&chapter=4');
  await page.getByRole('button', { name: '聆听本章' }).click();
  await page.getByRole('button', { name: '打开播放器' }).click();
}

test('the end of a book starts the next one, and the reader follows', async ({ page }) => {
  await openPlayerSheet(page);
  const slider = page.getByRole('slider', { name: '播放进度' });
  await expect(page.getByRole('button', { name: '前进 15 秒' })).toBeEnabled();
  const { width, height } = await slider.boundingBox();

  await slider.click({ position: { x: width * 0.95, y: height / 2 } });

  await expect(page.getByRole('heading', { name: '马太福音 第1章' }).last()).toBeVisible();
  await expect(page.getByText(/^0:0[2-9]$/)).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('button', { name: '目录：马太福音 1' })).toBeVisible();
});

test('playback resumes at its position after a restart', async ({ page }) => {
  await openPlayerSheet(page);
  await page.getByRole('button', { name: '前进 15 秒' }).click({ clickCount: 2 });
  await expect(page.getByText(/^0:3[2-9]$/)).toBeVisible();

  await openApp(page, '/more');
  await page.getByRole('button', { name: '播放', exact: true }).click();
  await page.getByRole('button', { name: '打开播放器：玛拉基书 4' }).click();

  await expect(page.getByText(/^0:(3[6-9]|4\d)$/)).toBeVisible();
});
