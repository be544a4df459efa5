import type { Devotional } from '@/data/devotionals/devotional';
import { getDevotional, getDevotionalSummaries } from '@/data/devotionals/devotional-queries';
import { getRangeVerses } from '@/data/scripture/verse-queries';
import { languages } from '@/i18n/languages';
import type { Language } from '@/i18n/languages';
import { getTestament } from '@/lib/scripture/books';
import { formatChapter } from '@/lib/scripture/format-reference';
import type { VerseRange } from '@/lib/scripture/reference';

import { openBundledDatabase } from './bundled-database';
import { joinDevotionalText, quotationPattern } from './devotional-text';

const database = openBundledDatabase();
const days = Array.from({ length: 365 }, (_, index) => index + 1);

function getYear(language: Language) {
  return Promise.all(days.map((day) => getDevotional(database, language, day)));
}

async function findDays(language: Language, predicate: (devotional: Devotional) => boolean) {
  return (await getYear(language)).filter(predicate).map(({ day }) => day);
}

function findDuplicates(values: string[]) {
  return [...values].sort().filter((value, index, sorted) => value === sorted[index - 1]);
}

function listVerseKeys({ book, chapter, verseStart, verseEnd }: VerseRange) {
  const length = verseEnd - verseStart + 1;
  return Array.from({ length }, (_, index) => `${book}:${chapter}:${verseStart + index}`);
}

describe('the passages', () => {
  test('have 3 to 15 verses', async () => {
    const invalidDays = await findDays('en', ({ passage }) => {
      const verseCount = listVerseKeys(passage).length;
      return verseCount < 3 || verseCount > 15;
    });

    expect(invalidDays).toEqual([]);
  });

  test('resolve to whole verses that include the key verse', async () => {
    for (const { day, passage, keyVerse } of await getYear('en')) {
      const verses = await getRangeVerses(database, passage, 'simplified');

      expect({
        day,
        verseStart: verses[0]?.verse,
        verseEnd: verses.at(-1)?.verseEnd,
        keyVerse: verses.find(({ verse }) => verse === keyVerse)?.verse,
      }).toEqual({ day, verseStart: passage.verseStart, verseEnd: passage.verseEnd, keyVerse });
    }
  });

  test('do not overlap', async () => {
    const verseKeys = (await getYear('en')).flatMap(({ passage }) => listVerseKeys(passage));

    expect(findDuplicates(verseKeys)).toEqual([]);
  });

  test('come from at least 55 books', async () => {
    const books = new Set((await getYear('en')).map(({ passage }) => passage.book));

    expect(books.size).toBeGreaterThanOrEqual(55);
  });

  test('come from each testament on 45% to 55% of the days', async () => {
    const oldTestamentDays = await findDays(
      'en',
      ({ passage }) => getTestament(passage.book) === 'old'
    );

    expect(oldTestamentDays.length / days.length).toBeCloseTo(0.5, 1);
  });

  test.each([
    { season: 'Passion', firstDay: 80, lastDay: 120, expectedChapters: ['Luke 23', 'John 19'] },
    {
      season: 'resurrection',
      firstDay: 80,
      lastDay: 120,
      expectedChapters: ['Luke 24', 'John 20'],
    },
    { season: 'Nativity', firstDay: 354, lastDay: 365, expectedChapters: ['Matthew 1', 'Luke 2'] },
  ])(
    'cover the $season in days $firstDay to $lastDay',
    async ({ firstDay, lastDay, expectedChapters }) => {
      const devotionals = (await getYear('en')).slice(firstDay - 1, lastDay);

      const chapters = devotionals.map(({ passage }) => formatChapter(passage, 'english'));

      expect(chapters).toEqual(expect.arrayContaining(expectedChapters));
    }
  );
});

describe.each(languages)('the %s devotional', (language) => {
  test('has days 1 to 365', async () => {
    const summaries = await getDevotionalSummaries(database, language);

    expect([...summaries.keys()]).toEqual(days);
  });

  test('has text in its own language in every field', async () => {
    const foreignLinePattern = language === 'en' ? /^$|\p{Script=Han}/mu : /^\P{Script=Han}*$/mu;

    const invalidDays = await findDays(language, (devotional) =>
      foreignLinePattern.test(joinDevotionalText(devotional))
    );

    expect(invalidDays).toEqual([]);
  });

  test('asks two or three questions a day', async () => {
    expect(await findDays(language, ({ questions }) => ![2, 3].includes(questions.length))).toEqual(
      []
    );
  });

  test('changes its theme on the first day of each month', async () => {
    const year = await getYear(language);

    const firstDays = days.filter((_, index) => year[index]?.theme !== year[index - 1]?.theme);

    expect(firstDays).toEqual([1, 32, 60, 91, 121, 152, 182, 213, 244, 274, 305, 335]);
  });

  test('has unique titles', async () => {
    const titles = (await getYear(language)).map(({ title }) => title.toLowerCase());

    expect(findDuplicates(titles)).toEqual([]);
  });

  test('repeats no sentence of 12 or more characters', async () => {
    const sentences = (await getYear(language))
      .flatMap((devotional) => joinDevotionalText(devotional).split(/[。！？.!?\n][」”’]*\s*/))
      .filter((sentence) => sentence.length >= 12);

    expect(findDuplicates(sentences)).toEqual([]);
  });
});

describe.each([
  ['zh-Hans', 'simplified'],
  ['zh-Hant', 'traditional'],
] as const)('the %s text', (language, script) => {
  // The minimum counts Han characters only; the maximum also counts punctuation.
  test.each([
    ['title', 2, 12],
    ['reflection', 120, 220],
    ['prayer', 50, 100],
    ['practice', 25, 70],
  ] as const)('has a %s of %i to %i characters', async (field, minLength, maxLength) => {
    const invalidDays = await findDays(language, ({ [field]: text }) => {
      const hanCount = text.replace(/\P{Script=Han}/gu, '').length;
      return hanCount < minLength || text.length > maxLength;
    });

    expect(invalidDays).toEqual([]);
  });

  test('quotes only with paired 「」', async () => {
    const invalidDays = await findDays(language, (devotional) => {
      const text = joinDevotionalText(devotional).replace(/「([^「」\n]+)」/g, '$1');
      return /["'“”‘’『』「」]/.test(text);
    });

    expect(invalidDays).toEqual([]);
  });

  test('quotes only what the passage prints', async () => {
    for (const devotional of await getYear(language)) {
      const verses = await getRangeVerses(database, devotional.passage, script);
      const passageText = verses.flatMap(({ title, text }) => [title, text]).join('');

      for (const quotation of joinDevotionalText(devotional).match(quotationPattern) ?? []) {
        expect(passageText).toContain(quotation);
      }
    }
  });
});
