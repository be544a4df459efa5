import { useQuery } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/services-context';
import { useAutosave } from '@/data/autosave/use-autosave';
import type { Autosave } from '@/data/autosave/use-autosave';
import { createRecordsKey, useRecordsMutation, useRecordsQuery } from '@/data/query/record-hooks';
import type { SqlExecutor } from '@/lib/database/database';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import { getCurrentTimestamp } from '@/lib/dates/timestamp';

import type { JournalEntry } from './journal-entry';
import {
  getEarlierJournalEntries,
  getJournalEntries,
  getJournalEntry,
  updateJournalEntry,
} from './journal-queries';
import type { JournalChanges } from './journal-queries';

interface JournalUpdate {
  date: CalendarDate;
  changes: JournalChanges;
}

export function useJournalEntry(date: CalendarDate): UseQueryResult<JournalEntry | null> {
  const { recordsDatabase } = useServices();
  return useQuery({
    queryKey: createRecordsKey(['journal'], 'entry', date),
    queryFn: () => getJournalEntry(recordsDatabase, date),
    // An unobserved query is not refetched after a write, and an editor must not open on its text.
    gcTime: 0,
  });
}

export function useJournalEntries(
  dates: readonly CalendarDate[]
): UseQueryResult<Partial<Record<CalendarDate, JournalEntry>>> {
  return useRecordsQuery(createRecordsKey(['journal'], 'entries', dates), (database) =>
    getJournalEntries(database, dates)
  );
}

export function useEarlierJournalEntries(date: CalendarDate): UseQueryResult<JournalEntry[]> {
  return useRecordsQuery(createRecordsKey(['journal'], 'earlierEntries', date), (database) =>
    getEarlierJournalEntries(database, date)
  );
}

function useJournalWriter(): (transaction: SqlExecutor, update: JournalUpdate) => Promise<void> {
  const { createId } = useServices();
  return (transaction, { date, changes }) =>
    updateJournalEntry(transaction, date, changes, {
      id: createId(),
      updatedAt: getCurrentTimestamp(),
    });
}

export function useUpdateJournalEntry(): UseMutationResult<void, Error, JournalUpdate> {
  return useRecordsMutation(['journal'], useJournalWriter());
}

export function useJournalAutosave(date: CalendarDate, storedText: string): Autosave {
  const writeUpdate = useJournalWriter();
  return useAutosave({
    table: 'journal',
    fieldKey: date,
    storedText,
    writeText: (transaction, text) => writeUpdate(transaction, { date, changes: { text } }),
  });
}
