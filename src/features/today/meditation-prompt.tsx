import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ReadingText } from '@/components/reading-text';
import { spacing } from '@/constants/layout';
import { useLocale } from '@/contexts/locale-context';
import { defaultReadingState } from '@/data/reading/reading-state';
import { splitClauses } from '@/lib/split-clauses';

/** The number of characters that fit on one line of a phone at the default font size. */
const maxLineLength = 15;
const maxScale = 1.15;

/** Large centred text. Chinese wraps between clauses, so that a line break splits no word. */
export function MeditationPrompt({ text }: { text: string }): ReactNode {
  const { language } = useLocale();
  const lineWidth = useWindowDimensions().width - 2 * spacing.xl;
  const fittedFontSize = Math.floor(lineWidth / maxLineLength);
  const scale = Math.min(maxScale, fittedFontSize / defaultReadingState.fontSize);

  if (language === 'en') {
    return (
      <ReadingText font="content" style={styles.text}>
        {text}
      </ReadingText>
    );
  }

  return (
    <View accessible aria-label={text} style={styles.clauses}>
      {splitClauses(text).map((clause, index) => (
        <ReadingText
          key={index}
          font="content"
          scale={scale}
          maxFontSizeMultiplier={1.5}
          style={[styles.text, clause.length > maxLineLength && styles.longClause]}
        >
          {clause}
        </ReadingText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  clauses: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  text: { maxWidth: '100%', textAlign: 'center' },
  // A narrower box moves several characters to the second line, in place of a single one.
  longClause: { paddingHorizontal: spacing.xl },
});
