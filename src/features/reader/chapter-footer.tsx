import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/chip';
import { ScreenColumn } from '@/components/screen';
import { spacing } from '@/constants/layout';
import { useReferenceFormatter } from '@/hooks/use-reference-formatter';
import { psalmsBook } from '@/lib/scripture/books';
import { getNextChapter, getPreviousChapter } from '@/lib/scripture/reference';
import type { ChapterReference } from '@/lib/scripture/reference';

import { useTextPaneWidth } from './reader-layout';
import { usePreloadChapter } from './use-chapter-content';
import { useFittedChapterLabel } from './use-fitted-chapter-label';

interface ChapterLinkProps {
  direction: 'previous' | 'next';
  reference: ChapterReference;
  onOpenChapter: (reference: ChapterReference) => void;
}

interface ChapterFooterProps extends Omit<ChapterLinkProps, 'direction'> {
  maxWidth: number;
  /** The height of whatever floats over the bottom of the list. */
  bottomInset: number;
}

const labelFontSize = 14;
/** The screen margin, the padding of a chip and its icon. */
const reservedWidth = 76;

function ChapterLink({ direction, reference, onOpenChapter }: ChapterLinkProps): ReactNode {
  const { t } = useTranslation('reader');
  const chapter = useReferenceFormatter().formatChapter(reference);
  const maxLabelWidth = useTextPaneWidth() / 2 - reservedWidth;
  const label = useFittedChapterLabel(reference, labelFontSize, maxLabelWidth);
  // A tap or a swipe then does not wait for the databases.
  usePreloadChapter(reference);

  const unit = reference.book === psalmsBook ? 'psalm' : 'chapter';
  const chipProps = {
    label,
    'aria-label': t(`footer.${unit}.${direction}`, { chapter }),
    onPress: () => onOpenChapter(reference),
  };
  if (direction === 'previous') return <Chip {...chipProps} icon="chevron-left" />;
  return <Chip {...chipProps} trailingIcon="chevron-right" style={styles.next} />;
}

export function ChapterFooter({
  reference,
  maxWidth,
  bottomInset,
  onOpenChapter,
}: ChapterFooterProps): ReactNode {
  const previous = getPreviousChapter(reference);
  const next = getNextChapter(reference);
  return (
    <ScreenColumn style={[styles.footer, { maxWidth, marginBottom: bottomInset }]}>
      {previous && (
        <ChapterLink direction="previous" reference={previous} onOpenChapter={onOpenChapter} />
      )}
      {next && <ChapterLink direction="next" reference={next} onOpenChapter={onOpenChapter} />}
    </ScreenColumn>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingVertical: spacing.lg,
  },
  next: { marginLeft: 'auto' },
});
