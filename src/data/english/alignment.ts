import { createVerseQuotation } from '@/data/scripture/verse';
import type { Verse } from '@/data/scripture/verse';
import { removePsalmHeadings } from '@/lib/scripture/psalm-headings';
import { createQuotation } from '@/lib/scripture/quotation';
import { isSameChapter } from '@/lib/scripture/reference';
import type { ChapterReference, VerseRange, VerseReference } from '@/lib/scripture/reference';
import type { EnglishVerse } from '@/services/english-archive';

/** One row of the two texts, numbered as in the Chinese Union Version. */
export interface AlignedVerse extends VerseReference {
  verseEnd: number;
  /** Null for John 7:53, which the Chinese text prints as the start of 8:1. */
  chinese: Verse | null;
  /** Null if the English text is not installed or has no such verse, as at Acts 8:37. */
  english: string | null;
}

const matthew = 40;
const romans = 45;
const philippians = 50;

/** English verses whose Chinese counterpart has another number. */
const renumberedVerses = [
  { book: matthew, chapter: 23, verse: 13, target: { chapter: 23, verse: 14 } },
  { book: matthew, chapter: 23, verse: 14, target: { chapter: 23, verse: 13 } },
  { book: romans, chapter: 14, verse: 24, target: { chapter: 16, verse: 25 } },
  { book: romans, chapter: 14, verse: 25, target: { chapter: 16, verse: 26 } },
  { book: romans, chapter: 14, verse: 26, target: { chapter: 16, verse: 27 } },
  { book: philippians, chapter: 1, verse: 16, target: { chapter: 1, verse: 17 } },
  { book: philippians, chapter: 1, verse: 17, target: { chapter: 1, verse: 16 } },
];

function renumberVerse(verse: EnglishVerse): EnglishVerse {
  const entry = renumberedVerses.find(
    (source) => isSameChapter(source, verse) && source.verse === verse.verse
  );
  return { ...verse, ...entry?.target };
}

/** Returns the chapters of the English text that hold the verses of a Chinese chapter. */
export function getSourceChapters({ book, chapter }: ChapterReference): number[] {
  const sources = renumberedVerses.filter(
    (source) => source.book === book && source.target.chapter === chapter
  );
  return [...new Set([chapter, ...sources.map((source) => source.chapter)])];
}

/** `englishVerses` are the verses of `getSourceChapters(reference)`, in canonical order. */
export function alignChapter(
  reference: ChapterReference,
  chineseVerses: readonly Verse[],
  englishVerses: readonly EnglishVerse[]
): AlignedVerse[] {
  const { book, chapter } = reference;
  const rows = chineseVerses.map((chinese): AlignedVerse => {
    const { verse, verseEnd } = chinese;
    return { book, chapter, verse, verseEnd, chinese, english: null };
  });
  const chapterVerses = englishVerses
    .map(renumberVerse)
    .filter((verse) => isSameChapter(verse, reference));

  for (const { verse, text } of chapterVerses) {
    const match = rows.find((row) => row.verse <= verse && verse <= row.verseEnd);
    if (match) match.english = match.english === null ? text : `${match.english} ${text}`;
    else rows.push({ book, chapter, verse, verseEnd: verse, chinese: null, english: text });
  }
  return rows.sort((first, second) => first.verse - second.verse);
}

/** A merged verse is included if `range` covers any part of it. */
export function selectRangeRows(rows: readonly AlignedVerse[], range: VerseRange): AlignedVerse[] {
  return rows.filter((row) => row.verseEnd >= range.verseStart && row.verse <= range.verseEnd);
}

/** Returns the English text of `rows` without psalm headings. It is empty if they have none. */
export function joinEnglishText(rows: readonly AlignedVerse[]): string {
  return rows
    .flatMap((row) => (row.english === null ? [] : removePsalmHeadings(row.english, row)))
    .join(' ');
}

export function createEnglishQuotation(rows: readonly AlignedVerse[]): string {
  return createQuotation(joinEnglishText(rows));
}

export function createChineseQuotation(rows: readonly AlignedVerse[]): string {
  return createVerseQuotation(rows.flatMap(({ chinese }) => chinese ?? []));
}
