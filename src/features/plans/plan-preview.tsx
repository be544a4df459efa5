import { useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { ListCard } from '@/components/list-card';
import { Text } from '@/components/text';
import { spacing } from '@/constants/layout';
import type { PlanSegment } from '@/data/plans/plan';
import { measureTotalAmount } from '@/data/plans/plan-amounts';
import { usePassagesFormatter } from '@/data/plans/plan-hooks';
import { expandSegments, splitIntoDays } from '@/data/plans/plan-passages';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import type { CalendarDate } from '@/lib/dates/calendar-date';

import { usePaceLabel } from './use-pace-label';

interface PlanPreviewProps {
  segments: PlanSegment[];
  dayCount: number;
  getDate: (index: number) => CalendarDate;
}

const initialRowCount = 7;
const pageSize = 50;

export function PlanPreview({ segments, dayCount, getDate }: PlanPreviewProps): ReactNode {
  const { t } = useTranslation('plans');
  const formatDate = useDateFormatter();
  const formatPassages = usePassagesFormatter();
  const [rowCount, setRowCount] = useState(initialRowCount);
  const { dailyPassages, totalAmount } = useMemo(
    () => ({
      dailyPassages: splitIntoDays(expandSegments(segments), dayCount),
      totalAmount: measureTotalAmount({ segments, days: dayCount }),
    }),
    [segments, dayCount]
  );
  const paceLabel = usePaceLabel(totalAmount, dayCount);

  return (
    <ListCard>
      <View aria-live="polite" style={styles.summary}>
        <Text variant="strong">{`${t('amount.days', { count: dayCount })} · ${paceLabel}`}</Text>
        <Text variant="secondary" color="textSecondary">
          {t('preview.summary', {
            amount: t(`amount.${totalAmount.unit}`, { count: totalAmount.count }),
            date: formatDate(getDate(dayCount - 1), 'full'),
          })}
        </Text>
      </View>
      {dailyPassages.slice(0, rowCount).map((passages, index) => (
        <View key={index} accessible style={styles.row}>
          <Text variant="heading" color="accent" style={styles.dayNumber}>
            {index + 1}
          </Text>
          <Text style={styles.passages}>{formatPassages(passages)}</Text>
          <Text variant="secondary" color="textSecondary">
            {formatDate(getDate(index), 'monthDay')}
          </Text>
        </View>
      ))}
      {dayCount > rowCount && (
        <Button
          variant="plain"
          label={t('preview.showMore', { count: dayCount - rowCount })}
          onPress={() => setRowCount(rowCount + pageSize)}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 10 },
  dayNumber: { minWidth: 24, fontSize: 16, lineHeight: 24 },
  passages: { flex: 1, fontSize: 15 },
});
