import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReadingText } from '@/components/reading-text';
import { spacing } from '@/constants/layout';
import type { Verse } from '@/data/scripture/verse';

import { VerseLine } from './verse-line';
import { VerseText } from './verse-text';

interface PassageTextProps {
  verses: readonly Verse[];
  scale?: number;
}

/** Numbered verses outside the reader. */
export function PassageText({ verses, scale }: PassageTextProps): ReactNode {
  return (
    <View style={styles.passage}>
      {verses.map((verse) => (
        <VerseLine key={verse.verse} verse={verse}>
          <ReadingText scale={scale}>
            <VerseText text={verse.text} />
          </ReadingText>
        </VerseLine>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  passage: { gap: spacing.sm, marginLeft: -spacing.md },
});
