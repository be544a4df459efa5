import type { Verse } from '@/data/scripture/verse';

/** The punctuation of the text, which a query that has no exact match may omit. */
export const versePunctuation = '，。；：、！？「」『』（）〈〉·―－…';

/** Returns the text that is searched and shown as a result: the psalm title, then the verse. */
export function getSearchableText({ title, text }: Pick<Verse, 'title' | 'text'>): string {
  return title === null ? text : `（${title}）${text}`;
}
