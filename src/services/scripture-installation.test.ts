import { mkdtempSync, readdirSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { openSqliteDatabase } from '../../test/support/sqlite-connection';
import { standInDatabaseContent } from '../../test/support/stand-in-database';
import { openInstalledScripture } from './scripture-installation';
import type { DatabaseFiles } from './scripture-installation';

const insertEnglishVerseSql = `INSERT INTO verses (translation, book, chapter, verse, verse_end, text)
  VALUES ('web', 1, 1, 1, 1, 'In the beginning');`;
const installEnglishSql = `${insertEnglishVerseSql} INSERT INTO translations VALUES ('web');`;
const chinese = { translation: 'cuv', verseCount: 31032, isInstalled: 1 };
const english = { translation: 'web', verseCount: 1, isInstalled: 1 };

let directory: string;

const getPath = (name: string) => path.join(directory, name);

const files: DatabaseFiles = {
  getPath,
  open: async (name) => openSqliteDatabase(getPath(name)),
  delete: async (name) => rmSync(getPath(name)),
  copyBundledDatabase: async (name) =>
    writeFileSync(getPath(name), standInDatabaseContent, { flag: 'wx' }),
};

async function copyPartially(name: string) {
  writeFileSync(getPath(name), standInDatabaseContent.subarray(0, 100_000));
  throw new Error('interrupted');
}

async function installAndExecute(contentHash: string, sql = '') {
  const database = await openInstalledScripture(files, contentHash);
  await database.executeScript(sql);
  await database.close();
}

async function openAndCountVerses(contentHash: string, overrides: Partial<DatabaseFiles> = {}) {
  const database = await openInstalledScripture({ ...files, ...overrides }, contentHash);
  const counts = await database.getAll(
    `SELECT translation, count(*) AS verseCount, translation IN translations AS isInstalled
     FROM verses GROUP BY translation`
  );
  await database.close();
  return counts;
}

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'scripture-installation-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

describe('openInstalledScripture', () => {
  test('copies the bundled database on the first call only', async () => {
    await installAndExecute('a');

    expect(await openAndCountVerses('a', { copyBundledDatabase: copyPartially })).toEqual([
      chinese,
    ]);
  });

  test('repeats an interrupted copy', async () => {
    await expect(openAndCountVerses('a', { copyBundledDatabase: copyPartially })).rejects.toThrow(
      'interrupted'
    );

    expect(await openAndCountVerses('a')).toEqual([chinese]);
  });

  test.each([0, 100_000])(
    'replaces an installed file that is truncated to %i bytes',
    async (byteCount) => {
      await installAndExecute('a');
      truncateSync(getPath('scripture-a.db'), byteCount);

      expect(await openAndCountVerses('a')).toEqual([chinese]);
    }
  );
});

describe('openInstalledScripture with a new content hash', () => {
  test('carries the English text over', async () => {
    await installAndExecute('a', installEnglishSql);

    expect(await openAndCountVerses('b')).toEqual([chinese, english]);
  });

  test('drops a partly installed English text', async () => {
    await installAndExecute('a', insertEnglishVerseSql);

    expect(await openAndCountVerses('b')).toEqual([chinese]);
  });

  test('keeps the English text through an interrupted update', async () => {
    await installAndExecute('a', installEnglishSql);
    await expect(openAndCountVerses('b', { copyBundledDatabase: copyPartially })).rejects.toThrow(
      'interrupted'
    );

    expect(await openAndCountVerses('b')).toEqual([chinese, english]);
  });

  test('deletes the previous file and abandoned copies', async () => {
    await installAndExecute('a');
    await expect(openAndCountVerses('b', { copyBundledDatabase: copyPartially })).rejects.toThrow(
      'interrupted'
    );

    await installAndExecute('c');

    expect(readdirSync(directory)).toEqual(['scripture-c.db', 'scripture-registry.db']);
  });

  test('succeeds when the previous file is corrupt', async () => {
    await installAndExecute('a', installEnglishSql);
    writeFileSync(getPath('scripture-a.db'), 'not a database');

    expect(await openAndCountVerses('b')).toEqual([chinese]);
  });
});
