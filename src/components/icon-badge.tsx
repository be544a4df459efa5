import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/constants/layout';
import { useTheme } from '@/contexts/theme-context';

import { Icon } from './icon';
import type { IconName } from './icon';

export type Tone = 'primary' | 'accent' | 'success' | 'error';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconBadge({ icon, tone = 'primary', size = 44 }: IconBadgeProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = colors[`${tone}Container`];
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.45)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
