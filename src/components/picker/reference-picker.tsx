import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/chip';
import { Divider } from '@/components/divider';
import { maxContentWidth, spacing } from '@/constants/layout';
import { getTestament } from '@/lib/scripture/books';
import { getReferenceRange } from '@/lib/scripture/parse-reference';
import type { ValidReference } from '@/lib/scripture/parse-reference';
import { getChapterCount } from '@/lib/scripture/versification';

import { BookGrid } from './book-grid';
import type { BookIndexProps } from './book-index-props';
import { BookList } from './book-list';
import { ChapterPanel } from './chapter-panel';
import type { SelectionProps } from './chapter-panel';
import { ReferenceField } from './reference-field';
import { TestamentPicker } from './testament-picker';
import { useScrollIntoView } from './use-scroll-into-view';

interface ReferencePickerProps extends SelectionProps {
  layout?: 'grid' | 'list';
}

interface ScrollingIndexProps
  extends
    Omit<BookIndexProps, 'onExpandedLayout'>,
    Pick<ReferencePickerProps, 'layout' | 'currentChapter'> {}

function ScrollingIndex({ layout, currentChapter, ...props }: ScrollingIndexProps): ReactNode {
  const isCurrentBookExpanded =
    currentChapter?.book === props.expandedBook &&
    getTestament(currentChapter.book) === props.testament;
  const { scrollViewProps, isScrolled, scrollIntoView } = useScrollIntoView(
    isCurrentBookExpanded ? currentChapter.chapter / getChapterCount(currentChapter.book) : null
  );
  const Books = layout === 'list' ? BookList : BookGrid;
  return (
    <>
      <View style={!isScrolled && styles.hidden}>
        <Divider />
      </View>
      <ScrollView
        {...scrollViewProps}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.books}
      >
        <Books {...props} onExpandedLayout={scrollIntoView} />
      </ScrollView>
    </>
  );
}

function PickerContent({ layout, ...selectionProps }: ReferencePickerProps): ReactNode {
  const { currentChapter, onSelect, onSelectBook } = selectionProps;
  const { t } = useTranslation('picker');
  const [expandedBook, setExpandedBook] = useState(currentChapter?.book ?? null);
  const [testament, setTestament] = useState(getTestament(expandedBook ?? 1));
  const [isVerseRequested, setIsVerseRequested] = useState(false);

  const selectTypedReference = (reference: ValidReference): void => {
    if (reference.kind === 'book' && onSelectBook) onSelectBook(reference.book);
    else onSelect(getReferenceRange(reference), reference.kind === 'range' ? 'verse' : 'chapter');
  };

  return (
    <View style={styles.container}>
      <View style={styles.controls}>
        <ReferenceField onSubmit={selectTypedReference} />
        <View style={styles.chips}>
          <TestamentPicker selectedTestament={testament} onSelect={setTestament} />
          <Chip
            icon="hash"
            label={t('chooseVerse')}
            isSelected={isVerseRequested}
            onPress={() => setIsVerseRequested(!isVerseRequested)}
          />
        </View>
      </View>
      <ScrollingIndex
        key={testament}
        layout={layout}
        currentChapter={currentChapter}
        testament={testament}
        expandedBook={expandedBook}
        onToggleBook={(book) => setExpandedBook(book === expandedBook ? null : book)}
        renderChapters={(book, width) => (
          <ChapterPanel
            key={book}
            {...selectionProps}
            book={book}
            width={width}
            isVerseRequested={isVerseRequested}
          />
        )}
      />
    </View>
  );
}

/** Fills its parent. It opens at the current book, and again whenever that book changes. */
export function ReferencePicker(props: ReferencePickerProps): ReactNode {
  return <PickerContent key={props.currentChapter?.book} {...props} />;
}

const styles = StyleSheet.create({
  container: { flex: 1, width: '100%', maxWidth: maxContentWidth, alignSelf: 'center' },
  controls: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  hidden: { opacity: 0 },
  books: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xl },
});
