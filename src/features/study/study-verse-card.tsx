import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import { ReadingText } from '@/components/reading-text';
import { spacing } from '@/constants/layout';
import { useTheme } from '@/contexts/theme-context';
import { createVerseQuotation } from '@/data/scripture/verse';
import { useRangeVerses } from '@/data/scripture/verse-hooks';
import { getMergedRange } from '@/lib/scripture/reference';
import type { VerseReference } from '@/lib/scripture/reference';

interface VerseCardProps {
  reference: VerseReference;
  children?: ReactNode;
}

/** Repeats the verse under study, because the sheet covers the reader. */
export function StudyVerseCard({ reference, children }: VerseCardProps): ReactNode {
  const { colors } = useTheme();
  const { data: verses = [] } = useRangeVerses(getMergedRange(reference));

  return (
    <Card style={[styles.card, { backgroundColor: colors.background }]}>
      <ReadingText scale={0.9}>{createVerseQuotation(verses)}</ReadingText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
});
