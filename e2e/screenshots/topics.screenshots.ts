import { installEnglish } from '../english-text';
import { openApp } from '../fixtures';
import { test } from './fixtures';

test('topics and prophecies @main', async ({ page, captureScreen }) => {
  await openApp(page, '/topics');
  await captureScreen('topics');

  await page.getByRole('button', { name: /忧虑|憂慮|Anxiety/ }).click();
  await captureScreen('topics-passages');

  await openApp(page, '/prophecies');
  await page.getByRole('radio').nth(1).click();
  await captureScreen('topics-prophecies');
});

test('a topic with the English text', async ({ page, captureScreen }) => {
  await installEnglish(page);
  await page.getByRole('button', { name: /^界面语言/ }).click();
  await page.getByRole('radio', { name: 'English' }).click();
  await page.getByRole('heading', { name: 'Settings' }).waitFor();

  await openApp(page, '/topics/wisdom');
  await captureScreen('topics-english-text');
});
