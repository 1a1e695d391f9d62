import type { AgentEvent } from '../../src/protocols/envelope/payloads';
import type { FakeAdapters } from '../fakes/createFakeAdapters';
import { createFakeDeviceInfo } from '../fakes/fakeDevice';
import { createFakePushChannel } from '../fakes/fakePushChannel';
import { createFakeSecureStore } from '../fakes/fakeStorage';
import { setUpInbox } from './inbox/setUpInbox';
import { waitUntil } from './waitUntil';

/** A test simulates the Swift code by writing to `decisions`. */
function createFakeResponder() {
  const decisions = new Map<string, string>();
  return {
    decisions,
    sharedStore: createFakeSecureStore(),
    getDecisions: () => Object.fromEntries(decisions),
    removeDecision: (itemId: string) => decisions.delete(itemId),
  };
}

/** `setUpInbox`, for a paired phone that has allowed notifications. */
export function setUpNotifications() {
  const inbox = setUpInbox();

  async function startNotifiedPhone(operatingSystem: 'ios' | 'android' = 'ios') {
    const channel = createFakePushChannel(operatingSystem);
    const responder = createFakeResponder();
    channel.setPermission('granted');
    const { phone, computer } = await inbox.startPairedPhone({
      device: createFakeDeviceInfo({ operatingSystem }),
      pushChannel: channel,
      notificationResponder: operatingSystem === 'ios' ? responder : undefined,
    } as Partial<FakeAdapters>);
    await waitUntil(() => phone.getSyncState().status === 'synced');

    const findNotification = (itemId: string) =>
      channel.getState().notifications.find(({ data }) => data.itemId === itemId);

    /** The fakes do no I/O, so the notifications are up to date once the item is cached. */
    async function receiveItem(overrides?: Partial<AgentEvent>) {
      const request = await computer.postEvent(overrides);
      await waitUntil(() => phone.readItem(request.itemId));
      return { ...request, notification: findNotification(request.itemId)! };
    }

    return { phone, computer, channel, responder, findNotification, receiveItem };
  }

  return { ...inbox, startNotifiedPhone };
}
