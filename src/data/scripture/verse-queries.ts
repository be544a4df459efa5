import type { SqlExecutor } from '@/lib/database/database';
import { expandToMergedVerses, getChapterRange } from '@/lib/scripture/reference';
import type { ChapterReference, VerseRange } from '@/lib/scripture/reference';
import type { Script } from '@/lib/scripture/script';

import { createVerseQuotation } from './verse';
import type { Verse } from './verse';

const referenceColumns = 'book, chapter, verse, verse_end AS verseEnd';

/** The select list that maps a row of `verses` to a `Verse`. */
export const verseColumns: Record<Script, string> = {
  simplified: `${referenceColumns}, title, text`,
  traditional: `${referenceColumns}, title_traditional AS title, text_traditional AS text`,
};

/** A merged verse is included if `range` covers any part of it. */
export function getRangeVerses(
  database: SqlExecutor,
  range: VerseRange,
  script: Script
): Promise<Verse[]> {
  const { book, chapter, verseStart, verseEnd } = expandToMergedVerses(range);
  return database.getAll<Verse>(
    `SELECT ${verseColumns[script]} FROM verses
     WHERE translation = 'cuv' AND book = ? AND chapter = ? AND verse BETWEEN ? AND ?
     ORDER BY verse`,
    [book, chapter, verseStart, verseEnd]
  );
}

export function getChapterVerses(
  database: SqlExecutor,
  reference: ChapterReference,
  script: Script
): Promise<Verse[]> {
  return getRangeVerses(database, getChapterRange(reference), script);
}

/** Returns the verses of each range, at the index of that range, with one statement. */
export async function getVersesByRange(
  database: SqlExecutor,
  ranges: readonly VerseRange[],
  script: Script
): Promise<Verse[][]> {
  // CROSS JOIN fixes the join order, so that each range is one index lookup.
  const rows = await database.getAll<Verse & { rangeIndex: number }>(
    `SELECT ranges.key AS rangeIndex, ${verseColumns[script]}
     FROM json_each(?) AS ranges CROSS JOIN verses
     WHERE translation = 'cuv'
       AND book = ranges.value ->> 'book' AND chapter = ranges.value ->> 'chapter'
       AND verse BETWEEN ranges.value ->> 'verseStart' AND ranges.value ->> 'verseEnd'
     ORDER BY rangeIndex, verse`,
    [JSON.stringify(ranges.map(expandToMergedVerses))]
  );
  const versesByRange = ranges.map((): Verse[] => []);
  for (const { rangeIndex, ...verse } of rows) versesByRange[rangeIndex]?.push(verse);
  return versesByRange;
}

/** Returns the quotation of each range, at the index of that range, with one statement. */
export async function getQuotations(
  database: SqlExecutor,
  ranges: readonly VerseRange[],
  script: Script
): Promise<string[]> {
  const versesByRange = await getVersesByRange(database, ranges, script);
  return versesByRange.map(createVerseQuotation);
}

/** Returns the verses in canonical order. `verseIds` are values of `getVerseId`. */
export function getVersesById(
  database: SqlExecutor,
  verseIds: readonly number[],
  script: Script
): Promise<Verse[]> {
  return database.getAll<Verse>(
    `SELECT ${verseColumns[script]} FROM verses
     WHERE id IN (SELECT value FROM json_each(?)) ORDER BY id`,
    [JSON.stringify(verseIds)]
  );
}
