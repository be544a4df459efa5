import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/chip';
import { ChipGroup } from '@/components/chip-group';
import { Sheet } from '@/components/sheet';
import { maxContentWidth, spacing } from '@/constants/layout';
import { countMatches } from '@/data/search/search-scope';
import type { BookMatches, SearchScope } from '@/data/search/search-scope';
import { useReferenceFormatter } from '@/hooks/use-reference-formatter';
import { testaments } from '@/lib/scripture/books';

interface ScopeFilterProps {
  matches: BookMatches[];
  scope: SearchScope;
  onSelect: (scope: SearchScope) => void;
}

export function ScopeFilter({ matches, scope, onSelect }: ScopeFilterProps): ReactNode {
  const { t } = useTranslation('search');
  const { formatBook } = useReferenceFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isBook = typeof scope === 'number';

  // A bare count after a book name would read as a chapter number.
  const getBookLabel = (book: number, length?: 'short'): string =>
    t('bookWithCount', { book: formatBook(book, length), count: countMatches(matches, book) });

  const selectBook = (book: number): void => {
    setIsSheetOpen(false);
    onSelect(book);
  };

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.chips}
      >
        <ChipGroup
          values={['all', ...testaments] as const}
          selectedValue={isBook ? null : scope}
          getLabel={(value) => `${t(`scopes.${value}`)} ${countMatches(matches, value)}`}
          onSelect={onSelect}
        />
        <Chip
          label={isBook ? getBookLabel(scope, 'short') : t('scopes.book')}
          trailingIcon="chevron-down"
          isSelected={isBook}
          onPress={() => setIsSheetOpen(true)}
        />
      </ScrollView>
      <Sheet isOpen={isSheetOpen} title={t('chooseBook')} onClose={() => setIsSheetOpen(false)}>
        <ChipGroup
          values={matches.map(({ book }) => book)}
          selectedValue={isBook ? scope : null}
          getLabel={getBookLabel}
          onSelect={selectBook}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    width: '100%',
    maxWidth: maxContentWidth,
    alignSelf: 'center',
  },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
