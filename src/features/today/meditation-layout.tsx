import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Artwork } from '@/components/artwork/artwork';
import { artworkGradients } from '@/constants/colors';
import { maxContentWidth, spacing } from '@/constants/layout';

import { FadeView } from './fade-view';
import { MeditationHeader } from './meditation-header';
import type { MeditationStep } from './meditation-pages';

interface MeditationLayoutProps {
  step: MeditationStep;
  pageIndex: number;
  children: ReactNode;
}

/** The height of the moon and terrain, relative to the shorter side of the artwork. */
const sceneFraction = 0.35;
const [zenithColor, skyColor] = artworkGradients.night;
/** Keeps the caret above the footer, which is attached to the keyboard. */
const keyboardOffset = 120;

/** Centres a step in the night sky. Content that would overlap the moon hides the scene. */
export function MeditationLayout({ step, pageIndex, children }: MeditationLayoutProps): ReactNode {
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [contentHeight, setContentHeight] = useState(0);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);

  // The questions share one scroll view, so that the timer keeps running.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [pageIndex]);

  const sceneHeight = Math.min(viewport.width, viewport.height) * sceneFraction;
  const isOverlapping = contentHeight > viewport.height - sceneHeight;

  return (
    <View style={styles.fill}>
      <LinearGradient colors={[zenithColor, skyColor]} style={StyleSheet.absoluteFill} />
      <FadeView opacity={isOverlapping ? 0 : 1} style={StyleSheet.absoluteFill}>
        <Artwork preset="night" style={styles.fill} />
      </FadeView>
      <MeditationHeader step={step} />
      <KeyboardAwareScrollView
        key={step}
        ref={scrollViewRef}
        bottomOffset={keyboardOffset}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        indicatorStyle="white"
        onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
        contentContainerStyle={[styles.page, { paddingBottom: isOverlapping ? 0 : sceneHeight }]}
      >
        <Animated.View
          entering={FadeIn}
          onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}
          style={styles.content}
        >
          {children}
        </Animated.View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  content: {
    width: '100%',
    maxWidth: maxContentWidth,
    gap: spacing.screen,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
  },
});
