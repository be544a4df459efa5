import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { StackHeader } from '@/components/header';
import { ListCard } from '@/components/list-card';
import { Notice } from '@/components/notice';
import { ReminderTimeField } from '@/components/reminder-time-field';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import type { Plan, PlanWithDays } from '@/data/plans/plan';
import {
  createPlanDraft,
  getNameError,
  maxPlanNameLength,
  resolvePace,
} from '@/data/plans/plan-draft';
import type { PlanDraft } from '@/data/plans/plan-draft';
import { useSavePlan } from '@/data/plans/plan-hooks';
import { createDateResolver } from '@/data/plans/plan-schedule';
import { showToast } from '@/lib/toast';

import { DiscardDialog } from './discard-dialog';
import { PlanContentFields } from './plan-content-fields';
import { PlanPreview } from './plan-preview';
import { StartDateField } from './start-date-field';

interface PlanEditorProps {
  initialPlan: Plan;
  /** The stored plan, unless a new one is being created. */
  original?: PlanWithDays;
  /** Replaces the name, segment and pace fields, whose values a template predefines. */
  templateHero?: ReactNode;
  onSaved: () => void;
}

export function PlanEditor({
  initialPlan,
  original,
  templateHero,
  onSaved,
}: PlanEditorProps): ReactNode {
  const { t } = useTranslation('plans');
  const { mutate: savePlan, isPending, isSuccess } = useSavePlan();
  const [initialDraft] = useState(() => createPlanDraft(initialPlan));
  const [draft, setDraft] = useState(initialDraft);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { name, segments, pace, startDate, reminderTime } = draft;
  const { dayCount, paceError } = useMemo(() => resolvePace(segments, pace), [segments, pace]);
  const hasChanges = JSON.stringify(draft) !== JSON.stringify(initialDraft);

  // Navigation waits for the render in which DiscardDialog stops blocking it.
  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (isSuccess) handleSaved();
  }, [isSuccess]);

  const updateDraft = (changes: Partial<PlanDraft>): void =>
    setDraft((currentDraft) => ({ ...currentDraft, ...changes }));

  const submitDraft = (): void => {
    setIsSubmitted(true);
    const nameError = getNameError(name);
    if (nameError || dayCount === undefined) {
      // The invalid field may be scrolled out of view.
      showToast({
        tone: 'error',
        message: t(`errors.${nameError ?? 'schedule'}`, { limit: maxPlanNameLength }),
      });
      return;
    }
    savePlan({
      ...initialPlan,
      name: name.trim(),
      segments,
      days: dayCount,
      startDate,
      reminderTime,
    });
  };

  return (
    <Screen>
      <StackHeader title={t(original ? 'actions.edit' : 'list.new')} />
      <ScreenScrollView>
        {templateHero ?? (
          <PlanContentFields
            draft={draft}
            paceError={paceError}
            isSubmitted={isSubmitted}
            onChange={updateDraft}
          />
        )}
        <SectionLabel>{t('editor.schedule')}</SectionLabel>
        <ListCard>
          <StartDateField
            value={startDate}
            onChange={(value) => updateDraft({ startDate: value })}
          />
          <ReminderTimeField
            label={t('editor.reminder')}
            value={reminderTime}
            onChange={(value) => updateDraft({ reminderTime: value })}
          />
        </ListCard>
        <SectionLabel>{t('preview.title')}</SectionLabel>
        {original && (
          <Notice icon="check-circle" tone="success" message={t('editor.progressKept')} />
        )}
        {dayCount === undefined ? (
          <Notice icon="list" message={t('preview.empty')} />
        ) : (
          <PlanPreview
            segments={segments}
            dayCount={dayCount}
            getDate={createDateResolver(startDate, original)}
          />
        )}
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t(original ? 'editor.save' : 'editor.create')}
          isBusy={isPending || isSuccess}
          onPress={submitDraft}
        />
      </ScreenFooter>
      <DiscardDialog hasUnsavedChanges={hasChanges && !isSuccess} />
    </Screen>
  );
}
