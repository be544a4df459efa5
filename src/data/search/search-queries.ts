import type { SqlExecutor } from '@/lib/database/database';

import { createTextNormalizer } from './normalization';
import type { TextNormalizer } from './normalization';
import { versePunctuation } from './search-text';

const searchTextSql = 'coalesce(search_text, text)';

const unpunctuatedSearchTextSql = Array.from(versePunctuation).reduce(
  (expression, mark) => `replace(${expression}, '${mark}', '')`,
  searchTextSql
);

/** Reads about 1,200 rows, so callers keep the result. */
export async function loadTextNormalizer(database: SqlExecutor): Promise<TextNormalizer> {
  const rows = await database.getAll<{ traditional: string; simplified: string }>(
    'SELECT traditional, simplified FROM character_map'
  );
  return createTextNormalizer(rows.map((row) => [row.traditional, row.simplified]));
}

// The ids are one JSON value, because that crosses the native boundary far faster than many rows.
async function selectVerseIds(
  database: SqlExecutor,
  sql: string,
  parameters: string[]
): Promise<number[]> {
  const row = await database.getFirst<{ verseIds: string }>(sql, parameters);
  return row ? JSON.parse(row.verseIds) : [];
}

/** Tests only the verses that contain the rarest character of `keywords`. */
function scanCandidates(
  database: SqlExecutor,
  keywords: string[],
  textSql: string
): Promise<number[]> {
  return selectVerseIds(
    database,
    `WITH rarest AS (
       SELECT character FROM search_index WHERE character IN (SELECT value FROM json_each(?))
       ORDER BY verse_count LIMIT 1
     )
     SELECT json_group_array(verses.id) AS verseIds
     FROM json_each((SELECT verse_ids FROM rarest JOIN search_index USING (character))) AS candidates
     CROSS JOIN verses ON verses.id = candidates.value
     WHERE ${keywords.map(() => `instr(${textSql}, ?)`).join(' AND ')}`,
    [JSON.stringify(Array.from(keywords.join(''))), ...keywords]
  );
}

async function findExactMatches(database: SqlExecutor, keywords: string[]): Promise<number[]> {
  const characters = keywords.join('');
  if (characters.length > 1) return scanCandidates(database, keywords, searchTextSql);
  return selectVerseIds(
    database,
    'SELECT verse_ids AS verseIds FROM search_index WHERE character = ?',
    [characters]
  );
}

/**
 * Returns the ascending ids of the Chinese verses that contain every normalized keyword. If there
 * are none, it matches again without the verses' punctuation.
 */
export async function searchVerseIds(database: SqlExecutor, keywords: string[]): Promise<number[]> {
  const verseIds = await findExactMatches(database, keywords);
  const canSpanPunctuation = keywords.some((keyword) => keyword.length > 1);
  if (verseIds.length > 0 || !canSpanPunctuation) return verseIds;
  return scanCandidates(database, keywords, unpunctuatedSearchTextSql);
}
