import type { DevotionalSummary } from '@/data/devotionals/devotional';
import type { SqlExecutor } from '@/lib/database/database';

import type { FeedFilter, FeedRecord, FeedType } from './feed-record';

export const feedPageSize = 30;

const commonColumns = 'id, book, chapter, verseStart, verseEnd';
const nullJournalColumns = 'NULL AS date, NULL AS title, NULL AS favourite';

const favoritesSql = `
  SELECT 'favorite' AS kind, ${commonColumns}, createdAt AS updatedAt, '' AS text, NULL AS color,
    ${nullJournalColumns}
  FROM favorites`;

const highlightsSql = `
  SELECT 'highlight' AS kind, ${commonColumns}, updatedAt, '' AS text, color, ${nullJournalColumns}
  FROM highlights WHERE color = coalesce((SELECT color FROM colorFilter), color)`;

const notesSql = `
  SELECT 'note' AS kind, ${commonColumns}, updatedAt, text, NULL AS color, ${nullJournalColumns}
  FROM notes`;

// CROSS JOIN fixes the join order, so that the newest entries are read from journal_by_time.
const journalSql = `
  SELECT 'journal' AS kind, ${commonColumns}, updatedAt, text, NULL AS color, date, title, favourite
  FROM journal CROSS JOIN devotionals USING (day)`;

const hasTextSql = `trim(text, ' \t\r\n\u3000') != ''`;

const sourcesByType: Record<FeedType, string[]> = {
  all: [favoritesSql, highlightsSql, notesSql, `${journalSql} WHERE favourite OR ${hasTextSql}`],
  favorite: [favoritesSql, `${journalSql} WHERE favourite`],
  highlight: [highlightsSql],
  note: [notesSql],
  journal: [`${journalSql} WHERE ${hasTextSql}`],
};

const orderClauses: Record<FeedFilter['order'], string> = {
  newest: 'updatedAt DESC, book, chapter, verseStart, id',
  canonical: 'book, chapter, verseStart, verseEnd, updatedAt DESC, id',
};

/** The devotionals are in the other database, so `getFeedRecords` receives them as JSON. */
export function serializeDevotionals(devotionals: ReadonlyMap<number, DevotionalSummary>): string {
  return JSON.stringify(
    Array.from(devotionals.values(), ({ day, title, passage }) => ({ day, title, ...passage }))
  );
}

/**
 * Returns the page that starts at `offset`, or every record if `offset` is omitted. SQLite merges
 * the sources in index order and stops when the page is full. Only the journal's canonical order
 * has no index.
 */
export function getFeedRecords(
  database: SqlExecutor,
  devotionalsJson: string,
  { type, color, order }: FeedFilter,
  offset?: number
): Promise<FeedRecord[]> {
  return database.getAll<FeedRecord>(
    `WITH colorFilter AS (SELECT ? AS color),
     devotionals AS MATERIALIZED (
       SELECT CAST(value ->> 'day' AS INTEGER) AS day, value ->> 'title' AS title,
         value ->> 'book' AS book, value ->> 'chapter' AS chapter,
         value ->> 'verseStart' AS verseStart, value ->> 'verseEnd' AS verseEnd
       FROM json_each(?)
     )
     ${sourcesByType[type].join(' UNION ALL ')}
     ORDER BY ${orderClauses[order]} LIMIT ? OFFSET ?`,
    [color, devotionalsJson, offset === undefined ? -1 : feedPageSize, offset ?? 0]
  );
}
