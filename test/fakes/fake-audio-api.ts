import type { AudioApi } from '@/services/audio-api';

import type { FakeFileStorage } from './fake-file-storage';
import { simulateTransfer } from './fake-transfer';

/** Each chapter is 100 kB and takes `transferDurationMs`. */
export class FakeAudioApi implements AudioApi {
  readonly requests: { book: number; chapter: number; timeMs: number }[] = [];
  /** The number of upcoming requests that fail. */
  failureCount = 0;

  constructor(private readonly fileStorage: FakeFileStorage) {}

  getStreamSource = ({ book, chapter }) => ({ uri: `https://audio.test/${book}/${chapter}.mp3` });

  downloadChapter = ({ book, chapter }, path, options) => {
    this.requests.push({ book, chapter, timeMs: Date.now() });
    const isFailing = this.failureCount > 0;
    if (isFailing) this.failureCount -= 1;
    return simulateTransfer(this.fileStorage, path, options, isFailing);
  };
}
