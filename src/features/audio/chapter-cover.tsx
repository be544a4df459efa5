import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { ChapterArtwork } from '@/components/player/chapter-artwork';
import { Text } from '@/components/text';
import { scriptureFonts } from '@/constants/fonts';
import { radii, spacing } from '@/constants/layout';
import { useLocale } from '@/contexts/locale-context';
import { formatBook } from '@/lib/scripture/format-reference';
import type { ChapterReference } from '@/lib/scripture/reference';

const minHeight = 124;
const maxHeight = 280;

/** The window height that the controls and safe areas need. */
const reservedHeight = 500;

/** Renders nothing in a window that only has room for the controls, as on a phone in landscape. */
export function ChapterCover({ chapter }: { chapter: ChapterReference }): ReactNode {
  const { script } = useLocale();
  const availableHeight = useWindowDimensions().height - reservedHeight;
  if (availableHeight < 0) return null;

  const height = Math.min(Math.max(availableHeight, minHeight), maxHeight);
  const fonts = scriptureFonts[script];

  return (
    <ChapterArtwork
      book={chapter.book}
      style={[styles.cover, { height, paddingBottom: height * 0.2 }]}
    >
      <Text allowFontScaling={false} style={[styles.bookName, { fontFamily: fonts.regular }]}>
        {formatBook(chapter.book, script)}
      </Text>
      <Text
        color="accent"
        allowFontScaling={false}
        style={{ fontFamily: fonts.bold, fontSize: height * 0.27, lineHeight: height * 0.35 }}
      >
        {chapter.chapter}
      </Text>
    </ChapterArtwork>
  );
}

const styles = StyleSheet.create({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: spacing.sm,
    borderRadius: radii.card,
  },
  bookName: { fontSize: 19, lineHeight: 28, letterSpacing: 4, paddingLeft: 4 },
});
