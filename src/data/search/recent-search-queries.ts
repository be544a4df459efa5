import { z } from 'zod';

import { getStoredValues, saveStoredValues } from '@/data/settings/settings-queries';
import type { SqlExecutor } from '@/lib/database/database';

const maxRecentSearches = 10;

const recentSearchesSchema = z.array(z.string()).catch([]);

/** Returns the queries, newest first. */
export async function getRecentSearches(database: SqlExecutor): Promise<string[]> {
  const { recentSearches } = await getStoredValues(database);
  return recentSearchesSchema.parse(recentSearches);
}

export function saveRecentSearches(database: SqlExecutor, queries: string[]): Promise<void> {
  return saveStoredValues(database, { recentSearches: queries });
}

export async function addRecentSearch(database: SqlExecutor, query: string): Promise<void> {
  const queries = new Set([query.trim(), ...(await getRecentSearches(database))]);
  queries.delete('');
  await saveRecentSearches(database, [...queries].slice(0, maxRecentSearches));
}
