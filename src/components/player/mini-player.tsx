import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { ProgressRing } from '@/components/progress-ring';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { minTouchTarget, spacing } from '@/constants/layout';
import { formatRate } from '@/data/audio/format-playback';
import { usePlayer, usePlayerState } from '@/data/audio/player-hooks';
import { getPlayedFraction } from '@/data/audio/player-rules';
import { useIsTablet } from '@/hooks/use-is-tablet';
import { useReferenceFormatter } from '@/hooks/use-reference-formatter';
import type { ChapterReference } from '@/lib/scripture/reference';

import { ChapterArtwork } from './chapter-artwork';
import { PlayButton } from './play-button';
import { useModeLabel } from './use-mode-label';

function ChapterSummary({ chapter }: { chapter: ChapterReference }): ReactNode {
  const { t } = useTranslation('audio');
  const { setSheetOpen } = usePlayer();
  const status = usePlayerState((state) => state.status);
  const rate = usePlayerState((state) => state.rate);
  const modeLabel = useModeLabel();
  const title = useReferenceFormatter().formatChapter(chapter);

  const hasFailed = status === 'offline' || status === 'failed';
  const statusText =
    hasFailed || status === 'buffering'
      ? t(`status.${status}`)
      : `${modeLabel} · ${formatRate(rate)}`;

  return (
    <Touchable
      aria-label={t('openPlayer', { chapter: title, status: statusText })}
      style={styles.summary}
      onPress={() => setSheetOpen(true)}
    >
      <ChapterArtwork book={chapter.book} style={styles.artwork} />
      <View style={styles.text}>
        <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.title}>
          {title}
        </Text>
        <Text
          variant="secondary"
          aria-live="polite"
          color={hasFailed ? 'error' : 'textSecondary'}
          maxFontSizeMultiplier={1.4}
        >
          {statusText}
        </Text>
      </View>
    </Touchable>
  );
}

function PositionRing(): ReactNode {
  const percent = usePlayerState((state) => Math.round(getPlayedFraction(state) * 100));
  return <ProgressRing progress={percent / 100} size={minTouchTarget} />;
}

/** Takes its own space at the bottom of a screen, so that it covers no content. */
export function MiniPlayer(): ReactNode {
  const { t } = useTranslation('audio');
  const { close } = usePlayer();
  const isTablet = useIsTablet();
  const insets = useSafeAreaInsets();
  const safeWidth = useWindowDimensions().width - 2 * Math.max(insets.left, insets.right);
  const chapter = usePlayerState((state) => state.chapter);
  if (!chapter) return null;

  return (
    <Card style={[styles.bar, isTablet ? styles.dockedBar : styles.insetBar]}>
      <View style={[styles.controls, { maxWidth: safeWidth }]}>
        <ChapterSummary chapter={chapter} />
        <View>
          <PositionRing />
          <PlayButton variant="compact" />
        </View>
        <IconButton icon="x" size={20} label={t('closePlayer')} onPress={close} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', padding: 0 },
  insetBar: { marginHorizontal: 10, marginVertical: 6, paddingRight: spacing.xs },
  dockedBar: { paddingHorizontal: spacing.sm, borderWidth: 0, borderTopWidth: 1, borderRadius: 0 },
  controls: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: 0,
  },
  artwork: { width: 42, height: 42, borderRadius: 10 },
  text: { flex: 1 },
  title: { fontSize: 15, lineHeight: 21 },
});
