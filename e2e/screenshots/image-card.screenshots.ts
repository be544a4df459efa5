import { installEnglish } from '../english-text';
import { openApp } from '../fixtures';
import { test } from './fixtures';

const psalm23Path = '/image-card?book=19&chapter=23&verseStart=1&verseEnd=6';
const john3Path = '/image-card?book=43&chapter=3&verseStart=16&verseEnd=16';

async function exportCard(page, presetName, fileName) {
  await page.getByRole('radio', { name: presetName }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: '分享图片' }).click();
  await (await download).saveAs(`screenshots/phone/image-card-export-${fileName}.png`);
}

test('image card @main', async ({ page, t, captureScreen }) => {
  await openApp(page, '/image-card?book=19&chapter=23&verseStart=2&verseEnd=2');
  await page.getByRole('radio', { name: t('imageCard:presets.pasture') }).click();
  await captureScreen('image-card-editor');
});

test('image card that is too long', async ({ page, captureScreen }) => {
  await openApp(page, '/image-card?book=19&chapter=119&verseStart=1&verseEnd=40');
  await captureScreen('image-card-too-long');
});

test('exported Chinese cards', async ({ page }) => {
  await openApp(page, john3Path);
  await exportCard(page, '晨光', 'one-verse');
  await openApp(page, psalm23Path);
  await exportCard(page, '素笺', 'six-verses');
});

test('exported English cards', async ({ page }) => {
  await installEnglish(page);
  await openApp(page, `${john3Path}&texts=both`);
  await exportCard(page, '湖水', 'both');
  await openApp(page, `${psalm23Path}&texts=web`);
  await exportCard(page, '星夜', 'english');
});
