import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { RecordFactory } from '../../dev/sample-records/record-factory';
import { saveDownloadedChapter } from '../support/downloads';
import { pressControl, relaunchApp, renderApp } from '../support/render-app';
import { renderWithRecords } from '../support/render-with-records';
import { createTestServices } from '../support/test-services';

const factory = new RecordFactory('2027-01-08', randomUUID);

function renderMore(prayers, settings = {}) {
  return renderWithRecords('/more', { prayers, settings });
}

describe('More', () => {
  test('counts only the prayers that are still being prayed', async () => {
    await renderMore([
      factory.createPrayer(1, '家人', ''),
      { ...factory.createPrayer(1, '搬家', ''), status: 'archived' },
    ]);

    expect(screen.getByText('正为 1 件事祷告')).toBeVisible();
  });

  test('offers a backup when a record is 30 days old and nothing was exported', async () => {
    await renderMore([factory.createPrayer(30, '家人', '')]);

    await pressControl('去备份');

    expect(screen).toHavePathname('/backup');
  });

  test('has no backup notice after a recent export', async () => {
    await renderMore([factory.createPrayer(90, '家人', '')], {
      lastExportedAt: factory.getTimestamp(29),
    });

    expect(screen.queryByRole('button', { name: '去备份' })).toBeNull();
  });
});

describe('Settings', () => {
  test('applies a language immediately', async () => {
    await renderApp(await createTestServices(), '/settings');

    await pressControl(/^界面语言/);
    await pressControl('English', 'radio');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });

  test('returns to the language of the device', async () => {
    await renderApp(await createTestServices({ language: 'zh-Hant' }), '/settings');

    await pressControl(/^介面語言/);
    await pressControl('跟隨裝置', 'radio');

    expect(screen.getByRole('heading', { name: '设置' })).toBeVisible();
  });

  test('stores the scripture script apart from the language', async () => {
    const services = await createTestServices();
    await renderApp(services, '/settings');

    await pressControl(/经文用字/);
    await pressControl('繁体', 'radio');
    await relaunchApp(services, '/topics/comfort');

    expect(screen.getByText(/^耶和華是我的牧者/)).toBeVisible();
    expect(screen.getByRole('heading', { name: '安慰与扶持' })).toBeVisible();
  });

  test('shows the storage used by downloaded audio', async () => {
    const services = await createTestServices();
    await saveDownloadedChapter(services, { book: 43, chapter: 3 });
    await saveDownloadedChapter(services, { book: 43, chapter: 4 });

    await renderApp(services, '/settings');

    expect(screen.getByRole('button', { name: /已下载的音频/ })).toHaveTextContent(/0\.2\sMB/);
  });

  test('shares the status with More', async () => {
    const services = await createTestServices();
    await renderApp(services, '/settings');

    await pressControl('成长', 'radio');
    await relaunchApp(services, '/more');

    expect(screen.getByRole('radio', { name: '成长' })).toBeChecked();
  });
});

describe('About', () => {
  test('says that the devotional is model-written', async () => {
    await renderApp(await createTestServices(), '/about');

    expect(screen.getByText('由 AI 模型撰写')).toBeVisible();
  });

  test('opens the licence of a source', async () => {
    const services = await createTestServices();
    await renderApp(services, '/about');

    await pressControl(/World English Bible/, 'link');

    expect(services.system.openWebPage).toHaveBeenCalledWith(
      'https://ebible.org/engwebp/copyright.htm'
    );
  });
});
