import { verseReferenceSchema } from '@/lib/scripture/reference';
import type { VerseReference } from '@/lib/scripture/reference';
import type { Script } from '@/lib/scripture/script';
import type { StrongsPrefix } from '@/lib/study/strongs-number';
import type { HttpClient } from '@/services/http-client';
import type { StudyApi, StudyOptions } from '@/services/study-api';

import { parseCommentary, parseDictionaryEntry, parseWordAnalysis } from './study-responses';

const scriptIds: Record<Script, number> = { traditional: 0, simplified: 1 };
const dictionaryIds: Record<StrongsPrefix, number> = { G: 0, H: 1 };

/** FHL's own commentary. The `book` parameter of sc.php selects a commentary, not a Bible book. */
const commentaryId = 3;

function createVerseQuery(reference: VerseReference): string {
  const { book, chapter, verse } = verseReferenceSchema.parse(reference);
  return `bid=${book}&chap=${chapter}&sec=${verse}`;
}

export function createStudyApi(httpClient: HttpClient, origin: string): StudyApi {
  const getBody = (
    path: string,
    query: string,
    { script, signal }: StudyOptions
  ): Promise<string> =>
    httpClient.getText(`${origin}/api/${path}?${query}&gb=${scriptIds[script]}`, signal);

  return {
    async getWordAnalysis(reference, options) {
      const body = await getBody('qp.php', createVerseQuery(reference), options);
      return parseWordAnalysis(body, reference);
    },
    async getDictionaryEntry(strongsNumber, options) {
      const query = `N=${dictionaryIds[strongsNumber.prefix]}&k=${strongsNumber.key}`;
      return parseDictionaryEntry(await getBody('sd.php', query, options), strongsNumber);
    },
    async getCommentary(reference, options) {
      const query = `book=${commentaryId}&${createVerseQuery(reference)}`;
      return parseCommentary(await getBody('sc.php', query, options));
    },
  };
}
