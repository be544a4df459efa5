import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn, useAnimatedStyle, withTiming } from 'react-native-reanimated';

interface FlipViewProps {
  isFlipped: boolean;
  front: ReactNode;
  back: ReactNode;
}

export const flipDurationMs = 320;

function Face({ angle, children }: { angle: number; children: ReactNode }): ReactNode {
  const isHidden = angle !== 0;
  const rotation = useAnimatedStyle(() => ({
    transform: [
      { perspective: 1600 },
      { rotateY: withTiming(`${angle}deg`, { duration: flipDurationMs }) },
    ],
  }));

  return (
    <Animated.View
      aria-hidden={isHidden}
      style={[StyleSheet.absoluteFill, styles.face, isHidden && styles.hiddenFace, rotation]}
    >
      {children}
    </Animated.View>
  );
}

/** Fills its parent with one of two faces, and turns over when `isFlipped` changes. */
export function FlipView({ isFlipped, front, back }: FlipViewProps): ReactNode {
  return (
    <Animated.View entering={FadeIn} style={styles.container}>
      <Face angle={isFlipped ? -180 : 0}>{front}</Face>
      <Face angle={isFlipped ? 0 : 180}>{back}</Face>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  face: { backfaceVisibility: 'hidden' },
  hiddenFace: { pointerEvents: 'none' },
});
