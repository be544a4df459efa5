import { useLocale } from '@/contexts/locale-context';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import { formatCalendarDate } from '@/lib/dates/format-date';
import type { DateFormat } from '@/lib/dates/format-date';

export function useDateFormatter(): (date: CalendarDate, format: DateFormat) => string {
  const { language } = useLocale();
  return (date, format) => formatCalendarDate(date, format, language);
}
