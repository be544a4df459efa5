import { readFileSync, statSync } from 'node:fs';

import BetterSqlite from 'better-sqlite3';

const maxBundleBytes = 35_000_000;
const { fileMetadata } = JSON.parse(readFileSync('dist/metadata.json', 'utf8'));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  const { bundle, assets } = fileMetadata[platform];

  test('has no module from outside src/, assets/ and the dependencies', () => {
    const { sources } = JSON.parse(readFileSync(`dist/${bundle}.map`, 'utf8'));

    const topLevelDirectories = sources.flatMap((source) => /^\/(\w+)\//.exec(source)?.[1] ?? []);

    expect(new Set(topLevelDirectories)).toEqual(new Set(['assets', 'node_modules', 'src']));
  });

  test('has the real scripture text and no other database', () => {
    const query = `SELECT text FROM verses WHERE book = 43 AND chapter = 11 AND verse = 35`;

    const texts = assets
      .filter(({ ext }) => ext === 'db')
      .map(({ path }) => new BetterSqlite(readFileSync(`dist/${path}`)).prepare(query).get().text);

    expect(texts).toEqual(['耶稣哭了。']);
  });

  test('is at most 35 MB with its assets', () => {
    const paths = [bundle, ...assets.map(({ path }) => path)];

    const totalBytes = paths.reduce((sum, path) => sum + statSync(`dist/${path}`).size, 0);

    expect(totalBytes).toBeLessThanOrEqual(maxBundleBytes);
  });
});
