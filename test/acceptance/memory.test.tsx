import { screen } from '@testing-library/react-native';

import { flipDurationMs } from '@/features/memory/flip-view';

import { createFavorite } from '../support/annotation-records';
import { advanceTime, pressControl, setAppState } from '../support/render-app';
import { renderWithRecords } from '../support/render-with-records';

const verseText = '耶和华是我的牧者，\n我必不致缺乏。';

function renderDeck(...favorites) {
  return renderWithRecords('/memory', { favorites });
}

async function flipAndGrade(gradeLabel) {
  await pressControl('翻面');
  await advanceTime(flipDurationMs);
  await pressControl(gradeLabel);
}

test('without favourites, the screen explains where cards come from', async () => {
  await renderDeck();

  expect(screen.getByText(/收藏一节经文/)).toBeVisible();
});

test('the front shows the reference, and a flip shows the text', async () => {
  await renderDeck(createFavorite('Psalm 23:1'));
  expect(screen.getByText('诗篇 23:1')).toBeVisible();
  expect(screen.queryByText(verseText)).toBeNull();

  await pressControl('翻面');

  expect(screen.getByText(verseText)).toBeVisible();
});

test('Hint shows the first character of each clause', async () => {
  await renderDeck(createFavorite('Psalm 23:1'));

  await pressControl('提示');

  expect(screen.getByRole('button', { name: /诗篇 23:1/ })).toHaveTextContent('诗篇 23:1耶…我…');
});

test('the second tap of a double tap on Flip does not grade the card', async () => {
  await renderDeck(createFavorite('Psalm 23:1'));
  await pressControl('翻面');

  await pressControl('记住了');

  expect(screen.getByText('今天还有 1 张')).toBeVisible();
});

test('grading advances to the front of the next card', async () => {
  await renderDeck(createFavorite('Psalm 23:1'), createFavorite('John 3:16'));

  await flipAndGrade('记住了');

  expect(screen.getByText('约翰福音 3:16')).toBeVisible();
  expect(screen.getByRole('button', { name: '提示' })).toBeVisible();
  expect(screen.getByText('今天还有 1 张')).toBeVisible();
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
});

test.each([
  ['再练练', '下次温习：1月9日（明天）'],
  ['记住了', '下次温习：1月10日（2 天后）'],
])('grading the last card %s finishes with %s', async (gradeLabel, expectedMessage) => {
  await renderDeck(createFavorite('Psalm 23:1'));

  await flipAndGrade(gradeLabel);

  expect(screen.getByText(expectedMessage)).toBeVisible();
});

test('a grade that cannot be saved is reported and does not count', async () => {
  const services = await renderDeck(createFavorite('Psalm 23:1'));
  services.storage.condition = 'failingWrites';

  await flipAndGrade('记住了');

  expect(screen.getByText(/没能保存/)).toBeOnTheScreen();
  expect(screen.getByText('1 / 1')).toBeVisible();
});

test('a card becomes due on return to the app on its date', async () => {
  await renderDeck(createFavorite('Psalm 23:1', { nextReview: '2027-01-09' }));
  jest.setSystemTime(new Date(2027, 0, 9, 7));

  await setAppState('active');

  expect(screen.getByText('今天还有 1 张')).toBeVisible();
});

test.each([
  [true, '还没有要背诵的经文'],
  [false, '今天还有 1 张'],
])('the deck screen toggles a memory flag that is %s', async (memory, expectedText) => {
  await renderDeck(createFavorite('Psalm 23:1', { memory }));
  await pressControl('选择背诵的经文');

  await pressControl(/诗篇 23:1/, 'checkbox');
  await pressControl('返回');

  expect(screen.getByText(expectedText)).toBeVisible();
});
