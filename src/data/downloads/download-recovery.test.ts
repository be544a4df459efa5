import { insertEnglishVerses } from '@/data/english/english-queries';

import { createDownloadContext, getStoredStates } from '../../../test/support/download-context';
import { saveDownloadedChapter } from '../../../test/support/downloads';
import { countEnglishRows, installSampleEnglish } from '../../../test/support/english-text';
import { recoverDownloads } from './download-recovery';
import { getDownloadedUri } from './download-store';

const john3 = { book: 43, chapter: 3 };
const englishVerses = [{ ...john3, verse: 16, text: 'Text.' }];

let context;

beforeEach(async () => {
  context = await createDownloadContext();
});

test('a done chapter whose file is missing is not downloaded', async () => {
  await saveDownloadedChapter(context, john3);
  context.fileStorage.files.clear();

  await recoverDownloads(context);

  expect(await getStoredStates(context)).toEqual([]);
});

test('a file that disappears after launch is not downloaded once playback asks for it', async () => {
  await saveDownloadedChapter(context, john3);
  await recoverDownloads(context);
  context.fileStorage.files.clear();

  const uri = getDownloadedUri(context, john3);

  expect(uri).toBeNull();
  expect(await getStoredStates(context)).toEqual([]);
});

test('a complete file whose record was not updated is done', async () => {
  await saveDownloadedChapter(context, john3, { state: 'downloading', bytes: 0 });

  await recoverDownloads(context);

  expect(await getStoredStates(context)).toEqual(['done']);
});

test('partial files are deleted and complete files are kept', async () => {
  await saveDownloadedChapter(context, john3);
  context.fileStorage.files.set('temporary/partial', new Uint8Array(10));

  await recoverDownloads(context);

  expect([...context.fileStorage.files.keys()]).toEqual(['audio/43_3.mp3']);
});

test('the rows of an interrupted English installation are deleted', async () => {
  await insertEnglishVerses(context.scriptureDatabase, englishVerses);

  await recoverDownloads(context);

  expect(await countEnglishRows(context.scriptureDatabase)).toBe(0);
});

test('an installed English text is kept', async () => {
  await installSampleEnglish(context.scriptureDatabase, englishVerses);

  await recoverDownloads(context);

  expect(await countEnglishRows(context.scriptureDatabase)).toBe(1);
});
