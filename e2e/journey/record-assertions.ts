import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import { getButton, getField, selectOption, tapButton } from '../controls';
import { getJournalField } from './devotion-actions';
import { expectText, goBack, openTab, openTool } from './navigation-actions';
import { getPlanCard } from './plan-actions';
import { customPlanName, journalTexts, noteTexts, prayer, templatePlanName } from './user-input';

async function expectPlanProgress(page: Page) {
  for (const tabName of ['今日', '计划']) {
    await openTab(page, tabName);
    await expect(getPlanCard(page, templatePlanName)).toContainText(/5 天待补读.*箴言 14/);
    await expect(getPlanCard(page, customPlanName)).toContainText(/4 \/ 10.*以弗所书 1/);
  }
}

async function expectJournalEntries(page: Page) {
  await openTab(page, '今日');
  await expect(getJournalField(page)).toHaveValue(journalTexts['1月21日']);
  await tapButton(page, '灵修日历');
  await expect(getButton(page, /已默想/)).toHaveCount(2);
  await expect(getButton(page, /^2027年1月9日.*已收藏/)).toBeVisible();
  for (const [date, text] of Object.entries(journalTexts)) {
    await tapButton(page, new RegExp(`^2027年${date}.*有领受`));
    await expect(getJournalField(page)).toHaveValue(text);
    await goBack(page);
  }
  await goBack(page);
}

async function expectAnnotations(page: Page) {
  await openTab(page, '笔记');
  await selectOption(page, '高亮');
  await expect(getButton(page, /^黄色高亮, 约翰福音 10:11/)).toBeVisible();
  await selectOption(page, '收藏');
  await expect(getButton(page, /^收藏, 约翰福音 10:11/)).toBeVisible();
  await selectOption(page, '笔记');
  for (const [reference, text] of Object.entries(noteTexts)) {
    await tapButton(page, new RegExp(`^笔记, ${reference}`));
    await expect(getField(page, '我的笔记')).toHaveValue(text);
    await goBack(page);
  }
}

async function expectAnsweredPrayer(page: Page) {
  await openTool(page, '祷告事项');
  await selectOption(page, '蒙应允');
  await expectText(page, '1月20日蒙应允');
  await tapButton(page, new RegExp(prayer.title));
  await expect(getField(page, '标题')).toHaveValue(prayer.title);
  await expect(getField(page, '详情')).toHaveValue(prayer.detail);
  await goBack(page);
  await goBack(page);
}

async function expectMemorySchedule(page: Page) {
  await openTool(page, '背诵卡');
  await expectText(page, /下次温习：.*1月24日/);
  await goBack(page);
}

async function expectReadingPosition(page: Page) {
  await openTab(page, '圣经');
  await expect(getButton(page, '目录：约翰福音 3')).toBeVisible();
}

/** Checks, on the screens that show them, the records that exist at the end of day 14. */
export async function expectRecordsOnScreen(page: Page) {
  await expectPlanProgress(page);
  await expectJournalEntries(page);
  await expectAnnotations(page);
  await expectAnsweredPrayer(page);
  await expectMemorySchedule(page);
  await expectReadingPosition(page);
}

/** Omits the times at which the app and each chapter were opened, which each device updates. */
function parseComparableRecords(backupText: string) {
  const { records } = JSON.parse(backupText);
  return {
    ...records,
    history: new Set(records.history.map(({ book, chapter }) => `${book}:${chapter}`)),
    settings: { ...records.settings, lastOpenedAt: null },
  };
}

export function expectEqualRecords(backupText: string, expectedBackupText: string) {
  expect(parseComparableRecords(backupText)).toEqual(parseComparableRecords(expectedBackupText));
}
