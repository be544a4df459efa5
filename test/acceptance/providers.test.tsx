import { act, screen } from '@testing-library/react-native';

import { getStoredValues, saveStoredValues } from '@/data/settings/settings-queries';

import { transferDurationMs } from '../fakes/fake-transfer';
import { countEnglishRows, installSampleEnglish } from '../support/english-text';
import { advanceTime, pressControl, relaunchApp, renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

const psalm23Path = '/bible?book=19&chapter=23&verse=1';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

test('acceptance check 5: Compare shows the prompt before the English download', async () => {
  await renderApp(services, psalm23Path);

  await pressControl('中英对照');

  expect(screen.getByText('请先在设置中下载英文经文')).toBeVisible();
});

test('acceptance check 5: after the download, verse mode interleaves both texts offline', async () => {
  await renderApp(services, psalm23Path);
  await pressControl('中英对照');
  await pressControl('前往设置');
  await pressControl('下载英文经文');
  await advanceTime(transferDurationMs);
  await act(async () => services.network.setOnline(false));

  await pressControl('返回');
  await pressControl('中英对照');
  await pressControl(/逐节对照/, 'radio');

  expect(screen.getByRole('button', { name: /^1 / })).toHaveTextContent(/我的牧者.*my shepherd/);
  expect(screen.getByRole('button', { name: /^2 / })).toHaveTextContent(/青草地.*green pastures/);
});

test('acceptance check 9: after a force-quit, unfinished chapters show as failed with Retry', async () => {
  await renderApp(services, '/downloads/8');
  await pressControl('下载整卷');
  await advanceTime(transferDurationMs * 1.5);

  await relaunchApp(services, '/downloads/8');

  expect(screen.getByRole('button', { name: '聆听第 1 章' })).toBeVisible();
  expect(screen.getAllByText(/^下载失败 · 约/)).toHaveLength(3);
  expect(screen.getAllByRole('button', { name: /^重试下载第 [234] 章/ })).toHaveLength(3);
  expect(screen.getByRole('button', { name: '全部重试' })).toBeVisible();
});

test('acceptance check 10: a sleep timer of 15 minutes stops playback at 15 minutes', async () => {
  await renderApp(services, psalm23Path);
  await pressControl('聆听本章');
  await pressControl(/^打开播放器/);
  await pressControl(/^定时停止/);
  await pressControl('15 分钟', 'radio');

  await act(() => services.audioPlayer.advancePlayback(15 * 60 - 1));
  const isPlayingBeforeDeadline = services.audioPlayer.isPlaying;
  await act(() => services.audioPlayer.advancePlayback(1));

  expect(isPlayingBeforeDeadline).toBe(true);
  expect(services.audioPlayer.isPlaying).toBe(false);
});

test('a relaunch makes no request until the user retries', async () => {
  await renderApp(services, '/downloads/8');
  await pressControl('下载整卷');

  await relaunchApp(services);
  await advanceTime(60_000);

  expect(services.audioApi.requests).toHaveLength(1);
});

test('Retry installs the English text after four failed attempts', async () => {
  services.englishTextApi.isFailing = true;
  await renderApp(services, '/settings');
  await pressControl('下载英文经文');
  await advanceTime(60_000);
  services.englishTextApi.isFailing = false;

  await pressControl('重试');
  await advanceTime(transferDurationMs);

  expect(services.englishTextApi.requestCount).toBe(5);
  expect(screen.getByText('已下载，可离线阅读')).toBeVisible();
});

test('deleting the English text turns Compare off', async () => {
  await saveStoredValues(services.recordsDatabase, { compareMode: 'verse' });
  await installSampleEnglish(services.scriptureDatabase);
  await renderApp(services, '/settings');

  await pressControl('删除英文经文');
  await pressControl('删除');

  expect(screen.getByRole('button', { name: '下载英文经文' })).toBeVisible();
  expect(await countEnglishRows(services.scriptureDatabase)).toBe(0);
  expect(await getStoredValues(services.recordsDatabase)).toMatchObject({ compareMode: 'off' });
});
