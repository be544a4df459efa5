import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/text';
import type { TextProps } from '@/components/text';
import { scriptureFonts } from '@/constants/fonts';
import { useLocale } from '@/contexts/locale-context';

/** The first lines of a passage in a list row. The reading settings do not apply to it. */
export function ScripturePreview({ style, ...props }: Omit<TextProps, 'variant'>): ReactNode {
  const { script } = useLocale();
  const fontFamily = scriptureFonts[script].regular;
  return <Text numberOfLines={2} {...props} style={[styles.text, { fontFamily }, style]} />;
}

const styles = StyleSheet.create({
  text: { fontSize: 15, lineHeight: 25 },
});
