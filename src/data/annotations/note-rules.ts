import type { Note } from './annotation';

export function isBlankText(text: string): boolean {
  return text.trim() === '';
}

interface NoteVersions {
  /** The note as the editor opened it. Null for a new note. */
  initialNote: Note | null;
  storedNote: Note | null;
  /** The note with the text that is in the editor. */
  editedNote: Note;
}

/** Returns what Undo restores after a note is deleted or its edit discarded, if it had any text. */
export function selectUndoVersion({
  initialNote,
  storedNote,
  editedNote,
}: NoteVersions): Note | null {
  if (!isBlankText(editedNote.text)) {
    return editedNote.text === storedNote?.text ? storedNote : editedNote;
  }
  // While text is erased one character at a time, autosave stores ever shorter fragments.
  const wasShortened =
    initialNote && storedNote && storedNote.text.length < initialNote.text.length;
  return wasShortened ? initialNote : storedNote;
}
