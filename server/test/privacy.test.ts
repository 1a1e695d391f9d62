import { Sequelize } from 'sequelize';
import { describe, expect, it, onTestFinished } from 'vitest';
import { DAY_MS } from '../src/utils/time';
import {
  buildErrorResponse,
  createEnvelope,
  createHexToken,
  createPairedClients,
} from './support/clients';
import {
  advanceClock,
  createDatabasePath,
  readDatabaseFiles,
  startTestRelay,
} from './support/startTestRelay';

/** Stores one of every record type in a database file. */
async function runCompleteFlow() {
  const databasePath = createDatabasePath();
  const { relay, phone, helper } = await createPairedClients(
    await startTestRelay({ DATABASE_PATH: databasePath }),
  );
  const envelopes = [createEnvelope(), createEnvelope(), createEnvelope()];
  const payload = createEnvelope();

  const { token } = await phone.registerPush();
  await phone.http.put(`/claims/${createHexToken()}`).send({ payload }).expect(204);
  const { id } = await helper.postEvent({ envelope: envelopes[0] });
  await phone.postDecision(id, envelopes[1]).expect(204);
  await helper.putOutcome(id, envelopes[2]).expect(204);

  return {
    relay,
    phone,
    databasePath,
    envelopes,
    bearerTokens: [phone.deviceToken, helper.helperToken],
    storedValues: [
      phone.relayDeviceId,
      helper.pairingId,
      id,
      token,
      payload,
      'Studio',
      ...envelopes,
    ],
  };
}

function findValues(text, values) {
  return values.filter((value) => text.includes(value));
}

describe('database files', () => {
  it('hold the stored values and no bearer token', async () => {
    const { databasePath, bearerTokens, storedValues } = await runCompleteFlow();

    const foundValues = findValues(readDatabaseFiles(databasePath), [
      ...storedValues,
      ...bearerTokens,
    ]);

    expect(foundValues).toEqual(storedValues);
  });

  it('hold nothing of a deleted device', async () => {
    const { phone, databasePath, storedValues } = await runCompleteFlow();

    await phone.http.delete(phone.devicePath).expect(204);

    expect(findValues(readDatabaseFiles(databasePath), storedValues)).toEqual([]);
  });

  it('hold no ciphertext after 24 hours', async () => {
    const { relay, databasePath, envelopes } = await runCompleteFlow();
    advanceClock(DAY_MS);

    await relay.services.retention.eraseExpiredData();

    expect(findValues(readDatabaseFiles(databasePath), envelopes)).toEqual([]);
  });

  it('are not reported as erased while another reader pins the write-ahead log', async () => {
    const { phone, databasePath } = await runCompleteFlow();
    const reader = new Sequelize({ dialect: 'sqlite', storage: databasePath, logging: false });
    onTestFinished(() => reader.close());
    await reader.query('BEGIN');
    await reader.query('SELECT id FROM devices');

    const response = await phone.http.delete(phone.devicePath);

    expect(response).toMatchObject(buildErrorResponse(500, 'internal_error'));
  });
});

describe('logs', () => {
  it('hold no token, identifier, payload or client address', async () => {
    const { relay, bearerTokens, storedValues } = await runCompleteFlow();

    expect(findValues(relay.getLogs(), [...bearerTokens, ...storedValues, '127.0.0.1'])).toEqual(
      [],
    );
  });

  it('name a request by its route template', async () => {
    const { relay } = await runCompleteFlow();

    expect(relay.getLogs()).toContain('POST /inbox/{id}/decision');
  });

  it("record a failed query without the query's values", async () => {
    const { relay, phone, helper } = await createPairedClients(await startTestRelay());
    await relay.database.InboxItem.drop();
    const envelope = createEnvelope();

    await helper.http.put('/helper/events/item').send({ kind: 'done', envelope }).expect(500);

    expect(relay.getLogs()).toContain('no such table');
    expect(
      findValues(relay.getLogs(), [envelope, phone.relayDeviceId, helper.helperToken]),
    ).toEqual([]);
  });
});
