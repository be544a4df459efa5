import { screen } from '@testing-library/react-native';

import { pressControl, relaunchApp, renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

let services;

beforeEach(async () => {
  services = await createTestServices({ hasCompletedOnboarding: false });
});

test('one page leads to Today, with no permission prompt', async () => {
  await renderApp(services);

  await pressControl('开始');

  expect(screen.getByRole('heading', { name: '在可安歇的水边' })).toBeVisible();
  expect(services.notifier.permission).toBe('undetermined');
});

test.each([
  ['繁體', '開始', '在可安歇的水邊'],
  ['English', 'Get started', 'Beside Still Waters'],
])('after %s is chosen, a relaunch opens Today in it', async (language, start, expectedTitle) => {
  await renderApp(services);
  await pressControl(language, 'radio');
  await pressControl(start);

  await relaunchApp(services);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeVisible();
});

test('a link other than / opens its target without onboarding', async () => {
  await renderApp(services, '/more');

  expect(screen).toHavePathname('/more');
});

test('the restore link opens the backup screen', async () => {
  await renderApp(services);

  await pressControl('从备份恢复', 'link');

  expect(screen).toHavePathname('/backup');
});
