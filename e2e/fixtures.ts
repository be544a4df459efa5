import { test as baseTest, expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import type { Conditions } from '../dev/conditions';

/** Returns a list that collects console errors, exceptions and requests to another host. */
function collectProblems(page: Page, baseUrl: string) {
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(`exception: ${error.stack}`));
  page.on('console', (message) => {
    if (message.type() === 'error') problems.push(`console error: ${message.text()}`);
  });
  page.on('request', (request) => {
    const { protocol, origin } = new URL(request.url());
    if (protocol.startsWith('http') && origin !== baseUrl) problems.push(`request to ${origin}`);
  });
  return problems;
}

/**
 * Offsets `Date` from the next page load on. Playwright's own clock also replaces the timers and
 * `performance.now`, on which animations depend.
 */
export async function setLocalTime(page: Page, localTime: string) {
  const offsetMs = new Date(`${localTime}+08:00`).getTime() - Date.now();
  await page.addInitScript((dateOffsetMs) => {
    globalThis.NativeDate ??= Date;
    const { NativeDate } = globalThis;
    const getTime = () => NativeDate.now() + dateOffsetMs;
    globalThis.Date = new Proxy(NativeDate, {
      construct: (target, values) => new target(...(values.length > 0 ? values : [getTime()])),
      get: (target, key) => (key === 'now' ? getTime : target[key]),
    });
  }, offsetMs);
}

/** Launches the app at `path` and waits for its first screen. */
export async function openApp(page: Page, path: string, conditions: Partial<Conditions> = {}) {
  const query = new URLSearchParams(conditions).toString();
  const separator = path.includes('?') ? '&' : '?';
  await page.goto(query === '' ? path : path + separator + query);
  await page.getByRole('button').or(page.getByRole('tab')).first().waitFor({ timeout: 60_000 });
}

export function setConditions(page: Page, conditions: Partial<Conditions>) {
  return page.evaluate((changes) => globalThis.setConditions(changes), conditions);
}

async function runWithPage(page: Page, baseUrl: string, runTest: (page: Page) => Promise<void>) {
  const problems = collectProblems(page, baseUrl);
  await setLocalTime(page, '2027-01-08T07:05');
  await runTest(page);
  expect(problems).toEqual([]);
}

/** Each test has an empty device at 07:05 on 8 January 2027, and fails on any problem. */
export const test = baseTest.extend({
  // Copying the scripture database takes seconds in an incognito context, so each test has a
  // temporary profile on disk.
  context: async ({ playwright }, runTest) => {
    const context = await playwright.chromium.launchPersistentContext('');
    await runTest(context);
    await context.close();
  },

  page: ({ page, baseURL }, runTest) => runWithPage(page, baseURL, runTest),

  /** A second device: a page whose profile shares no storage with that of `page`. */
  secondPage: async ({ playwright, baseURL }, runTest) => {
    const context = await playwright.chromium.launchPersistentContext('');
    await runWithPage(await context.newPage(), baseURL, runTest);
    await context.close();
  },
});
