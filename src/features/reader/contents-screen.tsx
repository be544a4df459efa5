import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '@/components/header';
import { IconButton } from '@/components/icon-button';
import { ReferencePicker } from '@/components/picker/reference-picker';
import { Screen } from '@/components/screen';
import { useReadingState } from '@/data/reading/reading-store';

import { openBibleTab } from './reader-navigation';
import { createReaderLink } from './reader-target';
import type { ReaderLink } from './reader-target';
import { useChapterQueries } from './use-chapter-content';

export function ContentsScreen(): ReactNode {
  const { t } = useTranslation('reader');
  // Read once: a selection changes the position during this screen's exit transition.
  const [currentChapter] = useState(() => useReadingState.getState().lastPosition);
  const [selectedLink, setSelectedLink] = useState<ReaderLink | null>(null);
  const chapterQueries = useChapterQueries(selectedLink ?? currentChapter);
  const isLoading = chapterQueries.some((query) => query.isPending);

  // Closing before the chapter has loaded would reveal the previous chapter for a few frames.
  useEffect(() => {
    if (selectedLink && !isLoading) openBibleTab(selectedLink);
  }, [selectedLink, isLoading]);

  return (
    <Screen>
      <StackHeader title={t('contents.title')}>
        <IconButton
          icon="clock"
          label={t('history.title')}
          onPress={() => router.navigate('/history')}
        />
      </StackHeader>
      <ReferencePicker
        currentChapter={currentChapter}
        onSelect={(range, unit) => setSelectedLink(createReaderLink(range, unit))}
      />
    </Screen>
  );
}
