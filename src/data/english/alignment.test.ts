import { installSampleEnglish } from '../../../test/support/english-text';
import { openStandInDatabase } from '../../../test/support/stand-in-database';
import { joinEnglishText, selectRangeRows } from './alignment';
import { getAlignedChapter } from './english-queries';

/** Installs one English verse per reference, whose text is that reference. */
async function alignEnglishVerses(book, chapter, englishReferences) {
  const database = openStandInDatabase();
  const verses = englishReferences.map((text) => {
    const [sourceChapter, verse] = text.split(':').map(Number);
    return { book, chapter: sourceChapter, verse, text };
  });
  await installSampleEnglish(database, verses);
  return getAlignedChapter(database, { book, chapter }, 'simplified');
}

function getEnglishByVerse(rows) {
  return Object.fromEntries(
    rows.filter(({ english }) => english !== null).map(({ verse, english }) => [verse, english])
  );
}

test('a verse that the English lacks does not shift the verses after it', async () => {
  const rows = await alignEnglishVerses(44, 8, ['8:36', '8:38']);

  expect(rows.slice(35, 38)).toMatchObject([
    { chinese: { verse: 36 }, english: '8:36' },
    { chinese: { verse: 37 }, english: null },
    { chinese: { verse: 38 }, english: '8:38' },
  ]);
});

test('a merged Chinese verse holds every English verse that it covers', async () => {
  const rows = await alignEnglishVerses(19, 8, ['8:5', '8:6', '8:7', '8:8', '8:9']);

  expect(getEnglishByVerse(rows)).toEqual({ 5: '8:5', 6: '8:6 8:7 8:8', 9: '8:9' });
});

test.each([
  ['Matthew', 40, 23, { 13: '23:14', 14: '23:13' }],
  ['Philippians', 50, 1, { 16: '1:17', 17: '1:16' }],
])('the reversed pair in %s is swapped', async (_name, book, chapter, expectedEnglish) => {
  const rows = await alignEnglishVerses(book, chapter, Object.values(expectedEnglish));

  expect(getEnglishByVerse(rows)).toEqual(expectedEnglish);
});

test.each([
  [14, { 23: '14:23' }],
  [16, { 24: '16:24', 25: '14:24', 26: '14:25', 27: '14:26' }],
])('Romans %i follows the Chinese position of the doxology', async (chapter, expectedEnglish) => {
  const rows = await alignEnglishVerses(45, chapter, ['14:23', '14:24', '14:25', '14:26', '16:24']);

  expect(getEnglishByVerse(rows)).toEqual(expectedEnglish);
});

test('a verse that the Chinese lacks has its own row', async () => {
  const rows = await alignEnglishVerses(43, 7, ['7:52', '7:53']);

  expect(rows.at(-1)).toMatchObject({ verse: 53, chinese: null, english: '7:53' });
});

test('the English text of a range includes all of a merged verse that it touches', async () => {
  const rows = await alignEnglishVerses(19, 8, ['8:5', '8:6', '8:7', '8:8', '8:9']);

  const rangeRows = selectRangeRows(rows, { book: 19, chapter: 8, verseStart: 8, verseEnd: 9 });

  expect(joinEnglishText(rangeRows)).toBe('8:6 8:7 8:8 8:9');
});

test('the English text of a range omits the title of a psalm', () => {
  const row = { book: 19, chapter: 23, verse: 1, english: 'A Psalm by David. First verse.' };

  expect(joinEnglishText([row])).toBe('First verse.');
});
