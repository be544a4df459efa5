import { z } from 'zod';

import { expandToMergedVerses, verseRangeSchema } from '@/lib/scripture/reference';
import type { ChapterReference, VerseRange, VerseReference } from '@/lib/scripture/reference';

/** A chapter, or verses in it, as in the parameters of /bible and /passage. */
export interface ReaderLink extends ChapterReference {
  verse?: number;
  verseEnd?: number;
}

export interface ReaderTarget {
  /** The verse that opens at the top. */
  position: VerseReference;
  /** The verses that are marked briefly on opening. */
  markedRange: VerseRange | null;
}

function getLinkRange({ book, chapter, verse = 1, verseEnd = verse }: ReaderLink): VerseRange {
  return { book, chapter, verseStart: verse, verseEnd };
}

export const readerLinkSchema = z
  .object({
    book: z.coerce.number(),
    chapter: z.coerce.number().default(1),
    verse: z.coerce.number().optional(),
    verseEnd: z.coerce.number().optional(),
  })
  .refine((link) => verseRangeSchema.safeParse(getLinkRange(link)).success);

/** Converts a selection of `ReferencePicker`. */
export function createReaderLink(range: VerseRange, unit: 'chapter' | 'verse'): ReaderLink {
  const { book, chapter, verseStart, verseEnd } = range;
  return unit === 'chapter' ? { book, chapter } : { book, chapter, verse: verseStart, verseEnd };
}

export function createReaderTarget(link: ReaderLink): ReaderTarget {
  const range = expandToMergedVerses(getLinkRange(link));
  return {
    position: { book: range.book, chapter: range.chapter, verse: range.verseStart },
    markedRange: link.verse === undefined ? null : range,
  };
}
