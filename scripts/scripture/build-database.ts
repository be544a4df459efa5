import path from 'node:path';

import BetterSqlite from 'better-sqlite3';

import type { Script } from '@/lib/scripture/script';

import { writeContentTables } from '../content/content-tables';
import { loadContent } from '../content/load-content';
import { buildIfStale, writeFileAtomically } from '../incremental-build';
import { resolveProjectPath } from '../paths';
import { buildCharacterMap, cleanSourceRows } from './clean-text';
import type { SourceRow } from './source-rows';
import { writeVerseTables } from './verse-tables';

interface DatabaseSource {
  /** The files that determine the result of `getRows`. */
  inputPaths: string[];
  getRows(): SourceRow[];
}

const builderInputPaths = [
  'content',
  'scripts/content',
  'scripts/scripture',
  'src/lib/scripture',
  'src/data/search/normalization.ts',
  'src/data/search/search-text.ts',
  'package-lock.json',
].map((inputPath) => resolveProjectPath(inputPath));

function serializeDatabase(rows: SourceRow[]): Buffer {
  const sqlite = new BetterSqlite(':memory:');
  writeVerseTables(sqlite, cleanSourceRows(rows), buildCharacterMap(rows));

  const selectChapter = sqlite.prepare<[number, number], Record<Script, string>>(
    `SELECT text AS simplified, text_traditional AS traditional FROM verses
     WHERE translation = 'cuv' AND book = ? AND chapter = ? ORDER BY verse`
  );
  const content = loadContent((book, chapter) => {
    const verses = selectChapter.all(book, chapter);
    return {
      simplified: verses.map(({ simplified }) => simplified).join(''),
      traditional: verses.map(({ traditional }) => traditional).join(''),
    };
  });
  writeContentTables(sqlite, content);
  return sqlite.exec('VACUUM').serialize();
}

export function buildDatabase(source: DatabaseSource, outputPath: string): Promise<void> {
  return buildIfStale({
    inputPaths: [...source.inputPaths, ...builderInputPaths],
    outputPaths: [outputPath],
    digestPath: `${outputPath}.digest`,
    build() {
      writeFileAtomically(outputPath, serializeDatabase(source.getRows()));
      console.log(`Built ${path.relative('.', outputPath)}`);
    },
  });
}
