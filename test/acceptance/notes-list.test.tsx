import { fireEvent, screen } from '@testing-library/react-native';

import {
  createFavorite,
  createHighlight,
  createNote,
  recordFactory,
} from '../support/annotation-records';
import { deleteRow, getRowTitles } from '../support/annotation-screens';
import { advanceTime, pressControl, pressElement, typeText } from '../support/render-app';
import { renderWithRecords } from '../support/render-with-records';

const note = createNote('Psalm 23:4', '是行过，不是停留');
const records = {
  notes: [note],
  highlights: [createHighlight('John 3:16', 'green', 2), createHighlight('Genesis 1:1', 'blue', 3)],
  favorites: [createFavorite('Psalm 119:105', { createdAt: recordFactory.getTimestamp(4) })],
  journal: [recordFactory.createJournalEntry(1, '学着安静')],
};

test('the colour filter lists only highlights of that colour', async () => {
  await renderWithRecords('/notes', records);

  await pressControl('高亮', 'radio');
  await pressControl('蓝色', 'radio');

  expect(getRowTitles()).toEqual(['蓝色高亮, 创世记 1:1']);
});

test('canonical order groups the rows under their books', async () => {
  await renderWithRecords('/notes', records);

  await pressControl('排序方式');
  await pressControl(/按经卷顺序/, 'radio');

  expect(screen.getAllByRole('heading', { name: '诗篇' })).toHaveLength(1);
});

test('search finds a row by its verse and marks the hit', async () => {
  await renderWithRecords('/notes', records);
  await pressControl('搜索笔记');

  await typeText('搜索我写的话或经文', '脚前的灯');

  expect(getRowTitles()).toEqual(['收藏, 诗篇 119:105']);
  expect(screen.getByText('脚前的灯')).toHaveStyle({ fontFamily: 'NotoSerifSC_700Bold' });
});

test('a search without matches offers to show everything', async () => {
  await renderWithRecords('/notes', records);
  await pressControl('搜索笔记');
  await typeText('搜索我写的话或经文', '没有这句话');
  expect(screen.getByText('没有符合的记录')).toBeVisible();

  await pressControl('查看全部');

  expect(getRowTitles()).toHaveLength(5);
});

test('a query past the length limit is refused', async () => {
  await renderWithRecords('/notes', records);
  await pressControl('搜索笔记');

  await typeText('搜索我写的话或经文', '爱'.repeat(201));

  expect(screen.getByText(/最多 200 个字/)).toBeVisible();
});

test('scrolling to the end loads further pages', async () => {
  const notes = Array.from({ length: 35 }, (_, index) =>
    createNote(`Psalm 119:${index + 1}`, '默想', index)
  );
  await renderWithRecords('/notes', { notes });

  fireEvent.scroll(screen.getByLabelText(/诗篇 119:1,/), {
    nativeEvent: { contentOffset: { x: 0, y: 600 } },
  });
  await advanceTime(500);

  expect(getRowTitles()).toContain('笔记, 诗篇 119:35');
});

test('Undo restores a deleted row', async () => {
  await renderWithRecords('/notes', { notes: [note] });
  await deleteRow(/^笔记, 诗篇 23:4/);
  expect(getRowTitles()).toEqual([]);

  await pressControl('撤销');

  expect(getRowTitles()).toEqual(['笔记, 诗篇 23:4']);
});

test('a failed Undo offers Retry', async () => {
  const services = await renderWithRecords('/notes', { notes: [note] });
  await deleteRow(/^笔记, 诗篇 23:4/);
  services.storage.condition = 'failingWrites';
  await pressControl('撤销');
  services.storage.condition = 'working';

  await pressControl('重试');

  expect(getRowTitles()).toEqual(['笔记, 诗篇 23:4']);
});

test('a failed deletion is reported and the row remains', async () => {
  const services = await renderWithRecords('/notes', { notes: [note] });
  services.storage.condition = 'failingWrites';

  await deleteRow(/^笔记, 诗篇 23:4/);

  expect(screen.getByText(/没能保存/)).toBeOnTheScreen();
  expect(getRowTitles()).toEqual(['笔记, 诗篇 23:4']);
});

test('a failed read offers Retry', async () => {
  const services = await renderWithRecords('/notes', records);
  services.storage.condition = 'failingReads';
  await pressControl('笔记', 'radio');
  services.storage.condition = 'working';

  await pressControl('重试');

  expect(getRowTitles()).toEqual(['笔记, 诗篇 23:4']);
});

test.each([
  [/^绿色高亮, /, '/passage?book=43&chapter=3&verse=16&verseEnd=16'],
  [/^笔记, /, `/note/${note.id}`],
  [/^领受, /, '/devotional/2027-01-07'],
])('the row %s opens its record', async (label, expectedUrl) => {
  await renderWithRecords('/notes', records);

  await pressElement(screen.getByLabelText(label));

  expect(screen).toHavePathnameWithParams(expectedUrl);
});

test('search results are current after a note is edited', async () => {
  await renderWithRecords('/notes', { notes: [note] });
  await pressControl('搜索笔记');
  await typeText('搜索我写的话或经文', '停留');
  await pressElement(screen.getByLabelText(/^笔记, /));

  await typeText('我的笔记', '有人同行');
  await pressControl('完成');

  expect(screen.getByText('没有符合的记录')).toBeVisible();
});

test('a hidden list reloads when it is shown, and not on an autosave', async () => {
  await renderWithRecords('/notes', { notes: [note] });
  await pressElement(screen.getByLabelText(/^笔记, /));
  await typeText('我的笔记', '有人同行');
  await advanceTime(2000);
  expect(screen.getByText(note.text, { includeHiddenElements: true })).toBeOnTheScreen();

  await pressControl('完成');

  expect(screen.getByText('有人同行')).toBeVisible();
});
