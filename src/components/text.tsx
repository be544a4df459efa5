import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import type { TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { serifFonts } from '@/constants/fonts';
import { useLocale } from '@/contexts/locale-context';
import { useTheme } from '@/contexts/theme-context';

export interface TextProps extends NativeTextProps {
  /** `title` and `heading` use the serif subset, so they are unsuitable for text that users type. */
  variant?: keyof typeof styles;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps): ReactNode {
  const { colors } = useTheme();
  const { language } = useLocale();
  const isSerif = variant === 'title' || variant === 'heading';
  const fontFamily = isSerif ? serifFonts[language].bold : undefined;

  return (
    <NativeText
      {...props}
      // Unlike View, the native Text does not map aria-live.
      accessibilityLiveRegion={props['aria-live'] === 'off' ? 'none' : props['aria-live']}
      style={[styles[variant], { color: colors[color], fontFamily }, style]}
    />
  );
}

const styles = StyleSheet.create({
  title: { fontSize: 28, lineHeight: 40 },
  heading: { fontSize: 19, lineHeight: 28 },
  strong: { fontSize: 16, lineHeight: 24, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 24 },
  control: { fontSize: 14, lineHeight: 20 },
  secondary: { fontSize: 13, lineHeight: 19 },
  label: { fontSize: 13, lineHeight: 19, fontWeight: '700', letterSpacing: 0.5 },
  caption: { fontSize: 11, lineHeight: 16 },
});
