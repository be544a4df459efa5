import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { useReferenceLabel } from '@/components/picker/use-reference-label';
import { ReadingText } from '@/components/reading-text';
import { Text } from '@/components/text';
import { spacing } from '@/constants/layout';
import { joinVerseText } from '@/data/scripture/verse';
import { useRangeVerses } from '@/data/scripture/verse-hooks';
import { getReferenceRange } from '@/lib/scripture/parse-reference';
import type { ValidReference } from '@/lib/scripture/parse-reference';
import { getMergedRange } from '@/lib/scripture/reference';
import type { VerseRange } from '@/lib/scripture/reference';

import { resultTextScale } from './result-row';

interface ReferenceRowProps {
  reference: ValidReference;
  onOpen: (range: VerseRange) => void;
}

/** Shows the verses that a query names, or the first verse of its book or chapter. */
export function ReferenceRow({ reference, onOpen }: ReferenceRowProps): ReactNode {
  const { t } = useTranslation('search');
  const label = useReferenceLabel(reference);
  const wholeRange = getReferenceRange(reference);
  const range =
    reference.kind === 'range' ? wholeRange : getMergedRange({ ...wholeRange, verse: 1 });
  const { data: verses = [] } = useRangeVerses(range);

  return (
    <Card style={styles.card} onPress={() => onOpen(range)}>
      <View style={styles.header}>
        <Icon name="book-open" size={18} color="primary" />
        <Text variant="strong" color="primary" style={styles.label}>
          {t('openReference', { reference: label })}
        </Text>
        <Icon name="chevron-right" size={18} color="textSecondary" />
      </View>
      <ReadingText scale={resultTextScale} numberOfLines={4}>
        {joinVerseText(verses)}
      </ReadingText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginBottom: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
