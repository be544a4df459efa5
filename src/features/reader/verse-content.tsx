import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text as NativeText, View } from 'react-native';

import { ReadingText } from '@/components/reading-text';
import { VerseLine } from '@/components/scripture/verse-line';
import { VerseText } from '@/components/scripture/verse-text';
import { spacing } from '@/constants/layout';
import { useTheme } from '@/contexts/theme-context';
import type { HighlightColor } from '@/data/annotations/annotation';
import { highlightPaletteNames } from '@/data/annotations/highlight-rules';
import type { AlignedVerse } from '@/data/english/alignment';
import type { DisplayMode } from '@/data/reading/display-mode';
import { useIsTablet } from '@/hooks/use-is-tablet';

import { columnGap } from './reader-layout';

export interface VerseContentProps {
  row: AlignedVerse;
  mode: DisplayMode;
  highlightColor: HighlightColor | null;
  /** True outside the passage that a plan assigns. */
  isDimmed: boolean;
  /** Drawn inline after the first text. */
  markers?: ReactNode;
}

type AnnotatedTextProps = Pick<VerseContentProps, 'highlightColor' | 'isDimmed' | 'markers'> &
  Pick<ComponentProps<typeof ReadingText>, 'font' | 'scale' | 'children'>;

function AnnotatedText(props: AnnotatedTextProps): ReactNode {
  const { highlightColor, isDimmed, markers, font, scale, children } = props;
  const { colors } = useTheme();
  // Secondary text lacks contrast on a highlight.
  const color = isDimmed && !highlightColor ? 'textSecondary' : 'text';
  const tint = highlightColor && { backgroundColor: colors[highlightPaletteNames[highlightColor]] };

  return (
    <ReadingText testID="verse-text" font={font} scale={scale} color={color}>
      {tint ? <NativeText style={tint}>{children}</NativeText> : children}
      {markers}
    </ReadingText>
  );
}

function ChineseText({ row, ...props }: VerseContentProps): ReactNode {
  if (!row.chinese) return null;
  return (
    <AnnotatedText {...props}>
      <VerseText text={row.chinese.text} isHighlighted={props.highlightColor !== null} />
    </AnnotatedText>
  );
}

function MissingEnglishText(props: AnnotatedTextProps): ReactNode {
  const { t } = useTranslation('reader');
  return (
    <AnnotatedText {...props} font="system" scale={0.75} isDimmed>
      {t('verse.missingEnglish')}
    </AnnotatedText>
  );
}

function EnglishText({ row, mode, ...props }: VerseContentProps): ReactNode {
  if (row.english === null) return <MissingEnglishText {...props} />;
  return (
    <AnnotatedText {...props} font="latin" scale={mode === 'english' ? 0.95 : 0.85}>
      {row.english}
    </AnnotatedText>
  );
}

function SideBySideTexts(props: VerseContentProps): ReactNode {
  const isTablet = useIsTablet();
  const englishText = <EnglishText {...props} markers={null} />;
  return (
    <View style={styles.columns}>
      <View style={styles.column}>
        <ChineseText {...props} />
      </View>
      <View style={styles.column}>
        {isTablet ? <VerseLine verse={props.row}>{englishText}</VerseLine> : englishText}
      </View>
    </View>
  );
}

function InterleavedTexts(props: VerseContentProps): ReactNode {
  return (
    <View style={styles.interleaved}>
      <ChineseText {...props} />
      <EnglishText {...props} highlightColor={null} markers={null} isDimmed />
    </View>
  );
}

const textComponents = {
  chinese: ChineseText,
  english: EnglishText,
  verse: InterleavedTexts,
  chapter: SideBySideTexts,
};

export function VerseContent(props: VerseContentProps): ReactNode {
  const TextComponent = textComponents[props.mode];
  return (
    <VerseLine verse={props.row}>
      <TextComponent {...props} />
    </VerseLine>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'baseline', columnGap, paddingBottom: spacing.xs },
  column: { flex: 1 },
  interleaved: { gap: 2, paddingBottom: spacing.xs },
});
