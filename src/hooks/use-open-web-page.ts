import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/services-context';
import { showToast } from '@/lib/toast';

/** Returns a function that opens `url` in the browser and shows a toast if that fails. */
export function useOpenWebPage(): (url: string) => void {
  const { t } = useTranslation();
  const { system } = useServices();
  return (url) => {
    system.openWebPage(url).catch(() => showToast({ tone: 'error', message: t('errors.link') }));
  };
}
