import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Script } from '@/lib/scripture/script';

import { computeSha256, writeFileAtomically } from '../incremental-build';
import { resolveProjectPath } from '../paths';

interface SourceFile {
  url: string;
  sha256: string;
}

interface SourceOptions {
  localDirectory: string;
  cacheDirectory: string;
  /** The longest wait for the next bytes; a slow download that makes progress continues. */
  idleTimeoutMs: number;
}

const sourceFiles: Record<Script, SourceFile> = {
  simplified: {
    url: 'https://api.getbible.net/v2/cus.json',
    sha256: 'f7c98f5621e9146253220c0acd2dd00359b6c30e354fb136f8773bfc114cd061',
  },
  traditional: {
    url: 'https://api.getbible.net/v2/cut.json',
    sha256: '2d08f4bee5ecd0d8e8dca80334a6238992d14077dae0d7d7684ad0202c95d9ea',
  },
};

export class SourceUnavailableError extends Error {}

function verifyChecksum(data: Buffer, expectedSha256: string, origin: string): Buffer {
  const sha256 = computeSha256(data);
  if (sha256 !== expectedSha256) {
    throw new Error(`SHA-256 of ${origin} must be ${expectedSha256}, received ${sha256}`);
  }
  return data;
}

async function downloadFile(url: string, idleTimeoutMs: number): Promise<Buffer> {
  const controller = new AbortController();
  const abortDownload = (): void => controller.abort(new Error(`no data for ${idleTimeoutMs} ms`));
  let timer = setTimeout(abortDownload, idleTimeoutMs);
  try {
    const response = await fetch(url, { signal: controller.signal });
    if (!response.ok || !response.body) throw new Error(`HTTP status ${response.status}`);
    const chunks: Uint8Array[] = [];
    for await (const chunk of response.body) {
      chunks.push(chunk);
      clearTimeout(timer);
      timer = setTimeout(abortDownload, idleTimeoutMs);
    }
    return Buffer.concat(chunks);
  } finally {
    clearTimeout(timer);
  }
}

/** Returns the verified file from the local directory, the cache or its URL, in that order. */
export async function loadSourceFile(
  { url, sha256 }: SourceFile,
  { localDirectory, cacheDirectory, idleTimeoutMs }: SourceOptions
): Promise<Buffer> {
  const fileName = path.posix.basename(url);
  const cachePath = path.join(cacheDirectory, fileName);
  const existingPath = [path.join(localDirectory, fileName), cachePath].find(existsSync);
  if (existingPath) return verifyChecksum(readFileSync(existingPath), sha256, existingPath);

  const data = await downloadFile(url, idleTimeoutMs)
    .then((body) => verifyChecksum(body, sha256, 'the response'))
    .catch((error: unknown) => {
      throw new SourceUnavailableError(
        `Cannot download ${url} (${String(error)}). Connect to the internet, or set ` +
          `SCRIPTURE_SOURCE_DIRECTORY (now ${localDirectory}) to a directory that contains ${fileName}.`
      );
    });
  writeFileAtomically(cachePath, data);
  return data;
}

export async function loadSourceFiles(): Promise<Record<Script, Buffer>> {
  const options = {
    localDirectory: resolveProjectPath(
      process.env.SCRIPTURE_SOURCE_DIRECTORY ?? '../shared/scripture'
    ),
    cacheDirectory: resolveProjectPath('.cache/scripture'),
    idleTimeoutMs: 8000,
  };
  const [simplified, traditional] = await Promise.all([
    loadSourceFile(sourceFiles.simplified, options),
    loadSourceFile(sourceFiles.traditional, options),
  ]);
  return { simplified, traditional };
}
