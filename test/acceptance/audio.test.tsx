import { act, fireEvent, screen } from '@testing-library/react-native';

import { saveDownloadedChapter } from '../support/downloads';
import { advanceTime, pressControl, relaunchApp, renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

const john3 = { book: 43, chapter: 3 };

async function listenToJohn3(services) {
  await renderApp(services, '/bible?book=43&chapter=3');
  await pressControl('聆听本章');
}

async function advancePlayback({ audioPlayer }, seconds) {
  await act(() => audioPlayer.advancePlayback(seconds));
  await advanceTime();
}

/** Plays John 3 to 1:30 of 10:00 and opens the player sheet. */
async function openPlayerSheet() {
  const services = await createTestServices();
  await listenToJohn3(services);
  await advancePlayback(services, 90);
  await pressControl(/^打开播放器/);
  return services;
}

test('Listen streams the chapter and shows that it is buffering', async () => {
  const services = await createTestServices();

  await listenToJohn3(services);

  expect(services.audioPlayer.track).toMatchObject({
    source: { uri: 'https://audio.test/43/3.mp3' },
    metadata: { title: '约翰福音 3' },
  });
  expect(screen.getByText('正在缓冲…')).toBeVisible();
});

test.each([true, false])(
  'a downloaded chapter plays from its file (online: %s)',
  async (isOnline) => {
    const services = await createTestServices();
    await saveDownloadedChapter(services, john3);
    services.network.setOnline(isOnline);

    await listenToJohn3(services);

    expect(services.audioPlayer.track.source.uri).toBe('file:///documents/audio/43_3.mp3');
  }
);

test('offline, a chapter without a file asks for a download', async () => {
  const services = await createTestServices();
  services.network.setOnline(false);

  await listenToJohn3(services);

  expect(screen.getByText('下载本章后即可离线聆听。')).toBeVisible();
  expect(services.audioPlayer.track).toBeNull();
});

test('Retry resumes a failed stream at its position', async () => {
  const { audioPlayer } = await openPlayerSheet();
  await act(() => audioPlayer.emitStatus('failed'));

  await pressControl('重试');

  expect(audioPlayer).toMatchObject({ isPlaying: true, track: { positionSeconds: 90 } });
});

test('the reader follows the playing chapter', async () => {
  const services = await createTestServices();
  await listenToJohn3(services);

  await advancePlayback(services, 601);

  expect(screen.getByRole('button', { name: '目录：约翰福音 4' })).toBeVisible();
});

test('a reader that shows another chapter stays there', async () => {
  const services = await createTestServices();
  await renderApp(services, '/bible?book=19&chapter=23');
  await pressControl('聆听本章');
  await pressControl(/^上一篇/);

  await advancePlayback(services, 601);

  expect(screen.getByRole('button', { name: /^打开播放器：诗篇 24/ })).toBeVisible();
  expect(screen.getByRole('button', { name: '目录：诗篇 22' })).toBeVisible();
});

test.each([
  ['前进 15 秒', { positionSeconds: 105 }],
  ['播放上一章', { track: { metadata: { title: '约翰福音 2' } } }],
])('%s controls the player', async (label, expectedPlayer) => {
  const { audioPlayer } = await openPlayerSheet();

  await pressControl(label);

  expect(audioPlayer).toMatchObject(expectedPlayer);
});

test('releasing the slider seeks', async () => {
  const { audioPlayer } = await openPlayerSheet();

  fireEvent(screen.getByLabelText('播放进度'), 'slidingComplete', 240);

  expect(audioPlayer.positionSeconds).toBe(240);
  expect(screen.getByText('-6:00')).toBeVisible();
});

test.each([
  ['is pending', 0, '下载期间请勿离开应用。'],
  ['has failed', 60_000, '下载失败'],
])(
  'the sheet says when the download of its chapter %s',
  async (_state, elapsedMs, expectedText) => {
    const { audioApi } = await openPlayerSheet();
    audioApi.failureCount = Infinity;

    await pressControl('下载约翰福音 3');
    await advanceTime(elapsedMs);

    expect(screen.getByText(expectedText)).toBeVisible();
  }
);

test('the sleep timer counts down', async () => {
  await openPlayerSheet();
  await pressControl(/^定时停止/);

  await pressControl('15 分钟', 'radio');
  await advanceTime(28_500);

  expect(screen.getByRole('button', { name: '定时停止：14:32' })).toBeVisible();
});

test('chapter, position, speed and mode survive a restart, which requests nothing', async () => {
  const services = await openPlayerSheet();
  await pressControl(/^播放方式/);
  await pressControl(/^播放速度/);
  await pressControl('1.25×', 'radio');

  await relaunchApp(services, '/more');
  const trackAtLaunch = services.audioPlayer.track;
  await pressControl('播放');
  await advancePlayback(services, 1);

  expect(trackAtLaunch).toBeNull();
  expect(services.audioPlayer.track).toMatchObject({ positionSeconds: 90, rate: 1.25 });
  expect(screen.getByLabelText('打开播放器：约翰福音 3，单章循环 · 1.25×')).toBeVisible();
});

test('closing the bar stops playback', async () => {
  const services = await createTestServices();
  await listenToJohn3(services);

  await pressControl('结束聆听');

  expect(services.audioPlayer.track).toBeNull();
  expect(screen.queryByLabelText(/^打开播放器/)).toBeNull();
});

test('a failure to save the position is shown and playback continues', async () => {
  const services = await createTestServices();
  await listenToJohn3(services);
  services.storage.condition = 'failingWrites';

  await advancePlayback(services, 10);

  expect(screen.getByText('没能保存。请检查存储空间后再试。')).toBeOnTheScreen();
  expect(services.audioPlayer.isPlaying).toBe(true);
});
