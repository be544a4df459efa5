import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/contexts/theme-context';

import { Icon } from './icon';
import type { IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import type { TouchableProps } from './touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'plain';

interface ButtonProps extends TouchableProps {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  isBusy?: boolean;
}

const variantColors: Record<ButtonVariant, { background?: ColorName; foreground: ColorName }> = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primaryContainer', foreground: 'primary' },
  destructive: { background: 'errorContainer', foreground: 'error' },
  plain: { foreground: 'primary' },
};

export function Button({
  label,
  variant = 'primary',
  icon,
  isBusy,
  onPress,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = variantColors[variant];

  return (
    <Touchable
      {...props}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, background && { backgroundColor: colors[background] }, style]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        icon && <Icon name={icon} size={18} color={foreground} />
      )}
      <Text variant="strong" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1, fontSize: 15, lineHeight: 21, textAlign: 'center' },
});
