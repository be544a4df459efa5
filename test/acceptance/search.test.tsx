import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from '@testing-library/react-native';

import { palettes } from '@/constants/colors';

import { advanceTime, pressControl, relaunchApp, renderApp, typeText } from '../support/render-app';
import { createTestServices } from '../support/test-services';

const fieldLabel = '搜索经文或出处';

async function renderSearch(query, storedValues = {}) {
  const services = await createTestServices(storedValues);
  await renderApp(services, '/search');
  await typeText(fieldLabel, query);
  return services;
}

test('a simplified query marks its hit in the traditional text', async () => {
  await renderSearch('神爱世人', { script: 'traditional' });

  expect(screen.getByText('神愛世人')).toHaveStyle({
    backgroundColor: palettes.light.primaryContainer,
  });
});

test('a link opens the results of its query', async () => {
  await renderApp(await createTestServices(), '/search?query=好牧人');

  expect(screen.getByText('约翰福音 10:11')).toBeVisible();
});

test('a testament filter shows its count and narrows the results', async () => {
  await renderSearch('爱');

  await pressControl('旧约 1', 'radio');

  expect(screen.getByText('诗篇 23:6')).toBeVisible();
  expect(screen.queryByText('约翰福音 3:16')).toBeNull();
});

test('the book filter narrows the results to one book', async () => {
  await renderSearch('爱');

  await pressControl('书卷');
  await pressControl(/罗马书/, 'radio');

  expect(screen.getByText('罗马书 8:28')).toBeVisible();
  expect(screen.queryByText('约翰福音 3:16')).toBeNull();
});

test('a filter without matches offers the whole Bible', async () => {
  await renderSearch('好牧人');
  await pressControl('旧约 0', 'radio');

  await pressControl('搜索整本圣经');

  expect(screen.getByText('约翰福音 10:11')).toBeVisible();
});

test('the end of the list loads the next 50 results', async () => {
  await renderSearch('示例');

  fireEvent(screen.getByTestId('search-results'), 'endReached');
  await advanceTime();

  expect(screen.UNSAFE_getByType(FlashList.type).props.data).toHaveLength(100);
});

test('a reference offers a row with its text that opens it', async () => {
  await renderSearch('John 3:16');

  await pressControl(/神爱世人/);

  expect(screen).toHavePathnameWithParams('/passage?book=43&chapter=3&verse=16&verseEnd=16');
});

test.each(['爱ren', 'ai'])('the pinyin in "%s" adds a hint and keeps the results', async (text) => {
  await renderSearch('爱');

  await typeText(fieldLabel, text);

  expect(screen.getByText('搜索只涵盖中文经文')).toBeVisible();
  expect(screen.getByText('约翰福音 3:16')).toBeVisible();
});

test.each([
  ['an English word', 'love', '搜索只涵盖中文经文'],
  ['a word that does not occur', '电脑', '没有找到经文'],
  ['a reference out of range', '约22:1', '约翰福音只有 21 章'],
  ['an overlong query', '爱'.repeat(201), '搜索内容最多 200 个字'],
])('%s is explained', async (_, query, expectedMessage) => {
  await renderSearch(query);

  expect(screen.getByText(expectedMessage)).toBeVisible();
});

test('a submitted query can be repeated after a relaunch', async () => {
  const services = await renderSearch('好牧人');
  fireEvent(screen.getByLabelText(fieldLabel), 'submitEditing');
  await advanceTime();
  await relaunchApp(services, '/search');

  await pressControl('好牧人');

  expect(screen.getByText('约翰福音 10:11')).toBeVisible();
});

test('Clear removes the recent queries', async () => {
  await renderApp(await createTestServices({ recentSearches: ['恩典'] }), '/search');

  await pressControl('清除记录');

  expect(screen.queryByText('恩典')).toBeNull();
});
