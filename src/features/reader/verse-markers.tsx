import { useLayoutEffect, useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { minTouchTarget, radii } from '@/constants/layout';
import { useTheme } from '@/contexts/theme-context';
import { useReadingState } from '@/data/reading/reading-store';

interface NoteMarkerOverlayProps {
  label: string;
  onPress: () => void;
  /** Renders the verse, with `noteMarker` as a direct child of its text. */
  children: (noteMarker: ReactNode) => ReactNode;
}

const noBreakSpace = '\u00A0';
const relativeMarkerSize = 0.8;

function useMarkerSize(): number {
  return useReadingState(({ fontSize }) => Math.round(fontSize * relativeMarkerSize));
}

export function FavoriteMarker(): ReactNode {
  const size = useMarkerSize();
  return (
    <>
      {noBreakSpace}
      <Icon name="heart" size={size} color="primary" />
    </>
  );
}

/**
 * Centres a transparent button on the inline marker. A button inside the text would be smaller than
 * `minTouchTarget`, and the verse's own button would hide it from screen readers.
 */
export function NoteMarkerOverlay({ label, onPress, children }: NoteMarkerOverlayProps): ReactNode {
  const { colors } = useTheme();
  const size = useMarkerSize();
  const containerRef = useRef<View>(null);
  const markerRef = useRef<View>(null);
  const [left, setLeft] = useState(0);
  const [top, setTop] = useState(0);
  const pressedStyle = { backgroundColor: colors.accent, opacity: 0.2 };

  const measureMarker = (): void => {
    if (!containerRef.current) return;
    markerRef.current?.measureLayout(containerRef.current, (x, y, width, height) => {
      setLeft(Math.round(x + (width - minTouchTarget) / 2));
      setTop(Math.round(y + (height - minTouchTarget) / 2));
    });
  };

  // A render can move the marker without resizing the container, which emits no layout event.
  useLayoutEffect(measureMarker);

  return (
    <View ref={containerRef} onLayout={measureMarker}>
      {children(
        <>
          {noBreakSpace}
          <View ref={markerRef} testID="note-marker">
            <Icon name="file-text" size={size} color="accent" />
          </View>
        </>
      )}
      <Pressable
        role="button"
        aria-label={label}
        style={({ pressed }) => [styles.button, { left, top }, pressed && pressedStyle]}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    width: minTouchTarget,
    height: minTouchTarget,
    borderRadius: radii.pill,
  },
});
