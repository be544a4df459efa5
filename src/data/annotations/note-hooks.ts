import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { useServices } from '@/contexts/services-context';
import { useAutosave } from '@/data/autosave/use-autosave';
import type { Autosave } from '@/data/autosave/use-autosave';
import { useEditorExit } from '@/data/autosave/use-editor-exit';
import { createRecordsKey } from '@/data/query/record-hooks';
import { useUndoableMutation } from '@/data/query/use-undoable-mutation';
import { i18n } from '@/i18n/i18n';
import { isBlankText } from '@/lib/blank-text';
import { upsertRecords } from '@/lib/database/records-database';
import { getCurrentTimestamp } from '@/lib/dates/timestamp';
import type { VerseRange } from '@/lib/scripture/reference';

import type { Note } from './annotation';
import { deleteAnnotations, getAnnotationRow } from './annotation-queries';

export type NoteExitAction = 'delete' | 'discard';

interface NoteEdit {
  autosave: Autosave;
  hasChanges: boolean;
  /** True if the note is stored but the editor is blank, so that leaving deletes it. */
  isEmptied: boolean;
  /** The action runs when the editor unmounts. */
  setExitAction: (action: NoteExitAction) => void;
}

export function useNote(id: string): UseQueryResult<Note | null> {
  const { recordsDatabase } = useServices();
  return useQuery({
    queryKey: createRecordsKey(['notes'], 'note', id),
    queryFn: () => getAnnotationRow(recordsDatabase, 'notes', id),
    // Discarding reverts to the first result, which therefore must not be a stale cache entry.
    gcTime: 0,
  });
}

/** Manages one visit to the editor. `storedNote` is null until a new note is first saved. */
export function useNoteEdit(id: string, range: VerseRange, storedNote: Note | null): NoteEdit {
  const [initialNote] = useState(storedNote);
  const exitActionRef = useRef<NoteExitAction>(null);

  const createNote = (text: string): Note => ({
    ...range,
    id,
    text,
    updatedAt: getCurrentTimestamp(),
  });

  const autosave = useAutosave({
    table: 'notes',
    fieldKey: id,
    storedText: storedNote?.text ?? '',
    async writeText(transaction, text) {
      if (!isBlankText(text)) await upsertRecords(transaction, 'notes', [createNote(text)]);
    },
  });

  const { mutate: runExitAction } = useUndoableMutation(
    ['notes'],
    async (transaction, action: NoteExitAction) => {
      const text = isBlankText(autosave.text) ? autosave.undoText : autosave.text;
      if (isBlankText(text)) return null;
      const undoVersion = text === initialNote?.text ? initialNote : createNote(text);

      if (action === 'discard' && initialNote) {
        await upsertRecords(transaction, 'notes', [initialNote]);
      } else {
        await deleteAnnotations(transaction, 'notes', [{ id }]);
      }
      return {
        message: i18n.t(action === 'discard' ? 'notes:editor.discarded' : 'notes:deleted.note'),
        undoWrite: (undoTransaction) => upsertRecords(undoTransaction, 'notes', [undoVersion]),
      };
    }
  );

  const isEmptied = storedNote !== null && isBlankText(autosave.text);

  useEditorExit(async () => {
    const action = exitActionRef.current ?? (isEmptied ? 'delete' : null);
    if (action === null) return;
    await autosave.discardDraft();
    runExitAction(action);
  });

  return {
    autosave,
    isEmptied,
    hasChanges: autosave.text !== (initialNote?.text ?? ''),
    setExitAction(action) {
      exitActionRef.current = action;
    },
  };
}
