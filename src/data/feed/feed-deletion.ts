import { deleteAnnotations, getAnnotationRow } from '@/data/annotations/annotation-queries';
import { deleteFavorite, saveFavorite } from '@/data/annotations/favorite-queries';
import { saveHighlight } from '@/data/annotations/highlight-queries';
import { getJournalEntry, updateJournalEntry } from '@/data/journal/journal-queries';
import type { UndoWrite } from '@/data/query/use-undoable-mutation';
import { isBlankText } from '@/lib/blank-text';
import type { SqlExecutor } from '@/lib/database/database';
import { upsertRecords } from '@/lib/database/records-database';
import type { CalendarDate } from '@/lib/dates/calendar-date';

import type { FeedRecord, FeedType } from './feed-record';

/**
 * Clears only what lists the entry under `feedType`: Favourites retains its text, and Journal its
 * favourite flag. The day's completion is always retained.
 */
async function clearJournalEntry(
  transaction: SqlExecutor,
  date: CalendarDate,
  feedType: FeedType
): Promise<UndoWrite | null> {
  const entry = await getJournalEntry(transaction, date);
  if (!entry) return null;

  const remainingText = feedType === 'favorite' ? entry.text : '';
  const favourite = feedType === 'journal' && entry.favourite;
  await updateJournalEntry(transaction, date, { text: remainingText, favourite }, entry);

  return async (undoTransaction) => {
    const currentText = (await getJournalEntry(undoTransaction, date))?.text ?? '';
    const deletedText = remainingText === entry.text ? '' : entry.text;
    // The user may have written on that date since the deletion.
    const text = [deletedText, currentText].filter((part) => !isBlankText(part)).join('\n\n');
    await updateJournalEntry(undoTransaction, date, { text, favourite: entry.favourite }, entry);
  };
}

/** Returns the write that restores the record, or null if it no longer exists. */
export async function deleteFeedRecord(
  transaction: SqlExecutor,
  record: FeedRecord,
  feedType: FeedType,
  createId: () => string
): Promise<UndoWrite | null> {
  switch (record.kind) {
    case 'journal':
      return clearJournalEntry(transaction, record.date, feedType);
    case 'favorite': {
      const favorite = await deleteFavorite(transaction, record);
      return favorite && ((undoTransaction) => saveFavorite(undoTransaction, favorite));
    }
    case 'highlight': {
      const highlight = await getAnnotationRow(transaction, 'highlights', record.id);
      await deleteAnnotations(transaction, 'highlights', [record]);
      return (
        highlight && ((undoTransaction) => saveHighlight(undoTransaction, highlight, createId))
      );
    }
    case 'note': {
      const note = await getAnnotationRow(transaction, 'notes', record.id);
      await deleteAnnotations(transaction, 'notes', [record]);
      return note && ((undoTransaction) => upsertRecords(undoTransaction, 'notes', [note]));
    }
  }
}
