import type { EnglishVerse } from '@/services/english-archive';
import type { EnglishTextApi } from '@/services/english-text-api';

import { readEnglishChapters } from '../support/english-text';
import type { FakeFileStorage } from './fake-file-storage';
import { simulateTransfer } from './fake-transfer';

/** Delivers the sample chapters after `transferDurationMs`. */
export class FakeEnglishTextApi implements EnglishTextApi {
  requestCount = 0;
  isFailing = false;

  constructor(private readonly fileStorage: FakeFileStorage) {}

  downloadText = async (path, options): Promise<EnglishVerse[][]> => {
    this.requestCount += 1;
    await simulateTransfer(this.fileStorage, path, options, this.isFailing);
    return [readEnglishChapters()];
  };
}
