import { countEnglishRows } from '../../../test/support/english-text';
import { openStandInDatabase } from '../../../test/support/stand-in-database';
import { getAlignedChapter, insertEnglishVerses, isEnglishInstalled } from './english-queries';
import { installEnglishText } from './install-english-text';

const genesis1 = { book: 1, chapter: 1 };
const firstBatch = [{ ...genesis1, verse: 1, text: `It’s "first"'); --` }];
const secondBatch = [{ ...genesis1, verse: 2, text: 'Second.' }];
const options = { signal: new AbortController().signal, onProgress: () => undefined };

test('every batch is readable after the installation', async () => {
  const database = openStandInDatabase();

  await installEnglishText(database, [firstBatch, secondBatch], options);

  const [first, second] = await getAlignedChapter(database, genesis1, 'simplified');
  expect([first.english, second.english]).toEqual([firstBatch[0].text, 'Second.']);
});

test('between batches the Chinese text is readable and the English is hidden', async () => {
  const database = openStandInDatabase();
  const reads = [];
  const onProgress = () => reads.push(getAlignedChapter(database, genesis1, 'simplified'));

  await installEnglishText(database, [firstBatch, secondBatch], { ...options, onProgress });

  const [firstRow] = await reads[0];
  expect(firstRow).toMatchObject({ chinese: { verse: 1 }, english: null });
});

test('a text that fails validation after its last batch leaves nothing behind', async () => {
  const database = openStandInDatabase();
  function* generateIncompleteText() {
    yield firstBatch;
    throw new Error('incomplete text');
  }

  const installation = installEnglishText(database, generateIncompleteText(), options);

  await expect(installation).rejects.toThrow('incomplete text');
  expect(await isEnglishInstalled(database)).toBe(false);
  expect(await countEnglishRows(database)).toBe(0);
});

test('an abort between batches leaves no rows', async () => {
  const database = openStandInDatabase();
  const controller = new AbortController();

  const installation = installEnglishText(database, [firstBatch, secondBatch], {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(installation).rejects.toThrow('aborted');
  expect(await countEnglishRows(database)).toBe(0);
});

test('the rows of an interrupted installation are replaced', async () => {
  const database = openStandInDatabase();
  await insertEnglishVerses(database, firstBatch);

  await installEnglishText(database, [firstBatch, secondBatch], options);

  expect(await countEnglishRows(database)).toBe(2);
});
