import { buildHookInput } from '../../../test/builders/buildHookInput';
import type { HostHelper } from '../../../test/support/createHostHelper';
import { createHostHelper } from '../../../test/support/createHostHelper';
import { pairRuntime } from '../../../test/support/inbox/pairRuntime';
import { setUpInbox } from '../../../test/support/inbox/setUpInbox';
import { waitUntil } from '../../../test/support/waitUntil';

const APPROVE = { action: 'approve' } as const;
const DENY = { action: 'deny' } as const;

const { loadPhone, startPhone, startPairedPhone, receiveRequest } = setUpInbox();

describe('with the host helper', () => {
  let helper: HostHelper;
  beforeEach(async () => {
    helper = await createHostHelper();
  });
  afterEach(() => helper.dispose());

  it('confirms a denial once the agent has received it', async () => {
    const phone = await startPhone();
    await pairRuntime(phone, helper);
    const hookResult = helper.runCommand(['handle-hook', 'claude'], buildHookInput());
    const { id } = await waitUntil(() => phone.listItems()[0]);

    await phone.answerItem(id, DENY);
    await waitUntil(() => phone.readItem(id)?.outcome);

    expect((await hookResult).stdout).toContain('"behavior":"deny"');
    expect(phone.readItem(id)).toMatchObject({
      status: 'denied',
      decision: { delivery: 'confirmed' },
    });
  });
});

describe('online', () => {
  it('marks an answer as sent, not confirmed, until the computer reports an outcome', async () => {
    const { phone, itemId } = await receiveRequest();

    await phone.answerItem(itemId, APPROVE);

    expect(phone.readItem(itemId)).toMatchObject({
      status: 'approved',
      decision: { delivery: 'sent' },
    });
  });

  it('does not post an accepted answer again with the next one', async () => {
    const { phone, computer, itemId } = await receiveRequest();
    await phone.answerItem(itemId, APPROVE);

    await phone.answerItem((await computer.postEvent()).itemId, DENY);

    expect(phone.http.listRequests(/decision/)).toHaveLength(2);
  });

  it('accepts only the first of two simultaneous answers', async () => {
    const { phone, request, itemId } = await receiveRequest();

    const results = await Promise.allSettled([
      phone.answerItem(itemId, DENY),
      phone.answerItem(itemId, APPROVE),
    ]);

    expect(results).toMatchObject([
      { status: 'fulfilled' },
      { reason: { code: 'requestAlreadyAnswered' } },
    ]);
    expect(await request.waitForAnswer()).toEqual(DENY);
  });

  it('resends the same bytes after a lost response', async () => {
    const { phone, itemId } = await receiveRequest();
    phone.http.send = (request) =>
      fetch(request).then(() => Promise.reject(new TypeError('reset')));
    await phone.answerItem(itemId, APPROVE);

    phone.http.send = fetch;
    phone.adapters.network.setOnline(true);
    await waitUntil(() => phone.readItem(itemId)?.decision?.delivery === 'sent');

    const [firstRequest, secondRequest] = phone.http.listRequests(/decision/);
    expect(secondRequest).toEqual(firstRequest);
  });

  it('does not confirm an answer that lost to one given on the computer', async () => {
    const { phone, request, itemId } = await receiveRequest();
    await phone.answerItem(itemId, APPROVE);

    await request.postOutcome({ status: 'resolvedExternally' });
    await phone.refreshInbox();

    expect(phone.readItem(itemId)).toMatchObject({
      status: 'resolvedExternally',
      decision: { delivery: 'unconfirmed' },
    });
  });

  it('reports a 409 as already answered', async () => {
    const { phone, request, itemId } = await receiveRequest();
    phone.adapters.appState.setState('background');
    await request.postOutcome({ status: 'resolvedExternally' });

    await expect(phone.answerItem(itemId, APPROVE)).rejects.toMatchObject({
      code: 'requestAlreadyAnswered',
    });
  });

  it('reports a 410 as expired', async () => {
    const { phone, computer, itemId } = await receiveRequest();
    phone.adapters.appState.setState('background');
    await computer.revokePairing();

    await expect(phone.answerItem(itemId, APPROVE)).rejects.toMatchObject({
      code: 'requestExpired',
    });
  });

  it('sends nothing if the answer cannot be stored', async () => {
    const { phone, itemId } = await receiveRequest();
    jest.spyOn(phone.adapters.storage, 'setItem').mockRejectedValue(new Error('disk full'));

    await expect(phone.answerItem(itemId, APPROVE)).rejects.toMatchObject({
      code: 'storageWriteFailed',
    });

    expect(phone.http.listRequests(/decision/)).toEqual([]);
  });
});

describe('offline', () => {
  it('sends a queued answer after a relaunch', async () => {
    const { phone, request, itemId } = await receiveRequest();
    phone.adapters.network.setOnline(false);
    await phone.answerItem(itemId, APPROVE);
    phone.lifecycle.disposeRuntime();

    await startPhone(phone.adapters);
    phone.adapters.network.setOnline(true);

    expect(await request.waitForAnswer()).toEqual(APPROVE);
  });

  it('sends the answer that replaced an undone one', async () => {
    const { phone, request, itemId } = await receiveRequest();
    phone.adapters.network.setOnline(false);
    await phone.answerItem(itemId, APPROVE);

    await phone.undoAnswer(itemId);
    phone.adapters.network.setOnline(true);
    await phone.answerItem(itemId, DENY);

    expect(await request.waitForAnswer()).toEqual(DENY);
  });

  it('refuses to undo after an attempt, even a failed one', async () => {
    const { phone, itemId } = await receiveRequest();
    phone.http.send = () => Promise.reject(new TypeError('reset'));
    await phone.answerItem(itemId, APPROVE);

    await expect(phone.undoAnswer(itemId)).rejects.toMatchObject({ code: 'answerAlreadySent' });
  });
});

describe('from a notification', () => {
  it('sends the answer to an item that was never polled, without starting the app', async () => {
    const { phone, computer } = await startPairedPhone();
    phone.lifecycle.disposeRuntime();
    const { itemId } = await computer.postEvent();
    const backgroundTask = await loadPhone(phone.adapters);

    await backgroundTask.answerItem(itemId, DENY, 'notification');

    expect(backgroundTask.readItem(itemId)?.decision).toMatchObject({
      delivery: 'sent',
      source: 'notification',
    });
  });

  it('sends a decision that native code left for the queue', async () => {
    const { phone, request, itemId } = await receiveRequest();

    await phone.importDecision(itemId, request.sealAnswer(DENY));

    expect(await request.waitForAnswer()).toEqual(DENY);
  });

  it('shows a decision that native code sent', async () => {
    const { phone, request, itemId } = await receiveRequest();
    const options = {
      params: { path: { id: itemId } },
      body: { envelope: request.sealAnswer(DENY) },
    };

    await phone.relayService.sendDeviceRequest((api) => api.POST('/inbox/{id}/decision', options));
    await phone.refreshInbox();

    expect(phone.readItem(itemId)).toMatchObject({ status: 'denied', answer: DENY });
  });
});
