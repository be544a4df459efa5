import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Artwork } from '@/components/artwork/artwork';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { radii, spacing } from '@/constants/layout';
import { usePassagesFormatter } from '@/data/plans/plan-hooks';
import { isDayDone } from '@/data/plans/plan-progress';
import type { PlanSummary } from '@/data/plans/plan-queries';
import { useDateFormatter } from '@/hooks/use-date-formatter';

import { getPlanArtwork } from './plan-artwork';

interface PlanCardProps {
  summary: PlanSummary;
  onPress: () => void;
}

function useStatusLine({ plan, currentDay, nextDate, missedDayCount }: PlanSummary): {
  text: string;
  isDone?: boolean;
} {
  const { t } = useTranslation('plans');
  const formatDate = useDateFormatter();
  const formatPassages = usePassagesFormatter();

  if (nextDate === null) return { text: t('card.finished'), isDone: true };
  if (plan.status === 'archived') {
    return { text: t('card.started', { date: formatDate(plan.startDate, 'full') }) };
  }
  if (currentDay) {
    return isDayDone(currentDay)
      ? { text: t('card.doneToday'), isDone: true }
      : { text: t('card.today', { passages: formatPassages(currentDay.passages) }) };
  }
  if (missedDayCount > 0) return { text: t('card.overdue') };
  return { text: t('card.next', { date: formatDate(nextDate, 'monthDay') }) };
}

function DayCount({ summary }: { summary: PlanSummary }): ReactNode {
  const { t } = useTranslation('plans');
  const { plan, doneDayCount, missedDayCount } = summary;
  const hasMissedDays = plan.status === 'active' && missedDayCount > 0;
  return (
    <Text variant="secondary" color={hasMissedDays ? 'primary' : 'textSecondary'}>
      {hasMissedDays
        ? t('card.missed', { count: missedDayCount })
        : `${doneDayCount} / ${plan.days}`}
    </Text>
  );
}

export function PlanCard({ summary, onPress }: PlanCardProps): ReactNode {
  const { t } = useTranslation('plans');
  const statusLine = useStatusLine(summary);
  const { plan, doneDayCount } = summary;

  return (
    <Card onPress={onPress} style={styles.card}>
      <Artwork preset={getPlanArtwork(plan.templateId)} style={styles.artwork} />
      <View style={styles.content}>
        <View style={styles.header}>
          <Text variant="strong" numberOfLines={2} style={styles.name}>
            {plan.name}
          </Text>
          <DayCount summary={summary} />
        </View>
        <View style={styles.row}>
          {statusLine.isDone && <Icon name="check" size={14} color="success" />}
          <Text variant="secondary" color="textSecondary" numberOfLines={2} style={styles.text}>
            {statusLine.text}
          </Text>
        </View>
        <ProgressBar progress={doneDayCount / plan.days} label={t('card.progress')} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  artwork: { width: 68, height: 68, borderRadius: radii.control },
  content: { flex: 1, gap: spacing.xs },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  name: { flexGrow: 1, flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1 },
});
