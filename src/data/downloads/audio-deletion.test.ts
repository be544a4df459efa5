import { transferDurationMs } from '../../../test/fakes/fake-transfer';
import { createDownloadContext, getStoredStates } from '../../../test/support/download-context';
import { deleteAudio, deleteChapterAudio } from './audio-deletion';
import { createBookTargets } from './download';
import { enqueueDownloads } from './download-queue';

const ruth = createBookTargets(8);
const obadiah = createBookTargets(31);

let context;

beforeEach(async () => {
  context = await createDownloadContext();
});

test('deleting a book during its download leaves only the other book', async () => {
  await enqueueDownloads(context, [...ruth, ...obadiah]);
  await jest.advanceTimersByTimeAsync(transferDurationMs * 1.75);

  deleteAudio(context, ruth);
  await jest.runAllTimersAsync();

  expect(await getStoredStates(context)).toEqual(['done']);
  expect([...context.fileStorage.files.keys()]).toEqual(['audio/31_1.mp3']);
});

test('a chapter that is queued again right after its abort downloads', async () => {
  await enqueueDownloads(context, obadiah);
  deleteAudio(context, obadiah);

  await enqueueDownloads(context, obadiah);
  await jest.runAllTimersAsync();

  expect(await getStoredStates(context)).toEqual(['done']);
});

test('the space of a deleted chapter is freed after the undo period', async () => {
  await enqueueDownloads(context, obadiah);
  await jest.runAllTimersAsync();

  deleteChapterAudio(context, obadiah[0]);
  await jest.runAllTimersAsync();

  expect(context.fileStorage.files.size).toBe(0);
});
