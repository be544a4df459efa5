import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { NotFoundScreen } from '@/components/not-found-screen';
import { useServices } from '@/contexts/services-context';
import type { Plan } from '@/data/plans/plan';
import { planTemplateIds, planTemplates } from '@/data/plans/plan-templates';
import type { PlanTemplateId } from '@/data/plans/plan-templates';
import { useToday } from '@/hooks/use-today';
import { getCurrentTimestamp } from '@/lib/dates/timestamp';
import { getPlanHref } from '@/lib/plan-navigation';

import { PlanEditor } from './plan-editor';
import { PlanHero } from './plan-hero';

const parametersSchema = z.object({ templateId: z.enum(planTemplateIds).optional() });

const customPlanDefaults = { name: '', segments: [], days: 30 };

function NewPlanEditor({ templateId }: { templateId?: PlanTemplateId }): ReactNode {
  const { t } = useTranslation('plans');
  const { createId } = useServices();
  const today = useToday();
  const [plan] = useState<Plan>(() => ({
    ...(templateId
      ? { name: t(`templates.${templateId}.name`), ...planTemplates[templateId] }
      : customPlanDefaults),
    id: createId(),
    templateId: templateId ?? null,
    startDate: today,
    reminderTime: null,
    status: 'active',
    updatedAt: getCurrentTimestamp(),
  }));

  return (
    <PlanEditor
      initialPlan={plan}
      templateHero={
        templateId && (
          <PlanHero
            templateId={templateId}
            title={plan.name}
            message={t(`templates.${templateId}.description`)}
          />
        )
      }
      onSaved={() => router.replace(getPlanHref(plan.id))}
    />
  );
}

export function NewPlanScreen(): ReactNode {
  const parameters = parametersSchema.safeParse(useLocalSearchParams());
  return parameters.success ? <NewPlanEditor {...parameters.data} /> : <NotFoundScreen />;
}
