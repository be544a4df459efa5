import { openStandInDatabase } from '../../../test/support/stand-in-database';
import { getChapterVerses, getRangeVerses, getVersesByRange } from './verse-queries';

const psalm23 = { book: 19, chapter: 23 };

describe('getChapterVerses', () => {
  test.each([
    ['simplified', { title: '大卫的诗', text: '耶和华是我的牧者，我必不致缺乏。' }],
    ['traditional', { title: '大衛的詩', text: '耶和華是我的牧者，我必不致缺乏。' }],
  ] as const)('returns the %s title apart from the text', async (script, expected) => {
    const [firstVerse] = await getChapterVerses(openStandInDatabase(), psalm23, script);

    expect(firstVerse).toEqual({ ...psalm23, verse: 1, verseEnd: 1, ...expected });
  });

  test('excludes the English text', async () => {
    const database = openStandInDatabase();
    await database.run(
      `INSERT INTO verses (translation, book, chapter, verse, verse_end, text)
       VALUES ('web', 19, 23, 1, 1, 'English')`
    );

    expect(await getChapterVerses(database, psalm23, 'simplified')).toHaveLength(6);
  });
});

describe('getRangeVerses', () => {
  test('resolves a verse inside a merged range', async () => {
    const range = { book: 19, chapter: 8, verseStart: 7, verseEnd: 7 };

    const verses = await getRangeVerses(openStandInDatabase(), range, 'simplified');

    expect(verses).toMatchObject([{ verse: 6, verseEnd: 8 }]);
  });
});

describe('getVersesByRange', () => {
  test('returns the verses of overlapping ranges in the order of the ranges', async () => {
    const ranges = [
      { book: 43, chapter: 3, verseStart: 16, verseEnd: 17 },
      { ...psalm23, verseStart: 2, verseEnd: 2 },
      { book: 43, chapter: 3, verseStart: 17, verseEnd: 17 },
    ];

    const versesByRange = await getVersesByRange(openStandInDatabase(), ranges, 'simplified');

    expect(versesByRange).toMatchObject([
      [{ verse: 16 }, { verse: 17 }],
      [{ book: 19, verse: 2 }],
      [{ verse: 17 }],
    ]);
  });
});
