import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { ScreenColumn, ScreenFooter } from '@/components/screen';
import { Text } from '@/components/text';
import { spacing } from '@/constants/layout';
import type { Favorite } from '@/data/annotations/annotation';
import type { MemoryCard } from '@/data/memory/memory-queries';
import { gradeCard, grades } from '@/data/memory/memory-rules';
import { useToday } from '@/hooks/use-today';
import { playSelectionHaptic } from '@/lib/haptics';

import { CardBack, CardFront } from './card-faces';
import { flipDurationMs, FlipView } from './flip-view';
import { useDueDateFormatter } from './use-due-date-formatter';

interface CardReviewProps {
  card: MemoryCard;
  onGrade: (gradedFavorite: Favorite) => void;
}

function GradeButtons({ card, onGrade }: CardReviewProps): ReactNode {
  const { t } = useTranslation('memory');
  const formatDueDate = useDueDateFormatter();
  const today = useToday();

  // These buttons replace Flip, so a double tap on it would otherwise grade the card.
  const [isFlipping, setIsFlipping] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsFlipping(false), flipDurationMs);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={styles.actions}>
      {grades.map((grade) => {
        const gradedFavorite = gradeCard(card.favorite, grade, today);
        return (
          <View key={grade} style={styles.action}>
            <Text variant="secondary" color="textSecondary" style={styles.caption}>
              {t('review.next', { due: formatDueDate(gradedFavorite.nextReview) })}
            </Text>
            <Button
              variant={grade === 'known' ? 'primary' : 'secondary'}
              label={t(`review.${grade}`)}
              disabled={isFlipping}
              onPress={() => onGrade(gradedFavorite)}
            />
          </View>
        );
      })}
    </View>
  );
}

export function CardReview({ card, onGrade }: CardReviewProps): ReactNode {
  const { t } = useTranslation('memory');
  const [isFlipped, setIsFlipped] = useState(false);
  const [isHintShown, setIsHintShown] = useState(false);

  const flipCard = (): void => {
    playSelectionHaptic();
    setIsFlipped(!isFlipped);
  };

  return (
    <>
      <ScreenColumn style={styles.card}>
        <FlipView
          isFlipped={isFlipped}
          front={<CardFront card={card} isHintShown={isHintShown} onPress={flipCard} />}
          back={<CardBack card={card} onPress={flipCard} />}
        />
      </ScreenColumn>
      <ScreenFooter style={styles.footer}>
        {isFlipped ? (
          <GradeButtons card={card} onGrade={onGrade} />
        ) : (
          <>
            <Text variant="secondary" color="textSecondary" style={styles.caption}>
              {t('review.instruction')}
            </Text>
            <View style={styles.actions}>
              <Button
                variant="secondary"
                label={t(isHintShown ? 'review.hideHint' : 'review.hint')}
                style={styles.button}
                onPress={() => setIsHintShown(!isHintShown)}
              />
              <Button label={t('review.flip')} style={styles.button} onPress={flipCard} />
            </View>
          </>
        )}
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, maxHeight: 760 },
  footer: { gap: spacing.sm },
  actions: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  action: { flex: 1, gap: spacing.sm },
  button: { flex: 1 },
  caption: { textAlign: 'center' },
});
