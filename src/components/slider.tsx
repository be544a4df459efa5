import NativeSlider from '@react-native-community/slider';
import type { SliderProps as NativeSliderProps } from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { minTouchTarget } from '@/constants/layout';
import { useTheme } from '@/contexts/theme-context';

interface SliderProps extends Omit<NativeSliderProps, 'ref'> {
  label: string;
}

export function Slider({ label, style, ...props }: SliderProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeSlider
      {...props}
      accessibilityLabel={label}
      accessibilityValue={{ text: props['aria-valuetext'], ...props.accessibilityValue }}
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.border}
      thumbTintColor={colors.primary}
      style={[styles.slider, style]}
    />
  );
}

const styles = StyleSheet.create({
  slider: { minHeight: minTouchTarget },
});
