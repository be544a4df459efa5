import * as Notifications from 'expo-notifications';

import { createDeviceNotifier } from './notifier';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date', DAILY: 'daily' },
  setNotificationHandler: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

test('the daily reminder has a repeating trigger', async () => {
  await createDeviceNotifier().scheduleDaily('daily', '06:05', { title: '', body: '', path: '/' });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'daily',
    content: expect.objectContaining({ data: { path: '/' } }),
    trigger: { type: 'daily', hour: 6, minute: 5, channelId: 'reminders' },
  });
});

test('cancelByPrefix leaves other notifications pending', async () => {
  jest
    .mocked(Notifications.getAllScheduledNotificationsAsync)
    .mockResolvedValue([{ identifier: 'daily' }, { identifier: 'plan:1:0' }]);

  await createDeviceNotifier().cancelByPrefix('plan:');

  expect(jest.mocked(Notifications.cancelScheduledNotificationAsync).mock.calls).toEqual([
    ['plan:1:0'],
  ]);
});

test('the tap that launched the app is reported and cleared', () => {
  const response = { notification: { request: { content: { data: { path: '/plans/1/day/0' } } } } };
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValue(response);
  const listener = jest.fn();

  createDeviceNotifier().subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith('/plans/1/day/0');
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
