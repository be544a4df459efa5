import { bookNames } from './book-names';
import type { Script } from './script';

export type BookNameStyle = Script | 'english';

export const testaments = ['old', 'new'] as const;

export type Testament = (typeof testaments)[number];

export interface Book {
  /** 1 (Genesis) to 66 (Revelation). */
  number: number;
  testament: Testament;
  names: Record<BookNameStyle, string>;
  abbreviations: Record<BookNameStyle, string>;
}

export const psalmsBook = 19;

const firstNewTestamentBook = 40;

export function getTestament(book: number): Testament {
  return book < firstNewTestamentBook ? 'old' : 'new';
}

export const books: readonly Book[] = bookNames.map((row, index) => ({
  number: index + 1,
  testament: getTestament(index + 1),
  names: { simplified: row[0], traditional: row[2], english: row[4] },
  abbreviations: { simplified: row[1], traditional: row[3], english: row[5] },
}));

export const bookSections = [
  { id: 'law', testament: 'old', firstBook: 1, lastBook: 5 },
  { id: 'history', testament: 'old', firstBook: 6, lastBook: 17 },
  { id: 'poetry', testament: 'old', firstBook: 18, lastBook: 22 },
  { id: 'prophets', testament: 'old', firstBook: 23, lastBook: 39 },
  { id: 'gospels', testament: 'new', firstBook: 40, lastBook: 43 },
  { id: 'actsAndLetters', testament: 'new', firstBook: 44, lastBook: 66 },
] as const;

export function getBook(book: number): Book {
  const entry = books[book - 1];
  if (!entry) throw new RangeError(`book must be between 1 and ${books.length}, received ${book}`);
  return entry;
}
