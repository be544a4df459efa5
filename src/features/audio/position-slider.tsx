import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Slider } from '@/components/slider';
import { Text } from '@/components/text';
import { spacing } from '@/constants/layout';
import { formatDuration } from '@/data/audio/format-playback';
import { usePlayer, usePlayerState } from '@/data/audio/player-hooks';

export function PositionSlider(): ReactNode {
  const { t } = useTranslation('audio');
  const { seekTo } = usePlayer();
  const positionSeconds = usePlayerState((state) => Math.floor(state.positionSeconds));
  const durationSeconds = usePlayerState((state) => Math.floor(state.durationSeconds));
  const isBuffering = usePlayerState((state) => state.status === 'buffering');
  const [draggedSeconds, setDraggedSeconds] = useState<number | null>(null);
  const shownSeconds = draggedSeconds ?? positionSeconds;

  const finishDrag = (targetSeconds: number): void => {
    setDraggedSeconds(null);
    seekTo(targetSeconds);
  };

  return (
    <View style={styles.container}>
      <Slider
        label={t('position')}
        value={shownSeconds}
        maximumValue={Math.max(durationSeconds, 1)}
        step={1}
        disabled={durationSeconds === 0}
        tapToSeek
        onSlidingStart={setDraggedSeconds}
        // A screen reader changes the value without starting a drag.
        onValueChange={draggedSeconds === null ? seekTo : setDraggedSeconds}
        onSlidingComplete={finishDrag}
      />
      <View style={styles.times}>
        <Text variant="secondary" color="textSecondary" style={styles.time}>
          {formatDuration(shownSeconds)}
        </Text>
        <Text variant="secondary" color="accent" aria-live="polite">
          {isBuffering && t('status.buffering')}
        </Text>
        <Text variant="secondary" color="textSecondary" style={styles.time}>
          {durationSeconds > 0 ? `-${formatDuration(durationSeconds - shownSeconds)}` : '--:--'}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: -spacing.md },
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -spacing.sm,
    pointerEvents: 'none',
  },
  time: { fontVariant: ['tabular-nums'] },
});
