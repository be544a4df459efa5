import { openApp } from '../fixtures';
import { test } from './fixtures';

test('picker @main', async ({ page, t, captureScreen }) => {
  await openApp(page, '/contents');
  await page.getByRole('radio', { name: t('picker:testaments.new') }).click();
  await page.getByRole('button', { name: /[约約]翰福音/ }).click();
  await captureScreen('picker-chapters');
});

test('picker pane at a late chapter', async ({ page, captureScreen }) => {
  await page.setViewportSize({ width: 820, height: 820 });
  await openApp(page, '/bible?book=19&chapter=139');
  await captureScreen('picker-pane');
});

test('picker states', async ({ page, t, captureScreen }) => {
  await openApp(page, '/contents');
  await page.getByRole('button', { name: t('picker:chooseVerse') }).click();
  await page.getByRole('button', { name: '诗篇' }).click();
  await captureScreen('picker-psalms');
  await page.getByRole('button', { name: '第 139 篇' }).click();
  await captureScreen('picker-verses');

  await page.getByLabel(t('picker:field.label')).fill('林前13:4-7');
  await captureScreen('picker-typed');
  await page.getByLabel(t('picker:field.label')).fill('约22:1');
  await captureScreen('picker-out-of-range');
});
