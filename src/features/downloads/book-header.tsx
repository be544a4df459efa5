import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { scriptureFonts } from '@/constants/fonts';
import { spacing } from '@/constants/layout';
import { useLocale } from '@/contexts/locale-context';
import { usePlayer } from '@/data/audio/player-hooks';
import { createBookTargets } from '@/data/downloads/download';
import { useDownloadActions, useDownloadSummary } from '@/data/downloads/download-hooks';
import { useReferenceFormatter } from '@/hooks/use-reference-formatter';

import { DownloadHero } from './download-hero';
import { useDownloadText } from './use-download-text';

export function BookHeader({ book }: { book: number }): ReactNode {
  const { t } = useTranslation('downloads');
  const { script } = useLocale();
  const { formatBook } = useReferenceFormatter();
  const { formatChapterCount, formatSummary } = useDownloadText();
  const { playChapter } = usePlayer();
  const targets = createBookTargets(book);
  const summary = useDownloadSummary(targets);
  const { startDownloads, cancelDownloads } = useDownloadActions(targets);

  const remainingCount = targets.length - summary.doneCount - summary.pendingCount;
  const downloadLabel =
    remainingCount === targets.length
      ? t('actions.downloadBook')
      : t('actions.downloadRemaining', { chapters: formatChapterCount(remainingCount, book) });

  return (
    <View style={styles.header}>
      <DownloadHero
        title={formatBook(book)}
        titleFontFamily={scriptureFonts[script].bold}
        detail={formatSummary(summary, targets)}
      />
      {remainingCount > 0 && (
        <Button icon="download" label={downloadLabel} onPress={startDownloads} />
      )}
      {remainingCount === 0 && summary.pendingCount > 0 && (
        <Button variant="secondary" label={t('actions.cancel')} onPress={cancelDownloads} />
      )}
      {summary.state === 'done' && (
        <Button
          icon="headphones"
          label={t('actions.playBook')}
          onPress={() => playChapter({ book, chapter: 1 })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.lg },
});
