import type { NotificationContent, NotificationPermission, Notifier } from '@/services/notifier';

type PendingNotification = NotificationContent & { date?: Date; dailyTime?: string };

export class FakeNotifier implements Notifier {
  permission: NotificationPermission = 'undetermined';
  /** The user's answer to the permission prompt. */
  promptResult: NotificationPermission = 'granted';
  /** The path of the notification whose tap launches the app. */
  launchPath: string | null = null;
  readonly pending = new Map<string, PendingNotification>();
  private tapListener: ((path: string) => void) | null = null;

  getPermission = async () => this.permission;

  requestPermission = async () => {
    if (this.permission === 'undetermined') this.permission = this.promptResult;
    return this.permission;
  };

  schedule = async (id: string, date: Date, content: NotificationContent) => {
    this.pending.set(id, { ...content, date });
  };

  scheduleDaily = async (id: string, dailyTime: string, content: NotificationContent) => {
    this.pending.set(id, { ...content, dailyTime });
  };

  cancelByPrefix = async (prefix: string) => {
    for (const id of this.pending.keys()) {
      if (id.startsWith(prefix)) this.pending.delete(id);
    }
  };

  subscribeToTaps = (listener: (path: string) => void) => {
    if (this.launchPath !== null) listener(this.launchPath);
    this.launchPath = null;
    this.tapListener = listener;
    return () => {
      this.tapListener = null;
    };
  };

  tapNotification(id: string) {
    const notification = this.pending.get(id);
    if (!notification) throw new Error(`no pending notification has id ${id}`);
    this.tapListener?.(notification.path);
  }
}
