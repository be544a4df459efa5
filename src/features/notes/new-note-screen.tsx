import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/not-found-screen';
import { useServices } from '@/contexts/services-context';
import { useNote } from '@/data/annotations/note-hooks';
import { expandToMergedVerses, verseRangeParametersSchema } from '@/lib/scripture/reference';

import { NoteEditor } from './note-editor';

export function NewNoteScreen(): ReactNode {
  const { data: range } = verseRangeParametersSchema.safeParse(useLocalSearchParams());
  const { createId } = useServices();
  const [id] = useState(() => createId());
  const { data: storedNote = null } = useNote(id);

  if (!range) return <NotFoundScreen />;

  return <NoteEditor id={id} range={expandToMergedVerses(range)} storedNote={storedNote} />;
}
