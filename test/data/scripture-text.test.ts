import { getVerseRange } from '@/data/scripture/verse';
import type { Verse } from '@/data/scripture/verse';
import { getChapterVerses, verseColumns } from '@/data/scripture/verse-queries';
import { getSearchableText } from '@/data/search/search-text';
import { formatVerse } from '@/lib/scripture/format-reference';
import mergedRanges from '@/lib/scripture/merged-ranges.json';
import { scripts } from '@/lib/scripture/script';
import type { Script } from '@/lib/scripture/script';
import verseCounts from '@/lib/scripture/verse-counts.json';
import { removeTranslatorNotes } from '@/lib/scripture/verse-text';

import { openBundledDatabase } from './bundled-database';

const database = openBundledDatabase();

function getAllVerses(script: Script) {
  return database.getAll<Verse>(`SELECT ${verseColumns[script]} FROM verses ORDER BY id`);
}

async function findReferences(pattern: RegExp, script: Script = 'simplified') {
  const verses = await getAllVerses(script);
  return verses
    .filter((verse) => pattern.test(getSearchableText(verse)))
    .map((verse) => formatVerse(verse, 'english'));
}

test('has 66 books, 1,189 chapters and 31,032 verses', async () => {
  const counts = await database.getFirst(
    `SELECT count(DISTINCT book) AS books, count(DISTINCT book || ':' || chapter) AS chapters,
       count(*) AS verses FROM verses`
  );

  expect(counts).toEqual({ books: 66, chapters: 1189, verses: 31032 });
});

test('agrees with the committed verse counts', async () => {
  const chapters = await database.getAll<{ verseCount: number }>(
    'SELECT max(verse_end) AS verseCount FROM verses GROUP BY book, chapter ORDER BY book, chapter'
  );

  expect(chapters.map(({ verseCount }) => verseCount)).toEqual(verseCounts.flat());
});

test('agrees with the committed merged ranges', async () => {
  const verses = await getAllVerses('simplified');

  expect(verses.filter(({ verse, verseEnd }) => verseEnd > verse).map(getVerseRange)).toEqual(
    mergedRanges
  );
});

describe.each(scripts)('the %s text', (script) => {
  test.each([
    ['empty verse', /^$/],
    ['whitespace', /\s/],
    ['placeholder', /[并併]入上[节節]|示例[经經]文/],
    ['markup', /[a-z&;<>［］﹝﹞]/i],
    ['irregular name separator', /[・．•‧]/],
    ['ASCII ellipsis', /\./],
  ])('has no %s', async (_, pattern) => {
    expect(await findReferences(pattern, script)).toEqual([]);
  });

  test('has 116 psalm titles', async () => {
    const verses = await getAllVerses(script);

    expect(verses.filter(({ title }) => title !== null)).toHaveLength(116);
  });

  test("keeps text in every verse when translators' notes are removed", async () => {
    const verses = await getAllVerses(script);

    expect(verses.filter(({ text }) => removeTranslatorNotes(text) === '')).toEqual([]);
  });
});

test('has modern spellings in the simplified text', async () => {
  expect(await findReferences(/甚么|彷佛|麻疯|[锻精]链|銹|硷|了望/)).toEqual([]);
});

test('restores 著 in five simplified verses only', async () => {
  expect(await findReferences(/著/)).toEqual([
    '1 Chronicles 8:28',
    '1 Chronicles 9:34',
    '1 Chronicles 12:30',
    'Ecclesiastes 12:12',
    'Amos 6:1',
  ]);
});

test('keeps the nested brackets in the title of Psalm 120', async () => {
  const [firstVerse] = await getChapterVerses(database, { book: 19, chapter: 120 }, 'simplified');

  expect(firstVerse?.title).toMatch(/^上行（.+）之诗$/);
});
