import type { ReactNode } from 'react';
import { View } from 'react-native';

import { playSelectionHaptic } from '@/lib/haptics';

import { Icon } from './icon';
import type { IconName } from './icon';
import { ListRow } from './list-row';
import { Sheet } from './sheet';

interface OptionSheetProps<Value> {
  isOpen: boolean;
  title: string;
  options: readonly { value: Value; title: string; description?: string; icon?: IconName }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A single choice. Selecting an option closes the sheet. */
export function OptionSheet<Value>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  const selectValue = (value: Value): void => {
    playSelectionHaptic();
    sheetProps.onClose();
    onSelect(value);
  };

  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup">
        {options.map(({ value, ...rowProps }) => (
          <ListRow
            key={rowProps.title}
            {...rowProps}
            role="radio"
            aria-checked={value === selectedValue}
            trailing={value === selectedValue && <Icon name="check" color="primary" />}
            onPress={() => selectValue(value)}
          />
        ))}
      </View>
    </Sheet>
  );
}
