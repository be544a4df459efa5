import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { StackHeader } from '@/components/header';
import { MonthCalendar } from '@/components/month-calendar';
import { Screen, ScreenScrollView } from '@/components/screen';
import { spacing } from '@/constants/layout';
import { useJournalEntries } from '@/data/journal/journal-hooks';
import { useToday } from '@/hooks/use-today';
import { getCalendarMonth, getMonthWeeks } from '@/lib/dates/calendar-month';
import { openDevotional } from '@/lib/navigation';

import { DayButton } from './day-button';
import { DayMarkLegend } from './day-marks';
import { MonthDevotionals } from './month-devotionals';

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation(['common', 'today']);
  const today = useToday();
  const currentMonth = getCalendarMonth(today);
  const [month, setMonth] = useState(currentMonth);

  const dates = getMonthWeeks(month)
    .flat()
    .filter((date) => getCalendarMonth(date) === month);
  const entries = useJournalEntries(dates).data;

  return (
    <Screen>
      <StackHeader title={t('today:calendar.title')}>
        {month !== currentMonth && (
          <Button
            variant="plain"
            label={t('calendar.today')}
            onPress={() => setMonth(currentMonth)}
            style={styles.todayButton}
          />
        )}
      </StackHeader>
      <ScreenScrollView>
        <MonthCalendar
          month={month}
          onChangeMonth={setMonth}
          renderDay={(date) => (
            <DayButton
              date={date}
              entry={entries?.[date]}
              variant="month"
              isSelected={date === today}
              onPress={openDevotional}
            />
          )}
        >
          <DayMarkLegend />
        </MonthCalendar>
        <MonthDevotionals month={month} dates={dates} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  todayButton: { paddingHorizontal: spacing.sm },
});
