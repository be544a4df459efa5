import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { ScrollView } from 'react-native';

import { loadReadingState } from '@/data/reading/reading-store';
import { getStoredValues, saveStoredValues } from '@/data/settings/settings-queries';

import { getChapterHeading, scrollToVerse } from '../support/reader';
import { advanceTime, pressControl, relaunchApp, renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

const romans828 = { book: 45, chapter: 8, verse: 28 };

async function openSearchResult() {
  const services = await createTestServices({ lastPosition: romans828 });
  await renderApp(services, '/bible');
  act(() => router.push('/search?query=好牧人'));
  await advanceTime();
  await pressControl(/^约翰福音 10:11/);
  return services;
}

async function getStoredPosition({ recordsDatabase }) {
  return (await getStoredValues(recordsDatabase)).lastPosition;
}

test('a restart scrolls to the verse that was at the top', async () => {
  const services = await createTestServices();
  await renderApp(services, '/bible?book=43&chapter=3');
  await scrollToVerse(30);

  await relaunchApp(services, '/bible');

  expect(getChapterHeading('约翰福音 3')).toBeVisible();
  expect(ScrollView.prototype.scrollTo.mock.lastCall).toMatchObject([{ y: 29 * 40 }]);
});

test('the contents open a chapter in two taps', async () => {
  await renderApp(await createTestServices(), '/bible');
  await pressControl('目录：创世记 1');

  await pressControl('路得记');
  await pressControl('第 2 章');

  expect(getChapterHeading('路得记 2')).toBeVisible();
  expect(screen).toHavePathname('/bible');
  expect(router.canDismiss()).toBe(false);
});

test('after a jump from the contents, the chip returns to the previous position', async () => {
  const services = await createTestServices({ lastPosition: romans828 });
  await renderApp(services, '/bible');
  await pressControl('目录：罗马书 8');
  await pressControl('第 13 章');

  await pressControl('返回 罗 8:28');

  expect(getChapterHeading('罗马书 8')).toBeVisible();
  expect(await getStoredPosition(services)).toEqual(romans828);
  expect(screen.queryByText(/^返回 /)).toBeNull();
});

test('the first jump offers no return to the default position', async () => {
  await renderApp(await createTestServices(), '/bible');
  await pressControl('目录：创世记 1');

  await pressControl('第 12 章');

  expect(screen.queryByText(/^返回 /)).toBeNull();
});

test('the mounted Bible tab moves to an imported position', async () => {
  const services = await createTestServices();
  await renderApp(services, '/bible');
  await saveStoredValues(services.recordsDatabase, { lastPosition: romans828 });

  await act(() => loadReadingState(services.recordsDatabase));
  await advanceTime();

  expect(getChapterHeading('罗马书 8')).toBeVisible();
});

test('the chip can be dismissed', async () => {
  const services = await createTestServices({ lastPosition: romans828 });
  await renderApp(services, '/bible?book=19&chapter=23');

  await pressControl('留在这里');

  expect(screen.queryByText('返回 罗 8:28')).toBeNull();
  expect(getChapterHeading('诗篇 23')).toBeVisible();
});

test('a link applies again after the reader has moved on', async () => {
  await renderApp(await createTestServices(), '/bible?book=19&chapter=23');
  await pressControl(/^下一篇/);

  act(() => router.navigate('/bible?book=19&chapter=23'));
  await advanceTime();

  expect(getChapterHeading('诗篇 23')).toBeVisible();
});

test('an open search result is the saved position', async () => {
  const services = await openSearchResult();

  expect(await getStoredPosition(services)).toEqual({ book: 43, chapter: 10, verse: 11 });
});

test('Back from a search result returns to the list and restores the position', async () => {
  const services = await openSearchResult();

  await pressControl('返回');

  expect(screen).toHavePathname('/search');
  expect(await getStoredPosition(services)).toEqual(romans828);
});

test('the chip on a search result returns to the Bible tab', async () => {
  await openSearchResult();

  await pressControl('返回 罗 8:28');

  expect(screen).toHavePathname('/bible');
  expect(getChapterHeading('罗马书 8')).toBeVisible();
  expect(screen.queryByText(/^返回 /)).toBeNull();
});

describe('history', () => {
  beforeEach(async () => {
    await renderApp(await createTestServices(), '/bible?book=19&chapter=23');
    await pressControl(/^下一篇/);
    await pressControl('目录：诗篇 24');
    await pressControl('阅读历史');
  });

  test('lists the opened chapters, newest first', () => {
    const titles = screen.getAllByText(/^诗篇 \d+$/).map((title) => title.props.children);

    expect(titles).toEqual(['诗篇 24', '诗篇 23']);
  });

  test('opens a chapter', async () => {
    await pressControl(/^诗篇 23/);

    expect(getChapterHeading('诗篇 23')).toBeVisible();
  });

  test('is cleared after confirmation', async () => {
    await pressControl('清除');

    await pressControl('全部清除');

    expect(screen.getByText('还没有阅读历史')).toBeVisible();
  });
});
