import backup from '../../test/cases/backup-v1.json';
import { chooseBackupFile, exportBackupFile } from '../backup-actions';
import { openApp } from '../fixtures';
import { test } from './fixtures';

const originalText = JSON.stringify(backup);
const editedText = originalText
  .replace('先听，再说。', '晚上和家人一起读了这段经文。')
  .replace('不是停在那里。', '因为有人同行。')
  .replace('green', 'pink')
  .replace('"memoryBox":2', '"memoryBox":4')
  .replace('[true,false]', '[false,false]')
  .replace('下周复查。', '复查结果平稳，继续祷告。')
  .replace('06:30', '21:00');

test('backup and import preview @main', async ({ page, captureScreen, t }) => {
  await openApp(page, '/backup', { notifications: 'denied' });
  await captureScreen('backup');
  const options = { buttonName: t('backup:import.action') };
  await chooseBackupFile(page, originalText, options);
  await captureScreen('backup-preview');
  await page.getByRole('button', { name: t('backup:preview.apply') }).click();
  await page.getByText(t('backup:import.done')).waitFor();
  await captureScreen('backup-imported-permission-denied');
  await page.getByText(t('backup:import.done')).waitFor({ state: 'hidden' });

  await chooseBackupFile(page, editedText, options);
  await captureScreen('backup-conflicts');
  for (const pageNumber of [2, 3, 4]) {
    await page.mouse.move(page.viewportSize().width / 2, 200);
    await page.mouse.wheel(0, 800);
    await captureScreen(`backup-conflicts-${pageNumber}`);
  }
});

test('refused and identical files', async ({ page, captureScreen }) => {
  await openApp(page, '/backup', { sampleRecords: 'typical' });
  const exportedText = await exportBackupFile(page);
  await chooseBackupFile(page, exportedText.slice(0, 500));
  await captureScreen('backup-refused');
  await chooseBackupFile(page, exportedText);
  await captureScreen('backup-identical');
});
