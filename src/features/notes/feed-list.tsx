import type { FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useEffect, useRef } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenList } from '@/components/screen-list';
import { SectionLabel } from '@/components/section-label';
import { spacing } from '@/constants/layout';
import { useDeleteFeedRecord } from '@/data/feed/feed-hooks';
import type { FeedItem } from '@/data/feed/feed-items';
import type { FeedPage } from '@/data/feed/feed-page';
import { useReferenceFormatter } from '@/hooks/use-reference-formatter';

import { FeedCard } from './feed-card';

interface FeedListProps {
  feed: FeedPage;
  onEndReached: (() => void) | null;
}

export function FeedList({ feed: { items, request }, onEndReached }: FeedListProps): ReactNode {
  const { type, color, order } = request.filter;
  const { formatBook } = useReferenceFormatter();
  const { mutate: deleteRecord } = useDeleteFeedRecord(type);
  const listRef = useRef<FlashListRef<FeedItem>>(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [type, color, order, request.query]);

  return (
    <ScreenList
      ref={listRef}
      data={items}
      keyExtractor={({ record }) => `${record.kind} ${record.id}`}
      renderItem={({ item, index }) => {
        const { book } = item.record;
        const startsBook = order === 'canonical' && book !== items[index - 1]?.record.book;
        return (
          <View style={styles.row}>
            {startsBook && <SectionLabel>{formatBook(book)}</SectionLabel>}
            <FeedCard item={item} onDelete={deleteRecord} />
          </View>
        );
      }}
      onEndReachedThreshold={2}
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm },
});
