import { createAudioTarget, getAudioPath } from '@/data/downloads/download';
import { upsertRecords } from '@/lib/database/records-database';

/** Stores a chapter of 100 kB as an earlier launch would have left it. */
export function saveDownloadedChapter(services, reference, overrides = {}) {
  const localPath = getAudioPath(reference);
  const bytes = 100_000;
  services.fileStorage.files.set(localPath, new Uint8Array(bytes));
  const status = { state: 'done', progress: 1, localPath, bytes, error: null, ...overrides };
  return upsertRecords(services.recordsDatabase, 'downloads', [
    { id: services.createId(), ...createAudioTarget(reference), ...status },
  ]);
}
