import { getChapterVerses } from '@/data/scripture/verse-queries';
import type { SqlExecutor } from '@/lib/database/database';
import type { ChapterReference } from '@/lib/scripture/reference';
import type { Script } from '@/lib/scripture/script';
import type { EnglishVerse } from '@/services/english-archive';

import { alignChapter, getSourceChapters } from './alignment';
import type { AlignedVerse } from './alignment';

const selectInstalledMarker = `SELECT id FROM translations WHERE id = 'web'`;

export async function isEnglishInstalled(database: SqlExecutor): Promise<boolean> {
  return (await database.getFirst(selectInstalledMarker)) !== null;
}

/** The rows of an incomplete installation are ignored. */
export async function getAlignedChapter(
  database: SqlExecutor,
  reference: ChapterReference,
  script: Script
): Promise<AlignedVerse[]> {
  const chineseVerses = await getChapterVerses(database, reference, script);
  const englishVerses = await database.getAll<EnglishVerse>(
    `SELECT book, chapter, verse, text FROM verses
     WHERE translation = (${selectInstalledMarker})
       AND book = ? AND chapter IN (SELECT value FROM json_each(?))
     ORDER BY chapter, verse`,
    [reference.book, JSON.stringify(getSourceChapters(reference))]
  );
  return alignChapter(reference, chineseVerses, englishVerses);
}

export function insertEnglishVerses(
  database: SqlExecutor,
  verses: readonly EnglishVerse[]
): Promise<void> {
  return database.run(
    `INSERT INTO verses (translation, book, chapter, verse, verse_end, text)
     SELECT 'web', value ->> 'book', value ->> 'chapter', value ->> 'verse', value ->> 'verse',
       value ->> 'text'
     FROM json_each(?)`,
    [JSON.stringify(verses)]
  );
}

export function markEnglishInstalled(database: SqlExecutor): Promise<void> {
  return database.run(`INSERT INTO translations (id) VALUES ('web')`);
}

/** The marker is deleted first, so that an interruption leaves the text not installed. */
export function deleteEnglishText(database: SqlExecutor): Promise<void> {
  return database.executeScript(
    `DELETE FROM translations WHERE id = 'web'; DELETE FROM verses WHERE translation = 'web'`
  );
}
