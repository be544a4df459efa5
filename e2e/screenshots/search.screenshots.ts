import { openApp } from '../fixtures';
import { test } from './fixtures';

test('search results @main', async ({ page, captureScreen }) => {
  await openApp(page, '/search?query=信心 行为');
  await captureScreen('search-results');
});

test('search states', async ({ page, t, captureScreen }) => {
  await openApp(page, '/search');
  await captureScreen('search-introduction');

  const field = page.getByLabel(t('search:placeholder'));
  const queries = {
    reference: '林前13:4-7',
    'out-of-range': '约22:1',
    'no-results': '电脑',
    pinyin: '恩典ai',
  };
  for (const [state, query] of Object.entries(queries)) {
    await field.fill(query);
    await captureScreen(`search-${state}`);
  }

  await page.getByRole('button', { name: t('search:scopes.book') }).click();
  await captureScreen('search-books');
  await page.keyboard.press('Escape');

  for (const query of ['平安', '不要惧怕', '约3:16', '好牧人']) {
    await field.fill(query);
    await field.press('Enter');
  }
  await field.clear();
  await captureScreen('search-recent');
});
