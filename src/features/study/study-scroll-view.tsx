import { createContext, use, useRef } from 'react';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/constants/layout';

/** The scroll offset of each `scrollKey` that the open sheet has shown. */
export const ScrollOffsetsContext = createContext(new Map<string, number>());

interface StudyScrollViewProps {
  scrollKey: string;
  children: ReactNode;
}

/** Restores its offset when the user returns from another tab or from a reference. */
export function StudyScrollView({ scrollKey, children }: StudyScrollViewProps): ReactNode {
  const scrollOffsets = use(ScrollOffsetsContext);
  const scrollViewRef = useRef<ScrollView>(null);

  const restoreOffset = (): void =>
    scrollViewRef.current?.scrollTo({ y: scrollOffsets.get(scrollKey) ?? 0, animated: false });

  return (
    <ScrollView
      key={scrollKey}
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      scrollEventThrottle={16}
      contentContainerStyle={styles.content}
      onLayout={restoreOffset}
      onScroll={({ nativeEvent }) => scrollOffsets.set(scrollKey, nativeEvent.contentOffset.y)}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
});
