import { createHash, randomBytes, randomUUID } from 'node:crypto';
import supertest from 'supertest';

export function createEnvelope(byteCount = 96) {
  return randomBytes(byteCount).toString('base64');
}

export function createHexToken() {
  return randomBytes(32).toString('hex');
}

function createAgent(relay, token) {
  return supertest.agent(relay.url).auth(token, { type: 'bearer' });
}

export function createHelper(relay) {
  const helperToken = createHexToken();
  const http = createAgent(relay, helperToken);

  async function postEvent({ id = randomUUID(), ...overrides } = {}) {
    const event = { kind: 'approval', envelope: createEnvelope(), ...overrides };
    await http.put(`/helper/events/${id}`).send(event).expect(204);
    return { id, ...event };
  }

  return {
    http,
    helperToken,
    pairingId: createHash('sha256').update(helperToken).digest('hex'),
    postEvent,
    getDecision: (id) => http.get(`/helper/events/${id}/decision`),
    putOutcome: (id, envelope = createEnvelope()) =>
      http.put(`/helper/events/${id}/outcome`).send({ envelope }),
  };
}

export async function registerPhone(relay) {
  const { body } = await supertest(relay.url).post('/devices').expect(201);
  const http = createAgent(relay, body.deviceToken);
  const devicePath = `/devices/${body.relayDeviceId}`;

  async function registerPush(overrides = {}) {
    const registration = {
      token: createHexToken(),
      environment: 'production',
      mutedKinds: [],
      fallbackBody: 'An agent needs you',
      ...overrides,
    };
    await http.put(`${devicePath}/push-token`).send(registration).expect(204);
    return registration;
  }

  return {
    ...body,
    http,
    devicePath,
    registerPush,
    putPairing: ({ pairingId, helperToken }, computerName = 'Studio') =>
      http.put(`${devicePath}/pairings/${pairingId}`).send({ helperToken, computerName }),
    postDecision: (id, envelope = createEnvelope()) =>
      http.post(`/inbox/${id}/decision`).send({ envelope }),
    readInbox: async (since = 0) => (await http.get('/inbox').query({ since }).expect(200)).body,
    readStoredDevice: async () => (await http.get(devicePath).expect(200)).body,
  };
}

export async function pairHelper(relay, phone) {
  const helper = createHelper(relay);
  await phone.putPairing(helper).expect(204);
  return helper;
}

export async function createPairedClients(relay) {
  const phone = await registerPhone(relay);
  return { relay, phone, helper: await pairHelper(relay, phone) };
}

export function buildErrorResponse(status, code) {
  return { status, body: { code } };
}
