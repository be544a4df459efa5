import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import { fillField, getButton, selectOption, tapButton } from '../controls';
import { waitForSheet } from '../reader';
import { expectText, openTab } from './navigation-actions';

export function getPlanCard(page: Page, name: string) {
  return getButton(page, new RegExp(`^${name}`));
}

/** Ends on the plan's detail screen. */
export async function startTemplatePlan(page: Page, name: string) {
  await openTab(page, '计划');
  await getPlanCard(page, name).click();
  await tapButton(page, '开始计划');
  await expectText(page, '今天 · 第 1 天');
}

/** Schedules one chapter a day of New Testament books, and ends on the plan's detail screen. */
export async function startCustomPlan(page: Page, name: string, bookNames: string[]) {
  await openTab(page, '计划');
  await tapButton(page, /^自定义计划/);
  await fillField(page, '计划名称', name);
  for (const bookName of bookNames) {
    await tapButton(page, '添加整卷');
    await selectOption(page, '新约');
    await tapButton(page, bookName);
  }
  await selectOption(page, '按每天章数');
  await fillField(page, '每天章数', '1');
  await tapButton(page, '开始计划');
  await expectText(page, '今天 · 第 1 天');
}

/** Reads a day of one passage, starting and ending on Plan Day. */
export async function readPlanDay(page: Page, dayNumber: number, buttonName = '开始阅读') {
  await tapButton(page, buttonName);
  await expectText(page, `第 ${dayNumber} 天 · 1 / 1`);
  await tapButton(page, '读完了');
  await expectText(page, `第 ${dayNumber} 天读完了`);
}

/** Reads the due day of a plan that has no missed days, starting and ending on Today. */
export async function readDuePlanDay(page: Page, name: string, dayNumber: number) {
  await getPlanCard(page, name).click();
  await readPlanDay(page, dayNumber);
  await tapButton(page, '完成');
  await expect(getPlanCard(page, name)).toContainText('今天的已读完');
}

/** Follows the suggestion on Today, and ends on the plan's detail screen. */
export async function reschedulePlan(page: Page, name: string) {
  await tapButton(page, new RegExp(`^从今天重排：${name}`));
  await waitForSheet(page);
  await tapButton(page, '确认重排');
  await expectText(page, '已重排');
}
