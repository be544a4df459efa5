import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { NotFoundScreen } from '@/components/not-found-screen';
import { ScreenList } from '@/components/screen-list';
import { useDeleteChapterAudio } from '@/data/downloads/deletion-hooks';
import { createBookTargets, getDownloadKey } from '@/data/downloads/download';
import { books, psalmsBook } from '@/lib/scripture/books';

import { BookHeader } from './book-header';
import { DownloadRow } from './download-row';
import { DownloadsLayout } from './downloads-layout';

const parametersSchema = z.object({ book: z.coerce.number().int().min(1).max(books.length) });

export function BookDownloadsScreen(): ReactNode {
  const { t } = useTranslation('downloads');
  const { mutate: deleteChapter } = useDeleteChapterAudio();
  const parameters = parametersSchema.safeParse(useLocalSearchParams());
  if (!parameters.success) return <NotFoundScreen />;
  const { book } = parameters.data;

  return (
    <DownloadsLayout book={book}>
      <ScreenList
        data={createBookTargets(book)}
        keyExtractor={getDownloadKey}
        ListHeaderComponent={<BookHeader book={book} />}
        renderItem={({ item }) => (
          <DownloadRow
            title={t(book === psalmsBook ? 'psalm' : 'chapter', { number: item.chapter })}
            targets={[item]}
            onDelete={() => deleteChapter(item)}
          />
        )}
      />
    </DownloadsLayout>
  );
}
