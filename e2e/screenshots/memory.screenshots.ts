import { openApp } from '../fixtures';
import { test } from './fixtures';

test('memory cards @main', async ({ page, t, captureScreen }) => {
  const pressButton = (key) => page.getByRole('button', { name: t(key), exact: true }).click();

  await openApp(page, '/memory', { sampleRecords: 'typical' });
  await captureScreen('memory-front');
  await pressButton('memory:review.flip');
  await pressButton('memory:review.known');
  await pressButton('memory:review.hint');
  await captureScreen('memory-hint');
  await pressButton('memory:review.flip');
  await captureScreen('memory-back');
  await pressButton('memory:deck.title');
  await page.getByRole('checkbox', { name: '4:6–7' }).click();
  await captureScreen('memory-deck');
  await pressButton('actions.back');
  await pressButton('memory:review.again');
  await captureScreen('memory-finished');
});

test('memory cards without a deck', async ({ page, captureScreen }) => {
  await openApp(page, '/memory');
  await captureScreen('memory-no-favorites');

  await openApp(page, '/memory', { sampleRecords: 'typical' });
  await page.getByRole('button', { name: '选择背诵的经文' }).click();
  await page.getByRole('checkbox').first().waitFor();
  for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.click();
  await page.getByRole('button', { name: '返回' }).click();
  await captureScreen('memory-empty-deck');
});

test('a memory card with long text', async ({ page, captureScreen }) => {
  const pressButton = (name) => page.getByRole('button', { name, exact: true }).click();

  await openApp(page, '/memory', { sampleRecords: 'typical' });
  for (const name of ['翻面', '记住了', '翻面', '记住了', '提示']) await pressButton(name);
  await captureScreen('memory-long-hint');
  await pressButton('翻面');
  await captureScreen('memory-long-back');
});
