import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { PlayButton } from '@/components/player/play-button';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { minTouchTarget } from '@/constants/layout';
import { usePlayer, usePlayerState } from '@/data/audio/player-hooks';
import { getAdjacentChapter } from '@/data/audio/player-rules';
import type { Direction } from '@/data/audio/player-rules';

const seekStepSeconds = 15;

function SkipButton({ direction }: { direction: Direction }): ReactNode {
  const { t } = useTranslation('audio');
  const { skipChapter } = usePlayer();
  const hasChapter = usePlayerState((state) => getAdjacentChapter(state, direction) !== null);

  return (
    <IconButton
      icon={direction === 'next' ? 'skip-forward' : 'skip-back'}
      size={24}
      label={t(`skip.${direction}`)}
      disabled={!hasChapter}
      onPress={() => skipChapter(direction)}
    />
  );
}

function SeekButton({ direction }: { direction: Direction }): ReactNode {
  const { t } = useTranslation('audio');
  const { seekBy } = usePlayer();
  const hasDuration = usePlayerState((state) => state.durationSeconds > 0);
  const isForward = direction === 'next';

  return (
    <Touchable
      aria-label={t(`seek.${direction}`, { seconds: seekStepSeconds })}
      disabled={!hasDuration}
      style={styles.seekButton}
      onPress={() => seekBy(isForward ? seekStepSeconds : -seekStepSeconds)}
    >
      <Icon name={isForward ? 'rotate-cw' : 'rotate-ccw'} size={24} />
      <Text variant="caption" color="textSecondary" allowFontScaling={false} style={styles.step}>
        {seekStepSeconds}
      </Text>
    </Touchable>
  );
}

export function TransportControls(): ReactNode {
  return (
    <View style={styles.row}>
      <SkipButton direction="previous" />
      <SeekButton direction="previous" />
      <PlayButton variant="prominent" />
      <SeekButton direction="next" />
      <SkipButton direction="next" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  seekButton: { width: minTouchTarget, height: 60, alignItems: 'center', justifyContent: 'center' },
  step: { position: 'absolute', bottom: 0, fontWeight: '700' },
});
