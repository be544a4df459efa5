import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { minTouchTarget, radii } from '@/constants/layout';
import { useTheme } from '@/contexts/theme-context';
import type { HighlightColor } from '@/data/annotations/annotation';
import { highlightPaletteNames } from '@/data/annotations/highlight-rules';

import { Icon } from './icon';
import { Touchable } from './touchable';

interface HighlightSwatchProps {
  color: HighlightColor;
  isSelected: boolean;
  /** The diameter of the circle. The touch target has a fixed size. */
  size?: number;
  onPress: () => void;
}

export function HighlightSwatch({
  color,
  isSelected,
  size = minTouchTarget,
  onPress,
}: HighlightSwatchProps): ReactNode {
  const { t } = useTranslation('notes');
  const { colors } = useTheme();
  const circleStyle = {
    width: size,
    height: size,
    backgroundColor: colors[highlightPaletteNames[color]],
    borderWidth: isSelected ? 2 : 1,
    borderColor: isSelected ? colors.primary : colors.border,
  };

  return (
    <Touchable
      role="radio"
      aria-label={t(`colors.${color}`)}
      aria-checked={isSelected}
      style={[styles.centered, styles.target]}
      onPress={onPress}
    >
      <View style={[styles.centered, styles.circle, circleStyle]}>
        {isSelected && <Icon name="check" size={size / 2} color="primary" />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  target: { width: minTouchTarget, height: minTouchTarget },
  circle: { borderRadius: radii.pill },
});
