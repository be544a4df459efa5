import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import { tapButton } from '../controls';
import { openTool } from './navigation-actions';

/** Opens the player sheet and waits until the elapsed time advances. */
async function expectPlayback(page: Page) {
  await tapButton(page, /^打开播放器/);
  const elapsedTime = page.getByText(/^0:\d\d$/);
  const initialText = await elapsedTime.innerText();
  await expect(elapsedTime).not.toHaveText(initialText);
}

/** Starts in the reader and ends on the player sheet. */
export async function playCurrentChapter(page: Page) {
  await tapButton(page, '聆听本章');
  await expectPlayback(page);
}

export async function downloadPlayingChapter(page: Page) {
  await tapButton(page, /^下载/);
  await expect(page.getByRole('img', { name: /^已下载/ })).toBeVisible();
}

/** Ends on the player sheet. */
export async function playDownloadedChapter(page: Page, bookName: string, chapter: number) {
  await openTool(page, '音频下载');
  await tapButton(page, new RegExp(`^${bookName}`));
  await tapButton(page, `聆听第 ${chapter} 章`);
  await expectPlayback(page);
}
