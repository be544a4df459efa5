import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { minTouchTarget, radii } from '@/constants/layout';
import { useTheme } from '@/contexts/theme-context';
import { usePlayer, usePlayerState } from '@/data/audio/player-hooks';

const statusActions = {
  paused: 'play',
  buffering: 'pause',
  playing: 'pause',
  offline: 'retry',
  failed: 'retry',
} as const;

const actionIcons = { play: 'play', pause: 'pause', retry: 'refresh-cw' } as const;

const variants = {
  compact: { size: minTouchTarget, iconSize: 18, foreground: 'primary' },
  prominent: { size: 72, iconSize: 30, foreground: 'onPrimary' },
} as const;

export function PlayButton({ variant }: { variant: keyof typeof variants }): ReactNode {
  const { t } = useTranslation('audio');
  const { colors } = useTheme();
  const { play, pause } = usePlayer();
  const status = usePlayerState((state) => state.status);
  const action = statusActions[status];
  const { size, iconSize, foreground } = variants[variant];

  return (
    <Touchable
      aria-label={t(action)}
      aria-busy={status === 'buffering'}
      style={[
        styles.button,
        { width: size, height: size },
        variant === 'prominent' && { backgroundColor: colors.primary },
        action === 'play' && styles.opticalCenter,
      ]}
      onPress={action === 'pause' ? pause : play}
    >
      {status === 'buffering' ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        <Icon name={actionIcons[action]} size={iconSize} color={foreground} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  opticalCenter: { paddingLeft: 4 },
});
