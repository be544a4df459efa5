import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import type { TextStyle } from 'react-native';

import { ScripturePreview } from '@/components/scripture/scripture-preview';
import { Text } from '@/components/text';
import { scriptureFonts } from '@/constants/fonts';
import { useLocale } from '@/contexts/locale-context';
import { useTheme } from '@/contexts/theme-context';
import type { HighlightColor } from '@/data/annotations/annotation';
import { highlightPaletteNames } from '@/data/annotations/highlight-rules';
import type { HitSegment } from '@/data/search/search-hits';

interface ExcerptProps {
  segments: readonly HitSegment[];
}

interface ScriptureExcerptProps extends ExcerptProps {
  highlightColor: HighlightColor | null;
  /** True above the user's own text, which then has the emphasis. */
  isSecondary: boolean;
}

function Segments({ segments, hitStyle }: ExcerptProps & { hitStyle: TextStyle }): ReactNode {
  const { colors } = useTheme();
  const hitColors = { color: colors.primary, backgroundColor: colors.primaryContainer };
  return segments.map(({ text, isHit }, index) =>
    isHit ? (
      <NativeText key={index} style={[hitStyle, hitColors]}>
        {text}
      </NativeText>
    ) : (
      text
    )
  );
}

export function ScriptureExcerpt({
  segments,
  highlightColor,
  isSecondary,
}: ScriptureExcerptProps): ReactNode {
  const { colors } = useTheme();
  const { script } = useLocale();
  const hitStyle = { fontFamily: scriptureFonts[script].bold };
  const tint = highlightColor && { backgroundColor: colors[highlightPaletteNames[highlightColor]] };
  return (
    <ScripturePreview
      color={isSecondary ? 'textSecondary' : 'text'}
      numberOfLines={isSecondary ? 2 : 5}
      style={!isSecondary && styles.primaryScripture}
    >
      <NativeText style={tint}>
        <Segments segments={segments} hitStyle={hitStyle} />
      </NativeText>
    </ScripturePreview>
  );
}

export function TextExcerpt({ segments }: ExcerptProps): ReactNode {
  return (
    <Text numberOfLines={4}>
      <Segments segments={segments} hitStyle={styles.textHit} />
    </Text>
  );
}

const styles = StyleSheet.create({
  textHit: { fontWeight: '700' },
  primaryScripture: { fontSize: 17, lineHeight: 29 },
});
