import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/card';
import { SectionLabel } from '@/components/section-label';
import { maxContentWidth, spacing } from '@/constants/layout';
import { bookSections } from '@/lib/scripture/books';

import type { BookIndexProps } from './book-index-props';
import { BookTile } from './book-tile';

const minColumnWidth = 78;
const minColumnCount = 2;
/** With more columns the longest book name wraps on a tablet. */
const maxColumnCount = 7;

/** Returns rows of book numbers. The last row is padded with null. */
function arrangeInRows(
  firstBook: number,
  lastBook: number,
  columnCount: number
): (number | null)[][] {
  const rowCount = Math.ceil((lastBook - firstBook + 1) / columnCount);
  return Array.from({ length: rowCount }, (_row, rowIndex) =>
    Array.from({ length: columnCount }, (_column, columnIndex) => {
      const book = firstBook + rowIndex * columnCount + columnIndex;
      return book <= lastBook ? book : null;
    })
  );
}

export function BookGrid({
  testament,
  expandedBook,
  renderChapters,
  onToggleBook,
  onExpandedLayout,
}: BookIndexProps): ReactNode {
  const { t } = useTranslation('picker');
  const { width, fontScale } = useWindowDimensions();
  const contentWidth = Math.min(width, maxContentWidth) - 2 * spacing.screen;
  const fittingColumnCount = Math.floor(contentWidth / (minColumnWidth * Math.max(1, fontScale)));
  const columnCount = Math.min(maxColumnCount, Math.max(minColumnCount, fittingColumnCount));

  // The section title is part of the first row, so that scrolling to the row shows the title too.
  const renderRow = (row: (number | null)[], title: string | null): ReactNode => {
    const isExpanded = expandedBook !== null && row.includes(expandedBook);
    return (
      <View key={row[0]} onLayout={(event) => isExpanded && onExpandedLayout(event)}>
        {title !== null && <SectionLabel>{title}</SectionLabel>}
        <View style={styles.row}>
          {row.map((book, columnIndex) => (
            <View key={columnIndex} style={styles.column}>
              {book !== null && (
                <BookTile
                  book={book}
                  isExpanded={book === expandedBook}
                  onPress={() => onToggleBook(book)}
                />
              )}
            </View>
          ))}
        </View>
        {isExpanded && (
          <Card style={styles.chapters}>
            {renderChapters(expandedBook, contentWidth - 2 * spacing.sm)}
          </Card>
        )}
      </View>
    );
  };

  return bookSections
    .filter((section) => section.testament === testament)
    .flatMap(({ id, firstBook, lastBook }) =>
      arrangeInRows(firstBook, lastBook, columnCount).map((row, rowIndex) =>
        renderRow(row, rowIndex === 0 ? t(`sections.${id}`) : null)
      )
    );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm },
  column: { flex: 1 },
  chapters: { marginTop: spacing.md, marginBottom: spacing.xs, padding: spacing.sm },
});
