import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { StackHeader } from '@/components/header';
import { IconButton } from '@/components/icon-button';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { useReviewState } from '@/data/memory/memory-hooks';
import type { ReviewState } from '@/data/memory/memory-queries';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { goBack } from '@/lib/navigation';

import { NoFavoritesState } from './no-favorites-state';
import { ReviewSession } from './review-session';
import { useDueDateFormatter } from './use-due-date-formatter';

function openDeck(): void {
  router.navigate('/memory/deck');
}

function ReviewContent({ state }: { state: ReviewState }): ReactNode {
  const { t } = useTranslation(['memory', 'common']);
  const formatDate = useDateFormatter();
  const formatDueDate = useDueDateFormatter();

  switch (state.status) {
    case 'due':
      return <ReviewSession card={state.card} dueCount={state.dueCount} />;
    case 'noFavorites':
      return <NoFavoritesState />;
    case 'emptyDeck':
      return (
        <EmptyState
          icon="layers"
          preset="desert"
          title={t('emptyDeck.title')}
          message={t('emptyDeck.message')}
          action={{ label: t('emptyDeck.action'), onPress: openDeck }}
        />
      );
    case 'finished':
      return (
        <EmptyState
          icon="check"
          preset="pasture"
          title={t('finished.title')}
          message={t('finished.message', {
            date: formatDate(state.nextReview, 'monthDay'),
            due: formatDueDate(state.nextReview),
          })}
          action={{ label: t('common:actions.done'), onPress: goBack }}
        />
      );
  }
}

export function MemoryScreen(): ReactNode {
  const { t } = useTranslation('memory');
  const reviewQuery = useReviewState();
  return (
    <Screen>
      <StackHeader title={t('title')}>
        <IconButton icon="list" label={t('deck.title')} onPress={openDeck} />
      </StackHeader>
      <QueryContent query={reviewQuery}>{(state) => <ReviewContent state={state} />}</QueryContent>
    </Screen>
  );
}
