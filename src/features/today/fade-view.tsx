import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

const fadeDurationMs = 250;

/** A view that animates each change of `opacity`. */
export function FadeView({ opacity, style, ...props }: ViewProps & { opacity: number }): ReactNode {
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: withTiming(opacity, { duration: fadeDurationMs }),
  }));
  return <Animated.View {...props} style={[style, opacityStyle]} />;
}
