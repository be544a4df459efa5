import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { installSampleEnglish } from '../support/english-text';
import { pressControl, renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const psalm23Verse1 = 'book=19&chapter=23&verseStart=1&verseEnd=1';

async function openEditor(services, parameters = psalm23Verse1) {
  await renderApp(services, `/image-card?${parameters}`);
  fireEvent(screen.getByTestId('card-preview'), 'layout', {
    nativeEvent: { layout: { width: 1080, height: 1350 } },
  });
}

test('the card shows the verse and its reference, without the psalm title', async () => {
  await openEditor(await createTestServices());

  expect(screen.getByTestId('card-preview')).toHaveTextContent(
    '耶和华是我的牧者， 我必不致缺乏。诗篇 23:1'
  );
});

test('the slider sets the font size', async () => {
  await openEditor(await createTestServices());

  fireEvent(screen.getByLabelText('字号'), 'valueChange', 40);

  expect(screen.getByText(/^耶和华/)).toHaveStyle({ fontSize: 40 });
});

test('Share passes a 1080 × 1350 pixel PNG to the share sheet', async () => {
  const services = await createTestServices();
  captureRef.mockResolvedValueOnce('/cache/card.png');
  await openEditor(services);

  await pressControl('分享图片');

  const expectedSize = Platform.select({
    ios: { width: 360, height: 450 },
    android: { width: 1080, height: 1350 },
  });
  expect(captureRef.mock.lastCall[1]).toEqual({ format: 'png', ...expectedSize });
  expect(services.sharing.shareImage).toHaveBeenCalledWith('/cache/card.png');
});

test('a failed capture is reported', async () => {
  captureRef.mockRejectedValueOnce(new Error('ENOSPC'));
  await openEditor(await createTestServices());

  await pressControl('分享图片');

  expect(screen.getByText(/没能分享图片/)).toBeOnTheScreen();
});

test('a card of both texts shows the Chinese and the English', async () => {
  const services = await createTestServices();
  await installSampleEnglish(services.scriptureDatabase);

  await openEditor(services, `${psalm23Verse1}&texts=both`);

  expect(screen.getByTestId('card-preview')).toHaveTextContent(/牧者.*shepherd.*诗篇 Psalm 23:1/);
});

test('an English card falls back to Chinese when English is not installed', async () => {
  await openEditor(await createTestServices(), `${psalm23Verse1}&texts=web`);

  expect(screen.getByText(/^耶和华/)).toBeVisible();
});

test('a selection that cannot fit legibly gets a message', async () => {
  await renderApp(
    await createTestServices(),
    '/image-card?book=19&chapter=119&verseStart=1&verseEnd=176'
  );

  expect(screen.getByText('这段经文太长了')).toBeVisible();
});

test('a range that does not exist shows the not-found screen', async () => {
  await renderApp(
    await createTestServices(),
    '/image-card?book=19&chapter=23&verseStart=1&verseEnd=7'
  );

  expect(screen.getByText('找不到这一页')).toBeVisible();
});
