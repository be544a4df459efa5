import type { BookNameStyle } from '@/lib/scripture/books';
import type { NameLength } from '@/lib/scripture/format-reference';
import {
  formatBook,
  formatChapter,
  formatRange,
  formatVerse,
} from '@/lib/scripture/format-reference';
import type { ChapterReference, VerseRange, VerseReference } from '@/lib/scripture/reference';
import type { Script } from '@/lib/scripture/script';

import type { Language } from './languages';

export interface ReferenceFormatter {
  formatBook: (book: number, length?: NameLength) => string;
  formatChapter: (reference: ChapterReference, length?: NameLength) => string;
  formatVerse: (reference: VerseReference, length?: NameLength) => string;
  formatRange: (range: VerseRange, length?: NameLength) => string;
}

/** Book names follow `script`. The English interface adds the English name: 约翰福音 John 3:16. */
export function createReferenceFormatter(language: Language, script: Script): ReferenceFormatter {
  const localizeReference = (
    book: number,
    length: NameLength | undefined,
    formatInStyle: (style: BookNameStyle) => string
  ): string => {
    if (language !== 'en') return formatInStyle(script);
    // After a line break, the 1 of "1 John" would read as a chapter number.
    const englishReference = formatInStyle('english').replace(/^(\d) /, '$1\u00A0');
    return `${formatBook(book, script, length)} ${englishReference}`;
  };

  return {
    formatBook: (book, length) =>
      localizeReference(book, length, (style) => formatBook(book, style, length)),
    formatChapter: (chapter, length) =>
      localizeReference(chapter.book, length, (style) => formatChapter(chapter, style, length)),
    formatVerse: (verse, length) =>
      localizeReference(verse.book, length, (style) => formatVerse(verse, style, length)),
    formatRange: (range, length) =>
      localizeReference(range.book, length, (style) => formatRange(range, style, length)),
  };
}
