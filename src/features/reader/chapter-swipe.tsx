import { useLayoutEffect } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getNextChapter, getPreviousChapter } from '@/lib/scripture/reference';
import type { ChapterReference } from '@/lib/scripture/reference';

interface ChapterSwipeProps {
  /** The chapter that `children` show. */
  reference: ChapterReference;
  onOpenChapter: (reference: ChapterReference) => void;
  children: ReactNode;
}

const minSwipeDistance = 80;
/** The release velocity is projected over this duration and added to the distance. */
const projectionSeconds = 0.1;
const dragRatio = 0.3;
/** The left edge is reserved for the system's back gesture. */
const backGestureWidth = 24;
const timingConfig = { duration: 180 };

export function ChapterSwipe({ reference, onOpenChapter, children }: ChapterSwipeProps): ReactNode {
  const offset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const previousChapter = getPreviousChapter(reference);
  const nextChapter = getNextChapter(reference);

  // A swiped chapter stays displaced until its replacement enters from the opposite side.
  useLayoutEffect(() => {
    const entryOffset = -offset.get();
    offset.set(withSequence(withTiming(entryOffset, { duration: 0 }), withTiming(0, timingConfig)));
  }, [offset, reference]);

  const swipe = Gesture.Pan()
    .withTestId('chapter-swipe')
    .activeOffsetX([-20, 20])
    .failOffsetY([-14, 14])
    .hitSlop({ left: -backGestureWidth })
    .onUpdate(({ translationX }) => offset.set(translationX * dragRatio))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * projectionSeconds;
      const chapter = translationX < 0 ? nextChapter : previousChapter;
      const exceedsThreshold = distance * Math.sign(translationX) >= minSwipeDistance;
      if (isCompleted && exceedsThreshold && chapter) scheduleOnRN(onOpenChapter, chapter);
      else offset.set(withTiming(0, timingConfig));
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.content, dragStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
