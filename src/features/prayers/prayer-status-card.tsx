import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '@/components/chip-group';
import { DateTimeDialog } from '@/components/date-time-dialog';
import { ListCard } from '@/components/list-card';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { spacing } from '@/constants/layout';
import { useSavePrayerProgress } from '@/data/prayers/prayer-hooks';
import { applyPrayerStatus, getPrayerPeriod, prayerStatuses } from '@/data/prayers/prayer-item';
import type { PrayerItem, PrayerStatus } from '@/data/prayers/prayer-item';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useToday } from '@/hooks/use-today';
import { parseCalendarDate, toCalendarDate } from '@/lib/dates/calendar-date';
import { getCurrentTimestamp } from '@/lib/dates/timestamp';
import { showToast } from '@/lib/toast';

import { PrayerPeriodText } from './prayer-period-text';

export function PrayerStatusCard({ prayer }: { prayer: PrayerItem }): ReactNode {
  const { t } = useTranslation('prayers');
  const formatDate = useDateFormatter();
  const today = useToday();
  const { mutate: saveProgress } = useSavePrayerProgress();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { startDate, answeredDate } = getPrayerPeriod(prayer, today);

  // `praying` clears the date answered, which must survive a mistaken tap on that status.
  const [initialAnsweredAt] = useState(prayer.answeredAt);
  const saveStatus = (status: PrayerStatus): void =>
    saveProgress(applyPrayerStatus(prayer, status, initialAnsweredAt ?? getCurrentTimestamp()));

  const saveAnsweredDate = (value: Date): void => {
    const date = toCalendarDate(value);
    if (date < startDate || date > today) {
      const message = t('editor.invalidAnsweredDate', { date: formatDate(startDate, 'full') });
      showToast({ tone: 'error', message });
      return;
    }
    saveProgress({ ...prayer, answeredAt: value.toISOString() });
  };

  return (
    <>
      <ListCard>
        <View style={styles.status}>
          <Text role="heading" variant="strong">
            {t('editor.status')}
          </Text>
          <ChipGroup
            values={prayerStatuses}
            selectedValue={prayer.status}
            getLabel={(status) => t(`statuses.${status}`)}
            chipStyle={styles.chip}
            onSelect={saveStatus}
          />
          <PrayerPeriodText prayer={prayer} today={today} />
        </View>
        {answeredDate !== null && (
          <ListRow
            icon="calendar"
            title={t('editor.answeredDate')}
            value={formatDate(answeredDate, 'monthDay')}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </ListCard>
      {isPickerOpen && answeredDate !== null && (
        <DateTimeDialog
          mode="date"
          title={t('editor.answeredDate')}
          initialValue={parseCalendarDate(answeredDate)}
          onConfirm={saveAnsweredDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.xs, paddingVertical: spacing.lg },
  chip: { flexGrow: 1 },
});
