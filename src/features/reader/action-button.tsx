import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Icon } from '@/components/icon';
import type { IconName } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/contexts/theme-context';

interface ActionButtonProps {
  icon: IconName;
  label: string;
  isSelected?: boolean;
  onPress: () => void;
}

/** From this window width the seven actions share one row. */
const minSingleRowWidth = 520;

export function ActionButton({ icon, label, isSelected, onPress }: ActionButtonProps): ReactNode {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  return (
    <Touchable
      aria-selected={isSelected}
      style={[
        styles.button,
        width >= minSingleRowWidth ? styles.singleRow : styles.fourColumns,
        isSelected && { backgroundColor: colors.primaryContainer },
      ]}
      onPress={onPress}
    >
      <Icon name={icon} size={22} color="primary" />
      <Text
        variant={isSelected ? 'label' : 'secondary'}
        color={isSelected ? 'primary' : 'text'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 6,
    borderRadius: radii.control,
  },
  singleRow: { flex: 1 },
  fourColumns: { width: '25%' },
});
