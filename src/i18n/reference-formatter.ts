import type { BookNameStyle } from '@/lib/scripture/books';
import {
  formatBook,
  formatChapter,
  formatRange,
  formatVerse,
} from '@/lib/scripture/format-reference';
import type { ChapterReference, VerseRange, VerseReference } from '@/lib/scripture/reference';
import type { Script } from '@/lib/scripture/script';

import type { Language } from './languages';

type NameLength = 'long' | 'short';

export interface ReferenceFormatter {
  formatBook: (book: number, length?: NameLength) => string;
  formatChapter: (reference: ChapterReference, length?: NameLength) => string;
  formatVerse: (reference: VerseReference, length?: NameLength) => string;
  formatRange: (range: VerseRange, length?: NameLength) => string;
}

/** Book names follow `script`. The English interface adds the English name: 约翰福音 John 3:16. */
export function createReferenceFormatter(language: Language, script: Script): ReferenceFormatter {
  const style: BookNameStyle = language === 'en' ? 'english' : script;
  const getPrefix = (book: number, length?: NameLength): string =>
    language === 'en' ? `${formatBook(book, script, length)} ` : '';

  return {
    formatBook: (book, length) => getPrefix(book, length) + formatBook(book, style, length),
    formatChapter: (reference, length) =>
      getPrefix(reference.book, length) + formatChapter(reference, style, length),
    formatVerse: (reference, length) =>
      getPrefix(reference.book, length) + formatVerse(reference, style, length),
    formatRange: (range, length) =>
      getPrefix(range.book, length) + formatRange(range, style, length),
  };
}
