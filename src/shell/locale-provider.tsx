import { useLayoutEffect, useMemo } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';

import { LocaleContext } from '@/contexts/locale-context';
import { useServices } from '@/contexts/services-context';
import { useSettings } from '@/data/settings/settings-hooks';
import { i18n } from '@/i18n/i18n';
import { getDefaultScript, selectLanguage } from '@/i18n/languages';

export function LocaleProvider({ children }: PropsWithChildren): ReactNode {
  const { system } = useServices();
  const settings = useSettings();
  const language = settings.language ?? selectLanguage(system.getLanguageTags());
  const script = settings.script ?? getDefaultScript(language);
  const locale = useMemo(() => ({ language, script }), [language, script]);

  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [language]);

  return <LocaleContext value={locale}>{children}</LocaleContext>;
}
