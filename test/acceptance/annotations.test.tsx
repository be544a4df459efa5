import { screen } from '@testing-library/react-native';

import { palettes } from '@/constants/colors';
import { saveDelayMs } from '@/data/autosave/draft-store';

import { createFavorite, createNote } from '../support/annotation-records';
import { deleteRow, getRowTitles } from '../support/annotation-screens';
import { pressVerses } from '../support/reader';
import { advanceTime, pressControl, relaunchApp, renderApp, typeText } from '../support/render-app';
import { renderWithRecords } from '../support/render-with-records';
import { createTestServices } from '../support/test-services';

const psalm23Url = '/bible?book=19&chapter=23';

test('acceptance check 1: a fresh install shows the empty state of Notes offline', async () => {
  const services = await createTestServices({ hasCompletedOnboarding: false });
  services.network.setOnline(false);
  await renderApp(services, '/bible?book=43&chapter=3&verse=16');

  await pressControl('笔记', 'tab');

  expect(screen.getByText('把领受留下来')).toBeVisible();
});

test('acceptance check 3: green on verses 3–5 tints them and lists one highlight', async () => {
  const greenTint = { backgroundColor: palettes.light.highlightGreen };
  await renderWithRecords('/bible?book=43&chapter=3');

  await pressVerses(3, 5);
  await pressControl('绿色', 'radio');

  for (const verse of [3, 4, 5]) {
    expect(screen.getByText(`示例经文：约翰福音3章${verse}节。`)).toHaveStyle(greenTint);
  }
  expect(screen.getByText('示例经文：约翰福音3章6节。')).not.toHaveStyle(greenTint);
  await pressControl('笔记', 'tab');
  expect(getRowTitles()).toEqual(['绿色高亮, 约翰福音 3:3–5']);
});

test('acceptance check 4: a range note survives a force-quit in the editor', async () => {
  const services = await renderWithRecords(psalm23Url);
  await pressVerses(1, 6);
  await pressControl('笔记');
  await typeText('我的笔记', '做事的都是牧者');
  await advanceTime(saveDelayMs);

  // A force-quit runs no cleanup, so the unmounting editor must be unable to write.
  services.storage.condition = 'failingWrites';
  screen.unmount();
  await advanceTime();
  services.storage.condition = 'working';
  await renderApp(services, '/notes');

  expect(getRowTitles()).toEqual(['笔记, 诗篇 23:1–6']);
  expect(screen.getByText('做事的都是牧者')).toBeVisible();
});

test('an open Notes tab lists a favourite that is then added in the reader', async () => {
  await renderWithRecords(psalm23Url);
  await pressControl('笔记', 'tab');
  await pressControl('去读经');

  await pressVerses(1);
  await pressControl('收藏');
  await pressControl('笔记', 'tab');

  expect(getRowTitles()).toEqual(['收藏, 诗篇 23:1']);
});

test('deleting a note in the list removes its marker from the reader', async () => {
  await renderWithRecords(psalm23Url, { notes: [createNote('Psalm 23:4', '行过')] });
  expect(screen.getByLabelText('第4节的笔记')).toBeVisible();
  await pressControl('笔记', 'tab');

  await deleteRow(/^笔记, /);
  await pressControl('圣经', 'tab');

  expect(screen.queryByLabelText('第4节的笔记')).toBeNull();
});

test('a marker opens the notes on its verse, where another can be added', async () => {
  await renderWithRecords(psalm23Url, { notes: [createNote('Psalm 23:4', '第一条')] });
  await pressControl('第4节的笔记');

  await pressControl('添加笔记');
  await typeText('我的笔记', '第二条');
  await pressControl('完成');
  await pressControl('第4节的笔记');

  expect(screen.getAllByText(/^第.条$/)).toHaveLength(2);
});

test('a new favourite is a memory card that is due today', async () => {
  const services = await renderWithRecords(psalm23Url);
  await pressVerses(1);

  await pressControl('收藏');
  await relaunchApp(services, '/memory');

  expect(screen.getByText('今天还有 1 张')).toBeVisible();
});

test('Undo restores a removed favourite with its memory progress', async () => {
  const favorite = createFavorite('Psalm 23:1', { memory: 1, memoryBox: 4 });
  const { recordsDatabase } = await renderWithRecords(psalm23Url, { favorites: [favorite] });
  await pressVerses(1);

  await pressControl('已收藏');
  await pressControl('撤销');

  expect(await recordsDatabase.getAll('SELECT * FROM favorites')).toEqual([favorite]);
});
