import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../src/utils/time';
import {
  buildErrorResponse,
  createEnvelope,
  createPairedClients,
  pairHelper,
  registerPhone,
} from './support/clients';
import { advanceClock, startPoll, startTestRelay } from './support/startTestRelay';

async function createPendingRequest() {
  const clients = await createPairedClients(await startTestRelay());
  const { id } = await clients.helper.postEvent();
  return { ...clients, id, envelope: createEnvelope() };
}

describe('decisions', () => {
  it('returns no content to the host helper while the item is pending', async () => {
    const { helper, id } = await createPendingRequest();

    expect((await helper.getDecision(id)).status).toBe(204);
  });

  it("answers the host helper's waiting poll", async () => {
    const { relay, phone, helper, id, envelope } = await createPendingRequest();
    const poll = await startPoll(relay, helper.getDecision(id));

    await phone.postDecision(id, envelope).expect(204);

    expect((await poll.response).body).toEqual({ envelope });
  });

  it('keeps a poll waiting when a different item is decided', async () => {
    const { relay, phone, helper, id, envelope } = await createPendingRequest();
    const otherEvent = await helper.postEvent();
    const poll = await startPoll(relay, helper.getDecision(id));

    await phone.postDecision(otherEvent.id);
    await phone.postDecision(id, envelope);

    expect((await poll.response).body).toEqual({ envelope });
  });

  it('shows the decision in the inbox', async () => {
    const { phone, id, envelope } = await createPendingRequest();

    await phone.postDecision(id, envelope);

    expect((await phone.readInbox()).items).toMatchObject([
      { status: 'decided', decisionEnvelope: envelope },
    ]);
  });

  it('accepts a retry of the same envelope, even after the outcome', async () => {
    const { phone, helper, id, envelope } = await createPendingRequest();
    await phone.postDecision(id, envelope);
    await helper.putOutcome(id);

    expect((await phone.postDecision(id, envelope)).status).toBe(204);
  });

  it('lets exactly one of several racing decisions win', async () => {
    const { phone, helper, id } = await createPendingRequest();
    const envelopes = Array.from({ length: 10 }, () => createEnvelope());

    const responses = await Promise.all(
      envelopes.map((envelope) => phone.postDecision(id, envelope)),
    );

    const { body } = await helper.getDecision(id).expect(200);
    expect(responses.map(({ status }) => status)).toEqual(
      envelopes.map((envelope) => (envelope === body.envelope ? 204 : 409)),
    );
  });

  it('rejects a decision for a request that was resolved elsewhere', async () => {
    const { phone, helper, id } = await createPendingRequest();
    await helper.putOutcome(id);

    expect(await phone.postDecision(id)).toMatchObject(
      buildErrorResponse(409, 'item_already_decided'),
    );
  });

  it('rejects a decision for an expired item', async () => {
    const { phone, id } = await createPendingRequest();
    advanceClock(DAY_MS);

    expect(await phone.postDecision(id)).toMatchObject(buildErrorResponse(410, 'item_expired'));
  });

  it("rejects a decision for another phone's item", async () => {
    const { relay, id } = await createPendingRequest();
    const otherPhone = await registerPhone(relay);

    expect(await otherPhone.postDecision(id)).toMatchObject(
      buildErrorResponse(404, 'item_not_found'),
    );
  });

  it("hides a decision from the phone's other computers", async () => {
    const { relay, phone, id } = await createPendingRequest();
    const otherHelper = await pairHelper(relay, phone);
    await phone.postDecision(id);

    expect(await otherHelper.getDecision(id)).toMatchObject(
      buildErrorResponse(404, 'item_not_found'),
    );
  });

  it('keeps a separate item for each phone that receives the same request', async () => {
    const { relay, phone, id } = await createPendingRequest();
    const tabletClients = await createPairedClients(relay);
    await tabletClients.helper.postEvent({ id });

    await phone.postDecision(id).expect(204);

    expect((await tabletClients.phone.readInbox()).items).toMatchObject([
      { id, status: 'pending' },
    ]);
  });
});

describe('outcomes', () => {
  it('keeps the first outcome', async () => {
    const { phone, helper, id, envelope } = await createPendingRequest();
    await helper.putOutcome(id, envelope);

    await helper.putOutcome(id).expect(204);

    expect((await phone.readInbox()).items).toMatchObject([{ outcomeEnvelope: envelope }]);
  });

  it('rejects an outcome from another computer', async () => {
    const { relay, phone, id } = await createPendingRequest();
    const otherHelper = await pairHelper(relay, phone);

    expect(await otherHelper.putOutcome(id)).toMatchObject(
      buildErrorResponse(404, 'item_not_found'),
    );
  });
});
