import { openApp } from '../fixtures';
import { test } from './fixtures';

test('More, Settings and About @main', async ({ page, t, captureScreen }) => {
  await openApp(page, '/more', { sampleRecords: 'typical' });
  await page.getByRole('radio', { name: t('settings:status.values.steady') }).click();
  await captureScreen('more');

  await page.getByRole('button', { name: t('settings:title') }).click();
  await captureScreen('settings');
  await page.getByText(t('settings:storage.audio')).scrollIntoViewIfNeeded();
  await captureScreen('settings-storage');

  await page.getByRole('button', { name: t('actions.back'), exact: true }).click();
  await page.getByRole('button', { name: t('settings:about.title') }).click();
  await captureScreen('about');
});

test('More and Settings states', async ({ page, captureScreen }) => {
  await openApp(page, '/more', { notifications: 'denied' });
  await captureScreen('more-empty');

  await page.getByRole('button', { name: '设置' }).click();
  await page.getByRole('button', { name: /^界面语言/ }).click();
  await captureScreen('settings-language');
  await page.getByRole('radio', { name: '简体中文' }).click();
  await page.getByRole('button', { name: '经文用字' }).click();
  await captureScreen('settings-script');
  await page.getByRole('radio', { name: '简体', exact: true }).click();
  await page.getByRole('button', { name: '每日提醒' }).click();
  await captureScreen('settings-reminder-time');
  await page.getByRole('button', { name: '完成' }).click();
  await captureScreen('settings-permission-denied');

  await openApp(page, '/about');
  await page.getByText('Feather').scrollIntoViewIfNeeded();
  await captureScreen('about-sources');
});
