import { openApp, setConditions } from '../fixtures';
import { test } from './fixtures';

const psalm23Path = '/bible?book=19&chapter=23';

test('player @main', async ({ page, t, captureScreen }) => {
  await openApp(page, psalm23Path);
  await page.getByRole('button', { name: t('reader:header.listen') }).click();
  await page.getByRole('button', { name: '1.0×' }).click();
  await captureScreen('audio-player-start');
  await page.getByRole('button', { name: t('audio:seek.next', { seconds: 15 }) }).click();
  await page.getByRole('button', { name: t('audio:sleep.title') }).click();
  await captureScreen('audio-sleep-timer');
  await page.getByRole('radio', { name: t('audio:sleep.minutes', { minutes: 15 }) }).click();
  await captureScreen('audio-player');

  await page.keyboard.press('Escape');
  await captureScreen('audio-mini-player');
});

test('buffering, failure and offline', async ({ page, captureScreen }) => {
  await openApp(page, '/bible?book=52&chapter=5', { network: 'slow' });
  await page.getByRole('button', { name: '聆听本章' }).click();
  await captureScreen('audio-mini-player-buffering');
  await page.getByRole('button', { name: '打开播放器' }).click();
  await captureScreen('audio-player-buffering');

  await setConditions(page, { network: 'failing' });
  await page.getByRole('button', { name: '播放下一章' }).click();
  await page.getByRole('button', { name: '重试', exact: true }).waitFor();
  await captureScreen('audio-player-failed');

  await setConditions(page, { network: 'offline' });
  await captureScreen('audio-player-offline');
  await page.keyboard.press('Escape');
  await captureScreen('audio-mini-player-offline');
});

test('speed and download', async ({ page, captureScreen }) => {
  await openApp(page, '/passage?book=43&chapter=3&verse=16');
  await page.getByRole('button', { name: '聆听本章' }).click();
  await page.getByText('1.0×').waitFor();
  await captureScreen('audio-mini-player-passage');
  await page.getByRole('button', { name: '打开播放器' }).click();
  await captureScreen('audio-player-gospel');
  await page.getByRole('button', { name: '播放方式' }).click();
  await page.getByRole('button', { name: '播放速度' }).click();
  await captureScreen('audio-speed');
  await page.getByRole('radio', { name: '0.75×' }).click();
  await page.getByRole('radiogroup').waitFor({ state: 'detached' });

  await setConditions(page, { network: 'slow' });
  await page.getByRole('button', { name: /^下载/ }).click();
  await page.waitForTimeout(3000);
  await captureScreen('audio-player-downloading');
  await setConditions(page, { network: 'online' });
  await page.getByRole('img', { name: '已下载' }).waitFor();
  await captureScreen('audio-player-downloaded');
});
