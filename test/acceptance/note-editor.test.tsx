import { fireEvent, screen } from '@testing-library/react-native';

import { saveDelayMs } from '@/data/autosave/draft-store';

import { createNote } from '../support/annotation-records';
import { advanceTime, pressControl, pressElement, typeText } from '../support/render-app';
import { renderWithRecords } from '../support/render-with-records';

const note = createNote('Psalm 23:4', '是行过，不是停留', 3);
const newNoteUrl = '/note/new?book=19&chapter=23&verseStart=1&verseEnd=1';

function pressNoteRow() {
  return pressElement(screen.getByLabelText(/^笔记, /));
}

async function openStoredNote() {
  const services = await renderWithRecords('/notes', { notes: [note] });
  await pressNoteRow();
  return services;
}

async function typeAndAutosave(text) {
  await typeText('我的笔记', text);
  await advanceTime(saveDelayMs);
}

function getNotes({ recordsDatabase }) {
  return recordsDatabase.getAll('SELECT * FROM notes');
}

test('the editor shows the verses of the note', async () => {
  await renderWithRecords(newNoteUrl);

  expect(screen.getByText('耶和华是我的牧者，我必不致缺乏。')).toBeVisible();
});

test('successive autosaves of a new note write one record', async () => {
  const services = await renderWithRecords(newNoteUrl);

  await typeAndAutosave('不致');
  await typeAndAutosave('不致缺乏');

  expect(await getNotes(services)).toMatchObject([{ chapter: 23, verseEnd: 1, text: '不致缺乏' }]);
  expect(screen.getByText('已保存')).toBeVisible();
});

test('a new note with only whitespace is not stored', async () => {
  const services = await renderWithRecords(newNoteUrl);
  await typeAndAutosave(' \n');

  await pressControl('完成');

  expect(await getNotes(services)).toEqual([]);
});

test('autosave does not delete an emptied note', async () => {
  const services = await openStoredNote();

  await typeAndAutosave('');

  expect(await getNotes(services)).toEqual([note]);
  expect(screen.getByText(/离开时会删除/)).toBeVisible();
});

test('leaving deletes an emptied note, and Undo restores all of its text', async () => {
  const services = await openStoredNote();
  await typeAndAutosave('是');
  await typeText('我的笔记', '');

  await pressControl('返回');
  expect(await getNotes(services)).toEqual([]);
  await pressControl('撤销');

  expect(await getNotes(services)).toEqual([note]);
});

test('Undo restores all of a new note that was erased gradually', async () => {
  const services = await renderWithRecords(newNoteUrl);
  for (const text of ['不致缺乏', '不', '']) await typeAndAutosave(text);
  await pressControl('完成');

  await pressControl('撤销');

  expect(await getNotes(services)).toMatchObject([{ text: '不致缺乏' }]);
});

test('pasted text is stored without NUL characters', async () => {
  const services = await renderWithRecords(newNoteUrl);

  await typeAndAutosave('不致\0缺乏');

  expect(await getNotes(services)).toMatchObject([{ text: '不致缺乏' }]);
});

test('a double tap on a row opens one editor', async () => {
  await renderWithRecords('/notes', { notes: [note] });
  const row = screen.getByLabelText(/^笔记, /);
  fireEvent.press(row);
  await pressElement(row);

  await pressControl('完成');

  expect(screen).toHavePathname('/notes');
});

test('Delete removes the note although an edit is unsaved', async () => {
  const services = await openStoredNote();
  await typeText('我的笔记', '还没保存');

  await pressControl('删除笔记');
  await advanceTime(saveDelayMs);

  expect(await getNotes(services)).toEqual([]);
});

test('Discard reverts edits that autosave has written', async () => {
  const services = await openStoredNote();
  await typeAndAutosave('改错了');

  await pressControl('放弃本次修改');

  expect(await getNotes(services)).toEqual([note]);
});

test('Discard retains the edits of an earlier visit', async () => {
  const services = await openStoredNote();
  await typeText('我的笔记', '第一次修改');
  await pressControl('完成');
  await pressNoteRow();
  await typeAndAutosave('第二次修改');

  await pressControl('放弃本次修改');

  expect(await getNotes(services)).toMatchObject([{ text: '第一次修改' }]);
});

test('Discard removes a new note, and Undo restores its unsaved text', async () => {
  const services = await renderWithRecords(newNoteUrl);
  await typeAndAutosave('不致');
  await typeText('我的笔记', '不致缺乏');

  await pressControl('放弃本次修改');
  expect(await getNotes(services)).toEqual([]);
  await pressControl('撤销');

  expect(await getNotes(services)).toMatchObject([{ text: '不致缺乏' }]);
});

test('Done does not close a note that cannot be saved', async () => {
  const services = await renderWithRecords(newNoteUrl);
  services.storage.condition = 'failingWrites';
  await typeText('我的笔记', '不致缺乏');

  await pressControl('完成');

  expect(screen).toHavePathname('/note/new');
});

test('Retry saves a note after a failed write', async () => {
  const services = await renderWithRecords(newNoteUrl);
  services.storage.condition = 'failingWrites';
  await typeAndAutosave('不致缺乏');
  services.storage.condition = 'working';

  await pressControl('重试');

  expect(await getNotes(services)).toMatchObject([{ text: '不致缺乏' }]);
});

test.each(['/note/new?book=19&chapter=23&verseStart=1&verseEnd=7', '/note/unknown'])(
  '%s shows the not-found screen',
  async (url) => {
    await renderWithRecords(url);

    expect(screen.getByText('找不到这一页')).toBeVisible();
  }
);
