import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionLabel } from '@/components/section-label';
import { getNameError, maxPlanNameLength } from '@/data/plans/plan-draft';
import type { PaceError, PlanDraft } from '@/data/plans/plan-draft';

import { DraftTextField } from './draft-text-field';
import { PaceField } from './pace-field';
import { SegmentList } from './segment-list';

interface PlanContentFieldsProps {
  draft: PlanDraft;
  paceError?: PaceError;
  /** An empty field is reported only after an attempt to save. */
  isSubmitted: boolean;
  onChange: (changes: Partial<PlanDraft>) => void;
}

/** The fields that a template predefines: name, segments and pace. */
export function PlanContentFields({
  draft,
  paceError,
  isSubmitted,
  onChange,
}: PlanContentFieldsProps): ReactNode {
  const { t } = useTranslation('plans');
  const nameError = isSubmitted || draft.name !== '' ? getNameError(draft.name) : undefined;

  return (
    <>
      <DraftTextField
        label={t('editor.name')}
        placeholder={t('editor.namePlaceholder')}
        text={draft.name}
        error={nameError && t(`errors.${nameError}`, { limit: maxPlanNameLength })}
        onChangeText={(name) => onChange({ name })}
      />
      <SectionLabel>{t('editor.segments')}</SectionLabel>
      <SegmentList
        segments={draft.segments}
        error={isSubmitted && draft.segments.length === 0 ? t('errors.segmentsMissing') : undefined}
        onChange={(segments) => onChange({ segments })}
      />
      <SectionLabel>{t('editor.pace')}</SectionLabel>
      <PaceField pace={draft.pace} error={paceError} onChange={(pace) => onChange({ pace })} />
    </>
  );
}
