import { z } from 'zod';

import {
  expandToMergedVerses,
  getNextChapter,
  getPreviousChapter,
  verseRangeSchema,
  verseReferenceSchema,
} from './reference';

describe('reference schemas', () => {
  test.each([
    { book: 67, chapter: 1, verse: 1 },
    { book: 43, chapter: 22, verse: 1 },
    { book: 43, chapter: 3, verse: 37 },
    { book: 43, chapter: 3, verse: 1.5 },
  ])('reject $book $chapter:$verse', (reference) => {
    expect(verseReferenceSchema.safeParse(reference).success).toBe(false);
  });

  test('accept the last verse of a chapter', () => {
    expect(verseReferenceSchema.safeParse({ book: 43, chapter: 3, verse: 36 }).success).toBe(true);
  });

  test('reject a reversed range inside a record schema', () => {
    const recordSchema = verseRangeSchema.safeExtend({ id: z.string() });

    const result = recordSchema.safeParse({
      id: 'a',
      book: 43,
      chapter: 3,
      verseStart: 5,
      verseEnd: 4,
    });

    expect(result.error?.issues).toMatchObject([{ path: ['verseStart'] }]);
  });
});

describe('adjacent chapters', () => {
  test('continue across books', () => {
    expect(getNextChapter({ book: 39, chapter: 4 })).toEqual({ book: 40, chapter: 1 });
    expect(getPreviousChapter({ book: 40, chapter: 1 })).toEqual({ book: 39, chapter: 4 });
  });

  test('end at the bounds of the Bible', () => {
    expect(getPreviousChapter({ book: 1, chapter: 1 })).toBeNull();
    expect(getNextChapter({ book: 66, chapter: 22 })).toBeNull();
  });
});

describe('expandToMergedVerses', () => {
  test.each([
    [7, 7, { verseStart: 6, verseEnd: 8 }],
    [5, 6, { verseStart: 5, verseEnd: 8 }],
    [1, 2, { verseStart: 1, verseEnd: 2 }],
  ])('expands Psalm 8:%i–%i to %j', (verseStart, verseEnd, expected) => {
    expect(expandToMergedVerses({ book: 19, chapter: 8, verseStart, verseEnd })).toMatchObject(
      expected
    );
  });
});
