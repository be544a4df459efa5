import type { QueryClient } from '@tanstack/react-query';

import { getDevotionalSummaries } from '@/data/devotionals/devotional-queries';
import { createRecordsKey } from '@/data/query/record-hooks';
import { loadTextNormalizer } from '@/data/search/search-queries';
import type { Language } from '@/i18n/languages';
import type { SqlExecutor } from '@/lib/database/database';
import type { Script } from '@/lib/scripture/script';

import { loadFeedItems } from './feed-items';
import type { FeedItem } from './feed-items';
import { feedPageSize, getFeedRecords, serializeDevotionals } from './feed-queries';
import { defaultFeedFilter, feedTables } from './feed-record';
import type { FeedFilter, FeedRecord } from './feed-record';
import {
  createFeedNormalizer,
  createFeedSearch,
  createSearchCandidates,
  findMatchingRecords,
} from './feed-search';

export interface FeedContext {
  queryClient: QueryClient;
  recordsDatabase: SqlExecutor;
  scriptureDatabase: SqlExecutor;
  language: Language;
  script: Script;
}

interface FeedRequest {
  filter: FeedFilter;
  /** Null outside a search. An empty query loads the candidates before the first keystroke. */
  query: string | null;
  offset: number;
}

export interface FeedPage {
  request: FeedRequest;
  items: FeedItem[];
  /** True if any record exists, whatever the filter and query. */
  hasRecords: boolean;
}

async function loadRecords(
  { queryClient, recordsDatabase, scriptureDatabase, language }: FeedContext,
  filter: FeedFilter,
  offset?: number
): Promise<FeedRecord[]> {
  const devotionalsJson = await queryClient.ensureQueryData({
    queryKey: ['scripture', 'feedDevotionals', language],
    queryFn: async () =>
      serializeDevotionals(await getDevotionalSummaries(scriptureDatabase, language)),
  });
  return getFeedRecords(recordsDatabase, devotionalsJson, filter, offset);
}

async function searchItems(
  context: FeedContext,
  { filter, offset }: FeedRequest,
  query: string
): Promise<FeedItem[]> {
  const { queryClient, scriptureDatabase, language, script } = context;
  const normalizeText = createFeedNormalizer(
    await queryClient.ensureQueryData({
      queryKey: ['scripture', 'normalizer'],
      queryFn: () => loadTextNormalizer(scriptureDatabase),
    })
  );
  // The candidates are cached until the next write, so a keystroke does not read every record.
  const candidates = await queryClient.fetchQuery({
    queryKey: createRecordsKey(feedTables, 'feedCandidates', language, filter),
    queryFn: async () => createSearchCandidates(await loadRecords(context, filter), normalizeText),
    staleTime: Infinity,
    structuralSharing: false,
  });

  const search = await createFeedSearch(scriptureDatabase, query, normalizeText);
  const records = findMatchingRecords(candidates, search).slice(offset, offset + feedPageSize);
  return loadFeedItems(scriptureDatabase, records, script, search);
}

async function listItems(context: FeedContext, request: FeedRequest): Promise<FeedItem[]> {
  const records = await loadRecords(context, request.filter, request.offset);
  return loadFeedItems(context.scriptureDatabase, records, context.script);
}

export async function loadFeedPage(context: FeedContext, request: FeedRequest): Promise<FeedPage> {
  const items =
    request.query === null
      ? await listItems(context, request)
      : await searchItems(context, request, request.query);
  const hasRecords =
    items.length > 0 || (await loadRecords(context, defaultFeedFilter, 0)).length > 0;
  return { request, items, hasRecords };
}
