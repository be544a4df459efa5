import { Mutex } from 'async-mutex';

import { formatPassages } from '@/data/plans/format-passages';
import { i18n } from '@/i18n/i18n';
import type { Language } from '@/i18n/languages';
import type { Script } from '@/lib/scripture/script';
import type { Notifier } from '@/services/notifier';

import { selectPlanReminders } from './reminder-schedule';
import type { Reminders } from './reminder-schedule';

export interface LocalizedReminders extends Reminders {
  language: Language;
  script: Script;
}

const dailyReminderId = 'daily';
const planReminderPrefix = 'plan:';

// Without it, an earlier run could schedule an obsolete reminder after a later run has cancelled.
const mutex = new Mutex();

async function replaceDailyReminder(
  notifier: Notifier,
  { dailyReminderTime, language }: LocalizedReminders
): Promise<void> {
  await notifier.cancelByPrefix(dailyReminderId);
  if (dailyReminderTime === null) return;

  const t = i18n.getFixedT(language, 'reminders');
  const content = { title: t('daily.title'), body: t('daily.body'), path: '/' };
  await notifier.scheduleDaily(dailyReminderId, dailyReminderTime, content);
}

async function replacePlanReminders(
  notifier: Notifier,
  reminders: LocalizedReminders
): Promise<void> {
  await notifier.cancelByPrefix(planReminderPrefix);

  const { language, script } = reminders;
  const t = i18n.getFixedT(language, 'reminders');
  for (const { planName, day, date } of selectPlanReminders(reminders, new Date())) {
    const passages = formatPassages(day.passages, language, script);
    await notifier.schedule(`${planReminderPrefix}${day.planId}:${day.index}`, date, {
      title: planName,
      body: t('planBody', { day: day.index + 1, passages }),
      path: `/plans/${day.planId}/day/${day.index}`,
    });
  }
}

/** Replaces the pending notifications with `reminders`, or with none if permission is missing. */
export function synchronizeReminders(
  notifier: Notifier,
  reminders: LocalizedReminders
): Promise<void> {
  return mutex.runExclusive(async () => {
    const permittedReminders =
      (await notifier.getPermission()) === 'granted'
        ? reminders
        : { ...reminders, dailyReminderTime: null, planReminders: [] };
    await replaceDailyReminder(notifier, permittedReminders);
    await replacePlanReminders(notifier, permittedReminders);
  });
}
