import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { palettes } from '@/constants/colors';

import { createSegment, saveTestPlan } from '../support/plans';
import { getChapterHeading, getVerseRow } from '../support/reader';
import {
  advanceTime,
  pressControl,
  relaunchApp,
  renderApp,
  setWindowSize,
} from '../support/render-app';
import { createTestServices } from '../support/test-services';

async function swipeHorizontally(translationX) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('chapter-swipe'), [
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX, velocityX: 0 },
    ])
  );
  await advanceTime();
}

async function moveSlider(label, value) {
  fireEvent(screen.getByLabelText(label), 'valueChange', value);
  await advanceTime();
}

test('acceptance check 1: a fresh install shows John 3:16 offline', async () => {
  const services = await createTestServices({ hasCompletedOnboarding: false });
  services.network.setOnline(false);

  await renderApp(services, '/bible?book=43&chapter=3&verse=16');

  expect(getVerseRow(16)).toHaveTextContent(/神爱世人/);
});

test('acceptance check 2: an offline search result opens its verse', async () => {
  const services = await createTestServices();
  services.network.setOnline(false);
  await renderApp(services, '/search?query=爱');

  await pressControl(/^约翰福音 3:16/);

  expect(getChapterHeading('约翰福音 3')).toBeVisible();
  expect(within(screen.getByTestId('verse-16')).getByTestId('target-mark')).toBeOnTheScreen();
});

test('a psalm has its title above the verses', async () => {
  await renderApp(await createTestServices(), '/bible?book=19&chapter=23');

  expect(screen.getByText('大卫的诗')).toBeVisible();
  expect(getVerseRow(1)).not.toHaveTextContent(/大卫的诗/);
});

test('a link into merged verses marks their single row', async () => {
  await renderApp(await createTestServices(), '/bible?book=19&chapter=8&verse=7');

  const row = within(screen.getByTestId('verse-6'));
  expect(row.getByText('6–8')).toBeVisible();
  expect(row.getByTestId('target-mark')).toBeOnTheScreen();
});

test("a translators' note is smaller than the verse and in the secondary colour", async () => {
  await renderApp(await createTestServices(), '/bible');

  const note = within(getVerseRow(2)).getByText(/^（.*）$/);
  expect(note).toHaveStyle({ fontSize: 14, color: palettes.light.textSecondary });
});

test("a plan's passage has its bounds drawn, and the verses outside it are dimmed", async () => {
  const services = await createTestServices();
  const segments = [createSegment([19, 23, 2], [19, 23, 4])];
  const plan = await saveTestPlan(services.recordsDatabase, { segments, days: 1 });

  await renderApp(services, `/passage?planId=${plan.id}&dayIndex=0&passageIndex=0`);

  const getVerseText = (verse) => within(getVerseRow(verse)).getByTestId('verse-text');
  expect(screen.getByTestId('chapter-list')).toHaveTextContent(/从这里开始2.*到这里结束5/);
  expect(getVerseText(4)).toHaveStyle({ color: palettes.light.text });
  expect(getVerseText(5)).toHaveStyle({ color: palettes.light.textSecondary });
});

test('the next chapter after Malachi 4 is Matthew 1', async () => {
  await renderApp(await createTestServices(), '/bible?book=39&chapter=4');

  await pressControl(/^下一章/);

  expect(getChapterHeading('马太福音 1')).toBeVisible();
});

test('an adjacent chapter is shown without waiting for the database', async () => {
  const services = await createTestServices();
  await renderApp(services, '/bible?book=19&chapter=24');
  services.scriptureDatabase.getAll = () => new Promise(() => undefined);

  await pressControl(/^上一篇/);

  expect(getVerseRow(1)).toHaveTextContent(/耶和华是我的牧者/);
});

test.each([
  ['left opens the next chapter', -120, '诗篇 24'],
  ['right opens the previous chapter', 120, '诗篇 22'],
  ['that is short keeps the chapter', -40, '诗篇 23'],
])('a swipe %s', async (_title, translationX, expectedChapter) => {
  await renderApp(await createTestServices(), '/bible?book=19&chapter=23');

  await swipeHorizontally(translationX);

  expect(getChapterHeading(expectedChapter)).toBeVisible();
});

test('a pushed reader limits the back gesture to the screen edge', async () => {
  await renderApp(await createTestServices(), '/passage?book=19&chapter=23');

  expect(screen.UNSAFE_getByType('RNSScreen').props.fullScreenSwipeEnabled).toBe('false');
});

test('no chapter follows Revelation 22', async () => {
  await renderApp(await createTestServices(), '/bible?book=66&chapter=22');

  await swipeHorizontally(-120);

  expect(getChapterHeading('启示录 22')).toBeVisible();
  expect(screen.queryByLabelText(/^下一章/)).toBeNull();
});

test('a long book name is abbreviated on a narrow phone', async () => {
  setWindowSize(320, 568);

  await renderApp(await createTestServices(), '/bible?book=53&chapter=2');

  expect(screen.getByLabelText('目录：帖撒罗尼迦后书 2')).toHaveTextContent(/帖后 2/);
  expect(screen.getByLabelText('下一章：帖撒罗尼迦后书 3')).toHaveTextContent(/帖后 3/);
});

test('a tablet opens a chapter from the index beside the text', async () => {
  setWindowSize(820, 1180);
  await renderApp(await createTestServices(), '/bible?book=8&chapter=1');

  await pressControl('第 3 章');

  expect(getChapterHeading('路得记 3')).toBeVisible();
  expect(screen.getByLabelText('第 3 章')).toBeSelected();
});

test('reading settings apply to the text while their sheet is open', async () => {
  await renderApp(await createTestServices(), '/bible?book=19&chapter=23');
  await pressControl('阅读设置');

  await moveSlider('字号', 30);
  await moveSlider('行距', 1.5);

  const verseText = within(getVerseRow(1)).getByTestId('verse-text');
  expect(verseText).toHaveStyle({ fontSize: 30, lineHeight: 45 });
});

test('a line spacing with a float error is rounded and survives a restart', async () => {
  const services = await createTestServices();
  await renderApp(services, '/bible?book=19&chapter=23');
  await pressControl('阅读设置');
  await moveSlider('行距', 2.0000001);

  await relaunchApp(services, '/bible');

  expect(within(getVerseRow(1)).getByTestId('verse-text')).toHaveStyle({ lineHeight: 38 });
});

test('a chapter that cannot be read offers Retry', async () => {
  const services = await createTestServices();
  await renderApp(services, '/bible?book=19&chapter=23');
  services.storage.condition = 'failingReads';
  await pressControl(/^下一篇/);
  await pressControl(/^下一篇/);
  services.storage.condition = 'working';

  await pressControl('重试');

  expect(getChapterHeading('诗篇 25')).toBeVisible();
});

test.each(['/bible?book=43&chapter=22', '/passage?book=43&chapter=3&verse=37', '/passage'])(
  '%s is not found',
  async (url) => {
    await renderApp(await createTestServices(), url);

    expect(screen.getByText('找不到这一页')).toBeVisible();
  }
);

test('the Bible tab works again after an invalid link', async () => {
  await renderApp(await createTestServices(), '/bible?book=99');
  await pressControl('回到今日');

  await pressControl('圣经', 'tab');

  expect(getChapterHeading('创世记 1')).toBeVisible();
});
