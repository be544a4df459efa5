import { useState } from 'react';
import type { ReactNode } from 'react';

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
