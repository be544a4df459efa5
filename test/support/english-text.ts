import { insertEnglishVerses, markEnglishInstalled } from '@/data/english/english-queries';
import type { SqlExecutor } from '@/lib/database/database';

import { readEnglishBook } from '../../dev/english-source';

const sampleChapters = [
  [1, 1],
  [19, 8],
  [19, 23],
  [43, 3],
  [43, 7],
];

/** Each element of `chapters` is `[book, chapter]`. */
export function readEnglishChapters(chapters = sampleChapters) {
  return chapters.flatMap(([book, chapter]) =>
    readEnglishBook(book).filter((verse) => verse.chapter === chapter)
  );
}

/** Installs `verses`, by default Genesis 1, Psalms 8 and 23, and John 3 and 7. */
export async function installSampleEnglish(database: SqlExecutor, verses = readEnglishChapters()) {
  await insertEnglishVerses(database, verses);
  await markEnglishInstalled(database);
}

/** Includes the rows of an incomplete installation. */
export async function countEnglishRows(database: SqlExecutor) {
  const rows = await database.getAll(`SELECT id FROM verses WHERE translation = 'web'`);
  return rows.length;
}
