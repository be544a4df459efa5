import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/chip-group';
import { testaments } from '@/lib/scripture/books';
import type { Testament } from '@/lib/scripture/books';

interface TestamentPickerProps {
  selectedTestament: Testament;
  onSelect: (testament: Testament) => void;
}

export function TestamentPicker({ selectedTestament, onSelect }: TestamentPickerProps): ReactNode {
  const { t } = useTranslation('picker');
  return (
    <ChipGroup
      values={testaments}
      selectedValue={selectedTestament}
      getLabel={(testament) => t(`testaments.${testament}`)}
      onSelect={onSelect}
    />
  );
}
