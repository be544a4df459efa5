import { verseReferenceSchema } from '@/lib/scripture/reference';
import type { VerseReference } from '@/lib/scripture/reference';
import type { Script } from '@/lib/scripture/script';
import type { StrongsPrefix } from '@/lib/study/strongs-number';
import type { HttpClient } from '@/services/http-client';
import type { StudyApi } from '@/services/study-api';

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
  const getBody = (path: string, query: string, script: Script): Promise<string> =>
    httpClient.getText(`${origin}/api/${path}?${query}&gb=${scriptIds[script]}`);

  return {
    async getWordAnalysis(reference, script) {
      const body = await getBody('qp.php', createVerseQuery(reference), script);
      return parseWordAnalysis(body, reference);
    },
    async getDictionaryEntry(strongsNumber, script) {
      const query = `N=${dictionaryIds[strongsNumber.prefix]}&k=${strongsNumber.key}`;
      return parseDictionaryEntry(await getBody('sd.php', query, script), strongsNumber);
    },
    async getCommentary(reference, script) {
      const query = `book=${commentaryId}&${createVerseQuery(reference)}`;
      return parseCommentary(await getBody('sc.php', query, script));
    },
  };
}
