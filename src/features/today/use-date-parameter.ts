import { useLocalSearchParams } from 'expo-router';

import { calendarDateSchema } from '@/lib/dates/calendar-date';
import type { CalendarDate } from '@/lib/dates/calendar-date';

/** Returns the route's `date` parameter, or undefined if it is not a valid date. */
export function useDateParameter(): CalendarDate | undefined {
  return calendarDateSchema.safeParse(useLocalSearchParams().date).data;
}
