import { readdirSync, readFileSync } from 'node:fs';

import BetterSqlite from 'better-sqlite3';

import { bookNames } from '@/lib/scripture/book-names';

import { resolveProjectPath } from '../paths';

const printableAscii = String.fromCharCode(...Array.from({ length: 95 }, (_, index) => 32 + index));

/** Characters that formatted references and dates add at run time. */
const formattingCharacters =
  '第章篇节節年月日星期周週一二三四五六七八九十上下午–—·…“”‘’《》\u00a0\u3000';

function readDatabaseText(databasePath: string): string {
  const sqlite = new BetterSqlite(databasePath, { readonly: true });
  const tableNames = sqlite
    .prepare<[], string>(`SELECT name FROM sqlite_schema WHERE type = 'table'`)
    .pluck()
    .all();
  const tables = tableNames.map((name) => sqlite.prepare(`SELECT * FROM ${name}`).raw().all());
  sqlite.close();
  return JSON.stringify(tables);
}

function readLocaleText(): string {
  return readdirSync(resolveProjectPath('src/locales'), { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.json'))
    .map((filePath) => readFileSync(resolveProjectPath('src/locales', filePath), 'utf8'))
    .join('');
}

/** Covers both scripts, because the interface language and the scripture script can differ. */
export function collectBundledCharacters(databasePath: string): string {
  const texts = [
    printableAscii,
    formattingCharacters,
    ...bookNames.flat(),
    readLocaleText(),
    readDatabaseText(databasePath),
  ];
  return [...new Set(texts.join(''))].join('');
}
