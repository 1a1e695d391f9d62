import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../src/utils/time';
import {
  buildErrorResponse,
  createEnvelope,
  createHelper,
  createHexToken,
  createPairedClients,
  pairHelper,
  registerPhone,
} from './support/clients';
import { advanceClock, startPoll, startTestRelay } from './support/startTestRelay';

describe('adding a pairing', () => {
  it('rejects a helperToken that does not hash to pairingId', async () => {
    const relay = await startTestRelay();
    const phone = await registerPhone(relay);

    const response = await phone.putPairing({
      ...createHelper(relay),
      helperToken: createHexToken(),
    });

    expect(response).toMatchObject(buildErrorResponse(403, 'pairing_proof_invalid'));
  });

  it("rejects another device's pairing", async () => {
    const { relay, helper } = await createPairedClients(await startTestRelay());
    const otherPhone = await registerPhone(relay);

    expect(await otherPhone.putPairing(helper)).toMatchObject(
      buildErrorResponse(409, 'pairing_conflict'),
    );
  });

  it.each(['Laptop', `Zoë's "$1" :mac? 💻`, '💻'.repeat(100)])(
    'renames the computer to %s',
    async (computerName) => {
      const { phone, helper } = await createPairedClients(await startTestRelay());

      await phone.putPairing(helper, computerName).expect(204);

      expect((await phone.readStoredDevice()).pairings).toMatchObject([{ computerName }]);
    },
  );

  it("records the host helper's first probe", async () => {
    const { phone, helper } = await createPairedClients(await startTestRelay());

    await helper.http.get('/helper/pairing').expect(204);

    expect((await phone.readStoredDevice()).pairings[0]).toHaveProperty('confirmedAt');
  });

  it('does not accept pairingId as a helperToken', async () => {
    const { relay, helper } = await createPairedClients(await startTestRelay());

    const response = await supertest(relay.url)
      .get('/helper/pairing')
      .auth(helper.pairingId, { type: 'bearer' });

    expect(response).toMatchObject(buildErrorResponse(404, 'pairing_not_found'));
  });
});

describe.each([
  [
    'phone',
    (phone, helper) => phone.http.delete(`${phone.devicePath}/pairings/${helper.pairingId}`),
  ],
  ['host helper', (_phone, helper) => helper.http.delete('/helper/pairing')],
])('removing a pairing from the %s', (_caller, deletePairing) => {
  it('refuses the host helper afterwards', async () => {
    const { phone, helper } = await createPairedClients(await startTestRelay());

    await deletePairing(phone, helper).expect(204);

    expect(await helper.http.get('/helper/pairing')).toMatchObject(
      buildErrorResponse(404, 'pairing_not_found'),
    );
  });

  it('reports its pending requests to the phone as expired', async () => {
    const { phone, helper } = await createPairedClients(await startTestRelay());
    const { id } = await helper.postEvent();
    const { cursor } = await phone.readInbox();

    await deletePairing(phone, helper);

    expect((await phone.readInbox(cursor)).items).toMatchObject([{ id, status: 'expired' }]);
  });

  it('erases the ciphertext of its finished items', async () => {
    const { phone, helper } = await createPairedClients(await startTestRelay());
    await helper.postEvent({ kind: 'done' });

    await deletePairing(phone, helper);

    expect((await phone.readStoredDevice()).items).toMatchObject([{ ciphertextLength: 0 }]);
  });

  it("keeps the requests of the phone's other computers", async () => {
    const { relay, phone, helper } = await createPairedClients(await startTestRelay());
    const otherHelper = await pairHelper(relay, phone);
    await otherHelper.postEvent();

    await deletePairing(phone, helper);

    expect((await phone.readInbox()).items).toMatchObject([{ status: 'pending' }]);
  });
});

it('keeps a pairing that another device asks to remove', async () => {
  const { relay, helper } = await createPairedClients(await startTestRelay());
  const otherPhone = await registerPhone(relay);

  await otherPhone.http.delete(`${otherPhone.devicePath}/pairings/${helper.pairingId}`);

  expect((await helper.http.get('/helper/pairing')).status).toBe(204);
});

describe('QR claims', () => {
  const claimPath = `/claims/${createHexToken()}`;
  const claim = { payload: createEnvelope() };

  async function createClaim() {
    const relay = await startTestRelay();
    const phone = await registerPhone(relay);
    await phone.http.put(claimPath).send(claim).expect(204);
    return { relay, phone };
  }

  it("answers the host helper's waiting poll", async () => {
    const relay = await startTestRelay();
    const phone = await registerPhone(relay);
    const poll = await startPoll(relay, supertest(relay.url).get(claimPath));

    await phone.http.put(claimPath).send(claim);

    expect((await poll.response).body).toEqual(claim);
  });

  it('accepts a retry of the same claim', async () => {
    const { phone } = await createClaim();

    expect((await phone.http.put(claimPath).send(claim)).status).toBe(204);
  });

  it('rejects a second claim', async () => {
    const { relay } = await createClaim();
    const otherPhone = await registerPhone(relay);

    const response = await otherPhone.http.put(claimPath).send({ payload: createEnvelope() });

    expect(response).toMatchObject(buildErrorResponse(409, 'claim_conflict'));
  });

  it('withholds a claim after 10 minutes', async () => {
    const { relay } = await createClaim();
    advanceClock(10 * MINUTE_MS);

    expect((await supertest(relay.url).get(claimPath)).status).toBe(204);
  });
});
