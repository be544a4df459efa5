import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { DownloadOptions } from 'expo-file-system';

/** Each `path` is relative to the document directory, whose location changes across updates. */
export interface FileStorage {
  getUri: (path: string) => string;
  /** Returns 0 if the file does not exist. */
  getSize: (path: string) => number;
  getFreeBytes: () => number;
  /** Returns the paths of the files in `directory`, which need not exist. */
  listFiles: (directory: string) => string[];
  /** Reads the first `byteCount` bytes, or the whole file. */
  readBytes: (path: string, byteCount?: number) => Promise<Uint8Array>;
  /** Rejects on a status other than 2xx. A failure may leave a partial file. */
  download: (url: string, path: string, options?: DownloadOptions) => Promise<void>;
  /** Replaces any file at `destinationPath`. */
  move: (sourcePath: string, destinationPath: string) => void;
  /** Does nothing if the file does not exist. */
  delete: (path: string) => void;
}

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function prepareDestination(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ idempotent: true });
  return file;
}

export const deviceFileStorage: FileStorage = {
  getUri: (path) => getFile(path).uri,

  getSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : 0;
  },

  getFreeBytes: () => Paths.availableDiskSpace,

  listFiles(path) {
    const directory = new Directory(Paths.document, path);
    // Unlike list(), info() creates no native object per file.
    const names = directory.exists ? (directory.info().files ?? []) : [];
    return names.map((name) => `${path}/${name}`);
  },

  async readBytes(path, byteCount) {
    if (byteCount === undefined) return getFile(path).bytes();
    const handle = getFile(path).open(FileMode.ReadOnly);
    try {
      return handle.readBytes(byteCount);
    } finally {
      handle.close();
    }
  },

  async download(url, path, options) {
    await File.downloadFileAsync(url, prepareDestination(path), options);
  },

  move: (sourcePath, destinationPath) =>
    getFile(sourcePath).moveSync(prepareDestination(destinationPath), { overwrite: true }),

  delete(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },
};
