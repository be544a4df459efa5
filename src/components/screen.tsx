import { useScrollToTop } from 'expo-router';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, useRef } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScrollViewProps, ViewProps } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { maxContentWidth, spacing } from '@/constants/layout';
import { useTheme } from '@/contexts/theme-context';

/** The background and safe area of a screen. The tab bar provides the bottom inset of a tab. */
export function Screen({ children }: PropsWithChildren): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isTab = use(BottomTabBarHeightContext) !== undefined;

  return (
    <View
      style={{
        flex: 1,
        backgroundColor: colors.background,
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: isTab ? 0 : insets.bottom,
      }}
    >
      {children}
    </View>
  );
}

/** A centred column with the screen margins, for fixed content above or below a list. */
export function ScreenColumn({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[styles.column, style]} />;
}

/** The scrolling column of a screen. It keeps the focused field above the keyboard. */
export function ScreenScrollView({ children, ...props }: ScrollViewProps): ReactNode {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  useScrollToTop(scrollViewRef);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={48}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.scrollContainer}
      {...props}
    >
      <ScreenColumn style={styles.scrollContent}>{children}</ScreenColumn>
    </KeyboardAwareScrollView>
  );
}

/** The main actions, fixed below the scrolling content. */
export function ScreenFooter({ style, ...props }: ViewProps): ReactNode {
  return <ScreenColumn {...props} style={[styles.footer, style]} />;
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.screen,
  },
  scrollContainer: { flexGrow: 1 },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
  footer: { gap: spacing.md, paddingVertical: spacing.md },
});
