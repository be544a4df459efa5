import { act, screen, within } from '@testing-library/react-native';

import { palettes } from '@/constants/colors';

import { getVerseRow, pressVerses } from '../support/reader';
import { pressControl, renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

const psalmVerses = [1, 2, 3, 4, 5, 6];
const sharedText = '耶和华是我的牧者，我必不致缺乏。\n——诗篇 23:1（和合本）';

let services;

beforeEach(async () => {
  services = await createTestServices();
  await renderApp(services, '/bible?book=19&chapter=23');
});

function getSelectedVerses() {
  return psalmVerses.filter((verse) => getVerseRow(verse).props.accessibilityState.selected);
}

test('a second tap extends the selection to a range', async () => {
  await pressVerses(2, 4);

  expect(getSelectedVerses()).toEqual([2, 3, 4]);
  expect(screen.getByText('诗篇 23:2–4')).toBeVisible();
});

test('selecting renders only the rows that change', async () => {
  // Each render of a row creates a new style array.
  const getRowStyle = (verse) => screen.getByTestId(`verse-${verse}`).props.style;
  const initialStyles = psalmVerses.map(getRowStyle);

  await pressVerses(2, 3);

  const renderedVerses = psalmVerses.filter((verse) => !initialStyles.includes(getRowStyle(verse)));
  expect(renderedVerses).toEqual([2, 3]);
});

test('Android Back clears the selection', async () => {
  await pressVerses(2);

  await act(async () => services.system.pressBackButton());

  expect(getSelectedVerses()).toEqual([]);
});

test.each(['搜索', '下一篇：诗篇 24'])('the action bar closes on pressing %s', async (label) => {
  await pressVerses(2);

  await pressControl(label);

  expect(screen.queryByText('复制', { includeHiddenElements: true })).toBeNull();
});

test('the bar shows the colour of the selection', async () => {
  await pressVerses(1, 2);
  await pressControl('蓝色', 'radio');

  await pressVerses(2);

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('蓝色');
});

test('choosing no colour clears only the selected verses', async () => {
  await pressVerses(1, 2);
  await pressControl('蓝色', 'radio');

  await pressVerses(2);
  await pressControl('不高亮', 'radio');

  const tint = { backgroundColor: palettes.light.highlightBlue };
  expect(within(getVerseRow(1)).getByText(/牧者/)).toHaveStyle(tint);
  expect(within(getVerseRow(2)).getByText(/青草地/)).not.toHaveStyle(tint);
});

test('a highlight that cannot be saved is reported and not drawn', async () => {
  await pressVerses(1);
  services.storage.condition = 'failingWrites';

  await pressControl('蓝色', 'radio');

  expect(screen.getByText(/没能保存/)).toBeOnTheScreen();
  expect(getVerseRow(1)).not.toHaveAccessibleName(/高亮/);
});

test('a favourite shows in the bar and on its verse', async () => {
  await pressVerses(1);

  await pressControl('收藏');

  expect(screen.getByRole('button', { name: '已收藏' })).toBeSelected();
  expect(getVerseRow(1)).toHaveAccessibleName(/已收藏$/);
});

test.each([
  ['复制', 'copyText'],
  ['分享', 'shareText'],
])('%s passes the text with its reference and translation', async (label, method) => {
  await pressVerses(1);

  await pressControl(label);

  expect(services.sharing[method]).toHaveBeenCalledWith(sharedText);
});

test('Listen plays the chapter of the selection', async () => {
  await pressVerses(4);

  await pressControl('聆听');

  expect(services.audioPlayer.track.source.uri).toBe('https://audio.test/19/23.mp3');
});

test('a failed share is reported', async () => {
  services.sharing.shareText.mockRejectedValue(new Error('No share target'));
  await pressVerses(1);

  await pressControl('分享');

  expect(screen.getByText('没能分享，请再试一次。')).toBeOnTheScreen();
});
