import { keepPreviousData, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import type { InfiniteData, QueryClient, UseInfiniteQueryResult } from '@tanstack/react-query';

import { useLocale } from '@/contexts/locale-context';
import { useServices } from '@/contexts/services-context';
import { getVerseRange } from '@/data/scripture/verse';
import { getVersesById } from '@/data/scripture/verse-queries';
import type { SqlExecutor } from '@/lib/database/database';
import type { VerseRange } from '@/lib/scripture/reference';
import type { Script } from '@/lib/scripture/script';

import { parseKeywords } from './parse-search-query';
import { splitHits } from './search-hits';
import type { HitSegment } from './search-hits';
import { loadTextNormalizer, searchVerseIds } from './search-queries';
import { countMatches, getPageVerseIds, groupMatchesByBook, searchPageSize } from './search-scope';
import type { BookMatches, SearchScope } from './search-scope';
import { getSearchableText } from './search-text';

interface SearchRequest {
  query: string;
  scope: SearchScope;
  script: Script;
}

export interface SearchResult {
  range: VerseRange;
  segments: HitSegment[];
}

export interface SearchResponse {
  keywords: string[];
  scope: SearchScope;
  /** The matches in every book, regardless of `scope`. */
  matches: BookMatches[];
  results: SearchResult[];
}

async function fetchSearchPage(
  queryClient: QueryClient,
  database: SqlExecutor,
  { query, scope, script }: SearchRequest,
  pageIndex: number
): Promise<SearchResponse> {
  const normalizeText = await queryClient.fetchQuery({
    queryKey: ['scripture', 'normalizer'],
    queryFn: () => loadTextNormalizer(database),
  });
  const keywords = parseKeywords(query, normalizeText);
  // Cached apart from the pages, so that another page or scope does not repeat the search.
  const matches = await queryClient.fetchQuery({
    queryKey: ['scripture', 'matches', keywords],
    queryFn: async () => groupMatchesByBook(await searchVerseIds(database, keywords)),
  });
  const verses = await getVersesById(database, getPageVerseIds(matches, scope, pageIndex), script);
  const results = verses.map((verse) => ({
    range: getVerseRange(verse),
    segments: splitHits(getSearchableText(verse), keywords, normalizeText),
  }));
  return { keywords, scope, matches, results };
}

function mergePages({ pages }: InfiniteData<SearchResponse>): SearchResponse {
  return pages.reduce((merged, page) => ({
    ...merged,
    results: [...merged.results, ...page.results],
  }));
}

/** Keeps the previous response until the next one arrives, so the list never flashes empty. */
export function useSearch(
  query: string,
  scope: SearchScope
): UseInfiniteQueryResult<SearchResponse> {
  const queryClient = useQueryClient();
  const { scriptureDatabase } = useServices();
  const request = { query, scope, script: useLocale().script };

  return useInfiniteQuery({
    queryKey: ['scripture', 'search', request],
    queryFn: ({ pageParam }) => fetchSearchPage(queryClient, scriptureDatabase, request, pageParam),
    initialPageParam: 0,
    getNextPageParam: ({ matches }, pages) =>
      pages.length * searchPageSize < countMatches(matches, scope) ? pages.length : null,
    select: mergePages,
    placeholderData: keepPreviousData,
  });
}
