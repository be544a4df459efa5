import { expect } from '@playwright/test';

import { installEnglish } from './english-text';
import { openApp, test } from './fixtures';
import { dragFontSize, getVerseRow, waitForSheet } from './reader';
import { swipeLeft } from './swipe';

const psalm119 = '/bible?book=19&chapter=119';

/** Returns the distance from the top of the list to the top of the verse. */
async function getVerseOffset(page, verse) {
  const list = await page.getByTestId('chapter-list').filter({ visible: true }).boundingBox();
  const row = await getVerseRow(page, verse).boundingBox();
  return row.y - list.y;
}

function expectTopVerse(page, verse) {
  return expect.poll(async () => Math.abs(await getVerseOffset(page, verse))).toBeLessThan(2);
}

async function scrollToVerse(page, verse) {
  await page.getByTestId('chapter-list').hover();
  await page.mouse.wheel(0, await getVerseOffset(page, verse));
  await expectTopVerse(page, verse);
}

test('acceptance check 1: a fresh install shows John 3:16 offline', async ({ page }) => {
  await openApp(page, '/bible?book=43&chapter=3&verse=16', { network: 'offline' });

  await expect(page.getByText('神爱世人，甚至将他的独生子赐给他们')).toBeInViewport();
  await expectTopVerse(page, 16);
});

test('acceptance check 2: an offline search result opens its verse', async ({ page }) => {
  await openApp(page, '/bible', { network: 'offline' });
  await page.getByRole('button', { name: '搜索' }).click();
  await page.getByLabel('搜索经文或出处').fill('爱');
  const result = page.getByRole('button', { name: /\d+:\d+/ }).first();
  const [, chapter, verse] = (await result.innerText()).match(/^(.+):(\d+)/);

  await result.click();

  await expect(page.getByRole('button', { name: `目录：${chapter}` })).toBeVisible();
  await expect(getVerseRow(page, verse).getByText('爱')).toBeInViewport();
});

test('Psalm 119:150 opens at the top at font size 32', async ({ page }) => {
  await openApp(page, '/bible');
  await page.getByRole('button', { name: '阅读设置' }).click();
  await dragFontSize(page, 'max');
  await page.getByRole('button', { name: '关闭' }).click();

  await openApp(page, `${psalm119}&verse=150`);

  await expect(getVerseRow(page, 150).getByTestId('verse-text')).toHaveCSS('font-size', '32px');
  await expectTopVerse(page, 150);
});

test('the top verse survives a change of font size, a rotation and a reload', async ({ page }) => {
  await openApp(page, `${psalm119}&verse=20`);
  await scrollToVerse(page, 105);

  await page.getByRole('button', { name: '阅读设置' }).click();
  await dragFontSize(page, 'max');
  await expectTopVerse(page, 105);
  await dragFontSize(page, 'min');
  await expectTopVerse(page, 105);
  await page.setViewportSize({ width: 844, height: 390 });
  await expectTopVerse(page, 105);
  await page.reload();

  await expect(getVerseRow(page, 105)).toBeInViewport({ timeout: 60_000 });
  await expectTopVerse(page, 105);
});

test('the top verse survives a visit to another screen', async ({ page }) => {
  await openApp(page, psalm119);
  await scrollToVerse(page, 105);

  await page.getByRole('button', { name: /^目录/ }).click();
  await page.getByRole('button', { name: '返回', exact: true }).click();

  await expect(getVerseRow(page, 105)).toBeInViewport();
  await expectTopVerse(page, 105);
});

test('each compare mode keeps the top verse', async ({ page }) => {
  await installEnglish(page);
  await openApp(page, '/bible?book=43&chapter=3&verse=16');

  for (const name of ['逐节对照', '只看英文', '整章并排', '只看中文']) {
    await page.getByRole('button', { name: '中英对照' }).click();
    await page.getByRole('radio', { name }).click();

    await expect(page.getByRole('radio', { name })).toBeHidden();
    await expectTopVerse(page, 16);
  }
});

test('the last verse scrolls clear of the action bar when it is selected', async ({ page }) => {
  await openApp(page, '/bible?book=19&chapter=23');

  await getVerseRow(page, 6).click();

  const barHeading = page.getByRole('heading', { name: '诗篇 23:6' });
  await waitForSheet(page);
  await expect(async () => {
    const row = await getVerseRow(page, 6).boundingBox();
    expect(row.y + row.height).toBeLessThan((await barHeading.boundingBox()).y - 30);
  }).toPass({ timeout: 15_000 });
});

test('a swipe opens the next chapter without selecting a verse', async ({ page }) => {
  await openApp(page, '/passage?book=19&chapter=23');

  await swipeLeft(getVerseRow(page, 2));

  await expect(page.getByRole('heading', { name: /^诗篇/ })).toHaveAccessibleName('诗篇 24');
});

test("a note's button follows its inline marker when the text reflows", async ({ page }) => {
  await openApp(page, '/bible?book=19&chapter=23', { sampleRecords: 'typical' });
  await page.getByRole('button', { name: '阅读设置' }).click();

  await dragFontSize(page, 'min');

  await expect(async () => {
    const marker = await getVerseRow(page, 4).getByTestId('note-marker').boundingBox();
    const button = await page.getByRole('button', { name: '第4节的笔记' }).boundingBox();
    const distance = Math.hypot(
      button.x + button.width / 2 - (marker.x + marker.width / 2),
      button.y + button.height / 2 - (marker.y + marker.height / 2)
    );
    expect(distance).toBeLessThan(2);
  }).toPass({ timeout: 15_000 });
});
