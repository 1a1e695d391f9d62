import { delay, noop } from 'es-toolkit';
import { requireLinkVisit, requirePassword } from '../../../test/support/ssh/authScripts';
import {
  connectToScriptedPeer,
  startScriptedHandshake,
} from '../../../test/support/ssh/connectToScriptedPeer';
import { HANDSHAKE_TIMEOUT_MS } from './handshakeTimer';
import { generateKeyPair } from './keys/generateKeyPair';
import { MessageType } from './messageType';

const USER_DELAY_MS = 10 * HANDSHAKE_TIMEOUT_MS;
const PTY_SESSION = { commandLine: 'tmux attach', ptySize: { columns: 80, rows: 24 } };
const { privateKeyText } = generateKeyPair('');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('pipelining', () => {
  it.each([
    [5, undefined],
    [4, 'curve25519-sha256'],
  ])(
    'starts a PTY within %i round trips of TCP with knownKeyExchange %s',
    async (maxCount, knownKeyExchange) => {
      const startedAtMs = Date.now();
      const { connectPromise } = startScriptedHandshake(
        { roundTripMs: 100 },
        { privateKeyText, knownKeyExchange },
      );

      const elapsedMs = connectPromise
        .then((connection) => connection.openSession(PTY_SESSION, { onData: noop, onClose: noop }))
        .then(() => Date.now() - startedAtMs);
      await jest.advanceTimersByTimeAsync(2_000);

      expect(await elapsedMs).toBeLessThanOrEqual(maxCount * 100);
    },
  );

  it('logs in to a known host with two writes', async () => {
    const { peer } = await connectToScriptedPeer(
      {},
      { privateKeyText, knownKeyExchange: 'curve25519-sha256' },
    );

    expect(peer.getWriteCount()).toBe(2);
  });
});

describe('handshake timeout', () => {
  it('rejects when the server stops answering', async () => {
    const { ended } = startScriptedHandshake({ handlers: { [MessageType.userAuthRequest]: noop } });

    await jest.advanceTimersByTimeAsync(HANDSHAKE_TIMEOUT_MS);

    expect(await ended).toMatchObject({ code: 'handshakeTimeout' });
  });

  it('excludes the time that the user takes', async () => {
    const { connectPromise } = startScriptedHandshake(requirePassword('secret'), {
      verifyHostKey: () => delay(USER_DELAY_MS),
      getPassword: () => delay(USER_DELAY_MS).then(() => 'secret'),
    });

    await jest.advanceTimersByTimeAsync(2 * USER_DELAY_MS);

    await expect(connectPromise).resolves.toBeDefined();
  });

  it('waits while the user visits the link of a banner', async () => {
    const { peer, connectPromise } = startScriptedHandshake(
      requireLinkVisit('https://login.test/a/1'),
    );

    await jest.advanceTimersByTimeAsync(USER_DELAY_MS);
    peer.sendMessage(MessageType.userAuthSuccess);

    await expect(connectPromise).resolves.toBeDefined();
  });
});

describe('keepalives', () => {
  it('detects a half-open connection within 15 seconds', async () => {
    const onClose = jest.fn();
    const { peer } = await connectToScriptedPeer({}, { onClose });

    peer.setBlackhole(true);
    await jest.advanceTimersByTimeAsync(15_000);

    expect(onClose.mock.calls).toMatchObject([[{ code: 'connectionLost' }]]);
  });

  it('survives a gap that is shorter than the timeout', async () => {
    const { peer } = await connectToScriptedPeer();

    peer.setBlackhole(true);
    await jest.advanceTimersByTimeAsync(8_000);
    peer.setBlackhole(false);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(peer.isClosedByClient()).toBe(false);
  });

  it('keeps waiting for a reply while other data arrives', async () => {
    const { peer, connection } = await connectToScriptedPeer({
      handlers: { [MessageType.globalRequest]: noop },
    });
    setInterval(() => peer.sendMessage(MessageType.ignore, ''), 600);

    connection.probeConnection(1_000).catch(noop);
    await jest.advanceTimersByTimeAsync(4_000);

    expect(peer.isClosedByClient()).toBe(false);
  });

  it('does not count the time in which the app was suspended', async () => {
    const { peer, connection } = await connectToScriptedPeer();
    peer.setBlackhole(true);
    const probePromise = connection.probeConnection(1_000);

    jest.setSystemTime(Date.now() + 60_000);
    await jest.advanceTimersByTimeAsync(1_000);
    peer.setBlackhole(false);

    await expect(probePromise).resolves.toBeUndefined();
  });

  it('reports the round-trip time', async () => {
    const onRoundTrip = jest.fn();
    const { connectPromise } = startScriptedHandshake({ roundTripMs: 80 });

    connectPromise.then((connection) => connection.onRoundTrip(onRoundTrip));
    await jest.advanceTimersByTimeAsync(6_000);

    expect(onRoundTrip).toHaveBeenCalledWith(80);
  });

  it("answers the server's keepalive", async () => {
    const { peer } = await connectToScriptedPeer();

    peer.sendMessage(MessageType.globalRequest, 'keepalive@openssh.com', true);
    await jest.advanceTimersByTimeAsync(0);

    expect(peer.listMessages(MessageType.requestFailure)).toHaveLength(1);
  });
});

describe('closing', () => {
  it('closes the stream when the signal aborts the handshake', async () => {
    const controller = new AbortController();
    const { peer, ended } = startScriptedHandshake({}, { signal: controller.signal });

    controller.abort();

    expect(await ended).toMatchObject({ code: 'cancelled' });
    expect(peer.isClosedByClient()).toBe(true);
  });

  it("reports the server's reason for disconnecting", async () => {
    const { peer, ended } = await connectToScriptedPeer();

    peer.sendMessage(MessageType.disconnect, 11, 'rebooting', '');

    expect(await ended).toMatchObject({
      code: 'serverDisconnected',
      message: expect.stringContaining('rebooting'),
    });
  });

  it('does not call onClose after close()', async () => {
    const onClose = jest.fn();
    const { connection } = await connectToScriptedPeer({}, { onClose });

    connection.close();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(onClose).not.toHaveBeenCalled();
  });

  it('leaves no timer running', async () => {
    const { connection } = await connectToScriptedPeer();
    await connection.openSession(PTY_SESSION, { onData: noop, onClose: noop });

    connection.close();

    expect(jest.getTimerCount()).toBe(0);
  });
});
