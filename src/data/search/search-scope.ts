import { books } from '@/lib/scripture/books';
import type { Testament } from '@/lib/scripture/books';
import { getVerseId } from '@/lib/scripture/verse-id';

/** The whole Bible, a testament or a book number. */
export type SearchScope = 'all' | Testament | number;

export interface BookMatches {
  book: number;
  testament: Testament;
  verseIds: number[];
}

export const searchPageSize = 50;

/** Groups ascending `verseIds` by book, and omits the books that have none. */
export function groupMatchesByBook(verseIds: readonly number[]): BookMatches[] {
  let index = 0;
  const startIndexes = books.map(({ number: book }) => {
    const firstVerseId = getVerseId({ book, chapter: 1, verse: 1 });
    while ((verseIds[index] ?? Infinity) < firstVerseId) index++;
    return index;
  });
  return books
    .map(({ number: book, testament }, bookIndex) => ({
      book,
      testament,
      verseIds: verseIds.slice(startIndexes[bookIndex], startIndexes[bookIndex + 1]),
    }))
    .filter((matches) => matches.verseIds.length > 0);
}

function filterByScope(matches: readonly BookMatches[], scope: SearchScope): BookMatches[] {
  return matches.filter(
    ({ book, testament }) => scope === 'all' || scope === testament || scope === book
  );
}

export function countMatches(matches: readonly BookMatches[], scope: SearchScope): number {
  return filterByScope(matches, scope).reduce((count, { verseIds }) => count + verseIds.length, 0);
}

export function getPageVerseIds(
  matches: readonly BookMatches[],
  scope: SearchScope,
  pageIndex: number
): number[] {
  const endIndex = (pageIndex + 1) * searchPageSize;
  return filterByScope(matches, scope)
    .flatMap(({ verseIds }) => verseIds.slice(0, endIndex))
    .slice(endIndex - searchPageSize, endIndex);
}
