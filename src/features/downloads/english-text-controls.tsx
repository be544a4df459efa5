import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { IconButton } from '@/components/icon-button';
import { Notice } from '@/components/notice';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { spacing } from '@/constants/layout';
import { useDeleteEnglishText } from '@/data/downloads/deletion-hooks';
import { englishTarget } from '@/data/downloads/download';
import { useDownloadActions, useDownloadSummary } from '@/data/downloads/download-hooks';
import { installStartProgress } from '@/data/downloads/download-transfer';

import { useDownloadText } from './use-download-text';

export function EnglishDownloadControls(): ReactNode {
  const { t } = useTranslation(['downloads', 'common']);
  const { formatState } = useDownloadText();
  const summary = useDownloadSummary([englishTarget]);
  const { startDownloads, cancelDownloads } = useDownloadActions([englishTarget]);
  const { pendingCount, progress, error } = summary;

  if (pendingCount > 0) {
    return (
      <>
        <View style={styles.progressRow}>
          <View style={styles.progress}>
            <Text variant="control">
              {progress > installStartProgress
                ? t('states.installing', { percent: Math.floor(progress * 100) })
                : formatState(summary)}
            </Text>
            <ProgressBar progress={progress} label={t('english.download')} />
          </View>
          <IconButton
            icon="x"
            size={18}
            color="primary"
            background="primaryContainer"
            label={t('actions.cancel')}
            onPress={cancelDownloads}
          />
        </View>
        <Notice icon="smartphone" message={t('keepOpen')} />
      </>
    );
  }
  if (error) {
    const message = t('english.failure', { reason: t(`errors.${error}`) });
    return (
      <>
        <Notice icon="alert-circle" tone="error" message={message} />
        <Button icon="rotate-cw" label={t('common:actions.retry')} onPress={startDownloads} />
      </>
    );
  }
  return (
    <>
      <Text variant="control" color="textSecondary">
        {t('english.description')}
      </Text>
      <Button icon="download" label={t('english.download')} onPress={startDownloads} />
    </>
  );
}

export function EnglishDeleteButton(): ReactNode {
  const { t } = useTranslation(['downloads', 'common']);
  const deletion = useDeleteEnglishText();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-2"
        size={18}
        color="textSecondary"
        label={t('english.delete')}
        disabled={deletion.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('english.deleteTitle')}
        message={t('english.deleteMessage')}
        confirmLabel={t('common:actions.delete')}
        onConfirm={() => deletion.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  progressRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  progress: { flex: 1, gap: spacing.sm },
});
