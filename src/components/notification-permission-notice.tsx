import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';

import { useServices } from '@/contexts/services-context';
import {
  useNotificationPermission,
  useRequestNotificationPermission,
} from '@/data/reminders/permission-hooks';

import { Notice } from './notice';

/** Renders nothing while notifications are permitted. */
export function NotificationPermissionNotice({ style }: Pick<ViewProps, 'style'>): ReactNode {
  const { t } = useTranslation('reminders');
  const { system } = useServices();
  const permission = useNotificationPermission();
  const requestPermission = useRequestNotificationPermission();
  if (permission === undefined || permission === 'granted') return null;

  // A reminder time can arrive in a backup before permission has ever been requested.
  const action =
    permission === 'undetermined'
      ? { label: t('permission.allow'), onPress: requestPermission }
      : { label: t('permission.openSettings'), onPress: () => void system.openAppSettings() };

  return (
    <View style={style}>
      <Notice icon="bell-off" message={t('permission.message')} action={action} />
    </View>
  );
}
