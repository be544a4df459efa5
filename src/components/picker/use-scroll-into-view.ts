import { useRef, useState } from 'react';
import type { RefObject } from 'react';
import { useWindowDimensions } from 'react-native';
import type { LayoutChangeEvent, LayoutRectangle, ScrollView, ScrollViewProps } from 'react-native';

import { spacing } from '@/constants/layout';

interface ScrollIntoView {
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  isScrolled: boolean;
  /** The `onLayout` handler of a direct child of the scroll view. */
  scrollIntoView: (event: LayoutChangeEvent) => void;
}

/** A point within this top fraction of the viewport counts as visible. */
const visibleFraction = 0.75;

/**
 * Scrolls as little as possible to show a child, or its start if it is taller than the viewport.
 * Unless `initialFraction` is null, the first scroll instead aligns the child with the top, and
 * continues if the point at that fraction of its height would be out of view.
 */
export function useScrollIntoView(initialFraction: number | null): ScrollIntoView {
  // A child's first layout event can precede that of the scroll view.
  const estimatedViewportHeight = useWindowDimensions().height / 2;
  const fractionRef = useRef(initialFraction);
  const ref = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  const viewportHeightRef = useRef(estimatedViewportHeight);
  const [isScrolled, setIsScrolled] = useState(false);

  const getTargetOffset = ({ y, height }: LayoutRectangle): number => {
    const viewportHeight = viewportHeightRef.current;
    if (fractionRef.current === null) {
      const minOffset = y + height + spacing.md - viewportHeight;
      return Math.min(y, Math.max(minOffset, offsetRef.current));
    }
    const pointOffset = height * fractionRef.current;
    const isPointVisible = pointOffset < visibleFraction * viewportHeight;
    return isPointVisible ? y : y + pointOffset - viewportHeight / 2;
  };

  return {
    scrollViewProps: {
      ref,
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent: { contentOffset } }) => {
        offsetRef.current = contentOffset.y;
        setIsScrolled(contentOffset.y > 0);
      },
      onLayout: ({ nativeEvent }) => {
        viewportHeightRef.current = nativeEvent.layout.height;
      },
    },
    isScrolled,
    scrollIntoView({ nativeEvent }) {
      ref.current?.scrollTo({ y: getTargetOffset(nativeEvent.layout), animated: false });
      fractionRef.current = null;
    },
  };
}
