import { books } from '@/lib/scripture/books';
import { getReferenceRange } from '@/lib/scripture/parse-reference';
import { listChapters } from '@/lib/scripture/reference';
import { getVerseId } from '@/lib/scripture/verse-id';

import type { FeedSearch } from './feed-search';

/** The common table expressions of `searchConditionSql`. The parameter is `serializeSearch`. */
export const searchTablesSql = `
  search AS (SELECT ? AS json),
  chapters AS MATERIALIZED (SELECT jsonb(json -> 'firstVerseIds') AS firstVerseIds FROM search),
  terms AS MATERIALIZED (
    SELECT value ->> 'globPattern' AS globPattern, CAST(value ->> 'verseFlags' AS BLOB) AS verseFlags
    FROM json_each((SELECT json FROM search), '$.terms')
  ),
  reference AS MATERIALIZED (
    SELECT json ->> 'book' AS book, json ->> 'chapter' AS chapter,
      json ->> 'verseStart' AS verseStart, json ->> 'verseEnd' AS verseEnd
    FROM search
  )`;

const overlapsReferenceSql = `EXISTS (
  SELECT 1 FROM reference WHERE book = record.book AND (
    chapter IS NULL OR
    (chapter = record.chapter AND verseStart <= record.verseEnd AND verseEnd >= record.verseStart)
  )
)`;

const firstVerseIdSql = `
  (SELECT firstVerseIds ->> format('$[%d][%d]', book - 1, chapter - 1) FROM chapters) + verseStart - 1`;

const containsTermSql = `
  instr(substr(verseFlags, ${firstVerseIdSql}, verseEnd - verseStart + 1), '1')
  OR concat(title, ' ', text) GLOB globPattern`;

/** `record` matches if it overlaps the reference, or if each term is in its verses or its text. */
export const searchConditionSql = `
  ${overlapsReferenceSql} OR NOT EXISTS (SELECT 1 FROM terms WHERE NOT (${containsTermSql}))`;

/** Returns a string whose nth character is 1 if n is one of the ascending `verseIds`. */
function createVerseFlags(verseIds: readonly number[]): string {
  const flags = new Uint8Array(verseIds.at(-1) ?? 1);
  for (const verseId of verseIds) flags[verseId - 1] = 1;
  return flags.join('');
}

/** Returns the id of each chapter's first verse, by book. */
function getFirstVerseIds(): number[][] {
  return books.map(({ number: book }) =>
    listChapters(book).map(({ chapter }) => getVerseId({ book, chapter, verse: 1 }))
  );
}

/** The verses are in the other database, so the records' statement receives the hits as JSON. */
export function serializeSearch({ terms, reference }: FeedSearch): string {
  return JSON.stringify({
    ...(reference && (reference.kind === 'book' ? reference : getReferenceRange(reference))),
    firstVerseIds: getFirstVerseIds(),
    terms: terms.map(({ globPattern, verseIds }) => ({
      globPattern,
      verseFlags: createVerseFlags(verseIds),
    })),
  });
}
