import type { Database } from 'better-sqlite3';

import { languages } from '@/i18n/languages';
import type { Language } from '@/i18n/languages';

import type { Content, LocalizedContent } from './load-content';

// The questions, topics and prophecies columns hold JSON arrays, which are always read whole.
const createTablesSql = `
  CREATE TABLE devotionals (
    language TEXT NOT NULL,
    day INTEGER NOT NULL,
    title TEXT NOT NULL,
    book INTEGER NOT NULL,
    chapter INTEGER NOT NULL,
    verse_start INTEGER NOT NULL,
    verse_end INTEGER NOT NULL,
    key_verse INTEGER NOT NULL,
    theme TEXT NOT NULL,
    reflection TEXT NOT NULL,
    questions TEXT NOT NULL,
    prayer TEXT NOT NULL,
    practice TEXT NOT NULL,
    PRIMARY KEY (language, day)
  );
  CREATE TABLE topic_groups (
    language TEXT NOT NULL,
    position INTEGER NOT NULL,
    id TEXT NOT NULL,
    title TEXT NOT NULL,
    topics TEXT NOT NULL,
    PRIMARY KEY (language, position)
  );
  CREATE TABLE prophecy_groups (
    language TEXT NOT NULL,
    position INTEGER NOT NULL,
    id TEXT NOT NULL,
    title TEXT NOT NULL,
    prophecies TEXT NOT NULL,
    PRIMARY KEY (language, position)
  );`;

function insertLocalizedContent(
  sqlite: Database,
  language: Language,
  { devotionals, topicGroups, prophecyGroups }: LocalizedContent
): void {
  const insertDevotional = sqlite.prepare(
    `INSERT INTO devotionals VALUES (@language, @day, @title, @book, @chapter, @verseStart,
       @verseEnd, @keyVerse, @theme, @reflection, @questions, @prayer, @practice)`
  );
  for (const { passage, questions, ...fields } of devotionals) {
    insertDevotional.run({ language, ...fields, ...passage, questions: JSON.stringify(questions) });
  }

  const insertTopicGroup = sqlite.prepare('INSERT INTO topic_groups VALUES (?, ?, ?, ?, ?)');
  for (const [position, { id, title, topics }] of topicGroups.entries()) {
    insertTopicGroup.run(language, position, id, title, JSON.stringify(topics));
  }

  const insertProphecyGroup = sqlite.prepare('INSERT INTO prophecy_groups VALUES (?, ?, ?, ?, ?)');
  for (const [position, { id, title, prophecies }] of prophecyGroups.entries()) {
    insertProphecyGroup.run(language, position, id, title, JSON.stringify(prophecies));
  }
}

export function writeContentTables(sqlite: Database, content: Content): void {
  sqlite.transaction(() => {
    sqlite.exec(createTablesSql);
    for (const language of languages) insertLocalizedContent(sqlite, language, content[language]);
  })();
}
