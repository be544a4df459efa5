import { openApp } from '../fixtures';
import { test } from './fixtures';

test('start-up failure', async ({ page, captureScreen }) => {
  await openApp(page, '/', { storage: 'failingReads' });
  await captureScreen('shell-startup-failure');
});

test('not found', async ({ page, captureScreen }) => {
  await openApp(page, '/unknown');
  await captureScreen('shell-not-found');
});
