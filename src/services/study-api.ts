import type { VerseReference } from '@/lib/scripture/reference';
import type { Script } from '@/lib/scripture/script';
import type { StrongsNumber } from '@/lib/study/strongs-number';

export interface StudyWord {
  /** The inflected form. */
  text: string;
  lemma: string;
  gloss: string;
  partOfSpeech: string;
  morphology: string;
  remark: string;
  strongsNumber: StrongsNumber | null;
}

export interface WordAnalysis {
  /** `+` signs enclose the readings of a textual variant. */
  greekText: string;
  literalTranslation: string;
  words: StudyWord[];
}

export interface Cognate {
  strongsNumber: StrongsNumber;
  lemma: string;
  gloss: string;
}

/** The texts are hard-wrapped and contain the provider's markup. Either may be empty. */
export interface DictionaryEntry {
  lemma: string;
  chineseText: string;
  englishText: string;
  cognates: Cognate[];
}

/** The commentary on the whole passage that contains a verse. */
export interface Commentary {
  title: string;
  /** A hard-wrapped outline that contains the provider's markup. */
  text: string;
}

export interface StudyOptions {
  script: Script;
  signal?: AbortSignal;
}

/** Resolves to null if the provider has no record for `key`, and rejects on any failure. */
export type StudyRequest<Key, Result> = (key: Key, options: StudyOptions) => Promise<Result | null>;

export interface StudyApi {
  getWordAnalysis: StudyRequest<VerseReference, WordAnalysis>;
  getDictionaryEntry: StudyRequest<StrongsNumber, DictionaryEntry>;
  getCommentary: StudyRequest<VerseReference, Commentary>;
}
