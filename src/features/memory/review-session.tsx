import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/progress-bar';
import { ScreenColumn } from '@/components/screen';
import { Text } from '@/components/text';
import { spacing } from '@/constants/layout';
import type { Favorite } from '@/data/annotations/annotation';
import { useSaveFavorite } from '@/data/memory/memory-hooks';
import type { MemoryCard } from '@/data/memory/memory-queries';
import { playCompletionHaptic, playSelectionHaptic } from '@/lib/haptics';

import { CardReview } from './card-review';

interface ReviewSessionProps {
  card: MemoryCard;
  /** Includes `card`. */
  dueCount: number;
}

export function ReviewSession({ card, dueCount }: ReviewSessionProps): ReactNode {
  const { t } = useTranslation('memory');
  const { mutate: saveFavorite } = useSaveFavorite();
  const [gradedIds, setGradedIds] = useState<ReadonlySet<string>>(new Set());

  // The current card stays due until its grade is written.
  const reviewedCount = gradedIds.size - (gradedIds.has(card.favorite.id) ? 1 : 0);
  const totalCount = reviewedCount + dueCount;

  const saveGrade = (gradedFavorite: Favorite): void => {
    if (dueCount === 1) playCompletionHaptic();
    else playSelectionHaptic();
    setGradedIds(new Set([...gradedIds, gradedFavorite.id]));
    saveFavorite(gradedFavorite);
  };

  return (
    <>
      <ScreenColumn style={styles.progress}>
        <View style={styles.counts}>
          <Text variant="label" color="accent" style={styles.dueCount}>
            {t('review.dueCount', { count: dueCount })}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {reviewedCount + 1} / {totalCount}
          </Text>
        </View>
        <ProgressBar label={t('review.progress')} progress={reviewedCount / totalCount} />
      </ScreenColumn>
      <CardReview key={card.favorite.id} card={card} onGrade={saveGrade} />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, paddingBottom: spacing.lg },
  counts: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dueCount: { flex: 1 },
});
