import { readFileSync } from 'node:fs';

import { buildBundledData, writeManifest } from '../scripts/bundled-data';
import { buildFonts } from '../scripts/fonts/build-fonts';
import { writeFileAtomically } from '../scripts/incremental-build';
import { bundledDatabasePath, resolveProjectPath } from '../scripts/paths';
import { runCommand } from '../scripts/run-command';
import { SourceUnavailableError } from '../scripts/scripture/source-files';
import { buildProviderData } from './provider-data';
import { buildStandInDatabase, standInDatabasePath } from './stand-in-database';

const devDatabasePath = resolveProjectPath('dev/generated/scripture.db');

function copyToDevDatabase(databasePath: string): void {
  writeFileAtomically(devDatabasePath, readFileSync(databasePath));
  writeManifest(devDatabasePath, { isStandIn: databasePath === standInDatabasePath });
}

runCommand(async () => {
  await buildProviderData();
  try {
    await buildBundledData();
    copyToDevDatabase(bundledDatabasePath);
  } catch (error) {
    if (!(error instanceof SourceUnavailableError)) throw error;
    console.warn(
      `${error.message}\nUsing the stand-in text in place of the Chinese Union Version.`
    );
    await buildStandInDatabase();
    await buildFonts(standInDatabasePath);
    copyToDevDatabase(standInDatabasePath);
  }
});
