import { useTranslation } from 'react-i18next';

import type { DownloadSummary } from '@/data/downloads/download-summary';
import { psalmsBook } from '@/lib/scripture/books';

interface DownloadText {
  formatChapterCount: (count: number, book?: number) => string;
  /** Returns null for the state `none`. */
  formatState: (summary: DownloadSummary) => string | null;
}

export function useDownloadText(): DownloadText {
  const { t } = useTranslation('downloads');
  return {
    formatChapterCount: (count, book) =>
      t(book === psalmsBook ? 'psalmCount' : 'chapterCount', { count }),
    formatState({ state, error, progress }) {
      if (state === 'none') return null;
      if (state === 'downloading' && error) return t('states.retrying');
      return t(`states.${state}`, { percent: Math.floor(progress * 100) });
    },
  };
}
