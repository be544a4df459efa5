import type { DevotionalSummary } from '@/data/devotionals/devotional';
import type { SqlExecutor } from '@/lib/database/database';

import type { FeedFilter, FeedRecord, FeedType } from './feed-record';
import type { FeedSearch } from './feed-search';
import { searchConditionSql, searchTablesSql, serializeSearch } from './feed-search-sql';

export interface FeedSelection {
  filter: FeedFilter;
  search: FeedSearch | null;
  offset: number;
}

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

const hasTextSql = `trim(text, ' \t\r\n\u3000') != ''`;

function getSources(type: FeedType, isSearch: boolean): string[] {
  // CROSS JOIN fixes the join order. A list reads only the newest entries, from journal_by_time. A
  // search can read every entry, and in that order it would scan `devotionals` for each.
  const tables = isSearch ? 'devotionals CROSS JOIN journal' : 'journal CROSS JOIN devotionals';
  const journalSql = `
    SELECT 'journal' AS kind, ${commonColumns}, updatedAt, text, NULL AS color, date, title, favourite
    FROM ${tables} USING (day)`;

  const sourcesByType: Record<FeedType, string[]> = {
    all: [favoritesSql, highlightsSql, notesSql, `${journalSql} WHERE favourite OR ${hasTextSql}`],
    favorite: [favoritesSql, `${journalSql} WHERE favourite`],
    highlight: [highlightsSql],
    note: [notesSql],
    journal: [`${journalSql} WHERE ${hasTextSql}`],
  };
  return sourcesByType[type].map((source) =>
    isSearch ? `SELECT * FROM (${source}) AS record WHERE ${searchConditionSql}` : source
  );
}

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
 * Returns the page that starts at `offset`. SQLite merges the sources in index order and stops when
 * the page is full. Only the journal's canonical order has no index.
 */
export function getFeedRecords(
  database: SqlExecutor,
  devotionalsJson: string,
  { filter: { type, color, order }, search, offset }: FeedSelection
): Promise<FeedRecord[]> {
  return database.getAll<FeedRecord>(
    `WITH colorFilter AS (SELECT ? AS color),
     devotionals AS MATERIALIZED (
       SELECT CAST(value ->> 'day' AS INTEGER) AS day, value ->> 'title' AS title,
         value ->> 'book' AS book, value ->> 'chapter' AS chapter,
         value ->> 'verseStart' AS verseStart, value ->> 'verseEnd' AS verseEnd
       FROM json_each(?)
     ),
     ${searchTablesSql}
     ${getSources(type, search !== null).join(' UNION ALL ')}
     ORDER BY ${orderClauses[order]} LIMIT ? OFFSET ?`,
    [color, devotionalsJson, search && serializeSearch(search), feedPageSize, offset]
  );
}
