import type { Locator } from '@playwright/test';

/** Drags a finger leftward across `locator`. */
export async function swipeLeft(locator: Locator) {
  const page = locator.page();
  const session = await page.context().newCDPSession(page);
  const box = await locator.boundingBox();
  const sendTouch = (type, distance) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [{ x: box.x + box.width - 30 - distance, y: box.y + box.height / 2 }],
    });

  await sendTouch('touchStart', 0);
  for (let distance = 20; distance <= 140; distance += 20) await sendTouch('touchMove', distance);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
