import {
  defaultDatabaseDirectory,
  deleteDatabaseAsync,
  importDatabaseFromAssetAsync,
  openDatabaseAsync,
} from 'expo-sqlite';

import { createDatabase } from '@/lib/database/database';
import type { Database } from '@/lib/database/database';

import { openInstalledScripture } from './scripture-installation';
import type { DatabaseFiles } from './scripture-installation';

interface ScriptureAsset {
  assetId: number;
  contentHash: string;
}

export function openScriptureDatabase({ assetId, contentHash }: ScriptureAsset): Promise<Database> {
  const files: DatabaseFiles = {
    open: async (name) => createDatabase(await openDatabaseAsync(name)),
    delete: (name) => deleteDatabaseAsync(name),
    // This is the import that <SQLiteProvider assetSource> performs, usable before React renders.
    copyBundledDatabase: (name) => importDatabaseFromAssetAsync(name, { assetId }),
    getPath: (name) => `${defaultDatabaseDirectory}/${name}`,
  };
  return openInstalledScripture(files, contentHash);
}
