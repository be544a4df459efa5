// Runs under test:data, because the native Jest presets replace Node's fetch.
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { ServerResponse } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { z } from 'zod';

import { computeSha256 } from '../../scripts/incremental-build';
import { loadSourceFile } from '../../scripts/scripture/source-files';

const content = '{"books":[]}';
const sendResponse = jest.fn<unknown, [ServerResponse]>();
const server = createServer((_, response) => sendResponse(response));

let directory: string;
let url: string;

async function loadText(idleTimeoutMs = 5000) {
  const options = {
    localDirectory: directory,
    cacheDirectory: path.join(directory, 'cache'),
    idleTimeoutMs,
  };
  return String(await loadSourceFile({ url, sha256: computeSha256(content) }, options));
}

beforeEach(async () => {
  directory = mkdtempSync(path.join(tmpdir(), 'source-files-'));
  sendResponse.mockReset().mockImplementation((response) => response.end(content));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url = `http://127.0.0.1:${z.object({ port: z.int() }).parse(server.address()).port}/cus.json`;
});

afterEach(() => {
  server.close().closeAllConnections();
  rmSync(directory, { recursive: true });
});

describe('loadSourceFile', () => {
  test('prefers the local copy to a download', async () => {
    writeFileSync(path.join(directory, 'cus.json'), content);

    expect(await loadText()).toBe(content);
    expect(sendResponse).not.toHaveBeenCalled();
  });

  test('downloads once, then reads the cache', async () => {
    await loadText();

    expect(await loadText()).toBe(content);
    expect(sendResponse).toHaveBeenCalledTimes(1);
  });

  test('rejects a local copy with another checksum', async () => {
    writeFileSync(path.join(directory, 'cus.json'), 'modified');

    await expect(loadText()).rejects.toThrow(/SHA-256 of .*cus\.json/);
  });

  test('does not cache a download with another checksum', async () => {
    sendResponse.mockImplementation((response) => response.end('modified'));

    await expect(loadText()).rejects.toThrow('SHA-256');
    expect(existsSync(path.join(directory, 'cache'))).toBe(false);
  });

  test('names the URL and the variable after an HTTP error', async () => {
    sendResponse.mockImplementation((response) => response.writeHead(503).end());

    await expect(loadText()).rejects.toThrow(new RegExp(`${url}.*503.*SCRIPTURE_SOURCE_DIRECTORY`));
  });

  test('times out when the response stalls', async () => {
    sendResponse.mockImplementation((response) => response.write('{'));

    await expect(loadText(50)).rejects.toThrow('no data for 50 ms');
  });
});
