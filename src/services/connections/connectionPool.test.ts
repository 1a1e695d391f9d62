import { noop } from 'es-toolkit';
import { requireChallenges } from '../../../test/support/ssh/authScripts';
import { startConnectionHarness } from '../../../test/support/ssh/startConnectionHarness';
import { MessageType } from '../../protocols/ssh/messageType';
import { PROBE_TIMEOUT_MS } from '../../protocols/ssh/openSshTerminal';
import { IDLE_TIMEOUT_MS } from './pooledConnection';

const LOST = [{ kind: 'lost', error: { code: 'connectionLost' } }];

const createStalledScript = () => ({ handlers: { [MessageType.kexEcdhInit]: noop } });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('sharing', () => {
  it('uses one connection for concurrent callers', async () => {
    const { openTerminal, peers } = await startConnectionHarness();

    await Promise.all([openTerminal(), openTerminal(), openTerminal()]);

    expect(peers).toHaveLength(1);
  });

  it('opens more connections while the server refuses channels', async () => {
    const { openTerminal, peers } = await startConnectionHarness({
      script: { maxChannelCount: 2 },
    });

    await Promise.all(Array.from({ length: 5 }, openTerminal));

    expect(peers).toHaveLength(3);
  });

  it('rejects if the server refuses every channel', async () => {
    const { openTerminal } = await startConnectionHarness({ script: { maxChannelCount: 0 } });

    await expect(openTerminal()).rejects.toMatchObject({ code: 'channelRefused' });
  });

  it('continues an attempt when one of two callers aborts', async () => {
    const { getConnection } = await startConnectionHarness();
    const controller = new AbortController();
    const attempts = [getConnection({ signal: controller.signal }), getConnection()];

    controller.abort();

    expect(await Promise.allSettled(attempts)).toMatchObject([
      { reason: { code: 'cancelled' } },
      { value: { route: 'direct' } },
    ]);
  });

  it('ends an attempt when its last caller aborts', async () => {
    const { getConnection, peers } = await startConnectionHarness({
      script: createStalledScript(),
    });
    const controller = new AbortController();
    getConnection({ signal: controller.signal });
    await jest.advanceTimersByTimeAsync(0);

    controller.abort();

    expect(peers[0]?.isClosedByClient()).toBe(true);
  });
});

describe('status', () => {
  it.each([
    [createStalledScript(), { state: 'connecting' }],
    [{ roundTripMs: 40 }, { state: 'connected', route: 'direct', roundTripMs: 40 }],
    [{ kexNames: [] }, undefined],
  ])('with the server %j is %j', async (script, expectedStatus) => {
    const { openTerminal, runtime, host } = await startConnectionHarness({ script });

    openTerminal().catch(noop);
    await jest.advanceTimersByTimeAsync(1_000);

    expect(runtime.connectionStore.getState().statusByHostId.get(host.id)).toEqual(expectedStatus);
  });

  it('records when the host last connected', async () => {
    const { getConnection, runtime, host } = await startConnectionHarness();

    await getConnection();
    await jest.advanceTimersByTimeAsync(0);

    expect(runtime.hostRepository.findById(host.id)?.lastConnectedAt).toBe(
      new Date().toISOString(),
    );
  });
});

describe('closing', () => {
  it('closes a connection whose last channel has closed, after the idle timeout', async () => {
    const { openTerminal, peers } = await startConnectionHarness();
    const { terminal } = await openTerminal();

    await terminal.close();
    await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS);

    expect(peers[0]?.isClosedByClient()).toBe(true);
  });

  it('keeps a connection with an open channel', async () => {
    const { events } = await (await startConnectionHarness()).openTerminal();

    await jest.advanceTimersByTimeAsync(2 * IDLE_TIMEOUT_MS);

    expect(events.ends).toEqual([]);
  });

  it.each([
    [{ hostname: 'other.invalid' }, LOST],
    [{ port: 2222 }, LOST],
    [{ username: 'other' }, LOST],
    [{ name: 'Renamed', fontSize: 20 }, []],
  ])('after the edit %j, ends the terminal with %j', async (changes, expectedEnds) => {
    const { openTerminal, runtime, host } = await startConnectionHarness();
    const { events } = await openTerminal();

    await runtime.hostRepository.updateRecord(host.id, changes);

    expect(events.ends).toMatchObject(expectedEnds);
  });

  it('does not reconnect to a deleted host', async () => {
    const { getConnection, runtime, host } = await startConnectionHarness();
    const { connection } = await getConnection();

    await runtime.hostRepository.removeRecord(host.id);

    await expect(connection.openSubsystem('sftp')).rejects.toMatchObject({ code: 'hostNotFound' });
  });

  it('closes the connection when the state of its host is removed', async () => {
    const { getConnection, runtime, host, peers } = await startConnectionHarness();
    await getConnection();

    await runtime.connectionService.removeHostState(host.id);

    expect(peers[0]?.isClosedByClient()).toBe(true);
  });

  it('removes the pinned key with the state of its host', async () => {
    const { getConnection, runtime, host } = await startConnectionHarness();
    await getConnection();

    await runtime.connectionService.removeHostState(host.id);

    expect(runtime.knownHostRepository.getAll()).toEqual([]);
  });
});

