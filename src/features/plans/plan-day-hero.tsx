import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { spacing } from '@/constants/layout';
import type { PlanDay, PlanWithDays } from '@/data/plans/plan';
import { usePassagesFormatter } from '@/data/plans/plan-hooks';
import { isDayDone } from '@/data/plans/plan-progress';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useToday } from '@/hooks/use-today';

import { FinishedPlanHero, PlanHero } from './plan-hero';

function DayNavigation({ day, dayCount }: { day: PlanDay; dayCount: number }): ReactNode {
  const { t } = useTranslation('plans');
  const today = useToday();
  const formatDate = useDateFormatter();
  const { index, scheduledDate } = day;
  const weekday =
    scheduledDate === today ? t('dayStatus.due') : formatDate(scheduledDate, 'weekday');

  return (
    <View style={styles.navigation}>
      <Text variant="control" color="textSecondary" style={styles.date}>
        {t('day.date', { weekday, date: formatDate(scheduledDate, 'monthDay') })}
      </Text>
      <IconButton
        icon="chevron-left"
        label={t('day.previous')}
        disabled={index === 0}
        onPress={() => router.setParams({ index: index - 1 })}
      />
      <IconButton
        icon="chevron-right"
        label={t('day.next')}
        disabled={index === dayCount - 1}
        onPress={() => router.setParams({ index: index + 1 })}
      />
    </View>
  );
}

export function PlanDayHero({ plan, days, day }: PlanWithDays & { day: PlanDay }): ReactNode {
  const { t } = useTranslation('plans');
  const formatPassages = usePassagesFormatter();
  const navigation = <DayNavigation day={day} dayCount={days.length} />;
  if (days.every(isDayDone)) {
    return (
      <FinishedPlanHero plan={plan} days={days}>
        {navigation}
      </FinishedPlanHero>
    );
  }

  const isDone = isDayDone(day);
  return (
    <PlanHero
      templateId={plan.templateId}
      icon={isDone ? 'check-circle' : undefined}
      title={t(isDone ? 'day.doneTitle' : 'dayNumber', { day: day.index + 1 })}
      message={isDone ? t('day.doneMessage') : formatPassages(day.passages)}
    >
      {navigation}
    </PlanHero>
  );
}

const styles = StyleSheet.create({
  navigation: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.md,
    marginRight: -spacing.md,
    marginBottom: -spacing.xs,
  },
  date: { flex: 1 },
});
