import { setUpNotifications } from '../../../test/support/setUpNotifications';
import { waitUntil } from '../../../test/support/waitUntil';

const { startNotifiedPhone, loadPhone, startPhone } = setUpNotifications();

/** Starts a phone that shows one approval, and puts the app in the background. */
async function receiveApproval(operatingSystem = 'ios', settings = {}) {
  const context = await startNotifiedPhone(operatingSystem);
  const { phone } = context;
  await phone.settingsService.updateSettings(settings);
  const request = await context.receiveItem();
  phone.adapters.appState.setState('background');
  const runAction = (fields, runtime = phone) =>
    runtime.handleBackgroundAction(request.itemId, {
      id: 'action-1',
      shownText: request.notification.body,
      ...fields,
    });
  const getStatus = () => phone.readItem(request.itemId).status;
  return { ...context, ...request, runAction, getStatus };
}

afterEach(() => jest.restoreAllMocks());

it.each([
  [{ type: 'approve' }, { action: 'approve' }],
  [{ type: 'deny' }, { action: 'deny' }],
  [
    { type: 'reply', replyText: 'Use staging' },
    { action: 'reply', text: 'Use staging' },
  ],
])('sends %j to the computer', async (action, expectedAnswer) => {
  const { runAction, waitForAnswer } = await receiveApproval();

  await runAction(action);

  expect(await waitForAnswer()).toEqual(expectedAnswer);
});

it('sends Deny and clears its notification from the background task of a killed Android app', async () => {
  const { phone, channel, runAction, waitForAnswer } = await receiveApproval('android', {
    appLockEnabled: true,
  });
  phone.lifecycle.disposeRuntime();

  await runAction({ type: 'deny' }, await loadPhone(phone.adapters));

  expect(await waitForAnswer()).toEqual({ action: 'deny' });
  expect(channel.getState().notifications).toEqual([]);
});

it('answers once when the task and the listener report the same action', async () => {
  const { phone, runAction } = await receiveApproval('android');
  const answerItem = jest.spyOn(phone.inboxService, 'answerItem');

  await Promise.all([runAction({ type: 'deny' }), runAction({ type: 'deny' })]);

  expect(answerItem).toHaveBeenCalledTimes(1);
});

it('opens the item instead of approving when the shown text differs from the request', async () => {
  const { phone, itemId, runAction, getStatus } = await receiveApproval();

  await runAction({ type: 'approve', shownText: 'npm run db' });

  expect(getStatus()).toBe('pending');
  expect(phone.notificationService.getState().itemIdToOpen).toBe(itemId);
});

it('opens the item instead of sending one reply to several questions', async () => {
  const { phone, receiveItem } = await startNotifiedPhone();
  const question = { text: 'Which?', options: [], allowsMultiple: false };
  const { itemId, notification } = await receiveItem({
    content: { type: 'question', text: 'Which?', questions: [question, question] },
  });

  await phone.handleBackgroundAction(itemId, {
    id: 'action-1',
    type: 'reply',
    shownText: notification.body,
    replyText: 'Yes',
  });

  expect(phone.readItem(itemId).status).toBe('pending');
  expect(phone.notificationService.getState().itemIdToOpen).toBe(itemId);
});

it('approves on Android once the app is in the foreground', async () => {
  const { phone, runAction, getStatus } = await receiveApproval('android');
  const result = runAction({ type: 'approve' });
  await waitUntil(() => phone.notificationService.getState().itemIdToOpen);
  const statusWhileLocked = getStatus();

  phone.adapters.appState.setState('active');
  await result;

  expect([statusWhileLocked, getStatus()]).toEqual(['pending', 'approved']);
});

it('drops an approval if the app reaches the foreground only a minute later', async () => {
  const { phone, runAction, getStatus } = await receiveApproval('android');
  const result = runAction({ type: 'approve' });
  await waitUntil(() => phone.notificationService.getState().itemIdToOpen);

  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);
  phone.adapters.appState.setState('active');
  await result;

  expect(getStatus()).toBe('pending');
});

it.each([
  [true, 'approved'],
  [false, 'pending'],
])(
  'with the App lock prompt answered %s, Approve leaves the item %s',
  async (isPassed, expectedStatus) => {
    const { phone, runAction, getStatus } = await receiveApproval('ios', { appLockEnabled: true });
    phone.adapters.deviceLock.state.answerPrompt = () => isPassed;

    const result = runAction({ type: 'approve' });
    phone.adapters.appState.setState('active');
    await result;

    expect(getStatus()).toBe(expectedStatus);
  },
);

it.each([
  ['ios', false, false],
  ['ios', true, true],
  ['android', false, true],
])(
  'on %s with appLockEnabled %s, Approve and Reply have opensApp %s',
  async (operatingSystem, appLockEnabled, opensApp) => {
    const { channel } = await receiveApproval(operatingSystem, { appLockEnabled });

    expect(channel.getState().categories.find(({ id }) => id === 'approval').buttons).toMatchObject(
      [
        { title: 'Approve', requiresUnlock: true, opensApp },
        { title: 'Deny', requiresUnlock: false, opensApp: false },
        { title: 'Reply', requiresUnlock: true, opensApp },
      ],
    );
  },
);

it('notifies that a Deny given offline was not sent', async () => {
  const { phone, channel, runAction } = await receiveApproval('android');
  phone.adapters.network.setOnline(false);

  await runAction({ type: 'deny' });

  expect(channel.getState().notifications).toMatchObject([{ title: 'Your answer wasn’t sent' }]);
});

it('clears that notification once the queue has sent the answer', async () => {
  const { phone, channel, itemId, runAction } = await receiveApproval('android');
  phone.adapters.network.setOnline(false);
  await runAction({ type: 'deny' });

  phone.adapters.network.setOnline(true);
  await waitUntil(() => phone.readItem(itemId).decision.delivery === 'sent');

  expect(channel.getState().notifications).toEqual([]);
});

it('notifies that the request has expired when it is answered too late', async () => {
  const { phone, channel, itemId, runAction } = await receiveApproval('android');
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(phone.readItem(itemId).expiresAt));

  await runAction({ type: 'deny' });

  expect(channel.getState().notifications).toMatchObject([{ title: 'This request has expired' }]);
});

it('opens the item of the tap that launched the app', async () => {
  const { phone, channel, itemId, notification } = await receiveApproval();
  phone.lifecycle.disposeRuntime();
  channel.emitAction(notification, 'open');

  const { notificationService } = await startPhone(phone.adapters);

  expect(await waitUntil(() => notificationService.getState().itemIdToOpen)).toBe(itemId);
});
