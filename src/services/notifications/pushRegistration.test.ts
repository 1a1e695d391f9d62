import { FAKE_PUSH_TOKEN } from '../../../test/fakes/fakePushChannel';
import { setUpNotifications } from '../../../test/support/setUpNotifications';
import { waitUntil } from '../../../test/support/waitUntil';

const { startNotifiedPhone, getRelay } = setUpNotifications();

async function startRegisteredPhone() {
  const { phone, channel } = await startNotifiedPhone();
  const fetchRegistration = async () =>
    (await phone.relayService.fetchStoredDevice()).pushRegistration;
  await waitUntil(fetchRegistration);
  return { phone, channel, fetchRegistration };
}

it('puts the token on the relay with a generic fallback text', async () => {
  const { fetchRegistration } = await startRegisteredPhone();

  expect(await fetchRegistration()).toEqual({
    ...FAKE_PUSH_TOKEN,
    mutedKinds: [],
    fallbackBody: 'Open Holdfast to see what an agent sent.',
  });
});

it('tells the relay which kinds are muted', async () => {
  const { phone, fetchRegistration } = await startRegisteredPhone();

  await phone.settingsService.updateSettings({ mutedNotificationKinds: ['done'] });

  expect(await waitUntil(async () => (await fetchRegistration()).mutedKinds[0])).toBe('done');
});

it('removes the token when notifications are turned off', async () => {
  const { phone, channel, fetchRegistration } = await startRegisteredPhone();

  await phone.settingsService.updateSettings({ pushEnabled: false });

  await waitUntil(async () => !(await fetchRegistration()));
  expect(channel.getState().isRegistered).toBe(false);
});

it('removes the token when the permission is withdrawn in Settings', async () => {
  const { phone, channel, fetchRegistration } = await startRegisteredPhone();

  channel.setPermission('denied');
  phone.adapters.appState.setState('active');

  await waitUntil(async () => !(await fetchRegistration()));
  expect(channel.getState().isRegistered).toBe(false);
});

it('records that the OS gave no token', async () => {
  const { phone, channel } = await startRegisteredPhone();
  jest.spyOn(channel, 'register').mockRejectedValue(new Error('no aps-environment entitlement'));

  await phone.settingsService.updateSettings({ mutedNotificationKinds: ['done'] });

  expect(await waitUntil(() => phone.notificationService.getState().hasTokenError)).toBe(true);
});

it('puts the token again after the relay has lost its database', async () => {
  const { phone, fetchRegistration } = await startRegisteredPhone();
  const { relayDeviceId } = phone.relayService.getState();

  await getRelay().restart();
  phone.adapters.network.setOnline(true);
  await waitUntil(() => phone.relayService.getState().relayDeviceId !== relayDeviceId);

  expect(await waitUntil(fetchRegistration)).toMatchObject(FAKE_PUSH_TOKEN);
});
