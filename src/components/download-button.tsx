import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { minTouchTarget } from '@/constants/layout';
import type { DownloadTarget } from '@/data/downloads/download';
import { useDownloadActions, useDownloadSummary } from '@/data/downloads/download-hooks';

import { IconBadge } from './icon-badge';
import { IconButton } from './icon-button';
import { ProgressRing } from './progress-ring';

interface DownloadButtonProps {
  targets: readonly DownloadTarget[];
  /** What `targets` are called in the accessibility label. */
  name: string;
}

/** Starts, cancels or retries `targets`, according to their state. */
export function DownloadButton({ targets, name }: DownloadButtonProps): ReactNode {
  const { t } = useTranslation('downloads');
  const { state, progress } = useDownloadSummary(targets);
  const actions = useDownloadActions(targets);

  switch (state) {
    case 'none':
      return (
        <IconButton
          icon="download"
          size={20}
          color="primary"
          background="primaryContainer"
          label={t('labels.download', { name })}
          onPress={actions.startDownloads}
        />
      );
    case 'queued':
    case 'downloading':
      return (
        <View>
          <ProgressRing progress={progress} size={minTouchTarget} />
          <IconButton
            icon="x"
            size={16}
            color="primary"
            label={t('labels.cancel', { name })}
            onPress={actions.cancelDownloads}
          />
        </View>
      );
    case 'failed':
      return (
        <IconButton
          icon="rotate-cw"
          size={18}
          color="error"
          background="errorContainer"
          label={t('labels.retry', { name })}
          onPress={actions.retryDownloads}
        />
      );
    case 'done':
      return (
        <View accessible role="img" aria-label={t('labels.done', { name })}>
          <IconBadge icon="check" tone="success" />
        </View>
      );
  }
}
