import type { Database } from 'better-sqlite3';

import { createTextNormalizer } from '@/data/search/normalization';
import { getSearchableText } from '@/data/search/search-text';
import { getVerseId } from '@/lib/scripture/verse-id';

import type { CleanVerse } from './clean-text';

type IndexedVerse = CleanVerse & { id: number; searchText: string };

const createTablesSql = `
  -- A row marks a translation as completely installed.
  CREATE TABLE translations (id TEXT PRIMARY KEY) WITHOUT ROWID;
  CREATE TABLE verses (
    id INTEGER PRIMARY KEY,
    translation TEXT NOT NULL,
    book INTEGER NOT NULL,
    chapter INTEGER NOT NULL,
    verse INTEGER NOT NULL,
    verse_end INTEGER NOT NULL,
    -- The normalized title and text, or NULL where that equals text.
    search_text TEXT,
    title TEXT,
    text TEXT NOT NULL,
    title_traditional TEXT,
    text_traditional TEXT,
    UNIQUE (translation, book, chapter, verse)
  );
  CREATE TABLE character_map (traditional TEXT PRIMARY KEY, simplified TEXT NOT NULL) WITHOUT ROWID;
  CREATE TABLE search_index (
    character TEXT PRIMARY KEY,
    verse_count INTEGER NOT NULL,
    -- A JSON array, in ascending order.
    verse_ids TEXT NOT NULL
  );`;

function insertVerses(sqlite: Database, verses: IndexedVerse[]): void {
  const insert = sqlite.prepare(
    `INSERT INTO verses VALUES (@id, 'cuv', @book, @chapter, @verse, @verseEnd,
       nullif(@searchText, @text), @title, @text, @traditionalTitle, @traditionalText)`
  );
  for (const { simplified, traditional, ...verse } of verses) {
    insert.run({
      ...verse,
      ...simplified,
      traditionalTitle: traditional.title,
      traditionalText: traditional.text,
    });
  }
  sqlite.exec(`INSERT INTO translations VALUES ('cuv')`);
}

function insertSearchIndex(sqlite: Database, verses: IndexedVerse[]): void {
  const verseIdsByCharacter = new Map<string, number[]>();
  for (const { id, searchText } of verses) {
    for (const character of new Set(searchText)) {
      const verseIds = verseIdsByCharacter.get(character) ?? [];
      verseIds.push(id);
      verseIdsByCharacter.set(character, verseIds);
    }
  }

  const insert = sqlite.prepare('INSERT INTO search_index VALUES (?, ?, ?)');
  for (const [character, verseIds] of verseIdsByCharacter) {
    insert.run(character, verseIds.length, JSON.stringify(verseIds));
  }
}

export function writeVerseTables(
  sqlite: Database,
  verses: CleanVerse[],
  characterMap: Map<string, string>
): void {
  const normalizeText = createTextNormalizer(characterMap);
  const indexedVerses = verses.map((verse) => ({
    ...verse,
    id: getVerseId(verse),
    searchText: normalizeText(getSearchableText(verse.simplified)),
  }));

  sqlite.transaction(() => {
    sqlite.exec(createTablesSql);
    insertVerses(sqlite, indexedVerses);
    insertSearchIndex(sqlite, indexedVerses);
    const insertMapping = sqlite.prepare('INSERT INTO character_map VALUES (?, ?)');
    for (const mapping of characterMap) insertMapping.run(mapping);
  })();
}
