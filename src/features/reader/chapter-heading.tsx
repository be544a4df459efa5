import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReadingText } from '@/components/reading-text';
import { ScreenColumn } from '@/components/screen';
import { Text } from '@/components/text';
import { scriptureFonts } from '@/constants/fonts';
import { spacing } from '@/constants/layout';
import { useLocale } from '@/contexts/locale-context';
import { useReferenceFormatter } from '@/hooks/use-reference-formatter';
import type { ChapterReference } from '@/lib/scripture/reference';

interface ChapterHeadingProps {
  reference: ChapterReference;
  psalmTitle?: string | null;
}

export function ChapterHeading({ reference, psalmTitle }: ChapterHeadingProps): ReactNode {
  const { formatBook, formatChapter } = useReferenceFormatter();
  const { script } = useLocale();
  return (
    <ScreenColumn style={styles.heading}>
      <View accessible role="heading" aria-label={formatChapter(reference)}>
        <Text variant="label" color="accent" style={[styles.centered, styles.book]}>
          {formatBook(reference.book)}
        </Text>
        <Text
          color="primary"
          maxFontSizeMultiplier={1.4}
          style={[styles.centered, styles.chapter, { fontFamily: scriptureFonts[script].bold }]}
        >
          {reference.chapter}
        </Text>
      </View>
      {psalmTitle && (
        <ReadingText scale={0.75} color="textSecondary" style={styles.centered}>
          {psalmTitle}
        </ReadingText>
      )}
    </ScreenColumn>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm, paddingBottom: spacing.sm },
  centered: { textAlign: 'center' },
  book: { letterSpacing: 2 },
  chapter: { fontSize: 46, lineHeight: 58 },
});
