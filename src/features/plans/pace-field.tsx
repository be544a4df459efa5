import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/chip-group';
import { TextField } from '@/components/text-field';
import { maxPlanDays } from '@/data/plans/plan';
import { paceModes } from '@/data/plans/plan-draft';
import type { Pace, PaceError } from '@/data/plans/plan-draft';

interface PaceFieldProps {
  pace: Pace;
  error?: PaceError;
  onChange: (pace: Pace) => void;
}

function PaceInput({ pace, error, onChange }: PaceFieldProps): ReactNode {
  const { t } = useTranslation('plans');
  const [defaultValue] = useState(pace[pace.mode]);
  return (
    <TextField
      label={t(`editor.paceLabels.${pace.mode}`)}
      defaultValue={defaultValue}
      inputMode="numeric"
      enterKeyHint="done"
      selectTextOnFocus
      error={error && t(`errors.${error.code}`, { limit: error.limit, maxPlanDays })}
      onChangeText={(text) => onChange({ ...pace, [pace.mode]: text })}
    />
  );
}

export function PaceField({ pace, error, onChange }: PaceFieldProps): ReactNode {
  const { t } = useTranslation('plans');
  return (
    <>
      <ChipGroup
        values={paceModes}
        selectedValue={pace.mode}
        getLabel={(mode) => t(`editor.paceModes.${mode}`)}
        onSelect={(mode) => onChange({ ...pace, mode })}
      />
      <PaceInput key={pace.mode} pace={pace} error={error} onChange={onChange} />
    </>
  );
}
