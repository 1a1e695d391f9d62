import { buildInboxItem } from '../../../test/builders/buildInboxItem';
import { createFakeDeviceInfo } from '../../../test/fakes/fakeDevice';
import { setUpInbox } from '../../../test/support/inbox/setUpInbox';
import { waitUntil } from '../../../test/support/waitUntil';

const { loadPhone, startPhone, startPairedPhone, receiveRequest } = setUpInbox();

afterEach(() => jest.useRealTimers());

describe('receiving', () => {
  it('opens a request with its computer and its session', async () => {
    const session = { multiplexerKind: 'tmux', multiplexerName: 'api' } as const;

    const { phone, computer, itemId } = await receiveRequest({
      pane: { ...session, paneId: '%1' },
    });

    expect(phone.readItem(itemId)).toMatchObject({
      status: 'pending',
      computerName: 'Studio',
      sessionTarget: { hostId: computer.host.id, ...session },
      event: { content: { text: 'npm run db:migrate' } },
    });
  });

  it('lists the newest request first, whatever the order of arrival', async () => {
    const { phone, computer, itemId } = await receiveRequest();
    const olderRequest = await computer.postEvent({
      createdAt: new Date(Date.now() - 600_000).toISOString(),
    });

    await phone.refreshInbox();

    expect(phone.listItems().map(({ id }) => id)).toEqual([itemId, olderRequest.itemId]);
  });

  it('does not count a finished turn as waiting', async () => {
    const { phone } = await receiveRequest({ content: { type: 'finished', text: 'Done' } });

    expect(phone.inboxStore.getState().waitingItems).toEqual([]);
  });

  it('reports an item as received once, although it changes later', async () => {
    const { phone, computer } = await startPairedPhone();
    const listener = jest.fn();
    phone.onItemReceived(listener);
    const request = await computer.postEvent();
    await phone.refreshInbox();

    await request.postOutcome({ status: 'resolvedExternally' });
    await phone.refreshInbox();

    expect(listener.mock.calls).toEqual([[request.itemId]]);
  });

  it('skips an envelope that is not authentic, and still receives the next item', async () => {
    const { phone, computer } = await startPairedPhone();
    await computer.postEvent({}, { envelope: 'A'.repeat(64) });
    const request = await computer.postEvent();

    await phone.refreshInbox();

    expect(phone.listItems().map(({ id }) => id)).toEqual([request.itemId]);
  });

  it('clears a request that another phone answered', async () => {
    const { phone, request, itemId } = await receiveRequest();

    await request.postOutcome({
      status: 'approved',
      decidedBy: { pairingId: 'other', deviceName: 'iPad' },
    });
    await phone.refreshInbox();

    expect(phone.readItem(itemId)).toMatchObject({
      status: 'resolvedExternally',
      outcome: { decidedBy: { deviceName: 'iPad' } },
    });
  });

  it('times out a relay request after 10 seconds', async () => {
    const { phone } = await startPairedPhone();
    phone.http.send = () => new Promise(() => {});
    jest.useFakeTimers();

    const failure = phone.refreshInbox().catch((error) => error);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await failure).toMatchObject({ code: 'relayTimeout' });
  });

  it('expires a request after 24 hours without the relay', async () => {
    const { phone, itemId } = await receiveRequest();
    jest.useFakeTimers();
    phone.adapters.appState.setState('background');

    await jest.advanceTimersByTimeAsync(24 * 60 * 60_000);

    expect(phone.readItem(itemId)?.status).toBe('expired');
  });
});

describe('the cache', () => {
  it('is readable offline after a relaunch', async () => {
    const { phone, itemId } = await receiveRequest();
    phone.lifecycle.disposeRuntime();
    phone.adapters.network.setOnline(false);

    const relaunchedPhone = await startPhone(phone.adapters);

    expect(relaunchedPhone.readItem(itemId)?.event.content.text).toBe('npm run db:migrate');
  });

  it('holds no command, directory or reply in plain text', async () => {
    const { phone, itemId } = await receiveRequest();

    await phone.answerItem(itemId, { action: 'reply', text: 'use the staging database' });

    expect([...phone.adapters.storage.entries.values()].join()).not.toMatch(
      /db:migrate|~\/code|staging database/,
    );
  });

  it('loads 1,000 items without decrypting any', async () => {
    const { phone, computer } = await startPairedPhone();
    phone.lifecycle.disposeRuntime();
    for (let index = 0; index < 1_000; index += 1) {
      const data = buildInboxItem({ pairingId: computer.pairingId });
      await phone.adapters.storage.setItem(
        `record/inboxItems/${data.id}`,
        JSON.stringify({ version: 1, data }),
      );
    }

    const relaunchedPhone = await startPhone(phone.adapters);

    expect(relaunchedPhone.inboxStore.getState().waitingItems).toHaveLength(1_000);
  });

  it('resumes from the stored cursor after a relaunch', async () => {
    const { phone } = await receiveRequest();
    await phone.refreshInbox();
    phone.lifecycle.disposeRuntime();
    const relaunchedPhone = await loadPhone(phone.adapters);

    await relaunchedPhone.refreshInbox();

    expect(relaunchedPhone.http.requests).toMatchObject([
      { route: expect.stringMatching(/since=[1-9]/) },
    ]);
  });
});

describe('in the background', () => {
  const android = { device: createFakeDeviceInfo({ operatingSystem: 'android' }) };

  it('stops polling on iOS', async () => {
    const { phone } = await startPairedPhone();

    phone.adapters.appState.setState('background');

    expect(phone.getSyncState()).toEqual({ status: 'idle' });
  });

  it('keeps receiving on Android', async () => {
    const { phone, computer } = await startPairedPhone(android);
    phone.adapters.appState.setState('background');

    const { itemId } = await computer.postEvent();

    expect(await waitUntil(() => phone.readItem(itemId))).toMatchObject({ status: 'pending' });
  });

  it('runs the foreground service on a paired Android phone', async () => {
    const { phone } = await startPairedPhone(android);

    expect(phone.adapters.foregroundService.getNotification()?.text).toMatch(/requests/);
  });
});
