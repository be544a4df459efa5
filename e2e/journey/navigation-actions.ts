import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import type { Conditions } from '../../dev/conditions';
import { tapButton } from '../controls';
import { openApp, setLocalTime } from '../fixtures';

/** Launches the app from its icon at 07:05 on `date`. */
export async function launchApp(page: Page, date: string, conditions?: Partial<Conditions>) {
  await setLocalTime(page, `${date}T07:05`);
  await openApp(page, '/', conditions);
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

/** Opens the entry of the More tab whose label contains `name`. */
export async function openTool(page: Page, name: string) {
  await openTab(page, '更多');
  await tapButton(page, new RegExp(name));
}

export async function goBack(page: Page) {
  const initialUrl = page.url();
  await tapButton(page, '返回');
  await expect(page).not.toHaveURL(initialUrl);
}

/** Ignores the screens that are mounted behind the current one. */
export function expectText(page: Page, text: string | RegExp) {
  const foreground = page.locator(':visible:not([aria-hidden="true"] *)');
  return expect(page.getByText(text).and(foreground).first()).toBeVisible();
}
