import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/chip';
import { ChipGroup } from '@/components/chip-group';
import { OptionSheet } from '@/components/option-sheet';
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

  const getLabel = (value: SearchScope): string => {
    const name = typeof value === 'number' ? formatBook(value, 'short') : t(`scopes.${value}`);
    return `${name} ${countMatches(matches, value)}`;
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
        <ChipGroup<SearchScope>
          values={['all', ...testaments]}
          selectedValue={scope}
          getLabel={getLabel}
          onSelect={onSelect}
        />
        <Chip
          label={isBook ? getLabel(scope) : t('scopes.book')}
          trailingIcon="chevron-down"
          isSelected={isBook}
          onPress={() => setIsSheetOpen(true)}
        />
      </ScrollView>
      <OptionSheet<SearchScope>
        isOpen={isSheetOpen}
        title={t('chooseBook')}
        options={matches.map(({ book, verseIds }) => ({
          value: book,
          title: formatBook(book),
          description: t('verseCount', { count: verseIds.length }),
        }))}
        selectedValue={scope}
        onSelect={onSelect}
        onClose={() => setIsSheetOpen(false)}
      />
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
