import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/components/not-found-screen';
import { PendingScreen } from '@/components/pending-screen';
import type { PlanWithDays } from '@/data/plans/plan';
import { usePlanWithDays } from '@/data/plans/plan-hooks';
import { recordIdSchema } from '@/lib/database/record-id';

interface PlanRouteProps {
  children: (planWithDays: PlanWithDays) => ReactNode;
}

function LoadedPlan({ planId, children }: PlanRouteProps & { planId: string }): ReactNode {
  const { t } = useTranslation('plans');
  const query = usePlanWithDays(planId);
  if (query.data) return children(query.data);
  if (query.data === null) return <NotFoundScreen />;

  return <PendingScreen title={query.isError ? t('title') : ''} query={query} />;
}

/** Loads the plan that the route's `id` parameter names. */
export function PlanRoute({ children }: PlanRouteProps): ReactNode {
  const planId = recordIdSchema.safeParse(useLocalSearchParams().id);
  if (!planId.success) return <NotFoundScreen />;
  return <LoadedPlan planId={planId.data}>{children}</LoadedPlan>;
}
