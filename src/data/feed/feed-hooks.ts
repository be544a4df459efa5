import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useLocale } from '@/contexts/locale-context';
import { useServices } from '@/contexts/services-context';
import { useUndoableMutation } from '@/data/annotations/use-undoable-mutation';
import type { UndoableMutation } from '@/data/annotations/use-undoable-mutation';
import { createRecordsKey } from '@/data/query/record-hooks';
import { maxQueryLength } from '@/data/search/parse-search-query';
import { i18n } from '@/i18n/i18n';

import { deleteFeedRecord } from './feed-deletion';
import { loadFeedPage } from './feed-page';
import type { FeedPage } from './feed-page';
import { feedPageSize } from './feed-queries';
import { feedTables } from './feed-record';
import type { FeedFilter, FeedRecord, FeedType } from './feed-record';

function mergePages({ pages }: InfiniteData<FeedPage>): FeedPage {
  return pages.reduce((merged, page) => ({ ...merged, items: [...merged.items, ...page.items] }));
}

/** The data is the loaded pages as one. While a new request loads, it is the previous result. */
export function useFeed(
  filter: FeedFilter,
  query: string | null
): UseInfiniteQueryResult<FeedPage> {
  const { recordsDatabase, scriptureDatabase } = useServices();
  const { language, script } = useLocale();
  const isFocused = useIsFocused();

  return useInfiniteQuery({
    queryKey: createRecordsKey(feedTables, 'feed', language, script, filter, query),
    queryFn: ({ client: queryClient, pageParam: offset }) =>
      loadFeedPage(
        { queryClient, recordsDatabase, scriptureDatabase, language, script },
        { filter, query, offset }
      ),
    initialPageParam: 0,
    getNextPageParam: ({ items, request }) =>
      items.length === feedPageSize ? request.offset + feedPageSize : null,
    select: mergePages,
    placeholderData: keepPreviousData,
    enabled: query === null || query.length <= maxQueryLength,
    // After a write, a search reads every record. It waits for focus, or each autosave would run it.
    subscribed: isFocused || query === null,
  });
}

export function useDeleteFeedRecord(feedType: FeedType): UndoableMutation<FeedRecord> {
  const { createId } = useServices();
  return useUndoableMutation(feedTables, async (transaction, record: FeedRecord) => {
    const undoWrite = await deleteFeedRecord(transaction, record, feedType, createId);
    const kind = feedType === 'all' ? record.kind : feedType;
    return undoWrite && { message: i18n.t(`notes:deleted.${kind}`), undoWrite };
  });
}
