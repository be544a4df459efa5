import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/chip';
import { ChipGroup } from '@/components/chip-group';
import { HighlightSwatch } from '@/components/highlight-swatch';
import { maxContentWidth, spacing } from '@/constants/layout';
import { highlightColors } from '@/data/annotations/annotation';
import type { HighlightColor } from '@/data/annotations/annotation';
import { feedTypes } from '@/data/feed/feed-record';
import type { FeedFilter } from '@/data/feed/feed-record';
import { playSelectionHaptic } from '@/lib/haptics';

interface FeedFiltersProps {
  filter: FeedFilter;
  onChange: (filter: FeedFilter) => void;
}

function FilterRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

export function FeedFilters({ filter, onChange }: FeedFiltersProps): ReactNode {
  const { t } = useTranslation('notes');

  const selectColor = (color: HighlightColor | null): void => {
    playSelectionHaptic();
    onChange({ ...filter, color });
  };

  return (
    <>
      <FilterRow>
        <ChipGroup
          values={feedTypes}
          selectedValue={filter.type}
          getLabel={(type) => t(`types.${type}`)}
          style={styles.types}
          onSelect={(type) => onChange({ ...filter, type, color: null })}
        />
      </FilterRow>
      {filter.type === 'highlight' && (
        <FilterRow>
          <Chip
            role="radio"
            label={t('colors.all')}
            isSelected={filter.color === null}
            style={styles.allColors}
            onPress={() => selectColor(null)}
          />
          {highlightColors.map((color) => (
            <HighlightSwatch
              key={color}
              color={color}
              size={34}
              isSelected={color === filter.color}
              onPress={() => selectColor(color)}
            />
          ))}
        </FilterRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 0,
    flexShrink: 0,
    width: '100%',
    maxWidth: maxContentWidth,
    alignSelf: 'center',
  },
  rowContent: {
    alignItems: 'center',
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.xs,
  },
  types: { flexWrap: 'nowrap' },
  allColors: { marginRight: spacing.xs },
});
