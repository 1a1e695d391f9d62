import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { hashText } from '../src/utils/hashText';
import {
  buildErrorResponse,
  createEnvelope,
  createHelper,
  createHexToken,
  createPairedClients,
  registerPhone,
} from './support/clients';
import { createDatabasePath, startPoll, startTestRelay } from './support/startTestRelay';

const helperToken = createHexToken();
const pairingId = hashText(helperToken);
const PUSH_REGISTRATION = {
  token: 'a',
  environment: 'production',
  mutedKinds: [],
  fallbackBody: 'a',
};
const DEVICE_ROUTES = [
  ['get', '/devices/{id}', undefined],
  ['delete', '/devices/{id}', undefined],
  ['put', '/devices/{id}/push-token', PUSH_REGISTRATION],
  ['delete', '/devices/{id}/push-token', undefined],
  ['put', '/devices/{id}/pairings/{digest}', { helperToken, computerName: 'Studio' }],
  ['delete', '/devices/{id}/pairings/{digest}', undefined],
];
const PHONE_ROUTES = [
  ...DEVICE_ROUTES,
  ['get', '/inbox', undefined],
  ['post', '/inbox/item/decision', { envelope: createEnvelope() }],
  ['put', '/claims/{digest}', { payload: createEnvelope() }],
];

function buildPath(template, phone) {
  return template.replace('{id}', phone.relayDeviceId).replace('{digest}', pairingId);
}

describe('device authentication', () => {
  it('rejects a request without a bearer token', async () => {
    const relay = await startTestRelay();

    const response = await supertest(relay.url).get('/inbox');

    expect(response).toMatchObject(buildErrorResponse(401, 'unauthorized'));
  });

  it('does not accept a helperToken as a deviceToken', async () => {
    const { helper } = await createPairedClients(await startTestRelay());

    expect(await helper.http.get('/inbox')).toMatchObject(
      buildErrorResponse(404, 'device_not_found'),
    );
  });

  it.each(DEVICE_ROUTES)(
    "rejects %s %s with another device's id",
    async (method, template, body) => {
      const relay = await startTestRelay();
      const phone = await registerPhone(relay);
      const otherPhone = await registerPhone(relay);

      const response = await phone.http[method](buildPath(template, otherPhone)).send(body);

      expect(response).toMatchObject(buildErrorResponse(404, 'device_not_found'));
    },
  );

  it.each(PHONE_ROUTES)('rejects %s %s from a deleted device', async (method, template, body) => {
    const phone = await registerPhone(await startTestRelay());
    await phone.http.delete(phone.devicePath).expect(204);

    const response = await phone.http[method](buildPath(template, phone)).send(body);

    expect(response).toMatchObject(buildErrorResponse(404, 'device_not_found'));
  });
});

describe('GET /devices/{id}', () => {
  it('returns every column of every table that refers to the device', async () => {
    const { relay, phone, helper } = await createPairedClients(await startTestRelay());
    await phone.registerPush();
    await phone.http.put(`/claims/${createHexToken()}`).send({ payload: createEnvelope() });
    await helper.http.get('/helper/pairing');
    await helper.postEvent();

    const stored = await phone.readStoredDevice();

    const recordByModelName = {
      Device: stored,
      PushRegistration: stored.pushRegistration,
      Pairing: stored.pairings[0],
      Claim: stored.claims[0],
      InboxItem: stored.items[0],
    };
    const missingColumns = Object.values(relay.database.sequelize.models)
      .filter((model) => model.name === 'Device' || 'deviceId' in model.getAttributes())
      .flatMap((model) =>
        Object.keys(model.getAttributes()).filter(
          (column) => column !== 'deviceId' && !(column in recordByModelName[model.name]),
        ),
      );
    expect(missingColumns).toEqual(['eventEnvelope', 'decisionEnvelope', 'outcomeEnvelope']);
  });

  it("reports an item's envelopes by their total length", async () => {
    const { phone, helper } = await createPairedClients(await startTestRelay());
    const event = await helper.postEvent({ envelope: 'A'.repeat(100) });
    await phone.postDecision(event.id, 'B'.repeat(20));

    const { items } = await phone.readStoredDevice();

    expect(items).toMatchObject([{ id: event.id, ciphertextLength: 120 }]);
  });

  it("omits other devices' records", async () => {
    const { relay, helper } = await createPairedClients(await startTestRelay());
    await helper.postEvent();
    const otherPhone = await registerPhone(relay);

    expect(await otherPhone.readStoredDevice()).toMatchObject({ pairings: [], items: [] });
  });
});

describe('DELETE /devices/{id}', () => {
  it("refuses events from the device's host helpers", async () => {
    const { phone, helper } = await createPairedClients(await startTestRelay());
    await phone.http.delete(phone.devicePath);

    const response = await helper.http
      .put(`/helper/events/${randomUUID()}`)
      .send({ kind: 'approval', envelope: createEnvelope() });

    expect(response).toMatchObject(buildErrorResponse(404, 'pairing_not_found'));
  });

  it('refuses a host helper that was paired during the deletion', async () => {
    const relay = await startTestRelay();
    const phone = await registerPhone(relay);
    const helper = createHelper(relay);
    relay.database.Device.beforeBulkDestroy(() => phone.putPairing(helper).expect(204));

    await phone.http.delete(phone.devicePath).expect(204);

    expect(await helper.http.get('/helper/pairing')).toMatchObject(
      buildErrorResponse(404, 'pairing_not_found'),
    );
  });

  it("ends the device's inbox poll", async () => {
    const { relay, phone } = await createPairedClients(await startTestRelay());
    const poll = await startPoll(relay, phone.http.get('/inbox'));

    await phone.http.delete(phone.devicePath);

    expect(await poll.response).toMatchObject(buildErrorResponse(404, 'device_not_found'));
  });

  it("ends a host helper's decision poll", async () => {
    const { relay, phone, helper } = await createPairedClients(await startTestRelay());
    const event = await helper.postEvent();
    const poll = await startPoll(relay, helper.getDecision(event.id));

    await phone.http.delete(phone.devicePath);

    expect(await poll.response).toMatchObject(buildErrorResponse(404, 'pairing_not_found'));
  });

  it('succeeds while another device receives events, and keeps those events', async () => {
    const { relay, phone, helper } = await createPairedClients(
      await startTestRelay({ DATABASE_PATH: createDatabasePath() }),
    );
    const deletedPhones = await Promise.all(Array.from({ length: 10 }, () => registerPhone(relay)));

    await Promise.all(
      deletedPhones.flatMap(({ http, devicePath }) => [
        helper.postEvent(),
        http.delete(devicePath).expect(204),
      ]),
    );

    expect((await phone.readInbox()).items).toHaveLength(10);
  });
});
