import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

export function getVerseRow(page: Page, verse: number | string) {
  return page.getByRole('button', { name: new RegExp(`^${verse} `) });
}

/** Playwright would otherwise scroll the page to a control in a sheet that is still opening. */
export async function waitForSheet(page: Page) {
  const closeButton = page.getByRole('button', { name: '关闭' }).last();
  await expect(closeButton).toBeInViewport({ ratio: 1 });
  let previousTop;
  await expect(async () => {
    const expectedTop = previousTop;
    previousTop = (await closeButton.boundingBox()).y;
    expect(previousTop).toBe(expectedTop);
  }).toPass({ intervals: [150] });
}

/** Drags the font size slider, whose sheet must be open, to one end of its range. */
export async function dragFontSize(page: Page, end: 'min' | 'max') {
  const slider = page.getByRole('slider').first();
  await waitForSheet(page);
  await slider.hover();
  const { x, y, width, height } = await slider.boundingBox();
  await page.mouse.down();
  await page.mouse.move(end === 'min' ? x : x + width, y + height / 2, { steps: 4 });
  await page.mouse.up();
}
