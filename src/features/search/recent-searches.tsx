import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { EmptyState } from '@/components/empty-state';
import { QueryContent } from '@/components/query-content';
import { ScreenScrollView } from '@/components/screen';
import { Text } from '@/components/text';
import { spacing } from '@/constants/layout';
import { useRecentSearches, useSaveRecentSearches } from '@/data/search/recent-search-hooks';
import { showUndoToast } from '@/lib/toast';

export function RecentSearches({ onSelect }: { onSelect: (query: string) => void }): ReactNode {
  const { t } = useTranslation('search');
  const recentSearches = useRecentSearches();
  const { mutate: saveQueries } = useSaveRecentSearches();

  const clearQueries = (queries: string[]): void => {
    const restoreQueries = (): void => saveQueries(queries);
    saveQueries([], { onSuccess: () => showUndoToast(t('recent.cleared'), restoreQueries) });
  };

  if (recentSearches.data?.length === 0) {
    const query = t('introduction.example');
    return (
      <EmptyState
        icon="search"
        preset="sea"
        title={t('introduction.title')}
        message={t('introduction.message')}
        action={{ label: t('introduction.action', { query }), onPress: () => onSelect(query) }}
      />
    );
  }

  return (
    <QueryContent query={recentSearches}>
      {(queries) => (
        <ScreenScrollView>
          <View style={styles.header}>
            <Text role="heading" variant="label" color="accent">
              {t('recent.title')}
            </Text>
            <Button
              variant="plain"
              label={t('recent.clear')}
              onPress={() => clearQueries(queries)}
            />
          </View>
          <View style={styles.chips}>
            {queries.map((query) => (
              <Chip key={query} icon="clock" label={query} onPress={() => onSelect(query)} />
            ))}
          </View>
        </ScreenScrollView>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -spacing.screen,
    marginBottom: -spacing.md,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
