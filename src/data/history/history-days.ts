import type { CalendarDate } from '@/lib/dates/calendar-date';
import { getTimestampDate } from '@/lib/dates/timestamp';
import { groupItems } from '@/lib/group-items';

import type { HistoryItem } from './history-item';

export interface HistoryDay {
  date: CalendarDate;
  items: HistoryItem[];
}

/** Groups `history` by local date, and preserves its order. */
export function groupHistoryByDay(history: readonly HistoryItem[]): HistoryDay[] {
  const itemsByDate = groupItems(history, ({ openedAt }) => getTimestampDate(openedAt));
  return Array.from(itemsByDate, ([date, items]) => ({ date, items }));
}
