import { createContext, use } from 'react';

import type { Language } from '@/i18n/languages';
import type { Script } from '@/lib/scripture/script';

interface Locale {
  /** The language of the interface and the devotional. */
  language: Language;
  /** The script of scripture and book names. */
  script: Script;
}

export const LocaleContext = createContext<Locale>({ language: 'en', script: 'simplified' });

export function useLocale(): Locale {
  return use(LocaleContext);
}
