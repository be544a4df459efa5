import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip } from '@/components/chip';
import { OptionSheet } from '@/components/option-sheet';
import { useModeLabel } from '@/components/player/use-mode-label';
import { spacing } from '@/constants/layout';
import { formatRate } from '@/data/audio/format-playback';
import { usePlayer, usePlayerState } from '@/data/audio/player-hooks';
import { playbackRates } from '@/data/audio/player-state';

import { SleepTimerChip } from './sleep-timer-chip';

const rateOptions = playbackRates.map((value) => ({ value, title: formatRate(value) }));

// In a narrower window, the three chips fit on one line only without this icon.
const minWidthForRateIcon = 360;

function ModeChip(): ReactNode {
  const { t } = useTranslation('audio');
  const { setMode } = usePlayer();
  const isLooping = usePlayerState((state) => state.mode === 'loop');
  const label = useModeLabel();

  return (
    <Chip
      icon={isLooping ? 'repeat' : 'list'}
      label={label}
      aria-label={t('mode.label', { value: label })}
      style={styles.chip}
      onPress={() => setMode(isLooping ? 'continuous' : 'loop')}
    />
  );
}

function RateChip(): ReactNode {
  const { t } = useTranslation('audio');
  const { width } = useWindowDimensions();
  const { setRate } = usePlayer();
  const rate = usePlayerState((state) => state.rate);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Chip
        icon={width >= minWidthForRateIcon ? 'fast-forward' : undefined}
        label={formatRate(rate)}
        aria-label={t('rate.label', { value: formatRate(rate) })}
        style={styles.chip}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title={t('rate.title')}
        options={rateOptions}
        selectedValue={rate}
        onSelect={setRate}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

export function PlaybackOptions(): ReactNode {
  return (
    <View style={styles.row}>
      <ModeChip />
      <RateChip />
      <SleepTimerChip style={styles.chip} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  chip: { flexGrow: 1, minHeight: 52 },
});
