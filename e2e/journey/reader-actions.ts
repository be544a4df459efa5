import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import { fillField, getButton, selectOption, tapButton } from '../controls';
import { getVerseRow, waitForSheet } from '../reader';
import { goBack, openTab } from './navigation-actions';

export async function openChapter(
  page: Page,
  testament: string,
  bookName: string,
  chapter: number
) {
  await openTab(page, '圣经');
  await tapButton(page, /^目录/);
  await selectOption(page, testament);
  await tapButton(page, bookName);
  await tapButton(page, `第 ${chapter} 章`);
  await expect(getButton(page, `目录：${bookName} ${chapter}`)).toBeVisible();
}

export async function openReference(page: Page, reference: string) {
  await openTab(page, '圣经');
  await tapButton(page, /^目录/);
  await fillField(page, '经文出处', reference);
  await page.keyboard.press('Enter');
}

export async function searchScripture(page: Page, query: string) {
  await openTab(page, '圣经');
  await tapButton(page, '搜索');
  await fillField(page, '搜索经文或出处', query);
}

export async function selectVerse(page: Page, verse: number) {
  await getVerseRow(page, verse).click();
  await waitForSheet(page);
}

export async function highlightVerse(page: Page, verse: number, colorName: string) {
  await selectVerse(page, verse);
  await selectOption(page, colorName);
  await expect(getVerseRow(page, verse)).toHaveAccessibleName(new RegExp(`${colorName}高亮`));
  await waitForSheetToClose(page);
}

export async function favoriteVerse(page: Page, verse: number) {
  await selectVerse(page, verse);
  await tapButton(page, '收藏');
  await expect(getVerseRow(page, verse)).toHaveAccessibleName(/已收藏/);
  await closeSheet(page);
}

/** Leaves the editor without waiting for the autosave. */
export async function writeNote(page: Page, verse: number, text: string) {
  await selectVerse(page, verse);
  await tapButton(page, '笔记');
  await fillField(page, '我的笔记', text);
  await tapButton(page, '完成');
  await expect(getButton(page, `第${verse}节的笔记`)).toBeVisible();
}

async function openCompareSheet(page: Page) {
  await tapButton(page, '中英对照');
  await waitForSheet(page);
}

/** Follows the prompt of the compare sheet to Settings, and returns to the reader. */
export async function downloadEnglishText(page: Page) {
  await openCompareSheet(page);
  await tapButton(page, '前往设置');
  await tapButton(page, '下载英文经文');
  await getButton(page, '删除英文经文').waitFor({ timeout: 60_000 });
  await goBack(page);
}

export async function selectCompareMode(page: Page, modeName: string) {
  await openCompareSheet(page);
  await selectOption(page, modeName);
  await waitForSheetToClose(page);
}

export async function openStudySheet(page: Page, verse: number) {
  await selectVerse(page, verse);
  await tapButton(page, '研读');
  await expect(getButton(page, '研读')).toBeHidden();
  await waitForSheet(page);
}

export function waitForSheetToClose(page: Page) {
  return expect(getButton(page, '关闭')).toBeHidden();
}

export async function closeSheet(page: Page) {
  await tapButton(page, '关闭');
  await waitForSheetToClose(page);
}
