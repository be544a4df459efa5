import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { NotFoundScreen } from '@/components/not-found-screen';
import { ScreenList } from '@/components/screen-list';
import { usePlayer } from '@/data/audio/player-hooks';
import { useDeleteChapterAudio } from '@/data/downloads/deletion-hooks';
import { createBookTargets, getDownloadKey } from '@/data/downloads/download';
import type { AudioTarget } from '@/data/downloads/download';
import { books, psalmsBook } from '@/lib/scripture/books';

import { BookHeader } from './book-header';
import { DownloadRow } from './download-row';
import { DownloadsLayout } from './downloads-layout';

const parametersSchema = z.object({ book: z.coerce.number().int().min(1).max(books.length) });

function ChapterRow({ target }: { target: AudioTarget }): ReactNode {
  const { t } = useTranslation('downloads');
  const { mutate: deleteChapter } = useDeleteChapterAudio();
  const { playChapter } = usePlayer();

  return (
    <DownloadRow
      title={t(target.book === psalmsBook ? 'psalm' : 'chapter', { number: target.chapter })}
      targets={[target]}
      onDelete={() => deleteChapter(target)}
      onPlay={() => playChapter(target)}
    />
  );
}

export function BookDownloadsScreen(): ReactNode {
  const parameters = parametersSchema.safeParse(useLocalSearchParams());
  if (!parameters.success) return <NotFoundScreen />;
  const { book } = parameters.data;

  return (
    <DownloadsLayout book={book}>
      <ScreenList
        data={createBookTargets(book)}
        keyExtractor={getDownloadKey}
        ListHeaderComponent={<BookHeader book={book} />}
        renderItem={({ item }) => <ChapterRow target={item} />}
      />
    </DownloadsLayout>
  );
}
