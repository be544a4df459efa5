import type { ReactNode } from 'react';

import { scriptureFonts, serifFonts } from '@/constants/fonts';
import { useLocale } from '@/contexts/locale-context';
import { lineSpacingRange } from '@/data/reading/reading-state';
import { useReadingState } from '@/data/reading/reading-store';

import { Text } from './text';
import type { TextProps } from './text';

interface ReadingTextProps extends Omit<TextProps, 'variant'> {
  /**
   * `scripture` follows the script setting and `content` the interface language. `latin` is for
   * English scripture and Greek, and `system` for text that the user or a provider wrote.
   */
  font?: 'scripture' | 'content' | 'latin' | 'system';
  /** The size relative to the reading font size. */
  scale?: number;
  /** True inside another `ReadingText`, whose line height it inherits. */
  isInline?: boolean;
}

const minFontSize = 13;

/** Latin letters fill less of a line than Chinese characters, so they need less leading. */
function getLatinLineSpacing(lineSpacing: number): number {
  return lineSpacingRange.min + (lineSpacing - lineSpacingRange.min) * 0.6;
}

/** Long text, in the size and line spacing of the reading settings. */
export function ReadingText({
  font = 'scripture',
  scale = 1,
  isInline,
  style,
  ...props
}: ReadingTextProps): ReactNode {
  const { language, script } = useLocale();
  const baseFontSize = useReadingState((state) => state.fontSize);
  const lineSpacing = useReadingState((state) => state.lineSpacing);

  const fontSize = Math.max(minFontSize, Math.round(baseFontSize * scale));
  const fontLineSpacing = font === 'latin' ? getLatinLineSpacing(lineSpacing) : lineSpacing;
  const lineHeight = isInline ? undefined : Math.round(fontSize * fontLineSpacing);
  const fontFamilies = {
    scripture: scriptureFonts[script].regular,
    content: serifFonts[language].regular,
    latin: serifFonts.en.regular,
    system: undefined,
  };

  return (
    <Text {...props} style={[{ fontFamily: fontFamilies[font], fontSize, lineHeight }, style]} />
  );
}
