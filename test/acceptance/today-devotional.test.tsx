import { screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';

import { installSampleEnglish } from '../support/english-text';
import { saveJournalEntry } from '../support/journal';
import { pressControl, relaunchApp, renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

const englishVersePattern = /is my shepherd[:;] I shall lack nothing/;
let services;

beforeEach(async () => {
  services = await createTestServices();
});

/** React Native applies the props of the last mounted `StatusBar`. */
function getStatusBarStyle() {
  return screen.UNSAFE_getAllByType(StatusBar).at(-1).props.barStyle;
}

test('Today shows every part of the devotional', async () => {
  await renderApp(services);

  expect(screen.getByRole('heading', { name: '在可安歇的水边' })).toBeVisible();
  expect(screen.getByText('耶和华是我的牧者，我必不致缺乏。')).toBeVisible();
  expect(screen.getByText(/大卫用的是他最熟悉的行业/)).toBeVisible();
  expect(screen.getByText('这一周，你在哪件事上最难停下来安歇？')).toBeVisible();
  expect(screen.getByText(/^主啊，我常急着赶路/)).toBeVisible();
  expect(screen.getByText(/^午饭后放下手机/)).toBeVisible();
});

test('the passage opens in the reader', async () => {
  await renderApp(services);

  await pressControl('在圣经中阅读');

  expect(screen).toHavePathnameWithParams('/passage?book=19&chapter=23&verse=1&verseEnd=6');
});

test('the key verse opens as an image card', async () => {
  await renderApp(services);

  await pressControl('分享金句图片：诗篇 23:2');

  expect(screen).toHavePathnameWithParams(
    '/image-card?book=19&chapter=23&verseStart=2&verseEnd=2&texts=cuv'
  );
});

test('a favourite with no text is kept after a relaunch', async () => {
  await renderApp(services);
  await pressControl('收藏这篇灵修');

  await relaunchApp(services);

  expect(screen.getByRole('button', { name: '收藏这篇灵修' })).toBeSelected();
});

test('the status bar is light only while Today is focused', async () => {
  await renderApp(services);
  expect(getStatusBarStyle()).toBe('light-content');

  await pressControl('灵修日历');

  expect(getStatusBarStyle()).toBe('dark-content');
});

test.each(['/devotional/2027-02-29', '/meditation/tomorrow'])('%s is not found', async (path) => {
  await renderApp(services, path);

  expect(screen.getByText('找不到这一页')).toBeVisible();
});

describe('English text', () => {
  test('the English interface shows it with the Chinese once it is installed', async () => {
    services.system.languageTags = ['en-US'];
    await installSampleEnglish(services.scriptureDatabase);

    await renderApp(services);

    expect(screen.getByText(englishVersePattern)).toBeVisible();
    expect(screen.getByText('耶和华是我的牧者，我必不致缺乏。')).toBeVisible();
  });

  test('the English interface links to Settings until it is installed', async () => {
    services.system.languageTags = ['en-US'];
    await renderApp(services);

    await pressControl('Settings');

    expect(screen).toHavePathname('/settings');
  });

  test('the Chinese interface omits it', async () => {
    await installSampleEnglish(services.scriptureDatabase);

    await renderApp(services);

    expect(screen.queryByText(englishVersePattern)).toBeNull();
  });
});

describe('calendar', () => {
  test('marks the completed, journaled and favourite days', async () => {
    await saveJournalEntry(services, '2027-01-02', { completedAt: '2027-01-02T00:00:00.000Z' });
    await saveJournalEntry(services, '2027-01-05', { text: '领受', favourite: true });

    await renderApp(services, '/calendar');

    expect(screen.getByRole('button', { name: '2027年1月2日，已默想' })).toBeVisible();
    expect(screen.getByRole('button', { name: '2027年1月5日，有领受，已收藏' })).toBeVisible();
  });

  test('opens a day of another month', async () => {
    await renderApp(services, '/calendar');

    await pressControl('上个月');
    await pressControl('2026年12月25日');

    expect(screen.getByText('全年灵修 · 第 359 天')).toBeVisible();
    expect(screen.getByText('路加福音 2:8–20')).toBeVisible();
  });
});
