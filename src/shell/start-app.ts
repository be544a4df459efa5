import type { QueryClient } from '@tanstack/react-query';

import type { AppServices } from '@/contexts/services-context';
import { loadReadingState } from '@/data/reading/reading-store';
import { createSettingsQuery } from '@/data/settings/settings-hooks';
import { i18n } from '@/i18n/i18n';
import { selectLanguage } from '@/i18n/languages';
import { prepareRecordsDatabase } from '@/lib/database/records-database';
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

/** Loads what the first frame needs. It deletes nothing on failure, so it is safe to repeat. */
export async function startApp(services: Services, queryClient: QueryClient): Promise<AppServices> {
  // The failure screen uses the device's language if the settings cannot be read.
  await i18n.changeLanguage(selectLanguage(services.system.getLanguageTags()));
  const [appServices] = await Promise.all([
    openStorage(services, queryClient),
    services.loadFonts(),
  ]);
  return appServices;
}
