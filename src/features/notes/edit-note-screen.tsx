import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/components/not-found-screen';
import { PendingScreen } from '@/components/pending-screen';
import { useNote } from '@/data/annotations/note-hooks';

import { NoteEditor } from './note-editor';

export function EditNoteScreen(): ReactNode {
  const { t } = useTranslation('notes');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useNote(id);
  const note = query.data;

  if (note === null) return <NotFoundScreen />;
  if (note) return <NoteEditor key={id} id={id} range={note} storedNote={note} />;

  return <PendingScreen title={t('editor.title')} query={query} />;
}
