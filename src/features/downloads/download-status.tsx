import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/text';
import type { AudioTarget } from '@/data/downloads/download';
import { estimateBytes } from '@/data/downloads/download-summary';
import type { DownloadSummary } from '@/data/downloads/download-summary';
import { formatByteCount } from '@/lib/format-byte-count';

import { useDownloadText } from './use-download-text';

interface DownloadStatusProps {
  targets: readonly AudioTarget[];
  summary: DownloadSummary;
}

/** One line with the state, the chapter count and the size of a chapter or a book. */
export function DownloadStatus({ targets, summary }: DownloadStatusProps): ReactNode {
  const { t } = useTranslation('downloads');
  const { formatChapterCount, formatState } = useDownloadText();
  const chapters = formatChapterCount(targets.length, targets[0]?.book);
  const [count, size] =
    summary.doneCount > 0
      ? [`${summary.doneCount} / ${chapters}`, formatByteCount(summary.bytes)]
      : [chapters, t('estimatedSize', { size: formatByteCount(estimateBytes(targets)) })];

  return (
    <Text variant="secondary" color={summary.state === 'failed' ? 'error' : 'textSecondary'}>
      {[formatState(summary), targets.length > 1 && count, size].filter(Boolean).join(' · ')}
    </Text>
  );
}
