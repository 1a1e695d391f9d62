import { createFakeStorage } from '../../test/fakes/fakeStorage';
import { setUpInbox } from '../../test/support/inbox/setUpInbox';
import { startConnectionHarness } from '../../test/support/ssh/startConnectionHarness';
import { waitUntil } from '../../test/support/waitUntil';

const { startPhone, receiveRequest } = setUpInbox();

/** Truncates every record of `collection`, and relaunches the app. */
function relaunchWithCorruption({ lifecycle, adapters }, collection) {
  lifecycle.disposeRuntime();
  const { entries } = adapters.storage;
  const keys = [...entries.keys()].filter((key) => key.startsWith(`record/${collection}/`));
  expect(keys).not.toEqual([]);
  keys.forEach((key) => entries.set(key, entries.get(key).slice(0, -5)));
  return startPhone(adapters);
}

it.each([
  'credentials',
  'downloads',
  'entitlement',
  'fonts',
  'quarantinedRecords',
  'sessionListings',
  'sessions',
  'sessionWorkspace',
  'shortcutFlags',
  'shortcuts',
  'smartNoticeDeliveries',
  'telemetryEvents',
  'themes',
])('starts, and reports an unreadable record of %s', async (collection) => {
  const storage = createFakeStorage(new Map([[`record/${collection}/current`, '{"version":1']]));

  const { database } = await startPhone({ storage });

  expect(database.listQuarantined(collection)).toMatchObject([{ isAcknowledged: false }]);
});

it.each(['hosts', 'settings', 'inboxItems', 'inboxCursor', 'relayDevices'])(
  'answers a pending request after a record of %s is quarantined',
  async (collection) => {
    const { phone, request, itemId } = await receiveRequest();
    const relaunchedPhone = await relaunchWithCorruption(phone, collection);

    await relaunchedPhone.answerItem(itemId, { action: 'deny' });

    expect(await request.waitForAnswer()).toEqual({ action: 'deny' });
  },
);

it.each(['pairings', 'relayDevices'])(
  'deletes the device and every secret after a record of %s is quarantined',
  async (collection) => {
    const { phone, computer } = await receiveRequest();
    const { relayService, secretStorage } = await relaunchWithCorruption(phone, collection);

    await relayService.deleteMyData();

    expect(await computer.isAccepted()).toBe(false);
    expect(await secretStorage.listSecretIds()).toEqual([]);
  },
);

it.each(['inboxItems', 'inboxCursor', 'pairings', 'relayDevices'])(
  'erases a quarantined record of %s on Delete my data',
  async (collection) => {
    const { phone } = await receiveRequest();
    const { relayService, adapters } = await relaunchWithCorruption(phone, collection);

    await relayService.deleteMyData();

    expect([...adapters.storage.entries.keys()].join()).not.toContain('quarantine');
  },
);

it('fetches an item again if its stored envelope is corrupt', async () => {
  const { phone, itemId } = await receiveRequest();
  await phone.refreshInbox();
  phone.lifecycle.disposeRuntime();
  const { entries } = phone.adapters.storage;
  const key = `record/inboxItems/${itemId}`;
  entries.set(key, entries.get(key).replace('"payloadEncrypted":"', '$&AAAA'));

  const { readItem } = await startPhone(phone.adapters);

  expect(await waitUntil(() => readItem(itemId))).toMatchObject({ status: 'pending' });
});

it('asks to pair again if a stored pairing secret is corrupt', async () => {
  const { phone, computer } = await receiveRequest();
  phone.lifecycle.disposeRuntime();
  await phone.secretStorage.writeSecret(`pairing-${computer.pairingId}`, 'AAAA');

  const { pairingRegistry } = await startPhone(phone.adapters);

  expect(pairingRegistry.listPairings()).toMatchObject([{ state: 'stale' }]);
});

it('unlinks a pairing from its quarantined host', async () => {
  const { phone, itemId } = await receiveRequest();

  const { readItem } = await relaunchWithCorruption(phone, 'hosts');
  await waitUntil(() => !readItem(itemId).hostId);

  expect(readItem(itemId)).toMatchObject({ status: 'pending', sessionTarget: undefined });
});

it('does not present a host whose pin was quarantined as a new one', async () => {
  const { runtime, host } = await startConnectionHarness();
  const { connectionService } = await relaunchWithCorruption(runtime, 'knownHosts');

  const connectPromise = connectionService.getConnection(host.id);
  const prompt = await waitUntil(() => connectionService.getPrompts()[0]);
  prompt.accept();
  await connectPromise;

  expect(prompt).toMatchObject({ kind: 'unknownHostKey', wasPinLost: true });
});
