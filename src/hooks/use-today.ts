import { endOfDay } from 'date-fns/endOfDay';
import { useEffect, useState } from 'react';

import { toCalendarDate } from '@/lib/dates/calendar-date';
import type { CalendarDate } from '@/lib/dates/calendar-date';

import { useAppStateChange } from './use-app-state-change';

/** Returns the local date, which changes at midnight and on return to the foreground. */
export function useToday(): CalendarDate {
  const [checkedAt, setCheckedAt] = useState(() => new Date());

  useAppStateChange((status) => {
    if (status === 'active') setCheckedAt(new Date());
  });

  useEffect(() => {
    const delayMs = endOfDay(checkedAt).getTime() + 1 - Date.now();
    const timer = setTimeout(() => setCheckedAt(new Date()), delayMs);
    return () => clearTimeout(timer);
  }, [checkedAt]);

  return toCalendarDate(checkedAt);
}
