import { toCalendarDate } from '@/lib/dates/calendar-date';
import type { CalendarDate } from '@/lib/dates/calendar-date';

import type { HistoryItem } from './history-item';

export interface HistoryDay {
  date: CalendarDate;
  items: HistoryItem[];
}

/** Groups `items`, which are sorted by `openedAt`, by local date. */
export function groupHistoryByDay(items: readonly HistoryItem[]): HistoryDay[] {
  const days: HistoryDay[] = [];
  for (const item of items) {
    const date = toCalendarDate(new Date(item.openedAt));
    const lastDay = days.at(-1);
    if (lastDay?.date === date) lastDay.items.push(item);
    else days.push({ date, items: [item] });
  }
  return days;
}
