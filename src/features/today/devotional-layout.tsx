import { useState } from 'react';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenColumn } from '@/components/screen';
import { artworkGradients } from '@/constants/colors';
import { spacing } from '@/constants/layout';

import { getDayPreset } from './day-preset';
import { DevotionalHeader } from './devotional-header';
import { DevotionalHero } from './devotional-hero';
import type { DatedDevotional } from './devotional-loader';

interface DevotionalLayoutProps {
  devotional: DatedDevotional;
  scrollViewRef: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** The scroll offset at which the first line of the hero's title is under the header. */
const titleScrollOffset = 60;

/** The header and hero of a devotional, with `children` in a scrolling column below them. */
export function DevotionalLayout({
  devotional,
  scrollViewRef,
  children,
}: DevotionalLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const [skyColor] = artworkGradients[getDayPreset(devotional.day)];

  return (
    <View style={styles.screen}>
      <DevotionalHeader
        devotional={devotional}
        backgroundColor={skyColor}
        isTitleShown={isScrolled}
      />
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={96}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > titleScrollOffset)
        }
      >
        <View style={[styles.overscroll, { backgroundColor: skyColor }]} />
        <DevotionalHero devotional={devotional} />
        <ScreenColumn
          style={[styles.content, { paddingBottom: Math.max(insets.bottom, spacing.xl) }]}
        >
          {children}
        </ScreenColumn>
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overscroll: { position: 'absolute', left: 0, right: 0, top: -1000, height: 1000 },
  content: { gap: spacing.md, paddingTop: spacing.md },
});
