import { tapButton } from '../controls';
import { installEnglish } from '../english-text';
import { openApp, setConditions } from '../fixtures';
import { dragFontSize, getVerseRow, waitForSheet } from '../reader';
import { test } from './fixtures';

const psalm23 = '/bible?book=19&chapter=23';

test('reader @main', async ({ page, t, captureScreen }) => {
  await openApp(page, psalm23, { sampleRecords: 'typical' });
  await captureScreen('reader-chapter');
  await getVerseRow(page, 2).click();
  await getVerseRow(page, 3).click();
  await captureScreen('reader-selection');
  await page.keyboard.press('Escape');
  await tapButton(page, t('reader:settings.title'));
  await captureScreen('reader-settings');
});

test('compare @main', async ({ page, t, captureScreen }) => {
  await installEnglish(page);
  await openApp(page, psalm23, { sampleRecords: 'typical' });
  for (const mode of ['verse', 'english', 'chapter']) {
    await tapButton(page, t('reader:compare.title'));
    await page
      .getByRole('radio', { name: new RegExp(`^${t(`reader:compare.modes.${mode}`)}`) })
      .click();
    await captureScreen(`reader-compare-${mode}`);
  }
  await tapButton(page, t('reader:compare.title'));
  await captureScreen('reader-compare-sheet');
});

test('unmatched verses', async ({ page, captureScreen }) => {
  await installEnglish(page);
  await openApp(page, '/bible?book=44&chapter=8&verse=36');
  await tapButton(page, '中英对照');
  await page.getByRole('radio', { name: '逐节对照' }).click();
  await captureScreen('reader-compare-without-english');
  await openApp(page, '/bible?book=43&chapter=7&verse=52');
  await captureScreen('reader-compare-without-chinese');
});

test('jumps and history', async ({ page, captureScreen }) => {
  await openApp(page, '/bible?book=45&chapter=8&verse=28', { sampleRecords: 'typical' });
  await tapButton(page, /^目录/);
  await captureScreen('reader-contents');
  await page.getByLabel('经文出处').fill('约3:16');
  await tapButton(page, '约翰福音 3:16');
  await captureScreen('reader-jump');
  await tapButton(page, /^目录/);
  await tapButton(page, '阅读历史');
  await captureScreen('reader-history');
  await tapButton(page, /^罗马书 8/);
  await captureScreen('reader-passage');
  await tapButton(page, '返回');
  await tapButton(page, '清除');
  await captureScreen('reader-history-clear');
  await tapButton(page, '全部清除');
  await captureScreen('reader-history-empty');
});

test('text features and failures', async ({ page, captureScreen }) => {
  await openApp(page, '/bible?book=19&chapter=8&verse=7');
  await getVerseRow(page, 5).click();
  await waitForSheet(page);
  await tapButton(page, '收藏');
  await captureScreen('reader-merged-verses');
  await page.keyboard.press('Escape');
  await tapButton(page, '中英对照');
  await captureScreen('reader-compare-prompt');
  await page.keyboard.press('Escape');
  await tapButton(page, '阅读设置');
  await dragFontSize(page, 'max');
  await captureScreen('reader-largest-text');
  await page.keyboard.press('Escape');
  await setConditions(page, { storage: 'failingReads' });
  await tapButton(page, '下一篇：诗篇 9');
  await tapButton(page, '下一篇：诗篇 10');
  await captureScreen('reader-error');
});
