import { completeTextCounts, parseEnglishArchive } from './english-archive';
import type { EnglishVerse, TextCounts } from './english-archive';
import type { FileStorage } from './file-storage';
import type { HttpClient, TransferOptions } from './http-client';

export const englishLicenseUrl = 'https://ebible.org/engwebp/copyright.htm';

export interface EnglishTextApi {
  /**
   * Resolves to batches of verses, whose iteration throws if the text is malformed or incomplete.
   * The caller deletes the file at `temporaryPath`.
   */
  downloadText: (
    temporaryPath: string,
    options: TransferOptions
  ) => Promise<Iterable<EnglishVerse[]>>;
}

export function createEnglishTextApi(
  httpClient: HttpClient,
  fileStorage: FileStorage,
  origin: string,
  minimumCounts: TextCounts = completeTextCounts
): EnglishTextApi {
  return {
    async downloadText(temporaryPath, options) {
      await httpClient.downloadFile(`${origin}/Scriptures/engwebp_vpl.zip`, temporaryPath, options);
      return parseEnglishArchive(await fileStorage.readBytes(temporaryPath), minimumCounts);
    },
  };
}
