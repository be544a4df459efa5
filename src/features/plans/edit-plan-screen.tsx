import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { getPlanHref } from '@/lib/plan-navigation';

import { PlanEditor } from './plan-editor';
import { PlanRoute } from './plan-route';

export function EditPlanScreen(): ReactNode {
  return (
    <PlanRoute>
      {(original) => (
        <PlanEditor
          initialPlan={original.plan}
          original={original}
          onSaved={() => router.dismissTo(getPlanHref(original.plan.id))}
        />
      )}
    </PlanRoute>
  );
}
