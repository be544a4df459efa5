import { getBook, psalmsBook } from './books';
import type { BookNameStyle } from './books';
import type { ChapterReference, VerseRange, VerseReference } from './reference';

export type NameLength = 'long' | 'short';

/** 约翰福音, or 约 when short. */
export function formatBook(
  book: number,
  style: BookNameStyle,
  length: NameLength = 'long'
): string {
  const { names, abbreviations } = getBook(book);
  return length === 'long' ? names[style] : abbreviations[style];
}

/** 约翰福音 3 */
export function formatChapter(
  { book, chapter }: ChapterReference,
  style: BookNameStyle,
  length: NameLength = 'long'
): string {
  const isEnglishPsalm = book === psalmsBook && style === 'english' && length === 'long';
  return `${isEnglishPsalm ? 'Psalm' : formatBook(book, style, length)} ${chapter}`;
}

/** 约翰福音 第3章, 诗篇 第23篇 */
export function formatChapterTitle(reference: ChapterReference, style: BookNameStyle): string {
  if (style === 'english') return formatChapter(reference, style);
  const unit = reference.book === psalmsBook ? '篇' : '章';
  return `${formatBook(reference.book, style)} 第${reference.chapter}${unit}`;
}

/** 约翰福音 3:16 */
export function formatVerse(
  reference: VerseReference,
  style: BookNameStyle,
  length?: NameLength
): string {
  return `${formatChapter(reference, style, length)}:${reference.verse}`;
}

/** 16, or 16–18 */
export function formatVerseNumbers(verseStart: number, verseEnd: number): string {
  return verseStart === verseEnd ? String(verseStart) : `${verseStart}–${verseEnd}`;
}

/** 约翰福音 3:16–18 */
export function formatRange(range: VerseRange, style: BookNameStyle, length?: NameLength): string {
  const verseNumbers = formatVerseNumbers(range.verseStart, range.verseEnd);
  return `${formatChapter(range, style, length)}:${verseNumbers}`;
}
