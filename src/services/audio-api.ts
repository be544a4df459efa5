import { chapterReferenceSchema } from '@/lib/scripture/reference';
import type { ChapterReference } from '@/lib/scripture/reference';

import type { FileStorage } from './file-storage';
import type { HttpClient, TransferOptions } from './http-client';

export interface AudioApi {
  /** Returns what the player needs to stream the chapter. It makes no request. */
  getStreamSource: (reference: ChapterReference) => {
    uri: string;
    headers?: Record<string, string>;
  };
  /** On rejection, `path` may hold a partial or invalid file, which the caller deletes. */
  downloadChapter: (
    reference: ChapterReference,
    path: string,
    options: TransferOptions
  ) => Promise<void>;
}

const inspectedByteCount = 256;

export function createAudioApi(
  httpClient: HttpClient,
  fileStorage: FileStorage,
  origin: string
): AudioApi {
  const getChapterUrl = (reference: ChapterReference): string => {
    const { book, chapter } = chapterReferenceSchema.parse(reference);
    return `${origin}/unv1/${book}/${book}_${String(chapter).padStart(3, '0')}.mp3`;
  };

  return {
    getStreamSource: (reference) => ({
      uri: getChapterUrl(reference),
      headers: httpClient.headers,
    }),

    async downloadChapter(reference, path, options) {
      const url = getChapterUrl(reference);
      await httpClient.downloadFile(url, path, options);
      // Error pages and captive portals can answer with status 200.
      const prefix = new TextDecoder().decode(
        await fileStorage.readBytes(path, inspectedByteCount)
      );
      if (/^\s*(<|$)/.test(prefix)) throw new Error(`GET ${url} returned HTML or an empty body`);
    },
  };
}
