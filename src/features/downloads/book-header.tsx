import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { spacing } from '@/constants/layout';
import { createBookTargets } from '@/data/downloads/download';
import { useDownloadActions, useDownloadSummary } from '@/data/downloads/download-hooks';
import { useReferenceFormatter } from '@/hooks/use-reference-formatter';

import { DownloadHero } from './download-hero';
import { DownloadStatus } from './download-status';
import { useDownloadText } from './use-download-text';

export function BookHeader({ book }: { book: number }): ReactNode {
  const { t } = useTranslation('downloads');
  const { formatBook } = useReferenceFormatter();
  const { formatChapterCount } = useDownloadText();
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
      <DownloadHero title={formatBook(book)}>
        <DownloadStatus targets={targets} summary={summary} />
      </DownloadHero>
      {remainingCount > 0 && (
        <Button icon="download" label={downloadLabel} onPress={startDownloads} />
      )}
      {remainingCount === 0 && summary.pendingCount > 0 && (
        <Button variant="secondary" label={t('actions.cancel')} onPress={cancelDownloads} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.lg },
});
