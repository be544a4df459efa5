import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/notice';
import { usePlanSummaries } from '@/data/plans/plan-hooks';
import type { PlanSummary } from '@/data/plans/plan-queries';
import { openPlan, openPlanDay } from '@/lib/plan-navigation';

import { PlanCard } from './plan-card';

function openDuePlan({ plan, currentDay }: PlanSummary): void {
  if (currentDay) openPlanDay(currentDay);
  else openPlan(plan.id);
}

/** One card for each plan with a reading today or a missed day. The parent provides the spacing. */
export function DuePlans(): ReactNode {
  const { t } = useTranslation(['plans', 'common']);
  const { data: summaries = [], isError, refetch } = usePlanSummaries('active');

  if (isError) {
    const action = { label: t('common:actions.retry'), onPress: () => void refetch() };
    return <Notice tone="error" icon="alert-circle" message={t('readFailure')} action={action} />;
  }
  return summaries
    .filter(({ currentDay, missedDayCount }) => currentDay !== null || missedDayCount > 0)
    .map((summary) => (
      <PlanCard key={summary.plan.id} summary={summary} onPress={() => openDuePlan(summary)} />
    ));
}
