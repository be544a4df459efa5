import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/contexts/locale-context';
import { useServices } from '@/contexts/services-context';
import { planTables } from '@/data/plans/plan-hooks';
import { createRecordsKey, useRecordsQuery } from '@/data/query/record-hooks';
import { useSetting } from '@/data/settings/settings-hooks';
import { useAppStateChange } from '@/hooks/use-app-state-change';
import { useToday } from '@/hooks/use-today';
import { openTab } from '@/lib/navigation';
import { openPlanDay } from '@/lib/plan-navigation';

import { useNotificationPermission } from './permission-hooks';
import { getPlanReminders } from './reminder-queries';
import { synchronizeReminders } from './synchronize-reminders';
import type { LocalizedReminders } from './synchronize-reminders';

/**
 * Reschedules the reminders on mount, on return to the foreground, and whenever the plans, the
 * daily time, the language or the permission change.
 */
export function useReminderSynchronization(): void {
  const { t } = useTranslation('reminders');
  const { notifier } = useServices();
  const { language, script } = useLocale();
  const dailyReminderTime = useSetting('dailyReminderTime');
  const permission = useNotificationPermission();
  const today = useToday();
  const { data: planReminders } = useRecordsQuery(
    createRecordsKey(planTables, 'reminders', today),
    (database) => getPlanReminders(database, today)
  );
  const { mutate } = useMutation({
    mutationFn: (reminders: LocalizedReminders) => synchronizeReminders(notifier, reminders),
    meta: { errorMessage: t('scheduleFailure') },
  });

  const startSynchronization = useCallback(() => {
    if (planReminders && permission) mutate({ planReminders, dailyReminderTime, language, script });
  }, [mutate, permission, planReminders, dailyReminderTime, language, script]);

  useEffect(startSynchronization, [startSynchronization]);
  useAppStateChange((status) => {
    if (status === 'active') startSynchronization();
  });
}

function openNotificationPath(path: string): void {
  const [, planId, dayIndex] = /^\/plans\/([^/]+)\/day\/(\d+)$/.exec(path) ?? [];
  if (planId === undefined) openTab('/');
  else openPlanDay({ planId, index: Number(dayIndex) });
}

export function useReminderTaps(): void {
  const { notifier } = useServices();
  useEffect(() => notifier.subscribeToTaps(openNotificationPath), [notifier]);
}
