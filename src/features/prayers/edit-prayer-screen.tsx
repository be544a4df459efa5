import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/components/not-found-screen';
import { PendingScreen } from '@/components/pending-screen';
import { usePrayers } from '@/data/prayers/prayer-hooks';

import { PrayerForm } from './prayer-form';

export function EditPrayerScreen(): ReactNode {
  const { t } = useTranslation('prayers');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePrayers();
  const prayer = query.data?.find((candidate) => candidate.id === id);

  if (prayer) return <PrayerForm key={id} prayer={prayer} isStored />;
  if (query.data) return <NotFoundScreen />;

  return <PendingScreen title={t('editor.title')} query={query} />;
}
