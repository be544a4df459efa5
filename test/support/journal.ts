import { screen } from '@testing-library/react-native';

import { getJournalEntry, updateJournalEntry } from '@/data/journal/journal-queries';

import { pressControl } from './render-app';

export const journalLabel = '我的领受';

export function getJournalInput() {
  return screen.getByLabelText(journalLabel);
}

export function saveJournalEntry(services, date, changes) {
  return updateJournalEntry(services.recordsDatabase, date, changes, {
    id: services.createId(),
    updatedAt: new Date().toISOString(),
  });
}

export async function getStoredJournalText(services, date = '2027-01-08') {
  return (await getJournalEntry(services.recordsDatabase, date))?.text;
}

/** Advances the open guided meditation to its last step. */
export async function advanceToWriteStep() {
  while (screen.queryByRole('button', { name: '继续' })) await pressControl('继续');
}
