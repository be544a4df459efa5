import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { ListCard } from '@/components/list-card';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { spacing } from '@/constants/layout';
import type { PlanDay } from '@/data/plans/plan';
import { isDayDone } from '@/data/plans/plan-progress';
import { getDateSpan, rescheduleUnreadDays } from '@/data/plans/plan-schedule';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import type { CalendarDate } from '@/lib/dates/calendar-date';

interface MissedDayActionsProps {
  days: readonly PlanDay[];
  today: CalendarDate;
  onCatchUp: () => void;
  onReschedule: () => void;
}

export function MissedDayActions({
  days,
  today,
  onCatchUp,
  onReschedule,
}: MissedDayActionsProps): ReactNode {
  const { t } = useTranslation('plans');
  const formatDate = useDateFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(useLocalSearchParams().sheet === 'reschedule');
  const rescheduledDays = useMemo(() => rescheduleUnreadDays(days, today), [days, today]);
  const newEndDate = formatDate(getDateSpan(rescheduledDays).endDate, 'full');

  const confirmReschedule = (): void => {
    setIsSheetOpen(false);
    onReschedule();
  };

  return (
    <>
      <View style={styles.actions}>
        <Button
          variant="secondary"
          label={t('catchUp')}
          style={styles.action}
          onPress={onCatchUp}
        />
        <Button
          label={t('reschedule.action')}
          style={styles.action}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      <Text variant="secondary" color="textSecondary" style={styles.hint}>
        {t('reschedule.hint', { date: newEndDate })}
      </Text>
      <Sheet
        isOpen={isSheetOpen}
        title={t('reschedule.action')}
        onClose={() => setIsSheetOpen(false)}
      >
        <Text color="textSecondary">
          {t('reschedule.message', { count: days.filter((day) => !isDayDone(day)).length })}
        </Text>
        <ListCard>
          <ListRow
            title={t('reschedule.currentEndDate')}
            value={formatDate(getDateSpan(days).endDate, 'full')}
          />
          <ListRow
            title={t('reschedule.newEndDate')}
            trailing={
              <Text variant="strong" color="primary" style={styles.newEndDate}>
                {newEndDate}
              </Text>
            }
          />
        </ListCard>
        <Button label={t('reschedule.confirm')} onPress={confirmReschedule} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  action: { flexGrow: 1, minWidth: '45%' },
  hint: { textAlign: 'center' },
  newEndDate: { maxWidth: '60%', textAlign: 'right' },
});
