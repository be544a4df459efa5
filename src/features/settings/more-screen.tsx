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

function ExportNotice(): ReactNode {
  const { t } = useTranslation('settings');
  const isExportOverdue = useIsExportOverdue();

  if (!isExportOverdue) return null;
  return (
    <Notice
      icon="hard-drive"
      message={t('more.exportNotice')}
      action={{ label: t('more.exportAction'), onPress: () => router.navigate('/backup') }}
    />
  );
}

export function MoreScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'common', 'downloads', 'backup']);

  return (
    <Screen>
      <TabHeader title={t('common:tabs.more')} />
      <ScreenScrollView>
        <ToolGrid />
        <ExportNotice />
        <UserStatusCard />
        <ListCard>
          <ListRow
            icon="download"
            title={t('downloads:title')}
            onPress={() => router.navigate('/downloads')}
          />
          <ListRow
            icon="hard-drive"
            title={t('backup:title')}
            onPress={() => router.navigate('/backup')}
          />
          <ListRow
            icon="settings"
            title={t('title')}
            onPress={() => router.navigate('/settings')}
          />
          <ListRow icon="info" title={t('about.title')} onPress={() => router.navigate('/about')} />
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}
