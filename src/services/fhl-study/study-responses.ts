import { z } from 'zod';

import type { VerseReference } from '@/lib/scripture/reference';
import { createStrongsNumber } from '@/lib/study/strongs-number';
import type { StrongsNumber } from '@/lib/study/strongs-number';
import type {
  Cognate,
  Commentary,
  DictionaryEntry,
  StudyWord,
  WordAnalysis,
} from '@/services/study-api';

const textSchema = z
  .string()
  .nullish()
  .transform((text) => text ?? '');

const lineSchema = textSchema.transform((text) => text.replace(/\s+/g, ' ').trim());

const envelopeSchema = z.object({
  status: z.literal('success'),
  record_count: z.int(),
  record: z.array(z.unknown()).default([]),
});

const wordRecordSchema = z.object({
  bid: z.int(),
  chap: z.int(),
  sec: z.int(),
  /** 0 is the summary of the verse. */
  wid: z.int(),
  word: lineSchema,
  exp: lineSchema,
  sn: lineSchema,
  pro: lineSchema,
  wform: lineSchema,
  orig: lineSchema,
  remark: lineSchema,
});

const dictionaryRecordSchema = z.object({
  sn: lineSchema,
  orig: lineSchema,
  dic_text: textSchema,
  edic_text: textSchema,
  same: z.array(z.object({ word: lineSchema, csn: lineSchema, cexp: lineSchema })).nullish(),
});

const commentaryRecordSchema = z.object({ title: lineSchema, com_text: textSchema });

function parseJson(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    // qp.php can omit a value, as in `"wform":,` for Acts 7:7.
    return JSON.parse(body.replace(/("\w+":)(?=\s*[,}])/g, '$1null'));
  }
}

function parseRecords<Fields>(body: string, recordSchema: z.ZodType<Fields>): Fields[] {
  const envelope = envelopeSchema.parse(parseJson(body));
  // An empty result of sd.php contains a placeholder record.
  return envelope.record_count === 0 ? [] : z.array(recordSchema).parse(envelope.record);
}

function createStudyWord(record: z.infer<typeof wordRecordSchema>): StudyWord {
  return {
    text: record.word,
    lemma: record.orig,
    gloss: record.exp,
    partOfSpeech: record.pro,
    morphology: record.wform,
    remark: record.remark.replace(/<!|!>/g, ''),
    strongsNumber: createStrongsNumber('G', record.sn),
  };
}

export function parseWordAnalysis(body: string, reference: VerseReference): WordAnalysis | null {
  const records = parseRecords(body, wordRecordSchema);
  const summary = records.find(({ wid }) => wid === 0);
  if (!summary) return null;

  // The provider can answer with another book and still report success.
  const expectedVerse = `${reference.book}:${reference.chapter}:${reference.verse}`;
  const receivedVerse = `${summary.bid}:${summary.chap}:${summary.sec}`;
  if (receivedVerse !== expectedVerse) {
    throw new Error(`bid:chap:sec must be ${expectedVerse}, received ${receivedVerse}`);
  }

  return {
    greekText: summary.word,
    literalTranslation: summary.exp,
    words: records.filter(({ wid, word }) => wid > 0 && word !== '+').map(createStudyWord),
  };
}

export function parseDictionaryEntry(
  body: string,
  { prefix, key }: StrongsNumber
): DictionaryEntry | null {
  const [record] = parseRecords(body, dictionaryRecordSchema);
  // A dummy entry has number 0, and 31 is a different word from the sub-entry 31a.
  if (!record || createStrongsNumber(prefix, record.sn)?.key !== key) return null;

  const cognates = (record.same ?? []).flatMap(({ csn, word, cexp }): Cognate[] => {
    const strongsNumber = createStrongsNumber(prefix, csn);
    if (!strongsNumber || strongsNumber.key === key) return [];
    return [{ strongsNumber, lemma: word, gloss: cexp }];
  });
  return {
    lemma: record.orig,
    chineseText: record.dic_text,
    englishText: record.edic_text,
    cognates,
  };
}

export function parseCommentary(body: string): Commentary | null {
  const [record] = parseRecords(body, commentaryRecordSchema);
  if (!record || record.com_text.trim() === '') return null;
  return { title: record.title, text: record.com_text };
}
