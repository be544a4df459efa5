import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { spacing } from '@/constants/layout';
import { maxPlanSegments } from '@/data/plans/plan';
import type { PlanSegment } from '@/data/plans/plan';

import { SegmentCard } from './segment-card';
import { SegmentPicker } from './segment-picker';
import type { PickerTarget } from './segment-picker';

interface SegmentListProps {
  segments: PlanSegment[];
  error?: string;
  onChange: (segments: PlanSegment[]) => void;
}

interface PickerState {
  /** Equals `segments.length` while a segment is being added. */
  index: number;
  target: PickerTarget;
}

export function SegmentList({ segments, error, onChange }: SegmentListProps): ReactNode {
  const { t } = useTranslation('plans');
  const [picker, setPicker] = useState<PickerState | null>(null);
  const isFull = segments.length >= maxPlanSegments;

  const openPicker = (target: PickerTarget, index = segments.length): void => {
    Keyboard.dismiss();
    setPicker({ index, target });
  };

  const applySelection = (
    { index, target }: PickerState,
    selection: PlanSegment,
    isComplete: boolean
  ): void => {
    const segment = segments[index];
    // A whole book or typed range that is chosen as the start sets the end too.
    const isSingleBound = target === 'toRef' || (target === 'fromRef' && !isComplete);
    const editedSegment =
      segment && isSingleBound ? { ...segment, [target]: selection[target] } : selection;
    onChange([...segments.slice(0, index), editedSegment, ...segments.slice(index + 1)]);
    setPicker(segment || isComplete ? null : { index, target: 'toRef' });
  };

  const moveSegment = (index: number, newIndex: number): void => {
    const reordered = [...segments];
    reordered.splice(newIndex, 0, ...reordered.splice(index, 1));
    onChange(reordered);
  };

  return (
    <>
      {segments.map((segment, index) => (
        <SegmentCard
          key={index}
          segment={segment}
          index={index}
          isLast={index === segments.length - 1}
          onPickBound={(bound) => openPicker(bound, index)}
          onMove={(newIndex) => moveSegment(index, newIndex)}
          onRemove={() => onChange(segments.filter((_, otherIndex) => otherIndex !== index))}
        />
      ))}
      <View style={styles.actions}>
        <Button
          variant="secondary"
          icon="book"
          label={t('editor.addBook')}
          disabled={isFull}
          style={styles.action}
          onPress={() => openPicker('book')}
        />
        <Button
          variant="secondary"
          icon="plus"
          label={t('editor.addRange')}
          disabled={isFull}
          style={styles.action}
          onPress={() => openPicker('fromRef')}
        />
      </View>
      {error === undefined ? (
        <Text variant="secondary" color="textSecondary">
          {t('editor.segmentsHint', { limit: maxPlanSegments })}
        </Text>
      ) : (
        <Text role="alert" variant="secondary" color="error">
          {error}
        </Text>
      )}
      {picker && (
        <SegmentPicker
          target={picker.target}
          currentChapter={
            picker.target === 'book'
              ? segments.at(-1)?.toRef
              : segments[picker.index]?.[picker.target]
          }
          onSelect={(selection, isComplete) => applySelection(picker, selection, isComplete)}
          onClose={() => setPicker(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  action: { flexGrow: 1, minWidth: '45%' },
});
