import { DraftStore, retryDelayMs, saveDelayMs } from './draft-store';

const writeDurationMs = 100;
let store;
let writtenTexts;

beforeEach(() => {
  jest.useFakeTimers();
  store = new DraftStore();
  writtenTexts = [];
});

afterEach(() => jest.clearAllTimers());

async function writeText(text) {
  writtenTexts.push(text);
}

async function writeTextWithDelay(text) {
  await new Promise((resolve) => setTimeout(resolve, writeDurationMs));
  writtenTexts.push(text);
}

function createWriterThatFailsOnce() {
  return jest.fn(writeText).mockRejectedValueOnce(new Error('SQLITE_FULL'));
}

test('edits within saveDelayMs are written once, with the latest text', async () => {
  store.editDraft('key', '主', writeText);
  store.editDraft('key', '主啊', writeText);

  await jest.runAllTimersAsync();

  expect(writtenTexts).toEqual(['主啊']);
});

test('continuous typing does not postpone the write', async () => {
  for (const text of ['a', 'ab', 'abc', 'abcd']) {
    store.editDraft('key', text, writeText);
    await jest.advanceTimersByTimeAsync(saveDelayMs / 2);
  }

  expect(writtenTexts).toEqual(['ab', 'abcd']);
});

test('overlapping saves write a draft once', async () => {
  store.editDraft('key', '主啊', writeText);

  await Promise.all([store.saveDraft('key'), store.saveDraft('key')]);

  expect(writtenTexts).toEqual(['主啊']);
});

test('an edit during a write is written afterwards', async () => {
  store.editDraft('key', '主', writeTextWithDelay);
  await jest.advanceTimersByTimeAsync(saveDelayMs + writeDurationMs / 2);

  store.editDraft('key', '主啊', writeTextWithDelay);
  await jest.runAllTimersAsync();

  expect(writtenTexts).toEqual(['主', '主啊']);
});

test('drafts with different keys are written independently', async () => {
  store.editDraft('title', '标题', createWriterThatFailsOnce());
  store.editDraft('detail', '内容', writeText);

  await jest.advanceTimersByTimeAsync(saveDelayMs);

  expect(writtenTexts).toEqual(['内容']);
});

test('a failed write keeps the draft and marks it', async () => {
  store.editDraft('key', '主啊', createWriterThatFailsOnce());

  const isSaved = await store.saveDraft('key');

  expect(isSaved).toBe(false);
  expect(store.drafts.getState().key).toMatchObject({ text: '主啊', hasFailed: true });
});

test('a failed write is retried after retryDelayMs', async () => {
  store.editDraft('key', '主啊', createWriterThatFailsOnce());

  await jest.advanceTimersByTimeAsync(saveDelayMs + retryDelayMs);

  expect(writtenTexts).toEqual(['主啊']);
  expect(store.drafts.getState().key).toBeUndefined();
});

test('a discarded draft is not written', async () => {
  store.editDraft('key', '主啊', writeText);

  await store.discardDraft('key');
  await jest.runAllTimersAsync();

  expect(writtenTexts).toEqual([]);
});

test('discardDraft resolves after the write in flight', async () => {
  store.editDraft('key', 'edited', writeTextWithDelay);
  await jest.advanceTimersByTimeAsync(saveDelayMs);

  void store.discardDraft('key').then(() => writeText('reverted'));
  await jest.runAllTimersAsync();

  expect(writtenTexts).toEqual(['edited', 'reverted']);
});
