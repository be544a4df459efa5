import { joinVerseText } from '@/data/scripture/verse';
import { getVersesByRange } from '@/data/scripture/verse-queries';
import { comfortGroupId } from '@/data/topics/topic';
import { getProphecyGroups, getTopicGroups } from '@/data/topics/topic-queries';
import { languages } from '@/i18n/languages';
import type { Language } from '@/i18n/languages';
import { getTestament } from '@/lib/scripture/books';

import { openBundledDatabase } from './bundled-database';

const database = openBundledDatabase();

async function getTopics(language: Language = 'en') {
  return (await getTopicGroups(database, language)).flatMap(({ topics }) => topics);
}

async function getProphecies(language: Language = 'en') {
  return (await getProphecyGroups(database, language)).flatMap(({ prophecies }) => prophecies);
}

async function getAllRanges() {
  return [
    ...(await getTopics()).flatMap(({ passages }) => passages),
    ...(await getProphecies()).flatMap(({ oldTestament, newTestament }) => [
      oldTestament,
      newTestament,
    ]),
  ];
}

describe.each([
  { name: 'topics', getEntries: getTopics, minCount: 40 },
  { name: 'prophecies', getEntries: getProphecies, minCount: 60 },
])('the $name', ({ getEntries, minCount }) => {
  test.each(languages)(`number at least ${minCount} in %s`, async (language) => {
    expect((await getEntries(language)).length).toBeGreaterThanOrEqual(minCount);
  });

  test('have unique ids', async () => {
    const ids = (await getEntries()).map(({ id }) => id);

    expect(ids).toEqual([...new Set(ids)]);
  });

  test.each(languages)('have unique titles in %s', async (language) => {
    const titles = (await getEntries(language)).map(({ title }) => title);

    expect(titles).toEqual([...new Set(titles)]);
  });
});

test('each topic has 8 to 15 passages', async () => {
  const topics = await getTopics();

  expect(topics.filter(({ passages }) => passages.length < 8 || passages.length > 15)).toEqual([]);
});

test('no topic repeats a verse', async () => {
  for (const { id, passages } of await getTopics()) {
    const verses = (await getVersesByRange(database, passages, 'simplified')).flat();

    const verseKeys = verses.map(({ book, chapter, verse }) => `${id} ${book}:${chapter}:${verse}`);

    expect(verseKeys).toEqual([...new Set(verseKeys)]);
  }
});

test('the comfort group has at least six topics to rotate through', async () => {
  const groups = await getTopicGroups(database, 'en');

  expect(groups.find(({ id }) => id === comfortGroupId)?.topics.length).toBeGreaterThanOrEqual(6);
});

test('each prophecy pairs an Old Testament passage with a New Testament passage', async () => {
  const invalidProphecies = (await getProphecies()).filter(
    ({ oldTestament, newTestament }) =>
      getTestament(oldTestament.book) !== 'old' || getTestament(newTestament.book) !== 'new'
  );

  expect(invalidProphecies).toEqual([]);
});

test('every reference resolves to whole verses', async () => {
  const ranges = await getAllRanges();

  const resolvedRanges = (await getVersesByRange(database, ranges, 'simplified')).map((verses) => ({
    book: verses[0]?.book,
    chapter: verses[0]?.chapter,
    verseStart: verses[0]?.verse,
    verseEnd: verses.at(-1)?.verseEnd,
  }));

  expect(resolvedRanges).toEqual(ranges);
});

test('every passage ends with a complete sentence', async () => {
  const sentenceEndPattern = /[。！？][」』）]*(（细拉）)?$/;

  const texts = (await getVersesByRange(database, await getAllRanges(), 'simplified')).map(
    joinVerseText
  );

  expect(texts.filter((text) => !sentenceEndPattern.test(text))).toEqual([]);
});
