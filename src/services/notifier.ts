import * as Notifications from 'expo-notifications';

import { i18n } from '@/i18n/i18n';
import type { TimeOfDay } from '@/lib/dates/time-of-day';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationContent {
  title: string;
  body: string;
  /** The in-app path that a tap opens. */
  path: string;
}

export interface Notifier {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  schedule: (id: string, date: Date, content: NotificationContent) => Promise<void>;
  scheduleDaily: (id: string, time: TimeOfDay, content: NotificationContent) => Promise<void>;
  cancelByPrefix: (prefix: string) => Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that removes `listener`. */
  subscribeToTaps: (listener: (path: string) => void) => () => void;
}

const channelId = 'reminders';

/** Creates or renames the Android channel. It has no effect on iOS. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(channelId, {
    name: i18n.t('reminders:channelName'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

// Android 13 reports `denied` for a permission that has not been requested yet.
function parsePermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  return !granted && canAskAgain ? 'undetermined' : status;
}

async function scheduleNotification(
  identifier: string,
  { title, body, path }: NotificationContent,
  trigger: Notifications.SchedulableNotificationTriggerInput
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier,
    content: { title, body, sound: true, data: { path } },
    trigger: { ...trigger, channelId },
  });
}

export function createDeviceNotifier(): Notifier {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async getPermission() {
      // Before Android 13 permission is granted without a request, and the channel is still needed.
      await createChannel();
      return parsePermission(await Notifications.getPermissionsAsync());
    },

    async requestPermission() {
      // Android 13 shows the permission prompt only after a channel exists.
      await createChannel();
      return parsePermission(await Notifications.requestPermissionsAsync());
    },

    schedule: (id, date, content) =>
      scheduleNotification(id, content, {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
      }),

    scheduleDaily: (id, time, content) =>
      scheduleNotification(id, content, {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        hour: Number(time.slice(0, 2)),
        minute: Number(time.slice(3)),
      }),

    async cancelByPrefix(prefix) {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      const ids = requests
        .map(({ identifier }) => identifier)
        .filter((id) => id.startsWith(prefix));
      await Promise.all(ids.map((id) => Notifications.cancelScheduledNotificationAsync(id)));
    },

    subscribeToTaps(listener) {
      const handleResponse = (response: Notifications.NotificationResponse | null): void => {
        const path = response?.notification.request.content.data?.path;
        if (typeof path !== 'string') return;
        Notifications.clearLastNotificationResponse();
        listener(path);
      };
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