describe('network changes', () => {
  it('rejects with noNetwork while offline', async () => {
    const { getConnection, adapters } = await startConnectionHarness();

    adapters.network.setOnline(false);

    await expect(getConnection()).rejects.toMatchObject({ code: 'noNetwork' });
  });

  it('keeps a terminal through a one-second gap and the retransmission delay after it', async () => {
    const { openTerminal, adapters, peers } = await startConnectionHarness();
    const { events } = await openTerminal();

    peers[0]?.setBlackhole(true);
    adapters.network.setOnline(false);
    setTimeout(() => adapters.network.setOnline(true), 1_000);
    setTimeout(() => peers[0]?.setBlackhole(false), 2_000);
    await jest.advanceTimersByTimeAsync(30_000);

    expect(events.ends).toEqual([]);
  });

  it('moves to a connection from the new address without waiting for the probe', async () => {
    const { openTerminal, adapters, peers, addresses } = await startConnectionHarness();
    const { events } = await openTerminal();

    peers[0]?.setBlackhole(true);
    addresses.localAddress = '198.51.100.7';
    adapters.network.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(events.ends).toMatchObject(LOST);
    expect(peers.map((peer) => peer.isClosedByClient())).toEqual([true, false]);
  });

  it('does not make a caller wait for the probe of an idle connection', async () => {
    const { getConnection, adapters, peers } = await startConnectionHarness();
    await getConnection();
    peers[0]?.setBlackhole(true);

    adapters.network.setOnline(true);
    await getConnection();

    expect(peers.map((peer) => peer.isClosedByClient())).toEqual([true, false]);
  });

  it('dials no replacement for a login that needs a one-time code', async () => {
    const script = requireChallenges([{ prompt: 'Code: ', expectedAnswer: '1' }]);
    const { openTerminal, waitForPrompt, adapters, peers } = await startConnectionHarness({
      script,
    });
    const openPromise = openTerminal();
    (await waitForPrompt('challenge')).submit(['1']);
    await openPromise;

    adapters.network.setOnline(true);
    await jest.advanceTimersByTimeAsync(PROBE_TIMEOUT_MS);

    expect(peers).toHaveLength(1);
  });

  it('replaces an attempt that started before the change', async () => {
    const { getConnection, adapters, script } = await startConnectionHarness({
      script: createStalledScript(),
    });
    const connectPromise = getConnection();
    await jest.advanceTimersByTimeAsync(1_000);

    script.handlers = {};
    adapters.network.setOnline(true);

    await expect(connectPromise).resolves.toMatchObject({ route: 'direct' });
  });

  it('does not restart an attempt whose prompt is open', async () => {
    const { getConnection, waitForPrompt, adapters } = await startConnectionHarness({
      isPinned: false,
    });
    getConnection();
    const prompt = await waitForPrompt('unknownHostKey');

    adapters.network.setOnline(true);

    expect(await waitForPrompt('unknownHostKey')).toBe(prompt);
  });

  it('opens a channel on a new connection if the old one died in the background', async () => {
    const { getConnection, openTerminal, adapters, peers } = await startConnectionHarness();
    await getConnection();
    adapters.appState.setState('background');
    peers[0]?.setBlackhole(true);

    adapters.appState.setState('active');
    await Promise.all([openTerminal(), jest.advanceTimersByTimeAsync(PROBE_TIMEOUT_MS)]);

    expect(peers[1]?.listMessages(MessageType.channelOpen)).toHaveLength(1);
  });
});
