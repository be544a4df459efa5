import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/not-found-screen';
import { QueryContent } from '@/components/query-content';
import { useServices } from '@/contexts/services-context';
import { usePrayers } from '@/data/prayers/prayer-hooks';
import type { PrayerItem } from '@/data/prayers/prayer-item';
import { recordIdSchema } from '@/lib/database/record-id';
import { getCurrentTimestamp } from '@/lib/dates/timestamp';

import { PrayerForm } from './prayer-form';

const emptyText = { title: '', detail: '' };

function PrayerEditor({ id, newPrayer }: { id: string; newPrayer?: PrayerItem }): ReactNode {
  const query = usePrayers();
  const storedPrayer = query.data?.find((prayer) => prayer.id === id);

  // Clearing both fields deletes the row, and typing again must restore its status and dates.
  const [latestPrayer, setLatestPrayer] = useState(newPrayer);
  if (storedPrayer && storedPrayer !== latestPrayer) setLatestPrayer(storedPrayer);

  if (storedPrayer) return <PrayerForm prayer={storedPrayer} recordState="stored" />;
  if (!latestPrayer) return <QueryContent query={query}>{() => <NotFoundScreen />}</QueryContent>;

  return (
    <PrayerForm
      prayer={{ ...latestPrayer, ...emptyText }}
      recordState={latestPrayer === newPrayer ? 'new' : 'emptied'}
    />
  );
}

export function NewPrayerScreen(): ReactNode {
  const { createId } = useServices();
  const [prayer] = useState((): PrayerItem => ({
    id: createId(),
    ...emptyText,
    status: 'praying',
    createdAt: getCurrentTimestamp(),
    answeredAt: null,
  }));
  return <PrayerEditor id={prayer.id} newPrayer={prayer} />;
}

export function EditPrayerScreen(): ReactNode {
  const { data: id } = recordIdSchema.safeParse(useLocalSearchParams().id);
  return id === undefined ? <NotFoundScreen /> : <PrayerEditor key={id} id={id} />;
}
