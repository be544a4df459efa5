import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';

import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { spacing } from '@/constants/layout';
import type { PlanDay } from '@/data/plans/plan';
import { measureReadAmount } from '@/data/plans/plan-amounts';
import { isDayDone } from '@/data/plans/plan-progress';
import { getDateSpan } from '@/data/plans/plan-schedule';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { parseCalendarDate } from '@/lib/dates/calendar-date';
import type { CalendarDate } from '@/lib/dates/calendar-date';

interface PlanStatisticsProps {
  days: readonly PlanDay[];
  missedDayCount: number;
  today: CalendarDate;
}

interface StatisticTileProps extends Pick<ViewProps, 'style'> {
  value: string | number;
  label: string;
}

/** Only the digits of `value` have the full size, so that a date such as 12月31日 fits. */
function StatisticTile({ value, label, style }: StatisticTileProps): ReactNode {
  const parts = String(value).match(/\d+|\D+/g) ?? [];
  return (
    <Card accessible role="summary" aria-label={`${label} ${value}`} style={[styles.tile, style]}>
      <Text
        variant="title"
        color="primary"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.value}
      >
        {parts.map((part, index) =>
          /\d/.test(part) ? (
            part
          ) : (
            <Text key={index} variant="title" color="primary" style={[styles.value, styles.unit]}>
              {part}
            </Text>
          )
        )}
      </Text>
      <Text
        variant="secondary"
        color="textSecondary"
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {label}
      </Text>
    </Card>
  );
}

export function PlanStatistics({ days, missedDayCount, today }: PlanStatisticsProps): ReactNode {
  const { t } = useTranslation('plans');
  const formatDate = useDateFormatter();
  const { unit, count } = measureReadAmount(days);
  const doneDayCount = days.filter(isDayDone).length;
  const { endDate } = getDateSpan(days);

  const getEndDateLabel = (): string => {
    if (doneDayCount === days.length) return t('statistics.lastDay');
    if (endDate < today) return t('statistics.passedEndDate');
    const year = parseCalendarDate(endDate).getFullYear();
    const isCurrentYear = year === parseCalendarDate(today).getFullYear();
    return isCurrentYear ? t('statistics.endDate') : t('statistics.endDateInYear', { year });
  };

  return (
    <View style={styles.row}>
      <StatisticTile value={count} label={t(`statistics.${unit}`)} />
      {missedDayCount > 0 ? (
        <StatisticTile value={missedDayCount} label={t('statistics.missedDays')} />
      ) : (
        <StatisticTile value={doneDayCount} label={t('statistics.doneDays')} />
      )}
      <StatisticTile
        value={formatDate(endDate, 'monthDay')}
        label={getEndDateLabel()}
        style={styles.dateTile}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  tile: {
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  dateTile: { minWidth: 96 },
  value: { fontSize: 24, lineHeight: 34, textAlign: 'center' },
  unit: { fontSize: 14 },
  label: { textAlign: 'center' },
});
