import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { ScripturePreview } from '@/components/scripture/scripture-preview';
import { Text } from '@/components/text';
import { spacing } from '@/constants/layout';
import type { Favorite } from '@/data/annotations/annotation';
import type { MemoryCard } from '@/data/memory/memory-queries';
import { useReferenceFormatter } from '@/hooks/use-reference-formatter';
import { playSelectionHaptic } from '@/lib/haptics';

import { MemoryLevel } from './memory-level';
import { useDueDateFormatter } from './use-due-date-formatter';

interface DeckRowProps {
  card: MemoryCard;
  onChange: (favorite: Favorite) => void;
}

export function DeckRow({ card: { favorite, text }, onChange }: DeckRowProps): ReactNode {
  const { t } = useTranslation('memory');
  const { formatRange } = useReferenceFormatter();
  const formatDueDate = useDueDateFormatter();
  const { memory, memoryBox, nextReview } = favorite;

  const toggleMemory = (): void => {
    playSelectionHaptic();
    onChange({ ...favorite, memory: !memory });
  };

  return (
    <Card role="checkbox" aria-checked={memory} style={styles.card} onPress={toggleMemory}>
      <View style={styles.text}>
        <Text variant="strong" color={memory ? 'text' : 'textSecondary'}>
          {formatRange(favorite)}
        </Text>
        <ScripturePreview color="textSecondary">{text}</ScripturePreview>
        <View style={styles.schedule}>
          <MemoryLevel box={memoryBox} />
          <Text variant="secondary" color={memory ? 'accent' : 'textSecondary'}>
            {memory ? t('review.next', { due: formatDueDate(nextReview) }) : t('deck.excluded')}
          </Text>
        </View>
      </View>
      <Icon
        name={memory ? 'check-circle' : 'circle'}
        size={24}
        color={memory ? 'primary' : 'textSecondary'}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingVertical: 14 },
  text: { flex: 1, gap: spacing.xs },
  schedule: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
});
