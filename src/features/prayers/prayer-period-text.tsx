import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/text';
import { getPrayerPeriod } from '@/data/prayers/prayer-item';
import type { PrayerItem } from '@/data/prayers/prayer-item';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import type { CalendarDate } from '@/lib/dates/calendar-date';

interface PrayerPeriodTextProps {
  prayer: PrayerItem;
  today: CalendarDate;
}

export function PrayerPeriodText({ prayer, today }: PrayerPeriodTextProps): ReactNode {
  const { t } = useTranslation('prayers');
  const formatDate = useDateFormatter();
  const { startDate, answeredDate, dayCount } = getPrayerPeriod(prayer, today);

  if (answeredDate !== null) {
    return (
      <Text variant="secondary" color="success">
        {t('period.answered', { date: formatDate(answeredDate, 'yearMonthDay'), count: dayCount })}
      </Text>
    );
  }

  const date = formatDate(startDate, 'yearMonthDay');
  return (
    <Text variant="secondary" color="accent">
      {prayer.status === 'praying'
        ? t('period.praying', { date, dayCount })
        : t('period.archived', { date })}
    </Text>
  );
}
