import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import { getButton, getField, tapButton } from '../controls';
import { expectText } from './navigation-actions';

const meditationHeadings = ['安静', '读经', '默想 1/2', '默想 2/2', '祷告', '操练'];

export function getJournalField(page: Page) {
  return getField(page, '我的领受');
}

export async function completeOnboarding(page: Page) {
  await tapButton(page, '开始');
  await expect(getButton(page, '开始安静默想')).toBeVisible();
}

/** Requires a devotional with two questions. Finishes without waiting for the autosave. */
export async function completeMeditation(page: Page, journalText: string) {
  await tapButton(page, '开始安静默想');
  for (const name of meditationHeadings) {
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
    await tapButton(page, '继续');
  }
  await getJournalField(page).fill(journalText);
  await tapButton(page, '完成');
  await expect(getButton(page, '再默想一次')).toBeVisible();
}

export async function writeJournal(page: Page, text: string) {
  await getJournalField(page).fill(text);
  await expectText(page, '已保存');
}
