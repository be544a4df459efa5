import { useState, useSyncExternalStore } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Chip } from '@/components/chip';
import { OptionSheet } from '@/components/option-sheet';
import { formatDuration } from '@/data/audio/format-playback';
import { usePlayer, usePlayerState } from '@/data/audio/player-hooks';
import { sleepTimers } from '@/data/audio/player-state';
import type { SleepTimer } from '@/data/audio/player-state';

function subscribeToClock(listener: () => void): () => void {
  const interval = setInterval(listener, 500);
  return () => clearInterval(interval);
}

/** Only refreshes the countdown. `PlayerController` stops the playback. */
function useRemainingSeconds(deadline: number | null): number | null {
  return useSyncExternalStore(subscribeToClock, () =>
    deadline === null ? null : Math.max(0, Math.ceil((deadline - Date.now()) / 1000))
  );
}

export function SleepTimerChip({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation('audio');
  const { setSleepTimer } = usePlayer();
  const sleepTimer = usePlayerState((state) => state.sleepTimer);
  const remainingSeconds = useRemainingSeconds(usePlayerState((state) => state.sleepDeadline));
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const formatTimer = (timer: SleepTimer): string =>
    typeof timer === 'number'
      ? t('sleep.minutes', { minutes: timer })
      : t(`sleep.options.${timer}`);

  // No player event clears a timer that expires during a pause.
  const activeTimer = remainingSeconds === 0 ? 'off' : sleepTimer;
  const value = remainingSeconds ? formatDuration(remainingSeconds) : formatTimer(activeTimer);

  return (
    <>
      <Chip
        icon="moon"
        label={activeTimer === 'off' ? t('sleep.unset') : value}
        aria-label={t('sleep.label', { value })}
        isSelected={activeTimer !== 'off'}
        style={style}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title={t('sleep.title')}
        options={sleepTimers.map((timer) => ({ value: timer, title: formatTimer(timer) }))}
        selectedValue={activeTimer}
        onSelect={setSleepTimer}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
