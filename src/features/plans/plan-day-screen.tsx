import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { StackHeader } from '@/components/header';
import { IconButton } from '@/components/icon-button';
import { NotFoundScreen } from '@/components/not-found-screen';
import { MiniPlayer } from '@/components/player/mini-player';
import { Screen, ScreenFooter } from '@/components/screen';
import { usePlayer } from '@/data/audio/player-hooks';
import { indexParameterSchema } from '@/data/plans/plan';
import type { PlanDay, PlanWithDays } from '@/data/plans/plan';
import { findOldestUnfinishedDay, isDayDone } from '@/data/plans/plan-progress';
import { useToday } from '@/hooks/use-today';
import { goBack, openTab } from '@/lib/navigation';
import { getPlanHref, openPlanPassage } from '@/lib/plan-navigation';

import { PassageChecklist } from './passage-checklist';
import { PlanDayHero } from './plan-day-hero';
import { PlanRoute } from './plan-route';

function openUnreadPassage({ planId, index, readFlags }: PlanDay): void {
  openPlanPassage({ planId, dayIndex: index, passageIndex: readFlags.indexOf(false) });
}

/** After `day` is done, the action leads through the missed and due days, oldest first. */
function useMainAction(
  days: readonly PlanDay[],
  day: PlanDay
): { label: string; onPress: () => void } {
  const { t } = useTranslation(['plans', 'common']);
  const today = useToday();

  if (!isDayDone(day)) {
    return {
      label: t(day.readFlags.includes(true) ? 'day.resume' : 'day.start'),
      onPress: () => openUnreadPassage(day),
    };
  }

  const nextDay = findOldestUnfinishedDay(days);
  if (!nextDay) return { label: t('finished.startAnother'), onPress: () => openTab('/plans') };
  if (nextDay.scheduledDate > today) return { label: t('common:actions.done'), onPress: goBack };
  return {
    label:
      nextDay.scheduledDate === today
        ? t('day.continueToday')
        : t('day.continueCatchUp', { day: nextDay.index + 1 }),
    onPress: () => {
      router.setParams({ index: nextDay.index });
      openUnreadPassage(nextDay);
    },
  };
}

function PlanDayContent({ plan, days, day }: PlanWithDays & { day: PlanDay }): ReactNode {
  const { t } = useTranslation('plans');
  const player = usePlayer();
  const mainAction = useMainAction(days, day);

  return (
    <Screen>
      <StackHeader title={plan.name}>
        <IconButton
          icon="calendar"
          size={20}
          label={t('day.openPlan')}
          onPress={() => router.dismissTo(getPlanHref(plan.id))}
        />
      </StackHeader>
      <PassageChecklist day={day}>
        <PlanDayHero plan={plan} days={days} day={day} />
      </PassageChecklist>
      <ScreenFooter style={styles.footer}>
        <Button
          variant="secondary"
          icon="headphones"
          label={t('day.listen')}
          style={styles.listenButton}
          onPress={() => player.playChapters(day.passages)}
        />
        <Button {...mainAction} style={styles.mainButton} />
      </ScreenFooter>
      <MiniPlayer />
    </Screen>
  );
}

export function PlanDayScreen(): ReactNode {
  const { data: dayIndex } = indexParameterSchema.safeParse(useLocalSearchParams().index);
  return (
    <PlanRoute>
      {({ plan, days }) => {
        const day = days.find(({ index }) => index === dayIndex);
        return day ? <PlanDayContent plan={plan} days={days} day={day} /> : <NotFoundScreen />;
      }}
    </PlanRoute>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap' },
  listenButton: { flexGrow: 1 },
  mainButton: { flexGrow: 6, flexShrink: 1 },
});
