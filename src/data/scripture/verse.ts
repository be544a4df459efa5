import { createQuotation } from '@/lib/scripture/quotation';
import type { VerseRange, VerseReference } from '@/lib/scripture/reference';
import { removeTranslatorNotes } from '@/lib/scripture/verse-text';

export interface Verse extends VerseReference {
  /** Greater than `verse` where the translation merges verses, as in Psalm 8:6–8. */
  verseEnd: number;
  /** The psalm title that precedes verse 1, without its brackets. */
  title: string | null;
  text: string;
}

export function getVerseRange({
  book,
  chapter,
  verse,
  verseEnd,
}: Omit<Verse, 'title' | 'text'>): VerseRange {
  return { book, chapter, verseStart: verse, verseEnd };
}

/** Returns the running text of Chinese `verses`, without titles or translators' notes. */
export function joinVerseText(verses: readonly Verse[]): string {
  return verses.map(({ text }) => removeTranslatorNotes(text)).join('');
}

export function createVerseQuotation(verses: readonly Verse[]): string {
  return createQuotation(joinVerseText(verses));
}
