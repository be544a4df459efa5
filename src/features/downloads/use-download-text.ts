import { useTranslation } from 'react-i18next';

import type { AudioTarget } from '@/data/downloads/download';
import { estimateBytes } from '@/data/downloads/download-summary';
import type { DownloadSummary } from '@/data/downloads/download-summary';
import { formatByteCount } from '@/lib/format-byte-count';
import { psalmsBook } from '@/lib/scripture/books';

interface DownloadText {
  formatChapterCount: (count: number, book?: number) => string;
  /** Returns null for the state `none`. */
  formatState: (summary: DownloadSummary) => string | null;
  /** Returns one line with the state, the chapter count and the size of a chapter or a book. */
  formatSummary: (summary: DownloadSummary, targets: readonly AudioTarget[]) => string;
}

export function useDownloadText(): DownloadText {
  const { t } = useTranslation('downloads');

  const formatChapterCount: DownloadText['formatChapterCount'] = (count, book) =>
    t(book === psalmsBook ? 'psalmCount' : 'chapterCount', { count });

  const formatState: DownloadText['formatState'] = ({ state, error, progress }) => {
    if (state === 'none') return null;
    if (state === 'downloading' && error) return t('states.retrying');
    return t(`states.${state}`, { percent: Math.floor(progress * 100) });
  };

  const formatSummary: DownloadText['formatSummary'] = (summary, targets) => {
    const { state, doneCount, bytes } = summary;
    const chapters = formatChapterCount(targets.length, targets[0]?.book);
    const count = state === 'none' && doneCount === 0 ? chapters : `${doneCount}/${chapters}`;
    const size =
      doneCount > 0
        ? formatByteCount(bytes)
        : t('estimatedSize', { size: formatByteCount(estimateBytes(targets)) });
    return [formatState(summary), targets.length > 1 && count, size].filter(Boolean).join(' · ');
  };

  return { formatChapterCount, formatState, formatSummary };
}
