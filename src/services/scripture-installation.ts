import type { Database } from '@/lib/database/database';

/** The database directory. Each `name` is a file name in it. */
export interface DatabaseFiles {
  /** Creates the file if it does not exist. */
  open(name: string): Promise<Database>;
  /** Rejects if the file does not exist. */
  delete(name: string): Promise<void>;
  copyBundledDatabase(name: string): Promise<void>;
  getPath(name: string): string;
}

// expo-sqlite cannot list its directory, so this database records every copy that was started.
const registryName = 'scripture-registry.db';

async function runWithDatabase<Result>(
  files: DatabaseFiles,
  name: string,
  task: (database: Database) => Promise<Result>
): Promise<Result> {
  const database = await files.open(name);
  try {
    return await task(database);
  } finally {
    await database.close();
  }
}

/** SQLite rejects any query on a file that is shorter than its header declares. */
function isDatabaseIntact(files: DatabaseFiles, name: string): Promise<boolean> {
  return runWithDatabase(files, name, (database) =>
    database.getFirst('SELECT id FROM translations').then(Boolean, () => false)
  );
}

async function deleteIfExists(files: DatabaseFiles, name: string): Promise<void> {
  const database = await files.open(name);
  await database.close();
  await files.delete(name);
}

async function copyDownloadedTranslations(database: Database, previousPath: string): Promise<void> {
  await database.run('ATTACH ? AS previous', [previousPath]);
  await database.executeScript(`
    INSERT INTO main.verses (translation, book, chapter, verse, verse_end, title, text)
      SELECT translation, book, chapter, verse, verse_end, title, text FROM previous.verses
      WHERE translation IN (SELECT id FROM previous.translations WHERE id <> 'cuv');
    INSERT INTO main.translations (id) SELECT id FROM previous.translations WHERE id <> 'cuv';`);
}

async function installIfNeeded(
  files: DatabaseFiles,
  registry: Database,
  name: string
): Promise<void> {
  const installed = await registry.getFirst<{ name: string }>(
    'SELECT name FROM files WHERE is_installed'
  );
  const intactName =
    installed && (await isDatabaseIntact(files, installed.name)) ? installed.name : null;
  if (intactName === name) return;

  await registry.run('INSERT OR REPLACE INTO files VALUES (?, FALSE)', [name]);
  await deleteIfExists(files, name);
  await files.copyBundledDatabase(name);
  if (intactName !== null) {
    await runWithDatabase(files, name, (database) =>
      copyDownloadedTranslations(database, files.getPath(intactName))
    );
  }
  // The commit point: after an interruption before it, the next call repeats the installation.
  await registry.run('UPDATE files SET is_installed = (name = ?)', [name]);
}

async function deleteObsoleteFiles(files: DatabaseFiles, registry: Database): Promise<void> {
  const obsoleteFiles = await registry.getAll<{ name: string }>(
    'SELECT name FROM files WHERE NOT is_installed'
  );
  for (const { name } of obsoleteFiles) {
    await deleteIfExists(files, name);
    await registry.run('DELETE FROM files WHERE name = ?', [name]);
  }
}

/** Opens the copy of the bundled database for `contentHash`, and installs it first if necessary. */
export async function openInstalledScripture(
  files: DatabaseFiles,
  contentHash: string
): Promise<Database> {
  const name = `scripture-${contentHash}.db`;
  await runWithDatabase(files, registryName, async (registry) => {
    await registry.executeScript(
      'CREATE TABLE IF NOT EXISTS files (name TEXT PRIMARY KEY, is_installed INTEGER NOT NULL)'
    );
    await installIfNeeded(files, registry, name);
    await deleteObsoleteFiles(files, registry);
  });
  return files.open(name);
}
