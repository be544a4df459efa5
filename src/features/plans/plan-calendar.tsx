import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MonthCalendar } from '@/components/month-calendar';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { ColorName } from '@/constants/colors';
import { minTouchTarget, spacing } from '@/constants/layout';
import type { PlanDay } from '@/data/plans/plan';
import { dayStatuses, getDayStatus } from '@/data/plans/plan-progress';
import type { DayStatus } from '@/data/plans/plan-progress';
import { getDateSpan } from '@/data/plans/plan-schedule';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { parseCalendarDate } from '@/lib/dates/calendar-date';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import { getCalendarMonth } from '@/lib/dates/calendar-month';
import type { CalendarMonth } from '@/lib/dates/calendar-month';
import { openPlanDay } from '@/lib/plan-navigation';

import { DayMarker } from './day-marker';

interface PlanCalendarProps {
  days: readonly PlanDay[];
  today: CalendarDate;
}

const numberColors: Record<DayStatus, ColorName> = {
  done: 'surface',
  partial: 'text',
  missed: 'primary',
  due: 'primary',
  future: 'textSecondary',
};

const maxMarkerSize = 38;

function getInitialMonth({ days, today }: PlanCalendarProps): CalendarMonth {
  const { startDate, endDate } = getDateSpan(days);
  if (today < startDate) return getCalendarMonth(startDate);
  return getCalendarMonth(today > endDate ? endDate : today);
}

function PlanDayCell({ day, today }: { day: PlanDay; today: CalendarDate }): ReactNode {
  const { t } = useTranslation('plans');
  const { width } = useWindowDimensions();
  const formatDate = useDateFormatter();
  const status = getDayStatus(day, today);
  const label = t('calendarDay', {
    date: formatDate(day.scheduledDate, 'monthDay'),
    day: day.index + 1,
    status: t(`dayStatus.${status}`),
  });

  return (
    <Touchable aria-label={label} style={styles.cell} onPress={() => openPlanDay(day)}>
      <DayMarker
        status={status}
        style={{ width: Math.min(maxMarkerSize, Math.round(width / 9.5)) }}
      >
        <Text
          variant={day.scheduledDate === today ? 'strong' : 'control'}
          color={numberColors[status]}
          maxFontSizeMultiplier={1.3}
        >
          {parseCalendarDate(day.scheduledDate).getDate()}
        </Text>
      </DayMarker>
    </Touchable>
  );
}

export function PlanCalendar({ days, today }: PlanCalendarProps): ReactNode {
  const { t } = useTranslation('plans');
  const [selectedMonth, setSelectedMonth] = useState<CalendarMonth>();
  const daysByDate = new Map(days.map((day) => [day.scheduledDate, day]));

  const renderDay = (date: CalendarDate): ReactNode => {
    const day = daysByDate.get(date);
    if (day) return <PlanDayCell day={day} today={today} />;
    return (
      <View aria-hidden style={styles.cell}>
        <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {parseCalendarDate(date).getDate()}
        </Text>
      </View>
    );
  };

  return (
    <MonthCalendar
      month={selectedMonth ?? getInitialMonth({ days, today })}
      onChangeMonth={setSelectedMonth}
      renderDay={renderDay}
    >
      <View aria-hidden style={styles.legend}>
        {dayStatuses.map((status) => (
          <View key={status} style={styles.legendItem}>
            <DayMarker status={status} style={styles.legendMarker} />
            <Text variant="secondary" color="textSecondary" style={styles.legendLabel}>
              {t(`dayStatus.${status}`)}
            </Text>
          </View>
        ))}
      </View>
    </MonthCalendar>
  );
}

const styles = StyleSheet.create({
  cell: { minHeight: minTouchTarget, alignItems: 'center', justifyContent: 'center' },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
    marginTop: spacing.sm,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  legendMarker: { width: 12 },
  legendLabel: { fontSize: 12 },
});
