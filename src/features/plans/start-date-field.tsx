import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeDialog } from '@/components/date-time-dialog';
import { ListRow } from '@/components/list-row';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { parseCalendarDate, toCalendarDate } from '@/lib/dates/calendar-date';
import type { CalendarDate } from '@/lib/dates/calendar-date';

interface StartDateFieldProps {
  value: CalendarDate;
  onChange: (value: CalendarDate) => void;
}

export function StartDateField({ value, onChange }: StartDateFieldProps): ReactNode {
  const { t } = useTranslation('plans');
  const formatDate = useDateFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="calendar"
        title={t('editor.startDate')}
        value={formatDate(value, 'full')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimeDialog
          mode="date"
          title={t('editor.startDate')}
          initialValue={parseCalendarDate(value)}
          onConfirm={(date) => onChange(toCalendarDate(date))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
