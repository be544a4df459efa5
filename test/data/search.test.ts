import type { Verse } from '@/data/scripture/verse';
import { getVersesById, verseColumns } from '@/data/scripture/verse-queries';
import { parseKeywords } from '@/data/search/parse-search-query';
import { splitHits } from '@/data/search/search-hits';
import { loadTextNormalizer, searchVerseIds } from '@/data/search/search-queries';
import { countMatches, getPageVerseIds, groupMatchesByBook } from '@/data/search/search-scope';
import { getSearchableText, versePunctuation } from '@/data/search/search-text';
import { scripts } from '@/lib/scripture/script';
import type { Script } from '@/lib/scripture/script';

import cases from '../cases/search.json';
import { openBundledDatabase } from './bundled-database';

const database = openBundledDatabase();

async function runSearch(query: string, script: Script = 'simplified') {
  const normalizeText = await loadTextNormalizer(database);
  const keywords = parseKeywords(query, normalizeText);
  const matches = groupMatchesByBook(await searchVerseIds(database, keywords));
  const verses = await getVersesById(database, getPageVerseIds(matches, 'all', 0), script);
  const segments = verses.map((verse) =>
    splitHits(getSearchableText(verse), keywords, normalizeText)
  );
  return { matches, verses, segments };
}

async function getSearchableTexts(script: Script) {
  const verses = await database.getAll<Verse>(
    `SELECT ${verseColumns[script]} FROM verses ORDER BY id`
  );
  return verses.map(getSearchableText);
}

describe.each(cases)('the query "$query"', ({ query, ...expected }) => {
  test('has the expected counts and first match', async () => {
    const { matches, verses } = await runSearch(query);

    expect({
      verseCount: countMatches(matches, 'all'),
      newTestamentCount: countMatches(matches, 'new'),
      firstMatch: verses[0] ?? null,
    }).toMatchObject(expected);
  });

  test.each(scripts)('marks a hit in each %s result', async (script) => {
    const { segments } = await runSearch(query, script);

    expect(segments.filter((result) => !result.some(({ isHit }) => isHit))).toEqual([]);
  });
});

test.each([
  ['該撒', '凯撒'],
  ['推羅', '泰尔'],
  ['大馬色', '大马士革'],
  ['彷彿', '仿佛'],
  ['因爲', '因为'],
  ['衆人', '众人'],
  ['羊羣', '羊群'],
  ['甚麽', '什么'],
  ['鹼地', '碱地'],
])('finds the same verses for %s as for %s', async (variant, spelling) => {
  const expected = await runSearch(spelling);

  const { matches } = await runSearch(variant);

  expect(matches).not.toEqual([]);
  expect(matches).toEqual(expected.matches);
});

test('normalizes both scripts of every verse to the same text', async () => {
  const normalizeText = await loadTextNormalizer(database);
  const expectedTexts = (await getSearchableTexts('simplified')).map(normalizeText);

  const texts = (await getSearchableTexts('traditional')).map(normalizeText);

  expect(texts.filter((text, index) => text !== expectedTexts[index])).toEqual([]);
});

test('lists every punctuation mark of the text in versePunctuation', async () => {
  const text = (await getSearchableTexts('simplified')).join('');

  expect(new Set(text.match(/[^\p{L}\p{ASCII}]/gu))).toEqual(new Set(versePunctuation));
});
