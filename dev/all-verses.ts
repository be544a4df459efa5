import { books } from '@/lib/scripture/books';
import { listChapters } from '@/lib/scripture/reference';
import type { VerseReference } from '@/lib/scripture/reference';
import { getVerseCount } from '@/lib/scripture/versification';

/** Returns every verse number in canonical order, including each number of a merged verse. */
export function listAllVerses(): VerseReference[] {
  return books
    .flatMap(({ number }) => listChapters(number))
    .flatMap(({ book, chapter }) =>
      Array.from({ length: getVerseCount(book, chapter) }, (_, index) => ({
        book,
        chapter,
        verse: index + 1,
      }))
    );
}
