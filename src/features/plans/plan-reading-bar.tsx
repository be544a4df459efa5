import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Divider } from '@/components/divider';
import { ScreenFooter } from '@/components/screen';
import { Text } from '@/components/text';
import type { PlanPosition } from '@/data/plans/plan';
import { usePlanDay, useSetReadFlag } from '@/data/plans/plan-hooks';
import { findNextPassageIndex } from '@/data/plans/plan-progress';
import { useReferenceFormatter } from '@/hooks/use-reference-formatter';
import { playCompletionHaptic, playSelectionHaptic } from '@/lib/haptics';
import { doubleTapIntervalMs } from '@/lib/navigation';
import { getPlanDayHref } from '@/lib/plan-navigation';

/** Returns true for `doubleTapIntervalMs` after `passageIndex` changes. */
function useHasJustAdvanced(passageIndex: number): boolean {
  const [debouncedIndex, setDebouncedIndex] = useState(passageIndex);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedIndex(passageIndex), doubleTapIntervalMs);
    return () => clearTimeout(timer);
  }, [passageIndex]);
  return debouncedIndex !== passageIndex;
}

/** Marks the passage read, then sets the route's `passageIndex` or returns to Plan Day. */
export function PlanReadingBar({ position }: { position: PlanPosition }): ReactNode {
  const { t } = useTranslation('plans');
  const { formatRange } = useReferenceFormatter();
  const { data: day } = usePlanDay(position);
  const { mutate: setReadFlag } = useSetReadFlag();
  const hasJustAdvanced = useHasJustAdvanced(position.passageIndex);
  const passage = day?.passages[position.passageIndex];
  if (!day || !passage) return null;

  const nextPassageIndex = findNextPassageIndex(day, position.passageIndex);
  const continueReading = (): void => {
    if (nextPassageIndex === undefined) {
      playCompletionHaptic();
      router.dismissTo(getPlanDayHref(day));
    } else {
      playSelectionHaptic();
      router.setParams({ passageIndex: nextPassageIndex });
    }
  };

  return (
    <View>
      <Divider />
      <ScreenFooter style={styles.bar}>
        <View aria-live="polite" style={styles.text}>
          <Text variant="secondary" color="textSecondary">
            {t('reading.position', {
              day: day.index + 1,
              passage: position.passageIndex + 1,
              total: day.passages.length,
            })}
          </Text>
          <Text variant="strong" maxFontSizeMultiplier={1.4}>
            {formatRange(passage)}
          </Text>
        </View>
        <Button
          icon="check"
          label={t(nextPassageIndex === undefined ? 'reading.finish' : 'reading.continue')}
          disabled={hasJustAdvanced}
          style={styles.button}
          onPress={() => setReadFlag({ position, isRead: true }, { onSuccess: continueReading })}
        />
      </ScreenFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
  button: { maxWidth: '55%' },
});
