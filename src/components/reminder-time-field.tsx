import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';
import { useRequestNotificationPermission } from '@/data/reminders/permission-hooks';
import { useToday } from '@/hooks/use-today';
import { combineDateAndTime, toTimeOfDay } from '@/lib/dates/time-of-day';
import type { TimeOfDay } from '@/lib/dates/time-of-day';

import { DateTimeDialog } from './date-time-dialog';
import { IconButton } from './icon-button';
import { ListRow } from './list-row';
import { NotificationPermissionNotice } from './notification-permission-notice';

interface ReminderTimeFieldProps {
  label: string;
  /** Null means that the reminder is off. */
  value: TimeOfDay | null;
  onChange: (value: TimeOfDay | null) => void;
}

const defaultTime = '07:00';

/** A row of a `ListCard`. Setting a time requests permission, and reports the time regardless. */
export function ReminderTimeField({ label, value, onChange }: ReminderTimeFieldProps): ReactNode {
  const { t } = useTranslation('reminders');
  const today = useToday();
  const requestPermission = useRequestNotificationPermission();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isEnabled = value !== null;

  const confirmTime = (date: Date): void => {
    requestPermission();
    onChange(toTimeOfDay(date));
  };

  return (
    <View>
      <View style={styles.row}>
        <View style={styles.time}>
          <ListRow
            icon="bell"
            title={label}
            value={value ?? t('off')}
            trailing={isEnabled ? null : undefined}
            onPress={() => setIsPickerOpen(true)}
          />
        </View>
        {isEnabled && (
          <IconButton
            icon="x-circle"
            size={18}
            color="textSecondary"
            label={t('turnOff')}
            style={styles.clearButton}
            onPress={() => onChange(null)}
          />
        )}
      </View>
      {isEnabled && <NotificationPermissionNotice style={styles.notice} />}
      {isPickerOpen && (
        <DateTimeDialog
          mode="time"
          title={label}
          initialValue={combineDateAndTime(today, value ?? defaultTime)}
          onConfirm={confirmTime}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  time: { flex: 1 },
  clearButton: { marginRight: -spacing.md },
  notice: { marginBottom: spacing.lg },
});
