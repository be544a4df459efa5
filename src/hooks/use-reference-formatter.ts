import { useMemo } from 'react';

import { useLocale } from '@/contexts/locale-context';
import { createReferenceFormatter } from '@/i18n/reference-formatter';
import type { ReferenceFormatter } from '@/i18n/reference-formatter';

export function useReferenceFormatter(): ReferenceFormatter {
  const { language, script } = useLocale();
  return useMemo(() => createReferenceFormatter(language, script), [language, script]);
}
