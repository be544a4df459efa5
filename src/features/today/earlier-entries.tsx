import { differenceInCalendarYears } from 'date-fns/differenceInCalendarYears';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { minTouchTarget, spacing } from '@/constants/layout';
import type { JournalEntry } from '@/data/journal/journal-entry';
import { useEarlierJournalEntries } from '@/data/journal/journal-hooks';
import { parseCalendarDate } from '@/lib/dates/calendar-date';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import { openDevotional } from '@/lib/navigation';

/** Links to what was written about the same devotional in earlier years. */
export function EarlierEntries({ date }: { date: CalendarDate }): ReactNode {
  const { t } = useTranslation('today');
  const entries = useEarlierJournalEntries(date).data;

  const formatLabel = (entry: JournalEntry): string => {
    const count = differenceInCalendarYears(parseCalendarDate(date), parseCalendarDate(entry.date));
    const text = entry.text.trim().replaceAll(/\s+/g, ' ');
    return count === 1
      ? t('journal.lastYear', { text })
      : t('journal.earlierYear', { yearCount: count, text });
  };

  return (
    <View style={styles.list}>
      {entries?.map((entry) => (
        <Touchable key={entry.id} onPress={() => openDevotional(entry.date)} style={styles.link}>
          <Icon name="rotate-ccw" size={16} color="textSecondary" />
          <Text variant="control" color="textSecondary" numberOfLines={1} style={styles.label}>
            {formatLabel(entry)}
          </Text>
          <Icon name="chevron-right" size={18} color="textSecondary" />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: -spacing.sm },
  link: { minHeight: minTouchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
