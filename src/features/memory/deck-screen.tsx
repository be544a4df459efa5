import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StackHeader } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { ScreenList } from '@/components/screen-list';
import { Text } from '@/components/text';
import { spacing } from '@/constants/layout';
import { useAllCards, useSaveFavorite } from '@/data/memory/memory-hooks';
import type { MemoryCard } from '@/data/memory/memory-queries';

import { DeckRow } from './deck-row';
import { NoFavoritesState } from './no-favorites-state';

function DeckList({ cards }: { cards: MemoryCard[] }): ReactNode {
  const { t } = useTranslation('memory');
  const { mutate: saveFavorite } = useSaveFavorite();
  const deckCount = cards.filter(({ favorite }) => favorite.memory).length;

  return (
    <ScreenList
      data={cards}
      keyExtractor={({ favorite }) => favorite.id}
      renderItem={({ item }) => <DeckRow card={item} onChange={saveFavorite} />}
      ListHeaderComponent={
        <Text variant="control" color="textSecondary" style={styles.summary}>
          {t('deck.summary', { deckCount, count: cards.length })}
        </Text>
      }
    />
  );
}

export function DeckScreen(): ReactNode {
  const { t } = useTranslation('memory');
  const cardsQuery = useAllCards();
  return (
    <Screen>
      <StackHeader title={t('deck.title')} />
      <QueryContent query={cardsQuery}>
        {(cards) => (cards.length > 0 ? <DeckList cards={cards} /> : <NoFavoritesState />)}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: spacing.lg },
});
