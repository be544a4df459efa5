import { useRef } from 'react';
import type { RefObject } from 'react';
import { useWindowDimensions } from 'react-native';
import type { LayoutChangeEvent, ScrollView, ScrollViewProps } from 'react-native';

import { spacing } from '@/constants/layout';

interface ScrollIntoView {
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** The `onLayout` handler of a direct child of the scroll view. */
  scrollIntoView: (event: LayoutChangeEvent) => void;
}

const topMargin = 44;

/**
 * Scrolls as little as possible to show a child, or its start if it is taller than the viewport.
 * The first scroll also shows the point at `initialFraction` of the child's height.
 */
export function useScrollIntoView(initialFraction: number): ScrollIntoView {
  const { height: windowHeight } = useWindowDimensions();
  const fractionRef = useRef(initialFraction);
  const ref = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  const viewportHeightRef = useRef(0);

  return {
    scrollViewProps: {
      ref,
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => {
        offsetRef.current = nativeEvent.contentOffset.y;
      },
      onLayout: ({ nativeEvent }) => {
        viewportHeightRef.current = nativeEvent.layout.height;
      },
    },
    scrollIntoView({ nativeEvent: { layout } }) {
      const minOffset = layout.y + layout.height + spacing.md - viewportHeightRef.current;
      const offset = Math.min(layout.y - topMargin, Math.max(minOffset, offsetRef.current));
      const extraOffset = Math.max(0, layout.height * fractionRef.current - windowHeight / 2);
      fractionRef.current = 0;
      ref.current?.scrollTo({ y: Math.max(0, offset + extraOffset), animated: false });
    },
  };
}
