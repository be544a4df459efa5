import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useToday } from '@/hooks/use-today';
import { addCalendarDays } from '@/lib/dates/calendar-date';
import type { CalendarDate } from '@/lib/dates/calendar-date';

/** Formats a date as Today, Yesterday or Jan 4, adding the year if it is not the current one. */
export function useShortDateFormatter(): (date: CalendarDate) => string {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const today = useToday();

  return (date) => {
    if (date === today) return t('calendar.today');
    if (date === addCalendarDays(today, -1)) return t('calendar.yesterday');
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    return formatDate(date, isCurrentYear ? 'monthDay' : 'yearMonthDay');
  };
}
