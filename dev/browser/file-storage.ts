import type { FileStorage } from '@/services/file-storage';

import { conditionsStore } from '../conditions';

interface FileEntry {
  url: string;
  size: number;
}

function getEntry(path: string): FileEntry {
  const json = localStorage.getItem(path);
  return json === null ? { url: '', size: 0 } : JSON.parse(json);
}

async function fetchBytes(url: string): Promise<Uint8Array> {
  const response = await fetch(url);
  return new Uint8Array(await response.arrayBuffer());
}

/** A file is a localStorage entry that holds the URL of its content. */
export const browserFileStorage: FileStorage = {
  getUri: (path) => getEntry(path).url,
  getSize: (path) => getEntry(path).size,
  getFreeBytes: () =>
    conditionsStore.getState().freeSpace === 'low' ? 32_000_000 : 24_600_000_000,
  listFiles: (directory) =>
    Object.keys(localStorage).filter((path) => path.startsWith(`${directory}/`)),
  readBytes: async (path, byteCount) =>
    (await fetchBytes(getEntry(path).url)).subarray(0, byteCount),
  async download(url, path) {
    const entry: FileEntry = { url, size: (await fetchBytes(url)).length };
    localStorage.setItem(path, JSON.stringify(entry));
  },
  move(sourcePath, destinationPath) {
    localStorage.setItem(destinationPath, JSON.stringify(getEntry(sourcePath)));
    localStorage.removeItem(sourcePath);
  },
  delete: (path) => localStorage.removeItem(path),
};
