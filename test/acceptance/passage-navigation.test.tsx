import { fireEvent, screen } from '@testing-library/react-native';

import { doubleTapIntervalMs } from '@/lib/navigation';

import { advanceTime, pressControl, pressElement, renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

beforeEach(async () => renderApp(await createTestServices(), '/topics/comfort'));

test('a double tap on a passage opens one reader', async () => {
  const link = screen.getByRole('button', { name: /诗篇 23:1–4/ });
  fireEvent.press(link);
  await pressElement(link);

  await pressControl('返回');

  expect(screen).toHavePathname('/topics/comfort');
});

test('a passage that is opened from a pushed reader returns to that reader', async () => {
  await pressControl(/诗篇 23:1–4/);
  await advanceTime(doubleTapIntervalMs);
  await pressControl('聆听本章');
  await pressControl(/^打开播放器/);
  await pressControl('阅读本章经文');

  await pressControl('返回');

  expect(screen).toHavePathnameWithParams('/passage?book=19&chapter=23&verse=1&verseEnd=4');
});
