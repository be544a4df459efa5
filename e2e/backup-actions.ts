import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

export async function exportBackupFile(page: Page) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: '导出备份' }).click();
  return readFile(await (await download).path(), 'utf8');
}

export async function chooseBackupFile(
  page: Page,
  text: string,
  { fileName = 'lamplight-backup-2027-01-06.json', buttonName = '选择备份文件' } = {}
) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  const file = { name: fileName, mimeType: 'application/octet-stream', buffer: Buffer.from(text) };
  await (await fileChooser).setFiles(file);
}
