import { useTranslation } from 'react-i18next';

import { useToday } from '@/hooks/use-today';
import { countDaysBetween } from '@/lib/dates/calendar-date';
import type { CalendarDate } from '@/lib/dates/calendar-date';

/** Formats a review date as today, tomorrow or in 4 days. An overdue card is due today. */
export function useDueDateFormatter(): (date: CalendarDate) => string {
  const { t } = useTranslation('memory');
  const today = useToday();

  return (date) => {
    const dayCount = countDaysBetween(today, date);
    if (dayCount <= 0) return t('due.today');
    return dayCount === 1 ? t('due.tomorrow') : t('due.later', { dayCount });
  };
}
