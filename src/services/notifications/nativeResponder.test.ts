import { readFileSync } from 'node:fs';
import { setUpNotifications } from '../../../test/support/setUpNotifications';
import { waitUntil } from '../../../test/support/waitUntil';
import { createChunkedSecureStore } from '../storage/chunkedSecureStore';
import { SHARED_CONTEXT_KEY } from './sharedContext';

const { startNotifiedPhone, startPhone } = setUpNotifications();

async function readContext({ sharedStore }) {
  return JSON.parse(await createChunkedSecureStore(sharedStore).getItem(SHARED_CONTEXT_KEY));
}

function listSentEnvelopes({ http }) {
  return [...new Set(http.listRequests(/decision$/).map(({ body }) => JSON.parse(body).envelope))];
}

describe('the shared context', () => {
  it('has exactly the fields that the Swift code decodes', async () => {
    const swiftSource = readFileSync('targets/notification-service/SharedContext.swift', 'utf8');
    const [structSource] = /^struct SharedContext[^]*?^}/m.exec(swiftSource);
    const expectedNames = [...structSource.matchAll(/^ {2}let (\w+):/gm)].map(([, name]) => name);
    const { responder } = await startNotifiedPhone();

    expect(Object.keys(await readContext(responder)).sort()).toEqual(expectedNames.sort());
  });

  it('holds the pairing and translated texts', async () => {
    const { responder, computer } = await startNotifiedPhone();

    expect(await readContext(responder)).toMatchObject({
      pairings: [{ id: computer.pairingId, computerName: 'Studio' }],
      titles: { command: '{agent} wants to run a command' },
      expiredText: { title: 'This request has expired' },
    });
  });

  it('names an item with a queued answer, so that Swift seals no second decision', async () => {
    const { phone, responder, receiveItem } = await startNotifiedPhone();
    const { itemId } = await receiveItem();
    phone.adapters.network.setOnline(false);

    await phone.answerItem(itemId, { action: 'approve' });

    expect(await waitUntil(async () => (await readContext(responder))?.answeredItemIds[0])).toBe(
      itemId,
    );
  });

  it('is erased by Delete my data', async () => {
    const { phone, responder } = await startNotifiedPhone();

    await phone.relayService.deleteMyData();

    expect(responder.sharedStore.entries.size).toBe(0);
  });
});

describe('a decision that Swift sealed', () => {
  it('is sent as the same bytes after a relaunch that began offline', async () => {
    const { phone, computer, responder } = await startNotifiedPhone();
    phone.lifecycle.disposeRuntime();
    const request = await computer.postEvent();
    const envelope = request.sealAnswer({ action: 'deny' });
    responder.decisions.set(request.itemId, envelope);
    phone.adapters.network.setOnline(false);
    const relaunchedPhone = await startPhone(phone.adapters);
    await waitUntil(() => relaunchedPhone.getSyncState().status === 'failed');

    phone.adapters.network.setOnline(true);
    await waitUntil(() => responder.decisions.size === 0);

    expect(listSentEnvelopes(relaunchedPhone)).toEqual([envelope]);
  });

  it('is not sealed again when the running app receives the same action', async () => {
    const { phone, channel, responder, receiveItem } = await startNotifiedPhone();
    const { itemId, notification, sealAnswer, waitForAnswer } = await receiveItem();
    const envelope = sealAnswer({ action: 'deny' });
    responder.decisions.set(itemId, envelope);

    channel.emitAction(notification, 'deny');
    await waitForAnswer();

    expect(listSentEnvelopes(phone)).toEqual([envelope]);
  });

  it('is discarded if its item no longer exists', async () => {
    const { phone, responder } = await startNotifiedPhone();
    responder.decisions.set('erased-item', 'AAAA');

    phone.adapters.appState.setState('active');
    await waitUntil(() => responder.decisions.size === 0);

    expect(listSentEnvelopes(phone)).toEqual([]);
  });
});
