import { setUpNotifications } from '../../../test/support/setUpNotifications';
import { waitUntil } from '../../../test/support/waitUntil';

const { startNotifiedPhone, startPhone } = setUpNotifications();
const PANE = { multiplexerKind: 'tmux', multiplexerName: 'api' };
const FINISHED = { content: { type: 'finished', text: 'All tests pass.' }, isAnswerable: false };

it('shows one notification for an item that is both polled and pushed', async () => {
  const { phone, channel, computer } = await startNotifiedPhone();
  const showNotification = jest.spyOn(channel, 'showNotification');

  const { itemId } = await computer.postEvent();
  channel.emitMessage(itemId);
  await phone.refreshInbox();
  await waitUntil(() => channel.getState().badgeCount === 1);

  expect(showNotification).toHaveBeenCalledTimes(1);
});

it('does not show a dismissed notification again after a relaunch', async () => {
  const { phone, channel, receiveItem } = await startNotifiedPhone('android');
  await channel.dismissNotification((await receiveItem()).itemId);
  phone.lifecycle.disposeRuntime();

  const relaunchedPhone = await startPhone(phone.adapters);
  await waitUntil(() => relaunchedPhone.getSyncState().status === 'synced');

  expect(channel.getState().notifications).toEqual([]);
});

it('does not repeat the push of an item that arrived while an iPhone was suspended', async () => {
  const { phone, channel, computer } = await startNotifiedPhone();
  phone.adapters.appState.setState('background');
  await computer.postEvent();

  phone.adapters.appState.setState('active');
  await waitUntil(() => channel.getState().badgeCount === 1);

  expect(channel.getState().notifications).toEqual([]);
});

it('notifies about what Android missed while it was offline in the background', async () => {
  const { phone, computer, findNotification } = await startNotifiedPhone('android');
  phone.lifecycle.disposeRuntime();
  phone.adapters.network.setOnline(false);
  await startPhone(phone.adapters);
  phone.adapters.appState.setState('background');
  const { itemId } = await computer.postEvent();

  phone.adapters.network.setOnline(true);

  expect(await waitUntil(() => findNotification(itemId))).toMatchObject({ categoryId: 'approval' });
});

it('clears the notification and the badge when the computer answers', async () => {
  const { phone, channel, receiveItem } = await startNotifiedPhone();
  const { itemId, postOutcome } = await receiveItem();

  await postOutcome({ status: 'resolvedExternally' });
  await waitUntil(() => phone.readItem(itemId).status !== 'pending');

  expect(channel.getState()).toMatchObject({ notifications: [], badgeCount: 0 });
});

it('clears the notification of an expired item', async () => {
  const { phone, findNotification, receiveItem } = await startNotifiedPhone();
  const { itemId } = await receiveItem();

  const clock = jest
    .spyOn(Date, 'now')
    .mockReturnValue(Date.parse(phone.readItem(itemId).expiresAt));
  phone.adapters.appState.setState('active');
  await waitUntil(() => phone.readItem(itemId).status === 'expired').finally(() =>
    clock.mockRestore(),
  );
  await phone.refreshInbox();

  expect(findNotification(itemId)).toBeUndefined();
});

it.each([
  ['the session on screen', 'api', 'active', false],
  ['another session', 'web', 'active', true],
  ['the last shown session, in the background', 'api', 'background', true],
])(
  'decides whether to notify about %s',
  async (_description, multiplexerName, appState, isExpected) => {
    const { phone, computer, receiveItem } = await startNotifiedPhone('android');
    phone.notificationService.addVisibleSession({ hostId: computer.host.id, ...PANE });
    phone.adapters.appState.setState(appState);

    const { notification } = await receiveItem({ pane: { ...PANE, multiplexerName } });

    expect(notification !== undefined).toBe(isExpected);
  },
);

it('notifies only about kinds that are not muted', async () => {
  const { phone, channel, receiveItem } = await startNotifiedPhone();
  await phone.settingsService.updateSettings({ mutedNotificationKinds: ['approval'] });

  await receiveItem();
  await receiveItem(FINISHED);

  expect(channel.getState().notifications).toMatchObject([{ title: 'Claude Code finished' }]);
});

it('fills the inbox without notifying when the permission is refused', async () => {
  const { channel, receiveItem } = await startNotifiedPhone();
  channel.setPermission('denied');

  expect((await receiveItem()).notification).toBeUndefined();
});

it('keeps a waiting request while it limits finished work to 10 notifications', async () => {
  const { channel, receiveItem } = await startNotifiedPhone('android');
  await receiveItem();

  await Promise.all(Array.from({ length: 12 }, () => receiveItem(FINISHED)));

  const kinds = channel.getState().notifications.map(({ data }) => data.kind);
  expect(kinds).toEqual([...Array(10).fill('done'), 'approval']);
});

it('replaces the oldest of 20 request notifications with a new one', async () => {
  const { channel, receiveItem, findNotification } = await startNotifiedPhone('android');
  const oldestRequest = await receiveItem();

  await Promise.all(Array.from({ length: 20 }, () => receiveItem()));

  expect(channel.getState().notifications).toHaveLength(20);
  expect(findNotification(oldestRequest.itemId)).toBeUndefined();
});

it('stops notifications after Delete my data', async () => {
  const { phone, channel, receiveItem } = await startNotifiedPhone();
  await receiveItem();

  await phone.relayService.deleteMyData();

  expect(channel.getState()).toMatchObject({
    notifications: [],
    badgeCount: 0,
    isRegistered: false,
  });
});
