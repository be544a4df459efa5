import { books } from './books';
import type { Book } from './books';

const minEnglishPrefixLength = 3;

/** Spellings in common use besides the names and abbreviations of the book table. */
const aliasesByBook: Partial<Record<number, string[]>> = {
  1: ['创世纪', '創世紀', 'gn'],
  2: ['ex'],
  5: ['dt'],
  11: ['列王记上', '列王記上'],
  12: ['列王记下', '列王記下'],
  13: ['歷代誌上'],
  14: ['歷代誌下'],
  22: ['songofsolomon'],
  25: ['哀歌'],
  40: ['马太', '馬太', 'mt'],
  41: ['马可', '馬可', 'mk'],
  42: ['路加', 'lk'],
  43: ['约翰', '約翰', 'jn'],
  44: ['行传', '行傳'],
  45: ['罗马', '羅馬'],
  50: ['php'],
  62: ['约翰壹书', '約翰壹書', '约壹', '約壹', '1jn'],
  63: ['约翰贰书', '約翰貳書', '约贰', '約貳', '2jn'],
  64: ['约翰叁书', '約翰參書', '約翰叁書', '约叁', '約參', '約叁', '3jn'],
  66: ['啓示錄', '啓', 'revelations'],
};

function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[\s.]/g, '');
}

function listEnglishPrefixes({ names }: Book): string[] {
  const name = normalizeName(names.english);
  return Array.from(name, (_, index) => name.slice(0, index)).slice(minEnglishPrefixLength);
}

function listExactNames({ number, names, abbreviations }: Book): string[] {
  const aliases = aliasesByBook[number] ?? [];
  return [...Object.values(names), ...Object.values(abbreviations), ...aliases].map(normalizeName);
}

function listEntries(listNames: (book: Book) => string[]): [string, number][] {
  return books.flatMap((book) =>
    listNames(book).map((name): [string, number] => [name, book.number])
  );
}

// A later entry wins: an exact name overrides a prefix, and a shared prefix names the earlier book.
const booksByName = new Map([
  ...listEntries(listEnglishPrefixes).reverse(),
  ...listEntries(listExactNames),
]);

/** Returns the number of the book that `name` names or abbreviates, in either script or English. */
export function findBookByName(name: string): number | null {
  return booksByName.get(normalizeName(name)) ?? null;
}
