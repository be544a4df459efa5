import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { minTouchTarget, radii } from '@/constants/layout';
import { useTheme } from '@/contexts/theme-context';
import { playSelectionHaptic } from '@/lib/haptics';

interface NumberGridProps {
  count: number;
  width: number;
  currentNumber?: number;
  getLabel: (number: number) => string;
  onSelect: (number: number) => void;
}

const threeDigitWidth = 34;

/** The numbers from 1 to `count`, in as many columns as fit in `width`. */
export function NumberGrid({
  count,
  width,
  currentNumber,
  getLabel,
  onSelect,
}: NumberGridProps): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const columnCount = Math.floor(width / Math.max(minTouchTarget, threeDigitWidth * fontScale));
  // Rounded down, because a row that exceeds 100% by a rounding error wraps.
  const cellWidth = `${Math.floor(1000 / columnCount) / 10}%` as const;

  return (
    <View style={styles.grid}>
      {Array.from({ length: count }, (_, index) => index + 1).map((number) => {
        const isCurrent = number === currentNumber;
        return (
          <Touchable
            key={number}
            aria-label={getLabel(number)}
            aria-selected={isCurrent}
            style={[
              styles.cell,
              { width: cellWidth },
              isCurrent && { backgroundColor: colors.primary },
            ]}
            onPress={() => {
              playSelectionHaptic();
              onSelect(number);
            }}
          >
            <Text variant={isCurrent ? 'strong' : 'body'} color={isCurrent ? 'onPrimary' : 'text'}>
              {number}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    minHeight: 47,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
