import { useRef } from 'react';
import type { RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView, ScrollViewProps } from 'react-native';

import { spacing } from '@/constants/layout';

interface ScrollIntoView {
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** The `onLayout` handler of a direct child of the scroll view. */
  scrollIntoView: (event: LayoutChangeEvent) => void;
}

const topMargin = 44;

/** Scrolls as little as possible to show a child, or its start if it is taller than the viewport. */
export function useScrollIntoView(): ScrollIntoView {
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
      ref.current?.scrollTo({ y: Math.max(0, offset), animated: false });
    },
  };
}
