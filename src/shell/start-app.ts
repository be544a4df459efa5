import type { QueryClient } from '@tanstack/react-query';

import type { AppServices } from '@/contexts/services-context';
import { loadReadingState } from '@/data/reading/reading-store';
import { createSettingsQuery } from '@/data/settings/settings-hooks';
import { i18n } from '@/i18n/i18n';
import { getDefaultScript, selectLanguage } from '@/i18n/languages';
import type { Language } from '@/i18n/languages';
import { prepareRecordsDatabase } from '@/lib/database/records-database';
import type { Script } from '@/lib/scripture/script';
import type { Services } from '@/services/services';

async function openStorage(services: Services, queryClient: QueryClient): Promise<AppServices> {
  const recordsDatabase = await services.openRecordsDatabase();
  await prepareRecordsDatabase(recordsDatabase);
  await loadReadingState(recordsDatabase);
  const { language } = await queryClient.fetchQuery(createSettingsQuery(recordsDatabase));
  if (language) await i18n.changeLanguage(language);

  const scriptureDatabase = await services.openScriptureDatabase();
  return { ...services, recordsDatabase, scriptureDatabase };
}

/** English scripture can appear in any locale. `BackgroundTasks` loads the remaining fonts. */
function getFontLanguages(language: Language, script: Script | null): Language[] {
  const isTraditional = (script ?? getDefaultScript(language)) === 'traditional';
  return [language, isTraditional ? 'zh-Hant' : 'zh-Hans', 'en'];
}

/** Loads what the first frame needs. It deletes nothing on failure, so it is safe to repeat. */
export async function startApp(services: Services, queryClient: QueryClient): Promise<AppServices> {
  // The failure screen uses the device's language if the settings cannot be read.
  const deviceLanguage = selectLanguage(services.system.getLanguageTags());
  await i18n.changeLanguage(deviceLanguage);
  const storage = openStorage(services, queryClient);
  // The failure screen needs its fonts too. A font failure recurs in the second call below.
  await Promise.allSettled([storage, services.loadFonts(getFontLanguages(deviceLanguage, null))]);
  const appServices = await storage;

  const settings = await queryClient.fetchQuery(createSettingsQuery(appServices.recordsDatabase));
  await services.loadFonts(getFontLanguages(settings.language ?? deviceLanguage, settings.script));
  return appServices;
}
