import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/contexts/theme-context';
import { isSegmentOrdered } from '@/data/plans/plan';
import type { PlanSegment } from '@/data/plans/plan';
import { useReferenceFormatter } from '@/hooks/use-reference-formatter';

interface SegmentCardProps {
  segment: PlanSegment;
  index: number;
  isLast: boolean;
  onPickBound: (bound: keyof PlanSegment) => void;
  onMove: (newIndex: number) => void;
  onRemove: () => void;
}

const bounds = ['fromRef', 'toRef'] as const;

export function SegmentCard({
  segment,
  index,
  isLast,
  onPickBound,
  onMove,
  onRemove,
}: SegmentCardProps): ReactNode {
  const { t } = useTranslation('plans');
  const { colors } = useTheme();
  const { formatVerse } = useReferenceFormatter();
  const position = index + 1;
  const isReversed = !isSegmentOrdered(segment);
  const fieldColors = {
    backgroundColor: colors.background,
    borderColor: isReversed ? colors.error : colors.border,
  };

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="label" style={styles.title}>
          {t('editor.segment', { position })}
        </Text>
        <IconButton
          icon="arrow-up"
          size={18}
          label={t('editor.moveUp', { position })}
          disabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon="arrow-down"
          size={18}
          label={t('editor.moveDown', { position })}
          disabled={isLast}
          onPress={() => onMove(index + 1)}
        />
        <IconButton
          icon="x"
          size={18}
          label={t('editor.remove', { position })}
          onPress={onRemove}
        />
      </View>
      <View style={styles.fields}>
        {bounds.map((bound) => (
          <Touchable
            key={bound}
            aria-label={`${t(`editor.${bound}.label`, { position })} ${formatVerse(segment[bound])}`}
            style={[styles.field, fieldColors]}
            onPress={() => onPickBound(bound)}
          >
            <Text variant="secondary" color="textSecondary">
              {t(`editor.${bound}.prefix`)}
            </Text>
            <Text color="primary">{formatVerse(segment[bound])}</Text>
          </Touchable>
        ))}
      </View>
      {isReversed && (
        <Text role="alert" variant="secondary" color="error" style={styles.error}>
          {t('errors.reversedSegment')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, paddingTop: 0 },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  title: { flex: 1, paddingLeft: spacing.xs },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  field: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '45%',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  error: { marginTop: 6 },
});
