import type { Page } from '@playwright/test';

import { resources } from '@/i18n/i18n';

import { openApp } from './fixtures';

function getEnglishTextButton(page: Page, key: 'download' | 'delete') {
  const labels = Object.values(resources).map(({ downloads }) => downloads.english[key]);
  return page.getByRole('button', { name: new RegExp(labels.join('|')) });
}

/** Downloads the English text through Settings, in any interface language. */
export async function installEnglish(page: Page) {
  await openApp(page, '/settings');
  await getEnglishTextButton(page, 'download').click();
  await getEnglishTextButton(page, 'delete').waitFor({ timeout: 60_000 });
}
