import type { QueryClient } from '@tanstack/react-query';

import { getDevotionalSummaries } from '@/data/devotionals/devotional-queries';
import type { Language } from '@/i18n/languages';
import type { SqlExecutor } from '@/lib/database/database';
import type { Script } from '@/lib/scripture/script';

import { loadFeedItems } from './feed-items';
import type { FeedItem } from './feed-items';
import { getFeedRecords, serializeDevotionals } from './feed-queries';
import type { FeedSelection } from './feed-queries';
import { defaultFeedFilter } from './feed-record';
import type { FeedFilter, FeedRecord } from './feed-record';
import { createFeedSearch, loadFeedNormalizer } from './feed-search';
import type { FeedSearch } from './feed-search';

export interface FeedContext {
  queryClient: QueryClient;
  recordsDatabase: SqlExecutor;
  scriptureDatabase: SqlExecutor;
  language: Language;
  script: Script;
}

interface FeedRequest {
  filter: FeedFilter;
  /** Empty outside a search. */
  query: string;
  offset: number;
}

export interface FeedPage {
  request: FeedRequest;
  items: FeedItem[];
  /** True if any record exists, whatever the filter and query. */
  hasRecords: boolean;
}

const unfilteredSelection: FeedSelection = { filter: defaultFeedFilter, search: null, offset: 0 };

async function loadRecords(
  { queryClient, recordsDatabase, scriptureDatabase, language }: FeedContext,
  selection: FeedSelection
): Promise<FeedRecord[]> {
  const devotionalsJson = await queryClient.ensureQueryData({
    queryKey: ['scripture', 'feedDevotionals', language],
    queryFn: async () =>
      serializeDevotionals(await getDevotionalSummaries(scriptureDatabase, language)),
  });
  return getFeedRecords(recordsDatabase, devotionalsJson, selection);
}

async function loadSearch(
  { queryClient, scriptureDatabase }: FeedContext,
  query: string
): Promise<FeedSearch> {
  const normalizer = await queryClient.ensureQueryData({
    queryKey: ['scripture', 'feedNormalizer'],
    queryFn: () => loadFeedNormalizer(scriptureDatabase),
  });
  return createFeedSearch(scriptureDatabase, query, normalizer);
}

export async function loadFeedPage(context: FeedContext, request: FeedRequest): Promise<FeedPage> {
  const { filter, query, offset } = request;
  const search = query === '' ? null : await loadSearch(context, query);
  const records = await loadRecords(context, { filter, search, offset });
  const items = await loadFeedItems(context.scriptureDatabase, records, context.script, search);
  const hasRecords =
    items.length > 0 || (await loadRecords(context, unfilteredSelection)).length > 0;
  return { request, items, hasRecords };
}
