import { z } from 'zod';

import mergedRanges from './merged-ranges.json';
import { getChapterCount, getVerseCount } from './versification';

const ordinalSchema = z.int().positive();

// A record schema adds its fields with `safeExtend`, which retains the refinements.
export const chapterReferenceSchema = z
  .object({ book: ordinalSchema, chapter: ordinalSchema })
  .refine(({ book, chapter }) => chapter <= getChapterCount(book), {
    path: ['chapter'],
    error: 'chapter does not exist in book',
  });

export const verseReferenceSchema = chapterReferenceSchema
  .safeExtend({ verse: ordinalSchema })
  .refine(({ book, chapter, verse }) => verse <= getVerseCount(book, chapter), {
    path: ['verse'],
    error: 'verse does not exist in chapter',
  });

export const verseRangeSchema = chapterReferenceSchema
  .safeExtend({ verseStart: ordinalSchema, verseEnd: ordinalSchema })
  .refine(({ verseStart, verseEnd }) => verseStart <= verseEnd, {
    path: ['verseStart'],
    error: 'verseStart must not exceed verseEnd',
  })
  .refine(({ book, chapter, verseEnd }) => verseEnd <= getVerseCount(book, chapter), {
    path: ['verseEnd'],
    error: 'verseEnd does not exist in chapter',
  });

/** Parses the parameters of a route, which are strings, as a `VerseRange`. */
export const verseRangeParametersSchema = z
  .object({
    book: z.coerce.number(),
    chapter: z.coerce.number(),
    verseStart: z.coerce.number(),
    verseEnd: z.coerce.number(),
  })
  .pipe(verseRangeSchema);

export type ChapterReference = z.infer<typeof chapterReferenceSchema>;
export type VerseReference = z.infer<typeof verseReferenceSchema>;
export type VerseRange = z.infer<typeof verseRangeSchema>;

export function isSameChapter(first: ChapterReference, second: ChapterReference): boolean {
  return first.book === second.book && first.chapter === second.chapter;
}

export function containsVerse(range: VerseRange, reference: VerseReference): boolean {
  const { verse } = reference;
  return isSameChapter(range, reference) && range.verseStart <= verse && verse <= range.verseEnd;
}

export function listChapters(book: number): ChapterReference[] {
  return Array.from({ length: getChapterCount(book) }, (_, index) => ({
    book,
    chapter: index + 1,
  }));
}

/** Returns null after Revelation 22. */
export function getNextChapter({ book, chapter }: ChapterReference): ChapterReference | null {
  if (chapter < getChapterCount(book)) return { book, chapter: chapter + 1 };
  return getChapterCount(book + 1) > 0 ? { book: book + 1, chapter: 1 } : null;
}

/** Returns null before Genesis 1. */
export function getPreviousChapter({ book, chapter }: ChapterReference): ChapterReference | null {
  if (chapter > 1) return { book, chapter: chapter - 1 };
  return book > 1 ? { book: book - 1, chapter: getChapterCount(book - 1) } : null;
}

export function getChapterRange({ book, chapter }: ChapterReference): VerseRange {
  return { book, chapter, verseStart: 1, verseEnd: getVerseCount(book, chapter) };
}

/** Returns the verses printed as one with `verse`: 6–8 for Psalm 8:7, usually `verse` alone. */
export function getMergedRange(reference: VerseReference): VerseRange {
  const { book, chapter, verse } = reference;
  const mergedRange = mergedRanges.find((range) => containsVerse(range, reference));
  return mergedRange ?? { book, chapter, verseStart: verse, verseEnd: verse };
}

export function expandToMergedVerses({
  book,
  chapter,
  verseStart,
  verseEnd,
}: VerseRange): VerseRange {
  return {
    book,
    chapter,
    verseStart: getMergedRange({ book, chapter, verse: verseStart }).verseStart,
    verseEnd: getMergedRange({ book, chapter, verse: verseEnd }).verseEnd,
  };
}
