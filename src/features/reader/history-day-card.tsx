import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '@/components/list-card';
import { ListRow } from '@/components/list-row';
import { SectionLabel } from '@/components/section-label';
import { spacing } from '@/constants/layout';
import type { HistoryDay } from '@/data/history/history-days';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useReferenceFormatter } from '@/hooks/use-reference-formatter';
import { useToday } from '@/hooks/use-today';
import { countDaysBetween } from '@/lib/dates/calendar-date';
import { toTimeOfDay } from '@/lib/dates/time-of-day';

export function HistoryDayCard({ date, items }: HistoryDay): ReactNode {
  const { t } = useTranslation();
  const { formatChapter } = useReferenceFormatter();
  const formatDate = useDateFormatter();
  const ageInDays = countDaysBetween(date, useToday());
  const recentDayNames = [t('calendar.today'), t('calendar.yesterday')];

  return (
    <View style={styles.day}>
      <SectionLabel>{recentDayNames[ageInDays] ?? formatDate(date, 'full')}</SectionLabel>
      <ListCard>
        {items.map(({ id, book, chapter, openedAt }) => (
          <ListRow
            key={id}
            title={formatChapter({ book, chapter })}
            value={toTimeOfDay(new Date(openedAt))}
            onPress={() => router.navigate({ pathname: '/passage', params: { book, chapter } })}
          />
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { gap: spacing.sm },
});
