import { openApp, setConditions } from '../fixtures';
import { test } from './fixtures';

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

test('audio downloads @main', async ({ page, captureScreen, t }) => {
  await openApp(page, '/downloads/52');
  await pressButton(page, t('downloads:actions.downloadBook'));
  await page.getByRole('button', { name: t('downloads:actions.deleteBook') }).waitFor();
  await page
    .getByText(/ [5-9]\d%/)
    .first()
    .waitFor();
  await setConditions(page, { network: 'slow' });
  await captureScreen('downloads-book-running');

  await openApp(page, '/downloads');
  await captureScreen('downloads-interrupted');
});

test('book list states', async ({ page, captureScreen }) => {
  await openApp(page, '/downloads');
  await captureScreen('downloads-initial');
  await page.getByRole('radio', { name: '我的下载' }).click();
  await captureScreen('downloads-empty');

  await pressButton(page, '选择书卷');
  await pressButton(page, '下载创世记');
  await pressButton(page, '下载出埃及记');
  await page.getByText(/ [4-9]\/50/).waitFor();
  await captureScreen('downloads-running');
  await pressButton(page, '全部取消');
  await pressButton(page, '删除音频：创世记');
  await captureScreen('downloads-delete-book');
  await pressButton(page, '取消');

  await setConditions(page, { network: 'offline' });
  await captureScreen('downloads-offline');
  await setConditions(page, { network: 'online', freeSpace: 'low' });
  await pressButton(page, '下载利未记');
  await captureScreen('downloads-insufficient-space');
});

test('chapter list states', async ({ page, captureScreen }) => {
  await openApp(page, '/downloads/8', { network: 'failing' });
  await pressButton(page, '下载第 2 章');
  await captureScreen('downloads-book-retrying');
  await page.getByRole('button', { name: '全部重试' }).waitFor({ timeout: 30_000 });
  await captureScreen('downloads-book-failed');

  await setConditions(page, { network: 'online' });
  await pressButton(page, '下载整卷');
  await pressButton(page, '聆听本卷');
  await page.getByText(/1\.0×/).waitFor();
  await captureScreen('downloads-book-done');
  await pressButton(page, '删除音频：第 3 章');
  await captureScreen('downloads-book-undo');
});

test('English text states', async ({ page, captureScreen }) => {
  await openApp(page, '/settings', { network: 'slow' });
  await page
    .getByText('World English Bible')
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen('downloads-english-initial');
  await pressButton(page, '下载英文经文');
  await page.getByText(/正在下载 \d\d%/).waitFor();
  await captureScreen('downloads-english-running');

  await setConditions(page, { network: 'offline' });
  await page.getByRole('button', { name: '重试' }).waitFor({ timeout: 30_000 });
  await captureScreen('downloads-english-failed');

  await setConditions(page, { network: 'online' });
  await pressButton(page, '重试');
  await page.getByText(/正在安装/).waitFor();
  await captureScreen('downloads-english-installing');
  await page.getByText('已下载，可离线阅读').waitFor({ timeout: 60_000 });
  await captureScreen('downloads-english-installed');
  await pressButton(page, '删除英文经文');
  await captureScreen('downloads-english-delete');
});
