import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { verseColumns } from '@/data/scripture/verse-queries';
import type { Language } from '@/i18n/languages';
import { books } from '@/lib/scripture/books';
import type { BookNameStyle } from '@/lib/scripture/books';

import { bundledDatabasePath, fontDirectory, resolveProjectPath } from '../../scripts/paths';
import { openBundledDatabase } from './bundled-database';

const database = openBundledDatabase();

async function getBundledText(language: Language, style: BookNameStyle) {
  const localeDirectory = resolveProjectPath('src/locales', language);
  const locales = readdirSync(localeDirectory).map((name) =>
    readFileSync(path.join(localeDirectory, name), 'utf8')
  );
  const content = await Promise.all(
    ['devotionals', 'topic_groups', 'prophecy_groups'].map((table) =>
      database.getAll(`SELECT * FROM ${table} WHERE language = ?`, [language])
    )
  );
  const bookNames = books.map(({ names, abbreviations }) => names[style] + abbreviations[style]);
  const verses =
    style === 'english' ? [] : await database.getAll(`SELECT ${verseColumns[style]} FROM verses`);
  return JSON.stringify([locales, content, bookNames, verses]);
}

function findMissingCharacters(fontName: string, text: string) {
  const scriptPath = require.resolve('./print-font-characters.mjs');
  const fontPath = path.join(fontDirectory, `${fontName}.ttf`);
  const characters = new Set(execFileSync(process.execPath, [scriptPath, fontPath]).toString());
  return [...new Set(text)].filter((character) => !characters.has(character));
}

describe.each(['400Regular', '700Bold'])('weight %s', (weight) => {
  test.each([
    ['NotoSerifSC', 'zh-Hans', 'simplified'],
    ['NotoSerifSC', 'zh-Hant', 'traditional'],
    ['NotoSerifTC', 'zh-Hant', 'traditional'],
  ] as const)('of %s covers all %s text', async (family, language, script) => {
    const text = await getBundledText(language, script);

    expect(findMissingCharacters(`${family}_${weight}`, text)).toEqual([]);
  });

  test('of Literata covers all English text, apart from the Chinese that it quotes', async () => {
    const text = (await getBundledText('en', 'english')).replace(/[\u3000-\uffef]/g, '');

    expect(findMissingCharacters(`Literata_${weight}`, text)).toEqual([]);
  });
});

test('keeps the database and the fonts within 26 MB', () => {
  const fontPaths = readdirSync(fontDirectory).map((name) => path.join(fontDirectory, name));

  const byteCount = [bundledDatabasePath, ...fontPaths].reduce(
    (sum, filePath) => sum + statSync(filePath).size,
    0
  );

  expect(byteCount).toBeLessThanOrEqual(26_000_000);
});
