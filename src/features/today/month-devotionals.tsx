import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LandscapeBanner } from '@/components/artwork/landscape-banner';
import { ListCard } from '@/components/list-card';
import { ListRow } from '@/components/list-row';
import { QueryContent } from '@/components/query-content';
import { Text } from '@/components/text';
import { radii, spacing } from '@/constants/layout';
import type { DevotionalSummary } from '@/data/devotionals/devotional';
import { getDevotionalDay } from '@/data/devotionals/devotional-day';
import { useDevotional, useDevotionalSummaries } from '@/data/devotionals/devotional-hooks';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useReferenceFormatter } from '@/hooks/use-reference-formatter';
import { parseCalendarDate } from '@/lib/dates/calendar-date';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import { getFirstDate } from '@/lib/dates/calendar-month';
import type { CalendarMonth } from '@/lib/dates/calendar-month';
import { openDevotional } from '@/lib/navigation';

interface MonthDevotionalsProps {
  month: CalendarMonth;
  dates: readonly CalendarDate[];
}

/** The theme of `month`, and the title and passage of each of its `dates`. */
export function MonthDevotionals({ month, dates }: MonthDevotionalsProps): ReactNode {
  const { t } = useTranslation('today');
  const formatDate = useDateFormatter();
  const { formatRange } = useReferenceFormatter();
  const firstDate = getFirstDate(month);
  const firstDevotional = useDevotional(firstDate).data;
  const summariesQuery = useDevotionalSummaries();

  const renderRow = (date: CalendarDate, summary: DevotionalSummary | undefined): ReactNode =>
    summary && (
      <ListRow
        key={date}
        title={summary.title}
        description={formatRange(summary.passage)}
        value={formatDate(date, 'monthDay')}
        onPress={() => openDevotional(date)}
      />
    );

  return (
    <>
      <LandscapeBanner presetIndex={parseCalendarDate(firstDate).getMonth()} style={styles.theme}>
        <Text variant="secondary" color="textSecondary">
          {t('calendar.theme')}
        </Text>
        <Text role="heading" variant="heading" color="accent">
          {firstDevotional?.theme}
        </Text>
      </LandscapeBanner>
      <QueryContent query={summariesQuery}>
        {(summaries) => (
          <ListCard>
            {dates.map((date) => renderRow(date, summaries.get(getDevotionalDay(date))))}
          </ListCard>
        )}
      </QueryContent>
    </>
  );
}

const styles = StyleSheet.create({
  theme: { minHeight: 112, padding: spacing.lg, paddingBottom: 48, borderRadius: radii.card },
});
