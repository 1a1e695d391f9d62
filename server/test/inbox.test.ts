import { describe, expect, it, vi } from 'vitest';
import { DAY_MS, HOUR_MS } from '../src/utils/time';
import {
  buildErrorResponse,
  createEnvelope,
  createPairedClients,
  pairHelper,
  registerPhone,
} from './support/clients';
import {
  advanceClock,
  createDatabasePath,
  startPoll,
  startTestRelay,
} from './support/startTestRelay';

describe('events', () => {
  it('delivers an event to the paired phone', async () => {
    const { phone, helper } = await createPairedClients(await startTestRelay());

    const { id, envelope } = await helper.postEvent({ kind: 'question' });

    expect((await phone.readInbox()).items).toMatchObject([
      {
        id,
        pairingId: helper.pairingId,
        kind: 'question',
        status: 'pending',
        eventEnvelope: envelope,
      },
    ]);
  });

  it('hides an event from other phones', async () => {
    const { relay, helper } = await createPairedClients(await startTestRelay());
    const otherPhone = await registerPhone(relay);

    await helper.postEvent();

    expect((await otherPhone.readInbox()).items).toEqual([]);
  });

  it('changes nothing when an event is posted again', async () => {
    const { phone, helper } = await createPairedClients(await startTestRelay());
    const { id } = await helper.postEvent();
    const expectedPage = await phone.readInbox();

    await helper.postEvent({ id });

    expect(await phone.readInbox()).toEqual(expectedPage);
  });

  it('rejects an id that another computer of the same phone has used', async () => {
    const { relay, phone, helper } = await createPairedClients(await startTestRelay());
    const otherHelper = await pairHelper(relay, phone);
    const { id } = await helper.postEvent();

    const response = await otherHelper.http
      .put(`/helper/events/${id}`)
      .send({ kind: 'done', envelope: createEnvelope() });

    expect(response).toMatchObject(buildErrorResponse(409, 'item_conflict'));
  });

  it.each([
    [undefined, DAY_MS],
    [3_600, HOUR_MS],
  ])('with ttlSeconds %s, withholds the envelope after %i ms', async (ttlSeconds, ttlMs) => {
    const { phone, helper } = await createPairedClients(await startTestRelay());
    await helper.postEvent({ ttlSeconds });

    advanceClock(ttlMs);

    const [item] = (await phone.readInbox()).items;
    expect(item.status).toBe('expired');
    expect(item.eventEnvelope).toBeUndefined();
  });
});

describe('GET /inbox', () => {
  it('returns only the items after the cursor', async () => {
    const { phone, helper } = await createPairedClients(await startTestRelay());
    await helper.postEvent();
    const { cursor } = await phone.readInbox();

    const { id } = await helper.postEvent();

    expect((await phone.readInbox(cursor)).items).toMatchObject([{ id }]);
  });

  it('returns older items after a request that started from the newest cursor', async () => {
    const { phone, helper } = await createPairedClients(await startTestRelay());
    const { id } = await helper.postEvent();
    await phone.readInbox((await phone.readInbox()).cursor);

    expect((await phone.readInbox(0)).items).toMatchObject([{ id }]);
  });

  it('returns an item again when it gets an outcome', async () => {
    const { phone, helper } = await createPairedClients(await startTestRelay());
    const { id } = await helper.postEvent();
    const { cursor } = await phone.readInbox();
    const outcomeEnvelope = createEnvelope();

    await helper.putOutcome(id, outcomeEnvelope).expect(204);

    expect((await phone.readInbox(cursor)).items).toMatchObject([
      { id, status: 'resolved', outcomeEnvelope },
    ]);
  });

  it('pages through concurrently posted events without skipping or repeating one', async () => {
    const { phone, helper } = await createPairedClients(await startTestRelay());
    const events = await Promise.all(Array.from({ length: 30 }, () => helper.postEvent()));

    const firstPage = await phone.readInbox();
    const secondPage = await phone.readInbox(firstPage.cursor);

    const itemIds = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
    expect(itemIds.sort()).toEqual(events.map(({ id }) => id).sort());
    expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
  });

  it('keeps cursors increasing when the clock is set back across a restart', async () => {
    const environment = { DATABASE_PATH: createDatabasePath() };
    const { relay, phone, helper } = await createPairedClients(await startTestRelay(environment));
    await helper.postEvent();
    const { cursor } = await phone.readInbox();
    await relay.stop();
    advanceClock(-HOUR_MS);
    await startTestRelay({ ...environment, PORT: new URL(relay.url).port });

    const { id } = await helper.postEvent();

    expect((await phone.readInbox(cursor)).items).toMatchObject([{ id }]);
  });

  it('answers a waiting poll when an event arrives', async () => {
    const { relay, phone, helper } = await createPairedClients(await startTestRelay());
    const poll = await startPoll(relay, phone.http.get('/inbox'));

    const { id } = await helper.postEvent();

    expect((await poll.response).body.items).toMatchObject([{ id }]);
  });

  it('passes a new item to an up-to-date poll without a query', async () => {
    const { relay, phone, helper } = await createPairedClients(await startTestRelay());
    await helper.postEvent();
    const { cursor } = await phone.readInbox();
    const findAll = vi.spyOn(relay.database.InboxItem, 'findAll');
    const poll = await startPoll(relay, phone.http.get('/inbox').query({ since: cursor }));

    const { id } = await helper.postEvent();

    expect((await poll.response).body.items).toMatchObject([{ id }]);
    expect(findAll).not.toHaveBeenCalled();
  });

  it('gives a waiting poll the same page as a later request', async () => {
    const { relay, phone, helper } = await createPairedClients(await startTestRelay());
    await phone.readInbox();
    const poll = await startPoll(relay, phone.http.get('/inbox'));

    await helper.postEvent();

    expect((await poll.response).body).toEqual(await phone.readInbox());
  });

  it('includes earlier items in a poll that starts as a new item is committed', async () => {
    const { relay, phone, helper } = await createPairedClients(await startTestRelay());
    const { changeFeed, inbox, pairings } = relay.services;
    const { id, ...event } = await helper.postEvent();
    await inbox.storeEvent(await pairings.authenticateHelper(helper.helperToken), 'new', event);

    const options = { timeoutMs: 0, signal: new AbortController().signal };
    const page = await changeFeed.pollPage(phone.relayDeviceId, 0, options);

    expect(page.items).toMatchObject([{ id }, { id: 'new' }]);
  });

  it('returns an empty page with the same cursor after the timeout', async () => {
    const phone = await registerPhone(await startTestRelay());

    const response = await phone.http.get('/inbox').query({ since: 7, timeoutSeconds: 1 });

    expect(response.body).toEqual({ items: [], cursor: 7, hasMore: false });
  });

  it('releases a poll when its connection closes', async () => {
    const { relay, phone } = await createPairedClients(await startTestRelay());
    const poll = await startPoll(relay, phone.http.get('/inbox'));

    relay.httpServer.closeAllConnections();

    await expect(poll.response).rejects.toThrow();
    await expect.poll(relay.services.longPolls.countPolls).toBe(0);
  });
});
