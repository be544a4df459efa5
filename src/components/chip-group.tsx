import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { spacing } from '@/constants/layout';
import { playSelectionHaptic } from '@/lib/haptics';

import { Chip } from './chip';

interface ChipGroupProps<Value> {
  values: readonly Value[];
  selectedValue: Value | null;
  getLabel: (value: Value) => string;
  getAccessibilityLabel?: (value: Value) => string;
  onSelect: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
  chipStyle?: StyleProp<ViewStyle>;
}

/** A single choice among `values`. The chips wrap when they do not fit on one line. */
export function ChipGroup<Value extends string | number>({
  values,
  selectedValue,
  getLabel,
  getAccessibilityLabel,
  onSelect,
  style,
  chipStyle,
}: ChipGroupProps<Value>): ReactNode {
  return (
    <View role="radiogroup" style={[styles.group, style]}>
      {values.map((value) => (
        <Chip
          key={value}
          role="radio"
          label={getLabel(value)}
          aria-label={getAccessibilityLabel?.(value)}
          isSelected={value === selectedValue}
          style={chipStyle}
          onPress={() => {
            playSelectionHaptic();
            onSelect(value);
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
