import { useTranslation } from 'react-i18next';

import { useReferenceFormatter } from '@/hooks/use-reference-formatter';
import { psalmsBook } from '@/lib/scripture/books';
import type { ParsedReference } from '@/lib/scripture/parse-reference';

/** Returns the reason why `reference` is out of range, or undefined if it is not. */
export function useReferenceError(reference: ParsedReference): string | undefined {
  const { t } = useTranslation('picker');
  const { formatBook, formatChapter } = useReferenceFormatter();

  if (reference.kind === 'chapterOutOfRange') {
    const key = reference.book === psalmsBook ? 'errors.psalmCount' : 'errors.chapterCount';
    return t(key, { book: formatBook(reference.book), count: reference.chapterCount });
  }
  if (reference.kind === 'verseOutOfRange') {
    return t(reference.book === psalmsBook ? 'errors.psalmVerseCount' : 'errors.verseCount', {
      book: formatBook(reference.book),
      chapter: reference.chapter,
      reference: formatChapter(reference),
      verseCount: reference.verseCount,
    });
  }
  return reference.kind === 'reversedRange' ? t('errors.reversedRange') : undefined;
}
