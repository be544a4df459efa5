import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { getWeekDates } from '@/lib/dates/calendar-date';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import {
  addCalendarMonths,
  getCalendarMonth,
  getFirstDate,
  getMonthWeeks,
} from '@/lib/dates/calendar-month';
import type { CalendarMonth } from '@/lib/dates/calendar-month';

import { Card } from './card';
import { IconButton } from './icon-button';
import { Text } from './text';

interface MonthCalendarProps {
  month: CalendarMonth;
  onChangeMonth: (month: CalendarMonth) => void;
  renderDay: (date: CalendarDate) => ReactNode;
  /** The legend below the grid. */
  children?: ReactNode;
}

export function MonthCalendar({
  month,
  onChangeMonth,
  renderDay,
  children,
}: MonthCalendarProps): ReactNode {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const firstDate = getFirstDate(month);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          size={20}
          label={t('calendar.previousMonth')}
          onPress={() => onChangeMonth(addCalendarMonths(month, -1))}
        />
        <Text role="heading" variant="strong" style={[styles.cell, styles.label]}>
          {formatDate(firstDate, 'yearMonth')}
        </Text>
        <IconButton
          icon="chevron-right"
          size={20}
          label={t('calendar.nextMonth')}
          onPress={() => onChangeMonth(addCalendarMonths(month, 1))}
        />
      </View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {getWeekDates(firstDate).map((date) => (
          <Text
            key={date}
            variant="secondary"
            color="textSecondary"
            style={[styles.cell, styles.label]}
          >
            {formatDate(date, 'narrowWeekday')}
          </Text>
        ))}
      </View>
      {getMonthWeeks(month).map((week) => (
        <View key={week[0]} style={styles.row}>
          {week.map((date) => (
            <View key={date} style={styles.cell}>
              {getCalendarMonth(date) === month && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  weekdays: { marginBottom: spacing.xs },
  cell: { flex: 1 },
  label: { textAlign: 'center' },
});
