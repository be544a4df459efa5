import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { minTouchTarget, radii } from '@/constants/layout';
import { useTheme } from '@/contexts/theme-context';

import { Icon } from './icon';
import type { IconName } from './icon';
import { Touchable } from './touchable';
import type { TouchableProps } from './touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  size?: number;
  color?: ColorName;
  background?: ColorName;
}

export function IconButton({
  icon,
  label,
  size = 22,
  color,
  background,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[styles.button, background && { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: minTouchTarget,
    height: minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
