import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';

import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/contexts/theme-context';

import { Touchable } from './touchable';

interface CardProps extends ViewProps {
  onPress?: () => void;
}

export function Card({ onPress, style, ...props }: CardProps): ReactNode {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.surface, borderColor: colors.border },
    style,
  ];

  if (onPress) return <Touchable {...props} onPress={onPress} style={cardStyle} />;
  return <View {...props} style={cardStyle} />;
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderWidth: 1, borderRadius: radii.card },
});
