import { expect } from '@playwright/test';

import { chooseBackupFile, exportBackupFile } from './backup-actions';
import { openApp, test } from './fixtures';

test('a renamed export with over 1,000 conflicts is previewed and imported', async ({ page }) => {
  await openApp(page, '/backup', { sampleRecords: 'tenYears' });
  const backup = JSON.parse(await exportBackupFile(page));
  for (const note of backup.records.notes) note.text = '另一台设备上的笔记';

  await chooseBackupFile(page, JSON.stringify(backup), { fileName: 'backup.json.1.bin' });
  await expect(page.getByText('1825 处冲突')).toBeVisible();
  await page.getByRole('radio', { name: '应用到全部：采用备份' }).click();
  await page.getByRole('button', { name: '确认导入' }).click();
  await expect(page.getByText('备份已导入')).toBeVisible();

  await openApp(page, '/notes');
  await expect(page.getByText('另一台设备上的笔记').first()).toBeVisible();
});
