import type { ReactNode } from 'react';

import { parseCalendarDate, toCalendarDate } from '@/lib/dates/calendar-date';
import { combineDateAndTime, toTimeOfDay } from '@/lib/dates/time-of-day';
import type { DateTimePickerProps } from '@/services/date-time-picker';

export function BrowserDateTimePicker({
  mode,
  value,
  themeVariant,
  onChange,
}: DateTimePickerProps): ReactNode {
  const date = toCalendarDate(value);
  const parseValue = (text: string): Date =>
    mode === 'date' ? parseCalendarDate(text) : combineDateAndTime(date, text);

  return (
    <input
      type={mode}
      data-testid="date-time-picker"
      defaultValue={mode === 'date' ? date : toTimeOfDay(value)}
      style={{
        colorScheme: themeVariant,
        background: 'none',
        border: 0,
        font: '28px system-ui',
        padding: 24,
      }}
      onChange={({ target }) => {
        if (target.value !== '') onChange(parseValue(target.value));
      }}
    />
  );
}
