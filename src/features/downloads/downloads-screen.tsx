import { router } from 'expo-router';
import { useReducer, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChipGroup } from '@/components/chip-group';
import { EmptyState } from '@/components/empty-state';
import { ScreenList } from '@/components/screen-list';
import { serifFonts } from '@/constants/fonts';
import { spacing } from '@/constants/layout';
import { useLocale } from '@/contexts/locale-context';
import { useServices } from '@/contexts/services-context';
import { createBookTargets } from '@/data/downloads/download';
import { useDownloadedBytes, useRequestedBooks } from '@/data/downloads/download-hooks';
import { useAppStateChange } from '@/hooks/use-app-state-change';
import { useReferenceFormatter } from '@/hooks/use-reference-formatter';
import { formatByteCount } from '@/lib/format-byte-count';
import { books } from '@/lib/scripture/books';

import { DeleteAudioDialog } from './delete-audio-dialog';
import { DownloadHero } from './download-hero';
import { DownloadRow } from './download-row';
import { DownloadsLayout } from './downloads-layout';

const filters = ['old', 'new', 'mine'] as const;

type Filter = (typeof filters)[number];

function StorageSummary(): ReactNode {
  const { t } = useTranslation('downloads');
  const { language } = useLocale();
  const { fileStorage } = useServices();
  const usedBytes = useDownloadedBytes();
  // The free space has no change event, and the user may leave the app to free some.
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useAppStateChange(forceRender);
  const title =
    usedBytes > 0 ? t('usedSpace', { size: formatByteCount(usedBytes) }) : t('introduction');

  return (
    <DownloadHero
      title={title}
      titleFontFamily={serifFonts[language].bold}
      detail={t('freeSpace', { size: formatByteCount(fileStorage.getFreeBytes()) })}
    />
  );
}

function BookRow({ book }: { book: number }): ReactNode {
  const { formatBook } = useReferenceFormatter();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <DownloadRow
        title={formatBook(book)}
        targets={createBookTargets(book)}
        onDelete={() => setIsConfirming(true)}
        onOpen={() => router.navigate({ pathname: '/downloads/[book]', params: { book } })}
      />
      <DeleteAudioDialog isOpen={isConfirming} book={book} onClose={() => setIsConfirming(false)} />
    </>
  );
}

function BookList(): ReactNode {
  const { t } = useTranslation('downloads');
  const requestedBooks = useRequestedBooks();
  const [filter, setFilter] = useState<Filter>(requestedBooks.size > 0 ? 'mine' : 'old');
  const visibleBooks = books.filter(({ number, testament }) =>
    filter === 'mine' ? requestedBooks.has(number) : testament === filter
  );

  return (
    <ScreenList
      data={visibleBooks}
      keyExtractor={({ number }) => String(number)}
      renderItem={({ item }) => <BookRow book={item.number} />}
      ListHeaderComponent={
        <>
          <StorageSummary />
          <ChipGroup
            values={filters}
            selectedValue={filter}
            getLabel={(value) => t(`filters.${value}`)}
            onSelect={setFilter}
            style={styles.filters}
          />
        </>
      }
      ListEmptyComponent={
        <EmptyState
          icon="headphones"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('empty.action'), onPress: () => setFilter('old') }}
        />
      }
    />
  );
}

export function DownloadsScreen(): ReactNode {
  return (
    <DownloadsLayout>
      <BookList />
    </DownloadsLayout>
  );
}

const styles = StyleSheet.create({
  filters: { marginVertical: spacing.sm },
});
