import { screen } from '@testing-library/react-native';

import { transferDurationMs } from '../fakes/fake-transfer';
import { saveDownloadedChapter } from '../support/downloads';
import { advanceTime, pressControl, renderApp, setAppState } from '../support/render-app';
import { createTestServices } from '../support/test-services';

const ruthPath = '/downloads/8';
const keepOpenText = '下载期间请勿离开应用。';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

/** Leaves chapter 1 done, chapter 2 at 50% and chapters 3 and 4 queued. */
async function startRuthDownload() {
  await renderApp(services, ruthPath);
  await pressControl('下载整卷');
  await advanceTime(transferDurationMs * 1.5);
}

test('chapter rows show their state, progress and size', async () => {
  await startRuthDownload();

  expect(screen.getByText('已下载 · 0.1 MB')).toBeVisible();
  expect(screen.getByText('正在下载 50% · 约 4.1 MB')).toBeVisible();
  expect(screen.getAllByText(/^等待下载/)).toHaveLength(2);
});

test('the banner shows and the screen stays awake during a download', async () => {
  await startRuthDownload();

  expect(screen.getByText(keepOpenText)).toBeVisible();
  expect(services.setKeepAwake).toHaveBeenLastCalledWith(true, expect.any(String));
});

test('the banner and keep-awake end with the queue', async () => {
  await startRuthDownload();

  await advanceTime(transferDurationMs * 3);

  expect(screen.queryByText(keepOpenText)).toBeNull();
  expect(services.setKeepAwake).toHaveBeenLastCalledWith(false, expect.any(String));
});

test('cancelling a book keeps its finished chapters', async () => {
  await startRuthDownload();

  await pressControl('取消下载');

  expect(screen.getByRole('button', { name: '下载其余 3 章' })).toBeVisible();
  expect([...services.fileStorage.files.keys()]).toEqual(['audio/8_1.mp3']);
});

test('a suspension fails the unfinished chapters, and one Retry finishes them all', async () => {
  await startRuthDownload();
  await setAppState('background');
  await setAppState('active');

  await pressControl('全部重试');
  await advanceTime(transferDurationMs * 3);

  expect(screen.getByText('已下载 · 4/4 章 · 0.4 MB')).toBeVisible();
});

test('a download is refused offline', async () => {
  services.network.setOnline(false);
  await renderApp(services, ruthPath);

  await pressControl('下载第 1 章');

  expect(screen.getByText('当前没有网络。')).toBeOnTheScreen();
  expect(services.audioApi.requests).toEqual([]);
});

test('a book that does not fit is refused with both sizes', async () => {
  services.fileStorage.freeBytes = 60_000_000;
  await renderApp(services, ruthPath);

  await pressControl('下载整卷');

  expect(screen.getByText('存储空间不足：需要约 65.3 MB，现在只有 60 MB。')).toBeOnTheScreen();
  expect(services.audioApi.requests).toEqual([]);
});

test('a downloaded chapter plays from its file offline', async () => {
  await saveDownloadedChapter(services, { book: 8, chapter: 1 });
  services.network.setOnline(false);
  await renderApp(services, ruthPath);

  await pressControl('聆听第 1 章');

  expect(services.audioPlayer.track.source.uri).toBe('file:///documents/audio/8_1.mp3');
});

test('Undo restores a deleted chapter without a download', async () => {
  await saveDownloadedChapter(services, { book: 8, chapter: 1 });
  await renderApp(services, ruthPath);
  await pressControl('删除音频：第 1 章');

  await pressControl('撤销');

  expect(screen.getByText('已下载 · 0.1 MB')).toBeVisible();
  expect([...services.fileStorage.files.keys()]).toEqual(['audio/8_1.mp3']);
});

test('a failed Undo is shown', async () => {
  await saveDownloadedChapter(services, { book: 8, chapter: 1 });
  await renderApp(services, ruthPath);
  await pressControl('删除音频：第 1 章');
  services.fileStorage.move = () => {
    throw new Error('injected move failure');
  };

  await pressControl('撤销');

  expect(screen.getByText(/^没能保存/)).toBeOnTheScreen();
});

test('deleting a book after confirmation reduces the space used', async () => {
  await saveDownloadedChapter(services, { book: 8, chapter: 1 });
  await saveDownloadedChapter(services, { book: 43, chapter: 3 });
  await renderApp(services, '/downloads');

  await pressControl('删除音频：路得记');
  await pressControl('删除');

  expect(screen.getByText('已用 0.1 MB')).toBeVisible();
  expect([...services.fileStorage.files.keys()]).toEqual(['audio/43_3.mp3']);
});

test('a book that does not exist shows the not-found screen', async () => {
  await renderApp(services, '/downloads/67');

  expect(screen.getByText('找不到这一页')).toBeVisible();
});
