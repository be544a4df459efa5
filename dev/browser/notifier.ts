import type { NotificationPermission, Notifier } from '@/services/notifier';

import { conditionsStore } from '../conditions';

async function getPermission(): Promise<NotificationPermission> {
  return conditionsStore.getState().notifications;
}

/** Logs the notifications that a phone would schedule. */
export const browserNotifier: Notifier = {
  getPermission,
  requestPermission: getPermission,
  schedule: async (id, date, content) => console.debug('schedule', id, date, content),
  scheduleDaily: async (id, time, content) => console.debug('scheduleDaily', id, time, content),
  cancelByPrefix: async (prefix) => console.debug('cancelByPrefix', prefix),
  subscribeToTaps: () => () => undefined,
};
