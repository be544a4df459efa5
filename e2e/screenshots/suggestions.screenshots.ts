import { openApp, setLocalTime } from '../fixtures';
import { test } from './fixtures';

test('each kind of suggestion', async ({ page, captureScreen }) => {
  const dismissButton = page.getByRole('button', { name: '今天不再显示这条建议' });
  const captureSuggestion = async (kind: string) => {
    await dismissButton.evaluate((button) => button.scrollIntoView({ block: 'center' }));
    await captureScreen(`suggestions-${kind}`);
  };
  const selectStatus = async (name: string) => {
    await page.getByRole('tab', { name: '更多' }).click();
    await page.getByRole('radio', { name }).click();
    await page.getByRole('tab', { name: '今日' }).click();
  };

  await openApp(page, '/more', { sampleRecords: 'typical' });
  // One day later, the Proverbs plan has three missed days.
  await setLocalTime(page, '2027-01-09T07:05');
  await openApp(page, '/more');

  await selectStatus('挣扎');
  await captureSuggestion('comfort');
  await selectStatus('忙碌');
  await captureSuggestion('shortest-plan-day');
  for (const kind of ['reschedule', 'memory-review', 'devotional']) {
    await dismissButton.click();
    await captureSuggestion(kind);
  }
});
