import { readFileSync } from 'node:fs';
import path from 'node:path';

import subsetFont from 'subset-font';

import { buildIfStale, writeFileAtomically } from '../incremental-build';
import { fontDirectory, resolveProjectPath } from '../paths';
import { collectBundledCharacters } from './bundled-characters';

const chineseFontPaths = [
  require.resolve('@expo-google-fonts/noto-serif-sc/400Regular/NotoSerifSC_400Regular.ttf'),
  require.resolve('@expo-google-fonts/noto-serif-sc/700Bold/NotoSerifSC_700Bold.ttf'),
  require.resolve('@expo-google-fonts/noto-serif-tc/400Regular/NotoSerifTC_400Regular.ttf'),
  require.resolve('@expo-google-fonts/noto-serif-tc/700Bold/NotoSerifTC_700Bold.ttf'),
];

// Bundled whole, because they also draw downloaded English and Greek text.
const latinFontPaths = [
  require.resolve('@expo-google-fonts/literata/400Regular/Literata_400Regular.ttf'),
  require.resolve('@expo-google-fonts/literata/700Bold/Literata_700Bold.ttf'),
];

function getOutputPath(fontPath: string): string {
  return path.join(fontDirectory, path.basename(fontPath));
}

/** Subsets the fonts to the characters of the interface and of the database at `databasePath`. */
export function buildFonts(databasePath: string): Promise<void> {
  const inputPaths = [
    databasePath,
    'scripts/fonts',
    'src/locales',
    'src/lib/scripture',
    'package-lock.json',
  ];
  return buildIfStale({
    inputPaths: inputPaths.map((inputPath) => resolveProjectPath(inputPath)),
    outputPaths: [...chineseFontPaths, ...latinFontPaths].map(getOutputPath),
    digestPath: `${fontDirectory}.digest`,
    async build() {
      const characters = collectBundledCharacters(databasePath);
      for (const fontPath of chineseFontPaths) {
        const subset = await subsetFont(readFileSync(fontPath), characters, {
          targetFormat: 'sfnt',
        });
        writeFileAtomically(getOutputPath(fontPath), subset);
      }
      for (const fontPath of latinFontPaths) {
        writeFileAtomically(getOutputPath(fontPath), readFileSync(fontPath));
      }
      console.log(`Built ${path.relative('.', fontDirectory)}`);
    },
  });
}
