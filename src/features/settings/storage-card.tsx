import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/list-card';
import { ListRow } from '@/components/list-row';
import { QueryContent } from '@/components/query-content';
import { useDownloadedBytes } from '@/data/downloads/download-hooks';
import { useDatabaseByteCounts } from '@/data/storage/storage-hooks';
import { formatByteCount } from '@/lib/format-byte-count';

export function StorageCard(): ReactNode {
  const { t } = useTranslation('settings');
  const query = useDatabaseByteCounts();
  const audioByteCount = useDownloadedBytes();

  return (
    <QueryContent query={query}>
      {({ records, scripture }) => (
        <ListCard>
          <ListRow icon="edit-3" title={t('storage.records')} value={formatByteCount(records)} />
          <ListRow icon="book" title={t('storage.scripture')} value={formatByteCount(scripture)} />
          <ListRow
            icon="headphones"
            title={t('storage.audio')}
            value={formatByteCount(audioByteCount)}
            onPress={() => router.navigate('/downloads')}
          />
        </ListCard>
      )}
    </QueryContent>
  );
}
