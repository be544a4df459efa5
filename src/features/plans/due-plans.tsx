import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/icon';
import { Notice } from '@/components/notice';
import { usePlanSummaries } from '@/data/plans/plan-hooks';
import { openPlanDay } from '@/lib/plan-navigation';

import { PlanCard } from './plan-card';

/** One card for each active plan that has a reading today. The parent provides the spacing. */
export function DuePlans(): ReactNode {
  const { t } = useTranslation(['plans', 'common']);
  const { data: summaries = [], isError, refetch } = usePlanSummaries('active');

  if (isError) {
    const action = { label: t('common:actions.retry'), onPress: () => void refetch() };
    return <Notice tone="error" icon="alert-circle" message={t('readFailure')} action={action} />;
  }
  return summaries.map((summary) => {
    const { plan, currentDay } = summary;
    return (
      currentDay && (
        <PlanCard
          key={plan.id}
          summary={summary}
          trailing={<Icon name="chevron-right" size={18} color="textSecondary" />}
          onPress={() => openPlanDay(currentDay)}
        />
      )
    );
  });
}
