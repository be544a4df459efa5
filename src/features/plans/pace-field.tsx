import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/chip-group';
import { maxPlanDays } from '@/data/plans/plan';
import { paceModes } from '@/data/plans/plan-draft';
import type { Pace, PaceError } from '@/data/plans/plan-draft';

import { DraftTextField } from './draft-text-field';

interface PaceFieldProps {
  pace: Pace;
  error?: PaceError;
  onChange: (pace: Pace) => void;
}

export function PaceField({ pace, error, onChange }: PaceFieldProps): ReactNode {
  const { t } = useTranslation(['plans', 'common']);
  return (
    <>
      <ChipGroup
        values={paceModes}
        selectedValue={pace.mode}
        getLabel={(mode) => t(`editor.paceModes.${mode}`)}
        onSelect={(mode) => onChange({ ...pace, mode })}
      />
      <DraftTextField
        label={t(`editor.paceLabels.${pace.mode}`)}
        text={pace[pace.mode]}
        inputMode="numeric"
        inputAccessoryViewButtonLabel={t('common:actions.done')}
        selectTextOnFocus
        error={error && t(`errors.${error.code}`, { limit: error.limit, maxPlanDays })}
        onChangeText={(text) => onChange({ ...pace, [pace.mode]: text })}
      />
    </>
  );
}
