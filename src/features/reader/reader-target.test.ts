import { createReaderTarget, readerLinkSchema } from './reader-target';

test('a chapter opens at its first verse without a mark', () => {
  expect(createReaderTarget({ book: 43, chapter: 3 })).toEqual({
    position: { book: 43, chapter: 3, verse: 1 },
    markedRange: null,
  });
});

test('a verse inside a merged verse opens and marks the merged verse', () => {
  expect(createReaderTarget({ book: 19, chapter: 8, verse: 7 })).toEqual({
    position: { book: 19, chapter: 8, verse: 6 },
    markedRange: { book: 19, chapter: 8, verseStart: 6, verseEnd: 8 },
  });
});

test('a link without a chapter opens the first chapter', () => {
  expect(readerLinkSchema.parse({ book: '43' })).toEqual({ book: 43, chapter: 1 });
});

test.each([
  { book: '67', chapter: '1' },
  { book: 'john', chapter: '3' },
  { book: '43', chapter: '22' },
  { book: '43', chapter: '3.5' },
  { book: '43', chapter: '3', verse: '0' },
  { book: '43', chapter: '3', verse: '37' },
  { book: '43', chapter: '3', verse: '16', verseEnd: '15' },
  { chapter: '3' },
])('the link %j is invalid', (parameters) => {
  expect(readerLinkSchema.safeParse(parameters).success).toBe(false);
});
