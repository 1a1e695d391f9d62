import { connect } from 'node:net';
import { range } from 'es-toolkit';
import { pairTestPhone } from '../../test/support/pairTestPhone';
import { setUpPairedHelper } from '../../test/support/setUpPairedHelper';
import { startRecordingServer } from '../../test/support/startRecordingServer';
import { waitUntil } from '../../test/support/waitUntil';

const fixture = setUpPairedHelper();

const startRequest = (...options) =>
  fixture.helper.startCommand(['request-approval', ...options, 'make']);

async function loseRelayDatabase() {
  await fixture.relay.kill();
  await fixture.relay.restart();
}

function isDaemonStopped() {
  return new Promise((resolve) => {
    const socket = connect(fixture.helper.resolvePath('.holdfast/daemon.sock'));
    socket.on('error', () => resolve(true)).on('connect', () => resolve(false));
    socket.resume().end();
  });
}

it('posts a pending request again after the relay loses its database', async () => {
  const { result } = startRequest();
  const item = await fixture.phone.receiveItem();

  await loseRelayDatabase();
  await fixture.phone.registerDevice();
  await waitUntil(
    async () => (await fixture.phone.answerItem(item, { action: 'approve' })).response.ok,
  );

  expect((await result).exitCode).toBe(0);
});

it('reports the outcome of a request that the relay has lost', async () => {
  const { child, result } = startRequest();
  const item = await fixture.phone.receiveItem();

  await loseRelayDatabase();
  child.kill();
  await result;
  await fixture.phone.registerDevice();

  expect((await fixture.phone.waitForOutcome(item)).status).toBe('resolvedExternally');
});

it('sends only content-free probes, with backoff, while the relay refuses it', async () => {
  const refusal = JSON.stringify({ code: 'pairing_not_found', message: '' });
  const relay = await startRecordingServer((_request, response) =>
    response.writeHead(404).end(refusal),
  );
  await pairTestPhone(fixture.helper, fixture.relay.url, { relayUrl: relay.url });
  const startedAtMs = performance.now();

  startRequest();
  await waitUntil(() => relay.requests.length >= 2).finally(relay.stop);

  expect(performance.now() - startedAtMs).toBeGreaterThanOrEqual(500);
  expect(relay.requests.slice(0, 2)).toMatchObject(
    Array(2).fill({ method: 'GET', url: '/helper/pairing', body: '' }),
  );
});

it('exits with 1 when a request times out', async () => {
  expect((await startRequest('--timeout', '1').result).exitCode).toBe(1);
});

it('does not approve when the daemon stops, and the next daemon clears the item', async () => {
  const { result } = startRequest();
  const item = await fixture.phone.receiveItem();

  await fixture.helper.runCommand(['stop']);
  startRequest();

  expect((await result).exitCode).toBe(1);
  expect((await fixture.phone.waitForOutcome(item)).status).toBe('expired');
});

it('serves requests that race to start the daemon', async () => {
  const results = range(3).map(() => startRequest().result);

  for (let index = 0; index < results.length; index += 1) {
    await fixture.phone.answerItem(await fixture.phone.receiveItem(), { action: 'approve' });
  }

  expect(await Promise.all(results)).toMatchObject(Array(3).fill({ exitCode: 0 }));
});

it('exits after an update only once the open request has ended', async () => {
  const { helper, phone } = fixture;
  const { result } = startRequest();
  const item = await phone.receiveItem();

  await helper.writeFile('.holdfast/helper.mjs', await helper.readFile('.holdfast/helper.mjs'));
  await phone.answerItem(item, { action: 'approve' });
  await waitUntil(isDaemonStopped);

  expect((await result).exitCode).toBe(0);
});
