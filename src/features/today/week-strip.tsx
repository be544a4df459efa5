import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { spacing } from '@/constants/layout';
import { useJournalEntries } from '@/data/journal/journal-hooks';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { getWeekDates } from '@/lib/dates/calendar-date';
import type { CalendarDate } from '@/lib/dates/calendar-date';

import { DayButton } from './day-button';

interface WeekStripProps {
  selectedDate: CalendarDate;
  /** Called for any date other than `selectedDate`. */
  onSelectDate: (date: CalendarDate) => void;
}

export function WeekStrip({ selectedDate, onSelectDate }: WeekStripProps): ReactNode {
  const formatDate = useDateFormatter();
  const dates = getWeekDates(selectedDate);
  const entries = useJournalEntries(dates).data;

  const selectDate = (date: CalendarDate): void => {
    if (date !== selectedDate) onSelectDate(date);
  };

  return (
    <View style={styles.strip}>
      {dates.map((date) => (
        <View key={date} style={styles.day}>
          <Text aria-hidden variant="secondary" color="textSecondary" style={styles.weekday}>
            {formatDate(date, 'narrowWeekday')}
          </Text>
          <DayButton
            date={date}
            entry={entries?.[date]}
            variant="week"
            isSelected={date === selectedDate}
            onPress={selectDate}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin makes each day 44 wide on a screen that is 320 wide.
  strip: { flexDirection: 'row', marginHorizontal: -14, marginBottom: -spacing.sm },
  day: { flex: 1 },
  weekday: { textAlign: 'center' },
});
