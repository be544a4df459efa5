import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { spacing } from '@/constants/layout';
import { useReferenceFormatter } from '@/hooks/use-reference-formatter';
import { psalmsBook } from '@/lib/scripture/books';
import { getChapterRange, getMergedRange } from '@/lib/scripture/reference';
import type { ChapterReference, VerseRange } from '@/lib/scripture/reference';
import { getChapterCount, getVerseCount } from '@/lib/scripture/versification';

import { NumberGrid } from './number-grid';

export interface SelectionProps {
  currentChapter?: ChapterReference;
  /** A chapter is reported as the range of all its verses. */
  onSelect: (range: VerseRange, unit: 'chapter' | 'verse') => void;
  /** Adds a button that selects the whole book. */
  onSelectBook?: (book: number) => void;
}

interface ChapterPanelProps extends SelectionProps {
  book: number;
  width: number;
  isVerseRequested: boolean;
}

/** The chapters of `book` and then, if `isVerseRequested`, the verses of the chosen chapter. */
export function ChapterPanel({
  book,
  width,
  isVerseRequested,
  currentChapter,
  onSelect,
  onSelectBook,
}: ChapterPanelProps): ReactNode {
  const { t } = useTranslation('picker');
  const { formatChapter } = useReferenceFormatter();
  const [chapter, setChapter] = useState<number | null>(null);

  if (isVerseRequested && chapter !== null) {
    return (
      <>
        <Button
          variant="plain"
          icon="chevron-left"
          label={t('verseStep', { reference: formatChapter({ book, chapter }) })}
          accessibilityHint={t('backToChapters')}
          style={styles.backButton}
          onPress={() => setChapter(null)}
        />
        <NumberGrid
          count={getVerseCount(book, chapter)}
          width={width}
          getLabel={(number) => t('verse', { number })}
          onSelect={(verse) => onSelect(getMergedRange({ book, chapter, verse }), 'verse')}
        />
      </>
    );
  }

  const selectChapter = (number: number): void =>
    onSelect(getChapterRange({ book, chapter: number }), 'chapter');

  return (
    <>
      {onSelectBook && (
        <Button
          variant="secondary"
          icon="book"
          label={t('wholeBook')}
          style={styles.bookButton}
          onPress={() => onSelectBook(book)}
        />
      )}
      <NumberGrid
        count={getChapterCount(book)}
        width={width}
        currentNumber={currentChapter?.book === book ? currentChapter.chapter : undefined}
        getLabel={(number) => t(book === psalmsBook ? 'psalm' : 'chapter', { number })}
        onSelect={isVerseRequested ? setChapter : selectChapter}
      />
    </>
  );
}

const styles = StyleSheet.create({
  backButton: { justifyContent: 'flex-start', paddingHorizontal: spacing.md },
  bookButton: { margin: spacing.xs },
});
