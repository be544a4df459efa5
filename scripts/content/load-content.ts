import type { Devotional } from '@/data/devotionals/devotional';
import type { ProphecyGroup } from '@/data/topics/prophecy';
import type { TopicGroup } from '@/data/topics/topic';
import type { Language } from '@/i18n/languages';
import type { VerseRange } from '@/lib/scripture/reference';

import { readContentFiles } from './content-files';
import type { ContentFiles } from './content-files';
import type { BilingualText, DevotionalText } from './content-schemas';
import { createTraditionalConverter } from './traditional-converter';
import type { AlignedText } from './traditional-converter';

export interface LocalizedContent {
  devotionals: Devotional[];
  topicGroups: TopicGroup[];
  prophecyGroups: ProphecyGroup[];
}

export type Content = Record<Language, LocalizedContent>;

type TextConverter = (text: string, quotedPassage?: VerseRange) => string;

function convertDevotionalText(
  text: DevotionalText,
  convertText: (text: string) => string
): DevotionalText {
  return {
    title: convertText(text.title),
    reflection: convertText(text.reflection),
    questions: text.questions.map(convertText),
    prayer: convertText(text.prayer),
    practice: convertText(text.practice),
  };
}

function localizeContent(
  files: ContentFiles,
  sourceLanguage: keyof BilingualText,
  convertText: TextConverter = (text) => text
): LocalizedContent {
  const localizeText = (text: BilingualText): string => convertText(text[sourceLanguage]);

  return {
    devotionals: files.months.flatMap(({ theme, days }) =>
      days.map(({ day, passage, keyVerse, ...texts }) => ({
        day,
        passage,
        keyVerse,
        theme: localizeText(theme),
        ...convertDevotionalText(texts[sourceLanguage], (text) => convertText(text, passage)),
      }))
    ),
    topicGroups: files.topicGroups.map((group) => ({
      id: group.id,
      title: localizeText(group.title),
      topics: group.topics.map((topic) => ({
        ...topic,
        title: localizeText(topic.title),
        introduction: localizeText(topic.introduction),
      })),
    })),
    prophecyGroups: files.prophecyGroups.map((group) => ({
      id: group.id,
      title: localizeText(group.title),
      prophecies: group.prophecies.map((prophecy) => ({
        ...prophecy,
        title: localizeText(prophecy.title),
      })),
    })),
  };
}

/** Reads and validates content/, and derives zh-Hant from zh-Hans. */
export function loadContent(
  getChapterText: (book: number, chapter: number) => AlignedText
): Content {
  const files = readContentFiles();
  const convertToTraditional = createTraditionalConverter(files.corrections);

  return {
    'zh-Hans': localizeContent(files, 'zh'),
    'zh-Hant': localizeContent(files, 'zh', (text, passage) =>
      convertToTraditional(text, passage && getChapterText(passage.book, passage.chapter))
    ),
    en: localizeContent(files, 'en'),
  };
}
