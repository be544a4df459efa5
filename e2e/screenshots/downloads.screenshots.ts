import { tapButton } from '../controls';
import { openApp, setConditions } from '../fixtures';
import { test } from './fixtures';

test('audio downloads @main', async ({ page, captureScreen, t }) => {
  await openApp(page, '/downloads/52');
  await tapButton(page, t('downloads:actions.downloadBook'));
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

  await tapButton(page, '选择书卷');
  await tapButton(page, '下载创世记');
  await tapButton(page, '下载出埃及记');
  await page.getByText(/ [4-9]\/50/).waitFor();
  await captureScreen('downloads-running');
  await tapButton(page, '全部取消');
  await tapButton(page, '删除音频：创世记');
  await captureScreen('downloads-delete-book');
  await tapButton(page, '取消');

  await setConditions(page, { network: 'offline' });
  await captureScreen('downloads-offline');
  await setConditions(page, { network: 'online', freeSpace: 'low' });
  await tapButton(page, '下载利未记');
  await captureScreen('downloads-insufficient-space');
});

test('chapter list states', async ({ page, captureScreen }) => {
  await openApp(page, '/downloads/8', { network: 'failing' });
  await tapButton(page, '下载第 2 章');
  await captureScreen('downloads-book-retrying');
  await page.getByRole('button', { name: '全部重试' }).waitFor({ timeout: 30_000 });
  await captureScreen('downloads-book-failed');

  await setConditions(page, { network: 'online' });
  await tapButton(page, '下载整卷');
  await tapButton(page, '聆听本卷');
  await page.getByText(/1\.0×/).waitFor();
  await captureScreen('downloads-book-done');
  await tapButton(page, '删除音频：第 3 章');
  await captureScreen('downloads-book-undo');
});

test('English text states', async ({ page, captureScreen }) => {
  await openApp(page, '/settings', { network: 'slow' });
  await page
    .getByText('World English Bible')
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen('downloads-english-initial');
  await tapButton(page, '下载英文经文');
  await page.getByText(/正在下载 \d\d%/).waitFor();
  await captureScreen('downloads-english-running');

  await setConditions(page, { network: 'offline' });
  await page.getByRole('button', { name: '重试' }).waitFor({ timeout: 30_000 });
  await captureScreen('downloads-english-failed');

  await setConditions(page, { network: 'online' });
  await tapButton(page, '重试');
  await page.getByText(/正在安装/).waitFor();
  await captureScreen('downloads-english-installing');
  await page.getByText('已下载，可离线阅读').waitFor({ timeout: 60_000 });
  await captureScreen('downloads-english-installed');
  await tapButton(page, '删除英文经文');
  await captureScreen('downloads-english-delete');
});
