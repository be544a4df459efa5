import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { spacing } from '@/constants/layout';
import { getTimestampDate } from '@/lib/dates/timestamp';
import type { Timestamp } from '@/lib/dates/timestamp';

import { useShortDateFormatter } from './use-short-date-formatter';

const kindIcons = {
  favorite: { name: 'heart', color: 'error' },
  highlight: { name: 'edit-2', color: 'success' },
  note: { name: 'file-text', color: 'primary' },
  journal: { name: 'sunrise', color: 'accent' },
} as const;

interface RecordHeadingProps {
  kind: keyof typeof kindIcons;
  title: string;
  timestamp: Timestamp;
}

export function RecordHeading({ kind, title, timestamp }: RecordHeadingProps): ReactNode {
  const formatShortDate = useShortDateFormatter();
  return (
    <View style={styles.heading}>
      <Icon {...kindIcons[kind]} size={17} />
      <Text variant="strong" style={styles.title}>
        {title}
      </Text>
      <Text variant="secondary" color="textSecondary" style={styles.date}>
        {formatShortDate(getTimestampDate(timestamp))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1, fontSize: 15, lineHeight: 22 },
  date: { maxWidth: '40%', textAlign: 'right' },
});
