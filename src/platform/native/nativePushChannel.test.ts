import { requireOptionalNativeModule } from 'expo';
import * as Notifications from 'expo-notifications';
import { setItemAsync } from 'expo-secure-store';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { createNativeNotificationResponder } from './nativeNotificationResponder';
import { createNativePushChannel } from './nativePushChannel';
import { registerNotificationTask } from './registerNotificationTask';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn(() => null) }));
jest.mock('expo-application', () => ({
  applicationId: 'app.holdfast.terminal',
  getIosPushNotificationServiceEnvironmentAsync: async () => null,
}));
jest.mock('expo-secure-store', () => ({ setItemAsync: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: async () => ({ type: 'ios', data: 'a1b2' }),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const DATA = { type: 'event', pairingId: 'pairing-1', itemId: 'item-1', kind: 'approval' };

function buildNotification(content = { data: DATA }, trigger = null) {
  return { date: 1, request: { identifier: 'id-1', trigger, content: { body: 'ls', ...content } } };
}

beforeEach(() => jest.clearAllMocks());

it.each([
  ['ios', { token: 'a1b2', environment: 'production' }],
  ['android', undefined],
])('registers a store build on %s as %j', async (operatingSystem, expectedToken) => {
  expect(await createNativePushChannel(operatingSystem).register()).toEqual(expectedToken);
});

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true, status: 'denied' }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createNativePushChannel('android').getPermission()).toBe(expectedPermission);
});

it('makes iOS require the unlock for a background button', async () => {
  const buttons = [{ type: 'approve', title: 'Approve', requiresUnlock: true, opensApp: false }];

  await createNativePushChannel('ios').configureNotifications({
    categories: [{ id: 'approval', buttons }],
    channels: [],
  });

  expect(Notifications.setNotificationCategoryAsync.mock.lastCall).toMatchObject([
    'approval',
    [
      {
        identifier: 'approve',
        options: { isAuthenticationRequired: true, opensAppToForeground: false },
      },
    ],
  ]);
});

it.each([
  ['ios', 'AAAA'],
  ['android', undefined],
])('shows an item on %s under its id, with the envelope %s', async (operatingSystem, envelope) => {
  await createNativePushChannel(operatingSystem).showNotification({
    id: 'item-1',
    data: { ...DATA, envelope: 'AAAA' },
  });

  const [{ identifier, content }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect([identifier, content.data]).toEqual(['item-1', { ...DATA, envelope }]);
});

it.each([
  [{ type: 'push' }, false],
  [{ type: 'channel' }, true],
  [null, true],
])(
  'in the foreground, the trigger %j has shouldShowBanner %s',
  async (trigger, shouldShowBanner) => {
    createNativePushChannel('ios');
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

    expect(await handleNotification(buildNotification(undefined, trigger))).toMatchObject({
      shouldShowBanner,
    });
  },
);

it('does not list the foreground service’s notification', async () => {
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([
    buildNotification({}),
    buildNotification(),
  ]);

  expect(await createNativePushChannel('android').listNotifications()).toEqual([
    { id: 'id-1', data: DATA },
  ]);
});

it('sets no badge on Android, where a count of 0 dismisses every notification', async () => {
  await createNativePushChannel('android').setBadgeCount(0);

  expect(Notifications.setBadgeCountAsync).not.toHaveBeenCalled();
});

it('reports the tap that launched the app', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: buildNotification(),
    actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
  });

  createNativePushChannel('ios').onAction(listener);

  expect(listener.mock.calls).toMatchObject([['item-1', { type: 'open' }]]);
});

it('passes the raw response of Android’s background task to the handler', async () => {
  const handleAction = jest.fn();
  jest.replaceProperty(Platform, 'OS', 'android');
  await registerNotificationTask(handleAction);
  const [, runTask] = defineTask.mock.lastCall;

  const notification = buildNotification({ dataString: JSON.stringify(DATA) });
  await runTask({ data: { notification, actionIdentifier: 'deny' } });

  expect(handleAction.mock.calls).toMatchObject([['item-1', { type: 'deny', shownText: 'ls' }]]);
});

it('writes the Swift code’s context to the app group’s keychain', async () => {
  requireOptionalNativeModule.mockReturnValueOnce({});

  await createNativeNotificationResponder().sharedStore.setItem('context', '{}');

  expect(setItemAsync.mock.lastCall[2]).toMatchObject({
    keychainService: 'notifications',
    accessGroup: 'group.app.holdfast.terminal',
  });
});
