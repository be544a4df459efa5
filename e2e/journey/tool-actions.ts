import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import { chooseBackupFile, exportBackupFile } from '../backup-actions';
import { fillField, getButton, selectOption, tapButton } from '../controls';
import { expectText, goBack, openTool } from './navigation-actions';

export async function addPrayer(page: Page, { title, detail }: { title: string; detail: string }) {
  await openTool(page, '祷告事项');
  await getButton(page, '添加祷告事项').first().click();
  await fillField(page, '标题', title);
  await fillField(page, '详情', detail);
  await tapButton(page, '完成');
  await expect(getButton(page, new RegExp(title))).toBeVisible();
  await goBack(page);
}

export async function markPrayerAnswered(page: Page, title: string) {
  await openTool(page, '祷告事项');
  await tapButton(page, new RegExp(title));
  await expectText(page, /^状态$/);
  await selectOption(page, '蒙应允');
  await expectText(page, '蒙应允的日期');
  await tapButton(page, '完成');
  await expectText(page, '蒙应允 1');
  await goBack(page);
}

/** Requires exactly one due card. */
export async function reviewMemoryCard(page: Page) {
  await openTool(page, '背诵卡');
  await tapButton(page, '翻面');
  await tapButton(page, '记住了');
  await expectText(page, '今天的都温习完了');
  await goBack(page);
}

/** Returns the text of the exported file. */
export async function exportBackup(page: Page) {
  await openTool(page, '备份与恢复');
  const backupText = await exportBackupFile(page);
  await expectText(page, '上次备份');
  await goBack(page);
  return backupText;
}

/** Requires a backup that has no conflicts with the device. */
export async function importBackup(page: Page, backupText: string) {
  await openTool(page, '备份与恢复');
  await chooseBackupFile(page, backupText, { fileName: 'lamplight-backup-2027-01-21.json' });
  await expectText(page, '没有冲突');
  await tapButton(page, '确认导入');
  await expectText(page, '备份已导入');
  await goBack(page);
}
