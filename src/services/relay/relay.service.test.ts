import { setUpInbox } from '../../../test/support/inbox/setUpInbox';
import { startRecordingServer } from '../../../test/support/startRecordingServer';
import { waitUntil } from '../../../test/support/waitUntil';

const REGISTRATION_ROUTE = /^POST \/devices$/;

const { getRelay, startPhone, startPairedPhone, receiveRequest } = setUpInbox();

/** Calls the relay with the phone's present credentials, without the app knowing. */
async function copyCredentials(phone) {
  const { relayDeviceId } = phone.relayService.getState();
  const deviceToken = await phone.secretStorage.readSecret(`relay-device-${relayDeviceId}`);
  const sendRequest = (method) =>
    fetch(`${getRelay().url}/devices/${relayDeviceId}`, {
      method,
      headers: { Authorization: `Bearer ${deviceToken}` },
    });
  return {
    isStored: async () => (await sendRequest('GET')).ok,
    eraseDevice: () => sendRequest('DELETE'),
  };
}

const waitForDeletion = (phone) =>
  waitUntil(() => phone.relayService.getState().pendingDeletionUrls.length === 0);

describe('identity', () => {
  it('sends nothing to the relay before the first pairing', async () => {
    const phone = await startPhone();

    expect(await phone.relayService.fetchStoredDevice()).toBeNull();
    expect(phone.http.requests).toEqual([]);
  });

  it('fetches what the relay stores', async () => {
    const { phone, itemId } = await receiveRequest();

    expect(await phone.relayService.fetchStoredDevice()).toMatchObject({
      id: phone.settingsService.getSettings().relayDeviceId,
      pairings: [{ computerName: 'Studio' }],
      items: [{ id: itemId, kind: 'approval' }],
    });
  });

  it('delivers an answer again after the relay lost its database', async () => {
    const { phone, computer, request, itemId } = await receiveRequest();
    await phone.answerItem(itemId, { action: 'deny' });

    await getRelay().restart();
    await waitUntil(computer.isAccepted);
    await request.putEvent();

    expect(await request.waitForAnswer()).toEqual({ action: 'deny' });
  });

  it('registers once for concurrent 404s', async () => {
    const { phone } = await startPairedPhone();
    const listener = jest.fn();
    phone.relayService.onRegistered(listener);
    phone.http.requests.length = 0;
    await (await copyCredentials(phone)).eraseDevice();

    await Promise.all(Array.from({ length: 5 }, () => phone.relayService.fetchStoredDevice()));

    expect(phone.http.listRequests(REGISTRATION_ROUTE)).toHaveLength(1);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('does not register again for a 404 without the code device_not_found', async () => {
    const { phone } = await startPairedPhone();
    phone.http.send = async () => new Response('Not Found', { status: 404 });

    await expect(phone.refreshInbox()).rejects.toMatchObject({ code: 'relayRefused' });

    expect(phone.http.listRequests(REGISTRATION_ROUTE)).toHaveLength(1);
  });

  it('reports a relay whose database is full', async () => {
    const phone = await startPhone();
    phone.http.send = async () => Response.json({ code: 'database_full' }, { status: 507 });

    await expect(phone.relayService.ensureRegistered()).rejects.toMatchObject({
      code: 'relayFull',
    });
  });

  it('asks to pair again after an OS restore without secrets', async () => {
    const { phone } = await receiveRequest();
    phone.lifecycle.disposeRuntime();

    const restoredPhone = await startPhone({ storage: phone.adapters.storage });

    expect(restoredPhone.pairingRegistry.listPairings()).toMatchObject([{ state: 'stale' }]);
    expect(await restoredPhone.relayService.fetchStoredDevice()).toBeNull();
  });
});

describe('deleteMyData', () => {
  it('erases the device on the relay, which then refuses the computer', async () => {
    const { phone, computer } = await receiveRequest();
    const device = await copyCredentials(phone);

    expect(await phone.relayService.deleteMyData()).toBe('deleted');

    expect([await device.isStored(), await computer.isAccepted()]).toEqual([false, false]);
  });

  it('leaves no identity, pairing, item or secret on the phone', async () => {
    const { phone } = await receiveRequest();
    const { relayDeviceId } = phone.relayService.getState();

    await phone.relayService.deleteMyData();

    expect([...phone.adapters.storage.entries].join()).not.toMatch(
      new RegExp(`pairings/|inboxItems/|${relayDeviceId}`),
    );
    expect(await phone.secretStorage.listSecretIds()).toEqual([]);
  });

  it('is pending while offline', async () => {
    const { phone } = await startPairedPhone();
    phone.adapters.network.setOnline(false);

    expect(await phone.relayService.deleteMyData()).toBe('pending');
  });

  it('sends only the deletion after a relaunch, not a queued answer', async () => {
    const { phone, itemId } = await receiveRequest();
    phone.adapters.network.setOnline(false);
    await phone.answerItem(itemId, { action: 'approve' });
    await phone.relayService.deleteMyData();
    phone.lifecycle.disposeRuntime();

    const relaunchedPhone = await startPhone(phone.adapters);
    phone.adapters.network.setOnline(true);
    await waitForDeletion(relaunchedPhone);

    expect(relaunchedPhone.http.requests).toMatchObject([
      { route: expect.stringMatching(/^DELETE \/devices/) },
    ]);
  });

  it('also erases a registration that was in flight', async () => {
    const phone = await startPhone();
    phone.http.send = async (request) => {
      phone.http.send = fetch;
      await phone.relayService.deleteMyData();
      return fetch(request);
    };

    await expect(phone.relayService.ensureRegistered()).rejects.toMatchObject({
      code: 'relayNotRegistered',
    });
    await waitForDeletion(phone);

    expect(phone.http.listRequests(/^DELETE/)).toHaveLength(1);
  });
});

describe('changeRelayUrl', () => {
  let otherRelay;
  const startOtherRelay = async (contentType, body) => {
    otherRelay = await startRecordingServer((_request, response) =>
      response.setHeader('Content-Type', contentType).end(body),
    );
    return otherRelay.url;
  };
  afterEach(async () => {
    await otherRelay?.stop();
    otherRelay = undefined;
  });

  it('deletes the device from the old relay, and asks to pair again', async () => {
    const { phone } = await startPairedPhone();
    const device = await copyCredentials(phone);
    const relayUrl = await startOtherRelay(
      'application/json',
      '{"service":"holdfast-relay","hasPushGateway":false}',
    );

    await phone.relayService.changeRelayUrl(relayUrl);
    await waitForDeletion(phone);

    expect(await device.isStored()).toBe(false);
    expect(phone.relayService.getState()).toEqual({ relayUrl, pendingDeletionUrls: [] });
    expect(phone.pairingRegistry.listPairings()).toMatchObject([{ state: 'stale' }]);
  });

  it('changes nothing if the address is not a relay', async () => {
    const { phone } = await startPairedPhone();
    const expectedState = phone.relayService.getState();

    const change = phone.relayService.changeRelayUrl(
      await startOtherRelay('text/html', '<html></html>'),
    );

    await expect(change).rejects.toMatchObject({ code: 'relayResponseInvalid' });
    expect(phone.relayService.getState()).toEqual(expectedState);
  });

  it('keeps the pairings for another spelling of the same address', async () => {
    const { phone } = await startPairedPhone();

    await phone.relayService.changeRelayUrl(` ${getRelay().url.toUpperCase()}/ `);

    expect(phone.pairingRegistry.listPairings()).toMatchObject([{ state: 'active' }]);
  });
});
