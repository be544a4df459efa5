import { useTranslation } from 'react-i18next';

import type { Plan } from '@/data/plans/plan';
import { useSetPlanStatus } from '@/data/plans/plan-hooks';
import { showToast } from '@/lib/toast';

/** Returns a function that archives or restores the plan, and confirms it with a toast. */
export function useChangePlanStatus(planId: string): (status: Plan['status']) => void {
  const { t } = useTranslation('plans');
  const { mutate } = useSetPlanStatus(planId);
  return (status) =>
    mutate(status, { onSuccess: () => showToast({ message: t(`statusChanged.${status}`) }) });
}
