import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getAllRecords } from '@/data/backup/backup-queries';

import { createBackupText, sampleRecords } from '../support/backup-fixtures';
import { chooseBackupFile, openBackupScreen } from '../support/backup-screen';
import { pressControl, renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

const { highlights, notes, prayers } = sampleRecords;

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

  await pressControl('应用到全部：采用备份', 'radio');
  await pressControl('确认导入');

  expect(await getAllRecords(services.recordsDatabase)).toMatchObject({ notes, prayers });
});

test('keep both for all leaves the choice for a highlight unchanged', async () => {
  const services = await openBackupScreen({
    notes: [{ ...notes[0], text: '改过的笔记' }],
    highlights: [{ ...highlights[0], color: 'pink' }],
  });
  await chooseBackupFile(services, createBackupText());
  await pressControl('应用到全部：采用备份', 'radio');

  await pressControl('应用到全部：两份都留', 'radio');
  await pressControl('确认导入');

  const records = await getAllRecords(services.recordsDatabase);
  expect(records.highlights).toMatchObject([{ color: 'green' }]);
});

test.each([
  ['without records', {}, /^上次备份：2027年1月/],
  ['with other records', { notes }, '还没有备份过'],
])(
  'the last export is accurate after an import on a device %s',
  async (_, records, expectedText) => {
    const services = await openBackupScreen(records);
    await chooseBackupFile(services, createBackupText({ prayers }));

    await pressControl('确认导入');

    expect(screen.getByText(expectedText)).toBeVisible();
  }
);

test('a screen that was open before an import shows the imported records', async () => {
  const services = await createTestServices();
  await renderApp(services, '/notes');
  act(() => router.push('/backup'));
  await chooseBackupFile(services, createBackupText());

  await pressControl('确认导入');
  await pressControl('返回');

  expect(screen.getByText(notes[0].text)).toBeVisible();
});

test('an imported reminder requests permission and is scheduled', async () => {
  const services = await openBackupScreen();
  await chooseBackupFile(services, createBackupText());

  await pressControl('确认导入');

  expect(services.notifier.pending.get('daily').dailyTime).toBe('06:30');
});

test('denying permission for an imported plan reminder shows the notice', async () => {
  const services = await openBackupScreen();
  services.notifier.promptResult = 'denied';
  await chooseBackupFile(services, createBackupText({ ...sampleRecords, settings: {} }));

  await pressControl('确认导入');

  expect(screen.getByRole('button', { name: '前往设置' })).toBeVisible();
});

test('an import without reminders does not request permission', async () => {
  const services = await openBackupScreen();
  await chooseBackupFile(services, createBackupText({ notes }));

  await pressControl('确认导入');

  expect(services.notifier.permission).toBe('undetermined');
});
