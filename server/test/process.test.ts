import { existsSync, statSync } from 'node:fs';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startRelay } from '../../test/support/startRelay';
import { createPairedClients, registerPhone } from './support/clients';
import { createDatabasePath, startPoll, startTestRelay } from './support/startTestRelay';

async function startRelayProcess(databasePath) {
  const relay = await startRelay({ databasePath });
  onTestFinished(() => relay.stop());
  return relay;
}

describe('relay process', () => {
  it('keeps acknowledged writes after SIGKILL', async () => {
    const { relay, phone, helper } = await createPairedClients(
      await startRelayProcess(createDatabasePath()),
    );
    const { id, envelope } = await helper.postEvent();
    await phone.postDecision(id).expect(204);

    await relay.kill();
    await relay.restart();

    expect((await phone.readInbox()).items).toMatchObject([
      { id, status: 'decided', eventEnvelope: envelope },
    ]);
  });

  it('closes the database on SIGTERM, which removes the write-ahead log', async () => {
    const databasePath = createDatabasePath();
    const relay = await startRelayProcess(databasePath);

    await relay.stop();

    expect(existsSync(`${databasePath}-wal`)).toBe(false);
  });

  it('creates the database with mode 0600', async () => {
    const databasePath = createDatabasePath();

    await startRelayProcess(databasePath);

    expect(statSync(databasePath).mode & 0o777).toBe(0o600);
  });

  it('answers waiting polls when it shuts down', async () => {
    const { relay, phone } = await createPairedClients(await startTestRelay());
    const poll = await startPoll(relay, phone.http.get('/inbox'));

    await relay.stop();

    expect(await poll.response).toMatchObject({ status: 200, body: { items: [] } });
  });

  it('accepts the same pairing and event from a new device after losing its database', async () => {
    const { relay, helper } = await createPairedClients(await startTestRelay());
    const event = await helper.postEvent();
    await relay.stop();
    const phone = await registerPhone(await startTestRelay({ PORT: new URL(relay.url).port }));

    await phone.putPairing(helper).expect(204);
    await helper.postEvent(event);

    expect((await phone.readInbox()).items).toMatchObject([{ id: event.id, status: 'pending' }]);
  });
});
