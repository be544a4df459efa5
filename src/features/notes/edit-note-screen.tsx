import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/error-state';
import { StackHeader } from '@/components/header';
import { NotFoundScreen } from '@/components/not-found-screen';
import { Screen } from '@/components/screen';
import { useNote } from '@/data/annotations/note-hooks';

import { NoteEditor } from './note-editor';

export function EditNoteScreen(): ReactNode {
  const { t } = useTranslation('notes');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: note, isError, refetch } = useNote(id);

  if (note === null) return <NotFoundScreen />;
  if (note) return <NoteEditor key={id} id={id} range={note} storedNote={note} />;

  return (
    <Screen>
      <StackHeader title={t('editor.title')} />
      {isError && <ErrorState kind="read" onRetry={() => void refetch()} />}
    </Screen>
  );
}
