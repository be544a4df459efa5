import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useAppStateChange } from '@/hooks/use-app-state-change';
import { useToday } from '@/hooks/use-today';
import { toCalendarDate } from '@/lib/dates/calendar-date';
import type { CalendarDate } from '@/lib/dates/calendar-date';

interface DisplayedDate {
  date: CalendarDate;
  pinDate: () => void;
  unpinDate: () => void;
}

/**
 * Returns today's date, which an editor can pin so that midnight does not interrupt a sentence.
 * Leaving the screen, or returning to the foreground on another date, removes the pin.
 */
export function useDisplayedDate(): DisplayedDate {
  const today = useToday();
  const [pinnedDate, setPinnedDate] = useState<CalendarDate | null>(null);
  const date = pinnedDate ?? today;

  useFocusEffect(useCallback(() => () => setPinnedDate(null), []));

  useAppStateChange((appState) => {
    if (appState === 'active' && pinnedDate !== toCalendarDate(new Date())) setPinnedDate(null);
  });

  return { date, pinDate: () => setPinnedDate(date), unpinDate: () => setPinnedDate(null) };
}
