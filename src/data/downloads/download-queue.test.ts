import { transferDurationMs } from '../../../test/fakes/fake-transfer';
import { createDownloadContext, getStoredStates } from '../../../test/support/download-context';
import { createBookTargets, englishTarget } from './download';
import { enqueueDownloads } from './download-queue';
import { getDownloadedUri } from './download-store';
import { estimateBytes, reservedBytes } from './download-summary';

const ruth = createBookTargets(8);
const [ruth1, ruth2] = ruth;

let context;

beforeEach(async () => {
  context = await createDownloadContext();
});

async function runQueue(targets) {
  await enqueueDownloads(context, targets);
  await jest.runAllTimersAsync();
}

function getRequestedChapters() {
  return context.audioApi.requests.map(({ chapter }) => chapter);
}

test('chapters download one at a time, in order', async () => {
  await enqueueDownloads(context, ruth);

  await jest.advanceTimersByTimeAsync(transferDurationMs * 1.5);

  expect(await getStoredStates(context)).toEqual(['done', 'downloading', 'queued', 'queued']);
});

test('a book skips the chapters that are done', async () => {
  await runQueue([ruth2]);

  await runQueue(ruth);

  expect(getRequestedChapters()).toEqual([2, 1, 3, 4]);
});

test('two simultaneous requests for a chapter download it once', async () => {
  await Promise.all([enqueueDownloads(context, [ruth1]), runQueue([ruth1])]);

  expect(getRequestedChapters()).toEqual([1]);
});

test('the English text does not wait for the queued chapters', async () => {
  await enqueueDownloads(context, ruth);
  await enqueueDownloads(context, [englishTarget]);

  await jest.advanceTimersByTimeAsync(transferDurationMs * 1.5);

  expect(context.englishTextApi.requestCount).toBe(1);
  expect(getRequestedChapters()).toEqual([1]);
});

test('a partial file is not playable', async () => {
  await enqueueDownloads(context, [ruth1]);

  await jest.advanceTimersByTimeAsync(transferDurationMs * 0.9);

  expect(context.fileStorage.files.size).toBe(1);
  expect(getDownloadedUri(context, ruth1)).toBeNull();
});

test('a failure is retried three times, with a doubling delay', async () => {
  context.audioApi.failureCount = Infinity;

  await runQueue([ruth1]);

  const times = context.audioApi.requests.map(({ timeMs }) => timeMs);
  const delaysMs = times.slice(1).map((time, index) => time - times[index] - transferDurationMs);
  expect(delaysMs).toEqual([2000, 4000, 8000]);
});

test('a chapter whose last retry succeeds is done', async () => {
  context.audioApi.failureCount = 3;

  await runQueue([ruth1]);

  expect(await getStoredStates(context)).toEqual(['done']);
});

test('the queue continues after a failed chapter, which leaves no file', async () => {
  context.audioApi.failureCount = 4;

  await runQueue([ruth1, ruth2]);

  expect(await getStoredStates(context)).toEqual(['failed: provider', 'done']);
  expect([...context.fileStorage.files.keys()]).toEqual(['audio/8_2.mp3']);
});

test('three consecutive failed chapters fail the rest without a request', async () => {
  context.audioApi.failureCount = Infinity;

  await runQueue(ruth);

  expect(await getStoredStates(context)).toEqual(Array(4).fill('failed: provider'));
  expect(getRequestedChapters()).not.toContain(4);
});

test('a lost connection fails the rest without a request', async () => {
  context.audioApi.failureCount = Infinity;
  await enqueueDownloads(context, ruth);

  context.network.setOnline(false);
  await jest.runAllTimersAsync();

  expect(await getStoredStates(context)).toEqual(Array(4).fill('failed: offline'));
  expect(getRequestedChapters()).not.toContain(2);
});

test('the queue stops when the free space falls below the reserve', async () => {
  await enqueueDownloads(context, [ruth1, ruth2]);

  context.fileStorage.freeBytes = reservedBytes - 1;
  await jest.runAllTimersAsync();

  expect(await getStoredStates(context)).toEqual(['done', 'failed: storage']);
});

test('the free-space check counts the chapters that are already queued', async () => {
  context.fileStorage.freeBytes = estimateBytes([ruth1, ruth2]) + reservedBytes - 1;
  await enqueueDownloads(context, [ruth1]);

  const result = await enqueueDownloads(context, [ruth2]);

  expect(result.kind).toBe('insufficientSpace');
  expect(await getStoredStates(context)).toEqual(['downloading']);
});
