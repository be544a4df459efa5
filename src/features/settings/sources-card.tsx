import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/icon';
import { ListCard } from '@/components/list-card';
import { ListRow } from '@/components/list-row';
import { useLocale } from '@/contexts/locale-context';
import { useOpenWebPage } from '@/hooks/use-open-web-page';
import { fhlLicenseUrls } from '@/lib/study/fhl-links';
import { englishLicenseUrl } from '@/services/english-text-api';

export function SourcesCard(): ReactNode {
  const { t } = useTranslation('settings');
  const openWebPage = useOpenWebPage();
  const { script } = useLocale();

  const sources = [
    { id: 'chineseText', url: 'https://getbible.net' },
    { id: 'englishText', url: englishLicenseUrl },
    { id: 'audio', url: fhlLicenseUrls[script] },
    { id: 'study', url: fhlLicenseUrls[script] },
    { id: 'fonts', url: 'https://openfontlicense.org' },
    { id: 'icons', url: 'https://github.com/feathericons/feather/blob/main/LICENSE' },
  ] as const;

  return (
    <ListCard>
      {sources.map(({ id, url }) => (
        <ListRow
          key={id}
          role="link"
          title={t(`about.sources.${id}.title`)}
          description={t(`about.sources.${id}.description`)}
          trailing={<Icon name="external-link" size={16} color="textSecondary" />}
          onPress={() => openWebPage(url)}
        />
      ))}
    </ListCard>
  );
}
