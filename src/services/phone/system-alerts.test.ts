import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createSystemAlerts } from './system-alerts';

jest.mock('expo-notifications', () => {
  let lastResponse: unknown = { notification: { request: { content: { data: { refId: 'package' } } } } };
  return {
    AndroidImportance: { HIGH: 6 },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    addNotificationResponseReceivedListener: () => ({ remove() {} }),
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse: () => (lastResponse = null),
  };
});

afterEach(() => jest.restoreAllMocks());

test.each([
  { status: 'denied', canAskAgain: true, expected: 'undetermined' },
  { status: 'denied', canAskAgain: false, expected: 'denied' },
  { status: 'granted', canAskAgain: true, expected: 'granted' },
])('reports status $status with canAskAgain $canAskAgain as $expected', async ({ expected, ...response }) => {
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(response);

  expect(await createSystemAlerts().getPermission()).toBe(expected);
});

test('shows an alert on Android on a channel that it has created', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await createSystemAlerts().showAlert({ id: 'id', title: 'Title', body: '', channelName: 'การแจ้งเตือน', payload: {} });

  const [[channelId, channel]] = jest.mocked(Notifications.setNotificationChannelAsync).mock.calls;
  expect(channel.name).toBe('การแจ้งเตือน');
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.objectContaining({ trigger: { channelId } }),
  );
});

test('delivers the tap that started the app to the first subscriber only', () => {
  const alerts = createSystemAlerts();
  const handler = jest.fn();

  alerts.onTap(handler);
  alerts.onTap(handler);

  expect(handler.mock.calls).toEqual([[{ refId: 'package' }]]);
});
