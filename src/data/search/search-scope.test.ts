import { getVerseId } from '@/lib/scripture/verse-id';

import { countMatches, getPageVerseIds, groupMatchesByBook } from './search-scope';

describe('countMatches', () => {
  const references = [
    { book: 1, chapter: 1, verse: 1 },
    { book: 39, chapter: 4, verse: 6 },
    { book: 40, chapter: 1, verse: 1 },
    { book: 66, chapter: 1, verse: 1 },
    { book: 66, chapter: 22, verse: 21 },
  ];

  test.each([
    ['all', 5],
    ['old', 2],
    ['new', 3],
    [66, 2],
    [2, 0],
  ] as const)('counts the scope %s', (scope, expectedCount) => {
    const matches = groupMatchesByBook(references.map(getVerseId));

    expect(countMatches(matches, scope)).toBe(expectedCount);
  });
});

describe('getPageVerseIds', () => {
  test('divides the matches of many books into pages of 50', () => {
    const verseIds = Array.from({ length: 120 }, (_, index) => index * 25 + 1);
    const matches = groupMatchesByBook(verseIds);

    const pages = [0, 1, 2].map((pageIndex) => getPageVerseIds(matches, 'all', pageIndex));

    expect(pages).toEqual([verseIds.slice(0, 50), verseIds.slice(50, 100), verseIds.slice(100)]);
  });
});
