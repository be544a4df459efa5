import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReadingText } from '@/components/reading-text';
import { VerseLine } from '@/components/scripture/verse-line';
import { VerseText } from '@/components/scripture/verse-text';
import { spacing } from '@/constants/layout';

import type { DatedDevotional } from './devotional-loader';

export function DevotionalPassage({ devotional }: { devotional: DatedDevotional }): ReactNode {
  const { verses, isEnglishShown } = devotional;
  return (
    <View style={[styles.passage, isEnglishShown && styles.bilingualPassage]}>
      {verses.map((row) => (
        <VerseLine key={row.verse} verse={row}>
          {row.chinese && (
            <ReadingText>
              <VerseText text={row.chinese.text} />
            </ReadingText>
          )}
          {isEnglishShown && row.english !== null && (
            <ReadingText font="latin" scale={0.88}>
              {row.english}
            </ReadingText>
          )}
        </VerseLine>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  passage: { gap: spacing.sm, marginLeft: -spacing.sm },
  bilingualPassage: { gap: spacing.lg },
});
