import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { StackHeader } from '@/components/header';
import { LinkCard } from '@/components/link-card';
import { ListCard } from '@/components/list-card';
import { Notice } from '@/components/notice';
import { ReminderTimeField } from '@/components/reminder-time-field';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/screen';
import type { PlanDay, PlanWithDays } from '@/data/plans/plan';
import {
  useDeletePlan,
  usePassagesFormatter,
  useReschedulePlan,
  useSavePlan,
} from '@/data/plans/plan-hooks';
import { findOldestUnfinishedDay, isDayMissed } from '@/data/plans/plan-progress';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useToday } from '@/hooks/use-today';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import { goBack } from '@/lib/navigation';
import { openPlanDay } from '@/lib/plan-navigation';
import { showToast } from '@/lib/toast';

import { MissedDayActions } from './missed-day-actions';
import { PlanCalendar } from './plan-calendar';
import { FinishedPlanHero } from './plan-hero';
import { PlanMenu } from './plan-menu';
import { PlanRoute } from './plan-route';
import { PlanStatistics } from './plan-statistics';
import { useChangePlanStatus } from './use-change-plan-status';

interface NextReadingProps extends PlanWithDays {
  oldestUnfinishedDay: PlanDay;
  today: CalendarDate;
}

function NextReading({ plan, days, oldestUnfinishedDay, today }: NextReadingProps): ReactNode {
  const { t } = useTranslation('plans');
  const formatDate = useDateFormatter();
  const formatPassages = usePassagesFormatter();
  const { mutate: savePlan } = useSavePlan();
  const { mutate: reschedulePlan } = useReschedulePlan(plan.id);
  const currentDay = days.find(({ scheduledDate }) => scheduledDate === today);
  const day = currentDay ?? oldestUnfinishedDay;
  const date = currentDay ? t('dayStatus.due') : formatDate(day.scheduledDate, 'monthDay');

  return (
    <>
      <LinkCard
        icon="book-open"
        title={t('dateAndDay', { date, day: day.index + 1 })}
        description={formatPassages(day.passages)}
        onPress={() => openPlanDay(day)}
      />
      {isDayMissed(oldestUnfinishedDay, today) && (
        <MissedDayActions
          days={days}
          today={today}
          onCatchUp={() => openPlanDay(oldestUnfinishedDay)}
          onReschedule={() =>
            reschedulePlan(today, { onSuccess: () => showToast({ message: t('reschedule.done') }) })
          }
        />
      )}
      <ListCard>
        <ReminderTimeField
          label={t('editor.reminder')}
          value={plan.reminderTime}
          onChange={(reminderTime) => savePlan({ ...plan, reminderTime })}
        />
      </ListCard>
    </>
  );
}

function PlanDetail({ plan, days, onDelete }: PlanWithDays & { onDelete: () => void }): ReactNode {
  const { t } = useTranslation('plans');
  const today = useToday();
  const changeStatus = useChangePlanStatus(plan.id);
  const isActive = plan.status === 'active';
  const oldestUnfinishedDay = findOldestUnfinishedDay(days);
  const missedDayCount = isActive ? days.filter((day) => isDayMissed(day, today)).length : 0;

  return (
    <Screen>
      <StackHeader title={plan.name}>
        <PlanMenu plan={plan} onChangeStatus={changeStatus} onDelete={onDelete} />
      </StackHeader>
      <ScreenScrollView>
        {!isActive && (
          <Notice
            icon="archive"
            message={t('archive.notice')}
            action={{ label: t('actions.restore'), onPress: () => changeStatus('active') }}
          />
        )}
        {!oldestUnfinishedDay && <FinishedPlanHero plan={plan} days={days} />}
        <PlanStatistics days={days} missedDayCount={missedDayCount} today={today} />
        <PlanCalendar days={days} today={today} />
        {isActive && oldestUnfinishedDay && (
          <NextReading
            plan={plan}
            days={days}
            oldestUnfinishedDay={oldestUnfinishedDay}
            today={today}
          />
        )}
      </ScreenScrollView>
      {isActive && !oldestUnfinishedDay && (
        <ScreenFooter>
          <Button
            variant="secondary"
            icon="archive"
            label={t('actions.archive')}
            onPress={() => changeStatus('archived')}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}

export function PlanDetailScreen(): ReactNode {
  const { t } = useTranslation('plans');
  const { mutate: deletePlan, isPending, isSuccess } = useDeletePlan();
  // The plan would be reported as not found while the screen closes.
  if (isPending || isSuccess) return <Screen />;

  const closeScreen = (): void => {
    goBack();
    showToast({ message: t('delete.done') });
  };

  return (
    <PlanRoute>
      {({ plan, days }) => (
        <PlanDetail
          plan={plan}
          days={days}
          onDelete={() => deletePlan(plan.id, { onSuccess: closeScreen })}
        />
      )}
    </PlanRoute>
  );
}
