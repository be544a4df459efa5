import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useLocale } from '@/contexts/locale-context';
import { useServices } from '@/contexts/services-context';
import { createRecordsKey } from '@/data/query/record-hooks';
import { useUndoableMutation } from '@/data/query/use-undoable-mutation';
import type { UndoableMutation } from '@/data/query/use-undoable-mutation';
import { maxQueryLength } from '@/data/search/parse-search-query';
import { i18n } from '@/i18n/i18n';
import { isBlankText } from '@/lib/blank-text';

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
export function useFeed(filter: FeedFilter, query: string): UseInfiniteQueryResult<FeedPage> {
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
    // A hidden feed refreshes on focus. Otherwise each highlight and autosave would reload it.
    enabled: isFocused && query.length <= maxQueryLength,
  });
}

export function useDeleteFeedRecord(feedType: FeedType): UndoableMutation<FeedRecord> {
  const { createId } = useServices();
  return useUndoableMutation(feedTables, async (transaction, record: FeedRecord) => {
    const undoWrite = await deleteFeedRecord(transaction, record, feedType, createId);
    const isFavoriteDevotion =
      record.kind === 'journal' && (feedType === 'favorite' || isBlankText(record.text));
    const kind = isFavoriteDevotion ? 'favorite' : record.kind;
    return undoWrite && { message: i18n.t(`notes:deleted.${kind}`), undoWrite };
  });
}
