import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getAllRecords } from '@/data/backup/backup-queries';

import { createBackupText, sampleRecords } from '../support/backup-fixtures';
import { chooseBackupFile, openBackupScreen } from '../support/backup-screen';
import { pressControl, pressElement, renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

const { notes, prayers } = sampleRecords;

test('export shares a file with a dated name', async () => {
  const services = await openBackupScreen();

  await pressControl('导出备份');

  expect(services.sharing.shareTextFile.mock.lastCall).toMatchObject([
    { name: 'lamplight-backup-2027-01-08.json' },
  ]);
});

test('the screen shows the date of the last export', async () => {
  await openBackupScreen();

  await pressControl('导出备份');

  expect(screen.getByText('上次备份：2027年1月8日')).toBeVisible();
});

test('a failed export is shown and does not count as a backup', async () => {
  const services = await openBackupScreen();
  services.sharing.shareTextFile.mockRejectedValue(new Error('injected failure'));

  await pressControl('导出备份');

  expect(screen.getByText(/没能导出/)).toBeVisible();
  expect(screen.getByText('还没有备份过')).toBeVisible();
});

test('a failed import is shown', async () => {
  const services = await openBackupScreen();
  await chooseBackupFile(services, createBackupText());
  services.storage.condition = 'failingWrites';

  await pressControl('确认导入');

  expect(screen.getByText(/没能导入/)).toBeOnTheScreen();
});

test('apply to all resolves every conflict', async () => {
  const services = await openBackupScreen({
    notes: [{ ...notes[0], text: '改过的笔记' }],
    prayers: [{ ...prayers[0], title: '改过的祷告' }],
  });
  await chooseBackupFile(services, createBackupText());

  await pressElement(screen.getAllByRole('radio', { name: '采用备份' })[0]);
  await pressControl('确认导入');

  expect(await getAllRecords(services.recordsDatabase)).toMatchObject({ notes, prayers });
});

test('a screen that was open before an import shows the imported records', async () => {
  const services = await createTestServices();
  await renderApp(services, '/notes');
  act(() => router.push('/backup'));
  await chooseBackupFile(services, createBackupText());

  await pressControl('确认导入');
  await pressControl('返回');

  expect(screen.getByText(notes[0].text)).toBeVisible();
});

test('an import schedules the imported reminder', async () => {
  const services = await createTestServices();
  services.notifier.permission = 'granted';
  await renderApp(services, '/backup');
  await chooseBackupFile(services, createBackupText());

  await pressControl('确认导入');

  expect(services.notifier.pending.get('daily').dailyTime).toBe('06:30');
});
