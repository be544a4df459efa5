import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/components/not-found-screen';
import { PendingScreen } from '@/components/pending-screen';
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
  const query = usePrayers();
  const prayer = query.data?.find((candidate) => candidate.id === id);

  if (prayer) return <PrayerForm key={id} prayer={prayer} isStored />;
  if (query.data) return <NotFoundScreen />;

  return <PendingScreen title={t('editor.title')} query={query} />;
}
