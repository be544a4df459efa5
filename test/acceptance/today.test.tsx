import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { retryDelayMs, saveDelayMs } from '@/data/autosave/draft-store';
import { getStoredValues } from '@/data/settings/settings-queries';

import { createBackupText, sampleRecords } from '../support/backup-fixtures';
import { chooseBackupFile } from '../support/backup-screen';
import {
  getJournalInput,
  getStoredJournalText,
  journalLabel,
  saveJournalEntry,
} from '../support/journal';
import {
  advanceTime,
  pickDateTime,
  pressControl,
  relaunchApp,
  renderApp,
  setAppState,
  typeText,
} from '../support/render-app';
import { createTestServices } from '../support/test-services';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

test('acceptance check 8: a denied permission shows the notice and saves the time', async () => {
  services.notifier.promptResult = 'denied';
  await renderApp(services, '/settings');

  await pressControl(/每日提醒/);
  await pickDateTime(new Date(2027, 0, 8, 6, 30));

  expect(screen.getByText(/^通知未开启/)).toBeVisible();
  expect(await getStoredValues(services.recordsDatabase)).toMatchObject({
    dailyReminderTime: '06:30',
  });
});

describe('date rules', () => {
  test('February 29 shows day 59 with a journal entry of its own', async () => {
    jest.setSystemTime(new Date(2028, 1, 29, 7));
    await saveJournalEntry(services, '2028-02-28', { text: '昨天写的' });

    await renderApp(services);

    expect(screen.getByText('全年灵修 · 第 59 天')).toBeVisible();
    expect(getJournalInput()).toHaveDisplayValue('');
  });

  test('the day changes at local midnight', async () => {
    jest.setSystemTime(new Date(2027, 11, 31, 23, 59));
    await renderApp(services);

    await advanceTime(60_000);

    expect(screen.getByText('全年灵修 · 第 1 天')).toBeVisible();
  });

  test('the day changes on return to the foreground, even with a focused journal', async () => {
    await renderApp(services);
    fireEvent(getJournalInput(), 'focus');
    await typeText(journalLabel, '昨晚写的');
    await setAppState('background');

    jest.setSystemTime(new Date(2027, 0, 9, 7));
    await setAppState('active');

    expect(screen.getByText('全年灵修 · 第 9 天')).toBeVisible();
    expect(getJournalInput()).toHaveDisplayValue('');
  });

  test('text typed across midnight stays with the date on which it was begun', async () => {
    jest.setSystemTime(new Date(2027, 0, 8, 23, 59));
    await renderApp(services);
    fireEvent(getJournalInput(), 'focus');
    await typeText(journalLabel, '写到一半');

    await advanceTime(120_000);
    await typeText(journalLabel, '写到一半，过了午夜');
    fireEvent(getJournalInput(), 'blur');
    await advanceTime();

    expect(await getStoredJournalText(services, '2027-01-08')).toBe('写到一半，过了午夜');
    expect(await getStoredJournalText(services, '2027-01-09')).toBeUndefined();
    expect(screen.getByText('全年灵修 · 第 9 天')).toBeVisible();
  });

  test('the same day of the next year starts blank and links to the earlier text', async () => {
    await saveJournalEntry(services, '2026-01-08', { text: '学着安歇' });
    await renderApp(services);
    expect(getJournalInput()).toHaveDisplayValue('');

    await pressControl('去年今日：学着安歇');

    expect(screen).toHavePathname('/devotional/2026-01-08');
    expect(getJournalInput()).toHaveDisplayValue('学着安歇');
  });
});

describe('autosave', () => {
  beforeEach(async () => {
    await renderApp(services);
    await typeText(journalLabel, '主是我的牧者');
  });

  test('saves while typing, without remounting the input', async () => {
    const input = getJournalInput();

    await advanceTime(saveDelayMs);

    expect(await getStoredJournalText(services)).toBe('主是我的牧者');
    expect(screen.getByText('已保存')).toBeVisible();
    expect(input).toBeOnTheScreen();
  });

  test('saves on leaving the screen', async () => {
    await pressControl('更多', 'tab');

    expect(await getStoredJournalText(services)).toBe('主是我的牧者');
  });

  test.each(['inactive', 'background'])('saves when the app state becomes %s', async (appState) => {
    await setAppState(appState);

    expect(await getStoredJournalText(services)).toBe('主是我的牧者');
  });

  test('shows the text after a relaunch', async () => {
    await advanceTime(saveDelayMs);

    await relaunchApp(services);

    expect(getJournalInput()).toHaveDisplayValue('主是我的牧者');
  });

  test('does not write saved text over a later change', async () => {
    await advanceTime(saveDelayMs);
    await saveJournalEntry(services, '2027-01-08', { text: '导入的文字' });

    await setAppState('background');
    await pressControl('更多', 'tab');

    expect(await getStoredJournalText(services)).toBe('导入的文字');
  });

  test('a theme change resets the native input to the typed text', async () => {
    act(() => router.push('/settings'));
    await advanceTime();

    await pressControl('夜间', 'radio');
    await pressControl('返回');

    expect(getJournalInput()).toHaveProp('defaultValue', '主是我的牧者');
  });

  test('restores text that was erased and saved', async () => {
    await typeText(journalLabel, '');
    await advanceTime(saveDelayMs);

    await pressControl('恢复文字');
    await advanceTime(saveDelayMs);

    expect(getJournalInput()).toHaveDisplayValue('主是我的牧者');
    expect(await getStoredJournalText(services)).toBe('主是我的牧者');
  });

  test('keeps unsaved text when the favourite is toggled', async () => {
    await pressControl('收藏这篇灵修');
    await advanceTime(saveDelayMs);

    expect(await getStoredJournalText(services)).toBe('主是我的牧者');
    expect(screen.getByRole('button', { name: '收藏这篇灵修' })).toBeSelected();
  });
});

test('an import reloads the open journal', async () => {
  const entry = { ...sampleRecords.journal[0], day: 8, date: '2027-01-08', text: '备份里的领受' };
  await renderApp(services);
  act(() => router.push('/backup'));
  await chooseBackupFile(services, createBackupText({ journal: [entry] }));

  await pressControl('确认导入');
  await pressControl('返回');

  expect(getJournalInput()).toHaveDisplayValue('备份里的领受');
});

describe('a failed save', () => {
  beforeEach(async () => {
    await renderApp(services);
    await pressControl('2027年1月7日');
    services.storage.condition = 'failingWrites';
    await typeText(journalLabel, '不能丢的话');
    await advanceTime(saveDelayMs);
  });

  test('is shown in place of Saved', () => {
    expect(screen.getByRole('alert', { name: '没能保存' })).toBeVisible();
    expect(screen.queryByText('已保存')).toBeNull();
  });

  test('is written by Retry', async () => {
    services.storage.condition = 'working';

    await pressControl('重试');

    expect(await getStoredJournalText(services, '2027-01-07')).toBe('不能丢的话');
    expect(screen.getByText('已保存')).toBeVisible();
  });

  test('is reported after the editor closes', async () => {
    await pressControl('返回');

    expect(screen.getByText(/^刚写的内容还没能保存/)).toBeOnTheScreen();
  });

  test('keeps its text for the reopened editor', async () => {
    await pressControl('返回');

    await pressControl('2027年1月7日');

    expect(getJournalInput()).toHaveDisplayValue('不能丢的话');
  });

  test('is retried automatically after the editor closes', async () => {
    await pressControl('返回');
    services.storage.condition = 'working';

    await advanceTime(retryDelayMs);

    expect(await getStoredJournalText(services, '2027-01-07')).toBe('不能丢的话');
  });
});
