import { readFileSync } from 'node:fs';
import path from 'node:path';

import { buildFonts } from './fonts/build-fonts';
import { computeSha256, writeFileAtomically } from './incremental-build';
import { bundledDatabasePath } from './paths';
import { buildDatabase } from './scripture/build-database';
import { loadSourceFiles } from './scripture/source-files';
import { parseSourceRows } from './scripture/source-rows';

const contentHashLength = 16;

/** Writes the manifest.json that an entry point imports, beside the database that it describes. */
export function writeManifest(databasePath: string, extraFields: object = {}): void {
  const contentHash = computeSha256(readFileSync(databasePath)).slice(0, contentHashLength);
  const manifestPath = path.join(path.dirname(databasePath), 'manifest.json');
  writeFileAtomically(manifestPath, JSON.stringify({ contentHash, ...extraFields }));
}

/** Builds assets/generated/ from the published text. */
export async function buildBundledData(): Promise<void> {
  const files = await loadSourceFiles();
  const source = {
    // This module pins the source files by checksum.
    inputPaths: [require.resolve('./scripture/source-files')],
    getRows: () => parseSourceRows(files),
  };
  await buildDatabase(source, bundledDatabasePath);
  writeManifest(bundledDatabasePath);
  await buildFonts(bundledDatabasePath);
}
