import { createEnglishArchive } from '../../test/support/english-archive';
import {
  createTransferOptions,
  respondWith,
  startLoopbackServer,
} from '../../test/support/loopback-server';
import { createEnglishTextApi } from './english-text-api';

const archive = createEnglishArchive('GEN 1:1 First verse.\n');
const oneVerseCounts = { bookCount: 1, chapterCount: 1, verseCount: 1 };

async function downloadVerses({ httpClient, fileStorage, origin }, minimumCounts) {
  const englishTextApi = createEnglishTextApi(httpClient, fileStorage, origin, minimumCounts);
  return [...(await englishTextApi.downloadText('file', createTransferOptions()))].flat();
}

test('the verses come from one request for the archive', async () => {
  const server = await startLoopbackServer(respondWith(archive));

  const verses = await downloadVerses(server, oneVerseCounts);

  expect(server.requests.map(({ url }) => url)).toEqual(['/Scriptures/engwebp_vpl.zip']);
  expect(verses).toEqual([{ book: 1, chapter: 1, verse: 1, text: 'First verse.' }]);
});

test('by default an archive must hold the whole Bible', async () => {
  const server = await startLoopbackServer(respondWith(archive));

  await expect(downloadVerses(server)).rejects.toThrow('bookCount must be at least 66, received 1');
});

test('an HTML page with status 200 is rejected', async () => {
  const server = await startLoopbackServer(respondWith('<html>Sign in to Wi-Fi</html>'));

  await expect(downloadVerses(server, oneVerseCounts)).rejects.toThrow('received 0');
});

test('an archive that ends inside the text member is rejected', async () => {
  const textOffset = Buffer.from(archive).indexOf('engwebp_vpl.txt') + 'engwebp_vpl.txt'.length;
  const server = await startLoopbackServer(respondWith(archive.subarray(0, textOffset + 15)));

  await expect(downloadVerses(server, oneVerseCounts)).rejects.toThrow('invalid zip data');
});
