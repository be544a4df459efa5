import { millisecondsInMinute } from 'date-fns/constants';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ChipGroup } from '@/components/chip-group';
import { Icon } from '@/components/icon';
import { ProgressRing } from '@/components/progress-ring';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { serifFonts } from '@/constants/fonts';
import { minTouchTarget, spacing } from '@/constants/layout';
import { formatDuration } from '@/data/audio/format-playback';
import { useKeepAwake } from '@/hooks/use-keep-awake';
import { playCompletionHaptic } from '@/lib/haptics';

import { useCountdown } from './use-countdown';

const minuteOptions = [1, 2, 5];
const defaultDurationMs = 2 * millisecondsInMinute;

/** Below this window height, the regular ring pushes the duration chips off screen. */
const minRegularHeight = 600;

const statusIcons = {
  ready: 'play',
  running: 'pause',
  paused: 'play',
  finished: 'rotate-ccw',
} as const;

export function SilenceTimer(): ReactNode {
  const { t } = useTranslation('today');
  const { status, durationMs, remainingMs, toggleCountdown, resetCountdown } = useCountdown(
    defaultDurationMs,
    playCompletionHaptic
  );
  const ringSize = useWindowDimensions().height < minRegularHeight ? 132 : 156;
  const time = formatDuration(Math.ceil(remainingMs / 1000));

  useKeepAwake(useIsFocused() && status !== 'finished');

  return (
    <View style={styles.timer}>
      <Touchable
        aria-label={t(`timer.actions.${status}`, { time })}
        onPress={toggleCountdown}
        style={[styles.dial, { width: ringSize, height: ringSize }]}
      >
        <ProgressRing size={ringSize} progress={remainingMs / durationMs} />
        <Text maxFontSizeMultiplier={1.4} style={styles.time}>
          {time}
        </Text>
        <Icon name={statusIcons[status]} size={18} color="accent" />
      </Touchable>
      <Text aria-live="polite" color="textSecondary" style={styles.hint}>
        {t(`timer.hints.${status}`)}
      </Text>
      <View style={styles.options}>
        {status !== 'running' && (
          <ChipGroup
            values={minuteOptions}
            selectedValue={durationMs / millisecondsInMinute}
            getLabel={(minutes) => t('timer.minutes', { minutes })}
            onSelect={(minutes) => resetCountdown(minutes * millisecondsInMinute)}
            style={styles.chips}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  timer: { alignItems: 'center', gap: spacing.sm },
  dial: { alignItems: 'center', justifyContent: 'center' },
  time: {
    marginTop: spacing.md,
    fontFamily: serifFonts.en.regular,
    fontSize: 36,
    lineHeight: 48,
    fontVariant: ['tabular-nums'],
  },
  hint: { marginTop: spacing.sm, textAlign: 'center' },
  options: { minHeight: minTouchTarget, alignSelf: 'stretch' },
  chips: { justifyContent: 'center' },
});
