import { replaceEqualDeep } from '@tanstack/react-query';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { SwipeableCard } from '@/components/swipeable-card';
import { Text } from '@/components/text';
import { spacing } from '@/constants/layout';
import type { FeedItem } from '@/data/feed/feed-items';
import type { FeedRecord, JournalFeedRecord } from '@/data/feed/feed-record';
import { useReferenceFormatter } from '@/hooks/use-reference-formatter';
import { getTimestampDate } from '@/lib/dates/timestamp';

import { ScriptureExcerpt, TextExcerpt } from './excerpts';
import { openFeedRecord } from './note-navigation';
import { RecordHeading } from './record-heading';
import { useShortDateFormatter } from './use-short-date-formatter';

interface FeedCardProps {
  item: FeedItem;
  onDelete: (record: FeedRecord) => void;
}

/** The passage of a journal entry, with its date if the entry was written on another day. */
function JournalCaption({ record }: { record: JournalFeedRecord }): ReactNode {
  const { t } = useTranslation('notes');
  const { formatRange } = useReferenceFormatter();
  const formatShortDate = useShortDateFormatter();
  const reference = formatRange(record);
  const wasWrittenOnDate = getTimestampDate(record.updatedAt) === record.date;

  return (
    <View style={styles.caption}>
      <Text variant="secondary" color="accent" style={styles.captionText}>
        {wasWrittenOnDate
          ? reference
          : t('journalCaption', { reference, date: formatShortDate(record.date) })}
      </Text>
      {record.favourite === 1 && <Icon name="heart" size={13} color="error" />}
    </View>
  );
}

/** The label includes the kind and colour, which the card shows only as an icon and a tint. */
function useAccessibilityLabel({ record, scriptureExcerpt, textExcerpt }: FeedItem): string {
  const { t } = useTranslation('notes');
  const { formatRange } = useReferenceFormatter();
  const formatShortDate = useShortDateFormatter();

  const isJournal = record.kind === 'journal';
  const kind = isJournal && record.favourite === 1 ? 'favoriteJournal' : record.kind;
  const color = record.kind === 'highlight' ? t(`colors.${record.color}`) : '';
  const excerpt = textExcerpt.length > 0 ? textExcerpt : scriptureExcerpt;
  return [
    t(`kinds.${kind}`, { color }),
    formatRange(record),
    ...(isJournal ? [record.title] : []),
    formatShortDate(isJournal ? record.date : getTimestampDate(record.updatedAt)),
    excerpt.map(({ text }) => text).join(''),
  ].join(', ');
}

/** A refetch keeps the identity of an item only if its index is unchanged. */
function arePropsEqual(previousProps: FeedCardProps, nextProps: FeedCardProps): boolean {
  return replaceEqualDeep(previousProps, nextProps) === previousProps;
}

export const FeedCard = memo(function FeedCard({ item, onDelete }: FeedCardProps): ReactNode {
  const { record, scriptureExcerpt, textExcerpt } = item;
  const { formatRange } = useReferenceFormatter();
  const accessibilityLabel = useAccessibilityLabel(item);
  const hasText = textExcerpt.length > 0;

  return (
    <SwipeableCard
      recordId={record.id}
      aria-label={accessibilityLabel}
      style={styles.card}
      onPress={() => openFeedRecord(record)}
      onDelete={() => onDelete(record)}
    >
      <RecordHeading
        kind={record.kind}
        title={record.kind === 'journal' ? record.title : formatRange(record)}
        timestamp={record.updatedAt}
      />
      <View>
        {record.kind === 'journal' && <JournalCaption record={record} />}
        <ScriptureExcerpt
          segments={scriptureExcerpt}
          highlightColor={record.kind === 'highlight' ? record.color : null}
          isSecondary={hasText}
        />
      </View>
      {hasText && <TextExcerpt segments={textExcerpt} />}
    </SwipeableCard>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: 14 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: 2 },
  captionText: { flexShrink: 1 },
});
