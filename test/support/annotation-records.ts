import { randomUUID } from 'node:crypto';

import { getReferenceRange, parseReference } from '@/lib/scripture/parse-reference';

import { RecordFactory } from '../../dev/sample-records/record-factory';

/** The date on which `renderApp` launches the app. */
export const today = '2027-01-08';

export const recordFactory = new RecordFactory(today, randomUUID);

export function parseRange(reference) {
  return getReferenceRange(parseReference(reference));
}

export function createHighlight(reference, color, ageDays = 0) {
  return recordFactory.createHighlight(ageDays, parseRange(reference), color);
}

export function createNote(reference, text, ageDays = 0) {
  return recordFactory.createNote(ageDays, parseRange(reference), text);
}

export function createFavorite(reference, fields = {}) {
  return { ...recordFactory.createFavorite(0, parseRange(reference), 0), memoryBox: 0, ...fields };
}
