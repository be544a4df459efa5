import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { serifFonts } from '@/constants/fonts';
import { spacing } from '@/constants/layout';
import { formatStrongsNumber } from '@/lib/study/strongs-number';
import type { StrongsNumber } from '@/lib/study/strongs-number';

interface WordRowProps {
  text: string;
  gloss: string;
  details?: string[];
  strongsNumber: StrongsNumber | null;
  onOpenEntry: (strongsNumber: StrongsNumber) => void;
}

/** Literata has no Hebrew glyphs, so Hebrew uses the system font. */
export const originalLanguageFonts = { G: serifFonts.en.regular, H: undefined };

export function WordRow({
  text,
  gloss,
  details = [],
  strongsNumber,
  onOpenEntry,
}: WordRowProps): ReactNode {
  const fontFamily = originalLanguageFonts[strongsNumber?.prefix ?? 'G'];
  const description = (
    <View style={styles.description}>
      <View style={styles.headline}>
        <Text color="primary" style={[styles.word, { fontFamily }]}>
          {text}
        </Text>
        <Text>{gloss}</Text>
      </View>
      {details.filter(Boolean).map((detail) => (
        <Text key={detail} variant="secondary" color="textSecondary">
          {detail}
        </Text>
      ))}
    </View>
  );

  if (!strongsNumber) return <View style={styles.row}>{description}</View>;
  return (
    <Touchable style={styles.row} onPress={() => onOpenEntry(strongsNumber)}>
      {description}
      <Text variant="secondary" color="accent">
        {formatStrongsNumber(strongsNumber)}
      </Text>
      <Icon name="chevron-right" size={16} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
  description: { flex: 1, gap: 2, marginRight: spacing.xs },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
  },
  word: { fontSize: 20, lineHeight: 30 },
});
