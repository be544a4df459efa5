import { openApp, setConditions } from '../fixtures';
import { getVerseRow } from '../reader';
import { test } from './fixtures';

async function openStudySheet(page, t, { book, chapter, verses }) {
  await openApp(page, `/bible?book=${book}&chapter=${chapter}&verse=${verses[0]}`);
  for (const verse of verses) await getVerseRow(page, verse).click();
  await page.getByRole('button', { name: t('reader:actions.study') }).click();
}

test('words, dictionary and commentary @main', async ({ page, t, captureScreen }) => {
  await openStudySheet(page, t, { book: 43, chapter: 3, verses: [16, 17] });
  const word = page.getByRole('button', { name: 'ἠγάπησεν' });
  await word.waitFor();
  await captureScreen('study-words');

  await word.click();
  await page.getByRole('heading', { name: 'ἀγαπάω' }).waitFor();
  await captureScreen('study-dictionary');

  await page.getByRole('radio', { name: t('study:tabs.commentary') }).click();
  await page.getByRole('link', { name: 'G2889' }).waitFor();
  await captureScreen('study-commentary');
});

test('an Old Testament verse and typed numbers', async ({ page, t, captureScreen }) => {
  await openStudySheet(page, t, { book: 1, chapter: 1, verses: [1] });
  await captureScreen('study-words-old-testament');
  await page.getByRole('radio', { name: '字典' }).click();
  await captureScreen('study-dictionary-prompt');

  const statesByInput = { '26': 'invalid', G1: 'empty', H430: 'hebrew' };
  for (const [input, state] of Object.entries(statesByInput)) {
    await page.getByLabel('原文编号').fill(input);
    await page.keyboard.press('Enter');
    await captureScreen(`study-dictionary-${state}`);
  }

  await page.getByRole('radio', { name: '注释' }).click();
  await page.getByText('罪已经定了').scrollIntoViewIfNeeded();
  await captureScreen('study-commentary-passage');
});

test('empty, offline, loading and failed', async ({ page, t, captureScreen }) => {
  await openStudySheet(page, t, { book: 43, chapter: 3, verses: [36] });
  await page.getByText('这一节没有原文解析').waitFor();
  await captureScreen('study-words-empty');

  await setConditions(page, { network: 'offline' });
  await page.getByRole('radio', { name: '注释' }).click();
  await captureScreen('study-offline');

  await setConditions(page, { network: 'failing' });
  await page.getByRole('button', { name: '重试' }).click();
  await captureScreen('study-failed');

  await setConditions(page, { network: 'slow' });
  await page.getByRole('button', { name: '重试' }).click();
  await captureScreen('study-loading');
  await page.getByText('这一节还没有注释').waitFor();
  await captureScreen('study-commentary-empty');
});
