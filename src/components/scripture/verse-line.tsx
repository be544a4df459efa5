import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { spacing } from '@/constants/layout';
import type { Verse } from '@/data/scripture/verse';
import { formatVerseNumbers } from '@/lib/scripture/format-reference';

import { useVerseNumberMetrics } from './use-verse-number-metrics';

interface VerseLineProps {
  verse: Pick<Verse, 'verse' | 'verseEnd'>;
  children: ReactNode;
}

/** A verse's text with its number in the margin. */
export function VerseLine({ verse, children }: VerseLineProps): ReactNode {
  const numberMetrics = useVerseNumberMetrics();
  return (
    <View style={styles.line}>
      <Text color="accent" style={[styles.number, numberMetrics]}>
        {formatVerseNumbers(verse.verse, verse.verseEnd)}
      </Text>
      <View style={styles.text}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  number: { fontWeight: '700', textAlign: 'right' },
  text: { flex: 1 },
});
