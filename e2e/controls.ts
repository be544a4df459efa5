import type { Page } from '@playwright/test';

/** A string `name` must equal the whole label. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function tapButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

export function selectOption(page: Page, name: string) {
  return page.getByRole('radio', { name }).click();
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name });
}

export function fillField(page: Page, name: string, text: string) {
  return getField(page, name).fill(text);
}
