import type { Page } from '@playwright/test';

export function getVerseRow(page: Page, verse: number | string) {
  return page.getByRole('button', { name: new RegExp(`^${verse} `) });
}

/** Drags the font size slider, whose sheet must be open, to one end of its range. */
export async function dragFontSize(page: Page, end: 'min' | 'max') {
  const slider = page.getByRole('slider').first();
  await slider.hover();
  const { x, y, width, height } = await slider.boundingBox();
  await page.mouse.down();
  await page.mouse.move(end === 'min' ? x : x + width, y + height / 2, { steps: 4 });
  await page.mouse.up();
}
