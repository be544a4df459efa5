import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/error-state';
import { StackHeader } from '@/components/header';
import { NotFoundScreen } from '@/components/not-found-screen';
import { Screen } from '@/components/screen';
import { useServices } from '@/contexts/services-context';
import { usePrayers } from '@/data/prayers/prayer-hooks';
import type { PrayerItem } from '@/data/prayers/prayer-item';
import { getCurrentTimestamp } from '@/lib/dates/timestamp';

import { PrayerForm } from './prayer-form';

export function NewPrayerScreen(): ReactNode {
  const { createId } = useServices();
  const [newPrayer] = useState((): PrayerItem => ({
    id: createId(),
    title: '',
    detail: '',
    status: 'praying',
    createdAt: getCurrentTimestamp(),
    answeredAt: null,
  }));
  const storedPrayer = usePrayers().data?.find(({ id }) => id === newPrayer.id);

  return <PrayerForm prayer={storedPrayer ?? newPrayer} isStored={storedPrayer !== undefined} />;
}

export function EditPrayerScreen(): ReactNode {
  const { t } = useTranslation('prayer');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: prayers, isError, refetch } = usePrayers();
  const prayer = prayers?.find((candidate) => candidate.id === id);

  if (prayer) return <PrayerForm key={id} prayer={prayer} isStored />;
  if (prayers) return <NotFoundScreen />;

  return (
    <Screen>
      <StackHeader title={t('editor.title')} />
      {isError && <ErrorState kind="read" onRetry={() => void refetch()} />}
    </Screen>
  );
}
