import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/components/header';
import { ListCard } from '@/components/list-card';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Screen, ScreenScrollView } from '@/components/screen';
import { useIsExportOverdue } from '@/data/storage/storage-hooks';

import { ToolGrid } from './tool-grid';
import { UserStatusCard } from './user-status-card';

export function MoreScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const isExportOverdue = useIsExportOverdue();

  return (
    <Screen>
      <TabHeader title={t('common:tabs.more')} />
      <ScreenScrollView>
        <ToolGrid />
        {isExportOverdue && (
          <Notice
            icon="hard-drive"
            message={t('more.exportNotice')}
            action={{ label: t('more.exportAction'), onPress: () => router.push('/backup') }}
          />
        )}
        <UserStatusCard />
        <ListCard>
          <ListRow
            icon="download"
            title={t('more.downloads')}
            onPress={() => router.push('/downloads')}
          />
          <ListRow
            icon="hard-drive"
            title={t('more.backup')}
            onPress={() => router.push('/backup')}
          />
          <ListRow icon="settings" title={t('title')} onPress={() => router.push('/settings')} />
          <ListRow icon="info" title={t('about.title')} onPress={() => router.push('/about')} />
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}
