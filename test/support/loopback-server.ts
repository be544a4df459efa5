import { once } from 'node:events';
import { createServer } from 'node:http';
import type { IncomingMessage, RequestListener } from 'node:http';
import { runInThisContext } from 'node:vm';

import { createHttpClient } from '@/services/http-client';

import { FakeFileStorage } from '../fakes/fake-file-storage';

// jest-expo replaces fetch in the test's context with a stub. Node's own is in the outer context.
const nodeFetch = runInThisContext('fetch');
const servers = [];

beforeAll(() => {
  globalThis.fetch = async (url: string, options) => {
    if (!url.startsWith('http://127.0.0.1:')) throw new Error(`url is not loopback: ${url}`);
    return nodeFetch(url, options);
  };
});

afterEach(() => {
  for (const server of servers.splice(0)) server.close().closeAllConnections();
});

export function respondWith(body: string | Uint8Array, status = 200): RequestListener {
  return (_request, response) => {
    response.writeHead(status, { 'Content-Length': Buffer.byteLength(body) }).end(body);
  };
}

/** Declares the length of `body`, sends its first half and closes the connection. */
export function respondTruncated(body: string | Uint8Array): RequestListener {
  const bytes = Buffer.from(body);
  return (_request, response) => {
    response.writeHead(200, { 'Content-Length': bytes.length });
    response.write(bytes.subarray(0, bytes.length / 2), () => response.destroy());
  };
}

/** Starts a server that closes after the test, and a real HTTP client for it. Needs real timers. */
export async function startLoopbackServer(handleRequest: RequestListener, timeoutMs?: number) {
  const requests: IncomingMessage[] = [];
  const server = createServer((request, response) => {
    requests.push(request);
    handleRequest(request, response);
  });
  servers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const fileStorage = new FakeFileStorage();
  const httpClient = createHttpClient({ userAgent: 'Lamplight/1.0.0', fileStorage, timeoutMs });
  return { origin: `http://127.0.0.1:${server.address().port}`, requests, httpClient, fileStorage };
}

export function createTransferOptions(signal = new AbortController().signal) {
  return { signal, onProgress: jest.fn() };
}
