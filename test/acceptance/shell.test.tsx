import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

test('a failed start-up shows its screen', async () => {
  const services = await createTestServices();
  services.storage.condition = 'failingReads';

  await renderApp(services);

  expect(screen.getByText('灯下没能启动')).toBeVisible();
});

test('Retry starts the app once storage works again', async () => {
  const services = await createTestServices();
  services.storage.condition = 'failingReads';
  await renderApp(services);
  services.storage.condition = 'working';

  await pressControl('重试');

  expect(screen.getByRole('tab', { name: '今日', selected: true })).toBeVisible();
});

test.each([
  ['zh-CN', '圣经'],
  ['zh-HK', '聖經'],
  ['en-US', 'Bible'],
])('a %s device labels the Bible tab %s', async (languageTag, expectedLabel) => {
  const services = await createTestServices();
  services.system.languageTags = [languageTag];

  await renderApp(services);

  expect(screen.getByRole('tab', { name: expectedLabel })).toBeVisible();
});

test('the stored theme sets the colour scheme of native dialogs', async () => {
  const services = await createTestServices({ theme: 'dark' });

  await renderApp(services);

  expect(services.system.setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('an unknown link offers the way back to Today', async () => {
  await renderApp(await createTestServices(), '/unknown');

  await pressControl('回到今日');

  expect(screen).toHavePathname('/');
});

test('Retry recovers from a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const services = await createTestServices();
  services.DateTimePicker = () => {
    throw new Error('injected failure');
  };
  await renderApp(services, '/settings');
  await pressControl(/每日提醒/);
  expect(screen.getByText('这个页面出了问题')).toBeVisible();

  await pressControl('重试');

  expect(screen.queryByText('这个页面出了问题')).toBeNull();
  consoleError.mockRestore();
});

/** Only the fonts of `loadableLanguages` ever finish loading. */
function createFontLoader(loadableLanguages) {
  return (languages) =>
    new Promise((resolve) => {
      if (languages.every((language) => loadableLanguages.includes(language))) resolve();
    });
}

test('start-up does not wait for the fonts of the unused script', async () => {
  const services = await createTestServices();
  services.loadFonts = createFontLoader(['zh-Hans', 'en']);

  await renderApp(services);

  expect(screen.getByRole('tab', { name: '今日' })).toBeVisible();
});

test('start-up waits for the fonts of the stored script', async () => {
  const services = await createTestServices({ script: 'traditional' });
  services.loadFonts = createFontLoader(['zh-Hans', 'en']);

  await renderApp(services);

  expect(screen.queryByRole('tab', { name: '今日' })).toBeNull();
});

test('the fonts of every language load after start-up', async () => {
  const services = await createTestServices();
  const loadFonts = jest.spyOn(services, 'loadFonts');

  await renderApp(services);

  expect(loadFonts).toHaveBeenLastCalledWith(['zh-Hans', 'zh-Hant', 'en']);
});

test('a screen reader cannot reach the screen behind a modal sheet', async () => {
  await renderApp(await createTestServices(), '/settings');

  await pressControl(/^界面语言/);

  expect(screen.queryByRole('button', { name: '返回' })).toBeNull();
});
