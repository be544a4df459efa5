import type { VerseReference } from '@/lib/scripture/reference';
import type { Script } from '@/lib/scripture/script';

export const fhlLicenseUrls: Record<Script, string> = {
  simplified: 'https://www.fhl.net/gb/fhl/fhl8.html',
  traditional: 'https://www.fhl.net/main/fhl/fhl8.html',
};

/** FHL's `engs` values for books 1 to 39. */
const oldTestamentBookCodes = [
  ['Gen', 'Ex', 'Lev', 'Num', 'Deut', 'Josh', 'Judg', 'Ruth', '1 Sam', '2 Sam'],
  ['1 Kin', '2 Kin', '1 Chr', '2 Chr', 'Ezra', 'Neh', 'Esth', 'Job', 'Ps', 'Prov'],
  ['Eccl', 'Song', 'Is', 'Jer', 'Lam', 'Ezek', 'Dan', 'Hos', 'Joel', 'Amos'],
  ['Obad', 'Jon', 'Mic', 'Nah', 'Hab', 'Zeph', 'Hag', 'Zech', 'Mal'],
].flat();

export function getHebrewAnalysisUrl({ book, chapter, verse }: VerseReference): string {
  const bookCode = oldTestamentBookCodes[book - 1];
  if (bookCode === undefined) {
    throw new RangeError(`book must be between 1 and 39, received ${book}`);
  }
  const query = `engs=${encodeURIComponent(bookCode)}&chap=${chapter}&sec=${verse}`;
  return `https://bible.fhl.net/new/parsing.php?${query}`;
}
