import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '@/contexts/theme-context';

const holdDurationMs = 2000;
const fadeDurationMs = 700;

/** Briefly tints the verse at which the reader opened. */
export function TargetMark(): ReactNode {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    // Reduce Motion would otherwise skip the delay, and the mark would never be visible.
    const fade = withTiming(0, { duration: fadeDurationMs });
    opacity.set(withDelay(holdDurationMs, fade, ReduceMotion.Never));
  }, [opacity]);

  return (
    <Animated.View
      testID="target-mark"
      style={[
        StyleSheet.absoluteFill,
        styles.mark,
        { backgroundColor: colors.accentContainer, borderColor: colors.accent },
        fadeStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  mark: { borderLeftWidth: 3 },
});
