import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { SECOND_MS } from '../src/utils/time';
import {
  buildErrorResponse,
  createEnvelope,
  createHelper,
  createHexToken,
  createPairedClients,
} from './support/clients';
import { advanceClock, startTestRelay } from './support/startTestRelay';

const FULL_RESPONSE = buildErrorResponse(507, 'database_full');

function putEvent({ http }, id = randomUUID()) {
  return http
    .put(`/helper/events/${id}`)
    .send({ kind: 'approval', envelope: createEnvelope(30_000) });
}

async function startFullRelay() {
  const clients = await createPairedClients(await startTestRelay({ MAX_DATABASE_MIB: '1' }));
  const { id: itemId } = await clients.helper.postEvent();
  do {
    advanceClock(SECOND_MS);
  } while ((await putEvent(clients.helper)).ok);
  return { ...clients, itemId };
}

describe('a full database', () => {
  it.each([
    ['device', ({ relay }) => supertest(relay.url).post('/devices')],
    ['event', ({ helper }) => putEvent(helper)],
    ['pairing', ({ relay, phone }) => phone.putPairing(createHelper(relay))],
    [
      'claim',
      ({ phone }) =>
        phone.http.put(`/claims/${createHexToken()}`).send({ payload: createEnvelope() }),
    ],
  ])('refuses a new %s', async (_title, sendRequest) => {
    expect(await sendRequest(await startFullRelay())).toMatchObject(FULL_RESPONSE);
  });

  it.each([
    ['a decision', ({ phone, itemId }) => phone.postDecision(itemId, createEnvelope(10_000))],
    ['an outcome', ({ helper, itemId }) => helper.putOutcome(itemId)],
    ['a stored event again', ({ helper, itemId }) => putEvent(helper, itemId)],
    ['a new computerName', ({ phone, helper }) => phone.putPairing(helper, 'Laptop')],
    ['the deletion of a pairing', ({ helper }) => helper.http.delete('/helper/pairing')],
  ])('accepts %s', async (_title, sendRequest) => {
    expect((await sendRequest(await startFullRelay())).status).toBe(204);
  });

  it('refuses a decision that would exceed MAX_DATABASE_MIB', async () => {
    const { phone, itemId } = await startFullRelay();

    expect(await phone.postDecision(itemId, createEnvelope(150_000))).toMatchObject(FULL_RESPONSE);
  });

  it('accepts a new device after another is deleted', async () => {
    const { relay, phone } = await startFullRelay();

    await phone.http.delete(phone.devicePath).expect(204);
    advanceClock(SECOND_MS);

    expect((await supertest(relay.url).post('/devices')).status).toBe(201);
  });
});
