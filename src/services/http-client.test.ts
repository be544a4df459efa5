import {
  createTransferOptions,
  respondTruncated,
  respondWith,
  startLoopbackServer,
} from '../../test/support/loopback-server';

const ignoreRequest = () => undefined;

describe.each([
  ['getText', ({ httpClient, origin }, signal) => httpClient.getText(origin, signal)],
  [
    'downloadFile',
    ({ httpClient, origin }, signal) =>
      httpClient.downloadFile(origin, 'file', createTransferOptions(signal)),
  ],
])('%s', (_name, sendRequest) => {
  test('sends the app name and version as User-Agent', async () => {
    const server = await startLoopbackServer(respondWith('body'));

    await sendRequest(server);

    expect(server.requests[0].headers['user-agent']).toBe('Lamplight/1.0.0');
  });

  test.each([403, 503])('rejects status %i', async (status) => {
    const server = await startLoopbackServer(respondWith('<html>Refused</html>', status));

    await expect(sendRequest(server)).rejects.toThrow(`status ${status}`);
  });

  test('rejects a truncated body', async () => {
    const server = await startLoopbackServer(respondTruncated('{"status":"success"}'));

    await expect(sendRequest(server)).rejects.toMatchObject({ message: 'terminated' });
  });

  test('times out if the server does not respond', async () => {
    const server = await startLoopbackServer(ignoreRequest, 20);

    await expect(sendRequest(server)).rejects.toThrow('timed out after 20 ms');
  });

  test('times out if the body stalls', async () => {
    const server = await startLoopbackServer((_request, response) => response.write('start'), 100);

    await expect(sendRequest(server)).rejects.toThrow('timed out after 100 ms');
  });

  test('rejects when its signal aborts', async () => {
    const controller = new AbortController();
    const server = await startLoopbackServer(() => controller.abort());

    await expect(sendRequest(server, controller.signal)).rejects.toThrow('was aborted');
  });
});

test('getText decodes the body as UTF-8', async () => {
  const { httpClient, origin } = await startLoopbackServer(respondWith('λόγος 道'));

  expect(await httpClient.getText(origin)).toBe('λόγος 道');
});

test('getText has at most four requests in flight', async () => {
  const openResponses = [];
  const groupSizes = [];
  const finishResponses = () => {
    groupSizes.push(openResponses.length);
    for (const response of openResponses.splice(0)) response.end();
  };
  const { httpClient, origin } = await startLoopbackServer((_request, response) => {
    if (openResponses.push(response) === 4) setTimeout(finishResponses, 50);
  });

  await Promise.all(Array.from({ length: 8 }, () => httpClient.getText(origin)));

  expect(groupSizes).toEqual([4, 4]);
});

test('downloadFile reports progress as a fraction of Content-Length', async () => {
  const { httpClient, origin } = await startLoopbackServer(respondWith('body'));
  const options = createTransferOptions();

  await httpClient.downloadFile(origin, 'file', options);

  expect(options.onProgress).toHaveBeenLastCalledWith(1);
});

test('downloadFile accepts a body without Content-Length', async () => {
  const { httpClient, origin, fileStorage } = await startLoopbackServer((_request, response) => {
    response.write('bo');
    response.end('dy');
  });

  await httpClient.downloadFile(origin, 'file', createTransferOptions());

  expect(fileStorage.getSize('file')).toBe(4);
});

test('downloadFile rejects a short file that the platform reports as complete', async () => {
  const { httpClient, origin, fileStorage } = await startLoopbackServer(ignoreRequest);
  fileStorage.download = async (_url, path, { onProgress }) => {
    fileStorage.files.set(path, new Uint8Array(60));
    onProgress({ bytesWritten: 60, totalBytes: 100 });
    onProgress({ bytesWritten: 60, totalBytes: 60 });
  };

  const download = httpClient.downloadFile(origin, 'file', createTransferOptions());

  await expect(download).rejects.toThrow('returned 60 of 100 bytes');
});

test('downloadFile outlasts the timeout while chunks keep arriving', async () => {
  const { httpClient, origin, fileStorage } = await startLoopbackServer(ignoreRequest, 1000);
  fileStorage.download = async (_url, _path, { onProgress }) => {
    for (const bytesWritten of [1, 2, 3]) {
      jest.advanceTimersByTime(900);
      onProgress({ bytesWritten, totalBytes: -1 });
    }
  };
  jest.useFakeTimers();

  const download = httpClient.downloadFile(origin, 'file', createTransferOptions());

  await expect(download.finally(jest.useRealTimers)).resolves.toBeUndefined();
});
