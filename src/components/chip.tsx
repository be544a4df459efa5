import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { minTouchTarget, radii, spacing } from '@/constants/layout';
import { useTheme } from '@/contexts/theme-context';

import { Icon } from './icon';
import type { IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import type { TouchableProps } from './touchable';

interface ChipProps extends TouchableProps {
  label: string;
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  isSelected,
  icon,
  trailingIcon,
  style,
  ...props
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const foreground = isSelected ? 'onPrimary' : 'text';
  const pillColors = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  const state =
    props.role === 'radio' ? { 'aria-checked': isSelected } : { 'aria-selected': isSelected };

  return (
    <Touchable {...state} {...props} style={[styles.target, style]}>
      <View style={[styles.pill, pillColors]}>
        {icon && <Icon name={icon} size={15} color={foreground} />}
        <Text variant="control" color={foreground} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={foreground} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: minTouchTarget, maxWidth: '100%', paddingVertical: spacing.xs },
  pill: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
