import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { minTouchTarget, spacing } from '@/constants/layout';
import { useReferenceFormatter } from '@/hooks/use-reference-formatter';
import { books } from '@/lib/scripture/books';

import type { BookIndexProps } from './book-index-props';

/** The width of the tablet's index pane, less its margins. */
const contentWidth = 280;

export function BookList({
  testament,
  expandedBook,
  renderChapters,
  onToggleBook,
  onExpandedLayout,
}: BookIndexProps): ReactNode {
  const { formatBook } = useReferenceFormatter();

  return books
    .filter((book) => book.testament === testament)
    .map(({ number: book }) => {
      const isExpanded = book === expandedBook;
      return (
        <View key={book} onLayout={(event) => isExpanded && onExpandedLayout(event)}>
          <Touchable
            aria-expanded={isExpanded}
            style={styles.row}
            onPress={() => onToggleBook(book)}
          >
            <Text
              variant={isExpanded ? 'strong' : 'body'}
              color={isExpanded ? 'primary' : 'text'}
              style={styles.name}
            >
              {formatBook(book)}
            </Text>
            <Icon
              name={isExpanded ? 'chevron-down' : 'chevron-right'}
              size={18}
              color={isExpanded ? 'primary' : 'textSecondary'}
            />
          </Touchable>
          {isExpanded && renderChapters(book, contentWidth)}
        </View>
      );
    });
}

const styles = StyleSheet.create({
  row: {
    minHeight: minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
  },
  name: { flex: 1 },
});
