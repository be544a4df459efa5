import {
  createTransferOptions,
  respondWith,
  startLoopbackServer,
} from '../../test/support/loopback-server';
import { createAudioApi } from './audio-api';

const john3 = { book: 43, chapter: 3 };
const mp3Frame = Uint8Array.of(0xff, 0xfb, 0x90, 0x00, 0x3c);

async function startAudioServer(body) {
  const server = await startLoopbackServer(respondWith(body));
  const audioApi = createAudioApi(server.httpClient, server.fileStorage, server.origin);
  return { ...server, audioApi };
}

test.each([
  [{ book: 1, chapter: 1 }, '/unv1/1/1_001.mp3'],
  [{ book: 19, chapter: 119 }, '/unv1/19/19_119.mp3'],
])('the stream of %j is %s with the User-Agent', async (reference, expectedPath) => {
  const { audioApi, origin } = await startAudioServer(mp3Frame);

  expect(audioApi.getStreamSource(reference)).toEqual({
    uri: origin + expectedPath,
    headers: { 'User-Agent': 'Lamplight/1.0.0' },
  });
});

test('a download is one GET whose body becomes the file', async () => {
  const { audioApi, requests, fileStorage } = await startAudioServer(mp3Frame);

  await audioApi.downloadChapter(john3, 'file', createTransferOptions());

  expect(requests.map(({ method, url }) => [method, url])).toEqual([
    ['GET', '/unv1/43/43_003.mp3'],
  ]);
  expect(fileStorage.files.get('file')).toEqual(mp3Frame);
});

test.each([
  ['an HTML page', '<!DOCTYPE html><title>Sign in to Wi-Fi</title>'],
  ['an HTML page after a byte order mark and a blank line', '\uFEFF\r\n<html></html>'],
  ['an empty body', ''],
])('%s with status 200 is rejected', async (_name, body) => {
  const { audioApi } = await startAudioServer(body);

  const download = audioApi.downloadChapter(john3, 'file', createTransferOptions());

  await expect(download).rejects.toThrow('HTML or an empty body');
});

test('a chapter that does not exist is rejected without a request', async () => {
  const { audioApi, requests } = await startAudioServer(mp3Frame);

  const download = audioApi.downloadChapter(
    { book: 43, chapter: 99 },
    'file',
    createTransferOptions()
  );

  await expect(download).rejects.toThrow('chapter does not exist');
  expect(requests).toHaveLength(0);
});
