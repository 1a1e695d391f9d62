import { createScriptedEtServer } from '../../../test/support/et/createScriptedEtServer';
import { recordTransportEvents } from '../../../test/support/recordTransportEvents';
import { encodeUtf8 } from '../../utils/encoding';
import { encodeFields } from '../protobufFields';
import { encodePacketFrame } from './etFraming';
import {
  CONNECT_STATUS,
  encodeSequenceHeader,
  encodeTerminalBuffer,
  PACKET_TYPE,
} from './etMessages';
import { openEtTransport } from './openEtTransport';

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);
const buildLostEnd = (code) => ({ kind: 'lost', error: expect.objectContaining({ code }) });

let server;

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });
  server = createScriptedEtServer();
});

afterEach(() => jest.useRealTimers());

async function startTransportOpen(overrides = {}) {
  const { events, handlers } = recordTransportEvents();
  const { connectTcp, runCommand } = server;
  const size = { columns: 80, rows: 24 };
  const options = { connectTcp, runCommand, host: 'host.test', port: 2022, size, handlers };
  const outcome = openEtTransport({ ...options, sessionId: 'id', ...overrides }).catch(
    (error) => error,
  );
  await advanceTime(0);
  return { outcome, events };
}

function acceptNewClient() {
  server.sendStatus(CONNECT_STATUS.newClient);
  server.sendPacket(PACKET_TYPE.initialResponse);
}

async function openTransport(overrides = {}) {
  const { outcome, events } = await startTransportOpen(overrides);
  acceptNewClient();
  const transport = await outcome;
  await advanceTime(0);
  return { transport, events };
}

function sendOutput(text) {
  server.sendPacket(PACKET_TYPE.terminalBuffer, encodeTerminalBuffer(encodeUtf8(text)));
}

async function forceRedial() {
  server.closeConnection();
  await advanceTime(0);
}

describe('opening', () => {
  it('names the port, and runs no command, when the port does not answer', async () => {
    const runCommand = jest.fn();
    server.network.isUp = false;
    const { outcome } = await startTransportOpen({ runCommand });
    await advanceTime(3_000);
    expect(await outcome).toMatchObject({
      code: 'etServerUnavailable',
      parameters: { port: 2022 },
    });
    expect(runCommand).not.toHaveBeenCalled();
  });

  it.each([
    ['etTerminalMissing', 127, ''],
    ['etServerUnavailable', 1, 'Error:  The Eternal Terminal daemon is not running.'],
    ['etServerUnavailable', 1, 'Error:  Connection error communicating with et daemon: ENOENT.'],
    ['etStartFailed', 1, 'mkdir: Read-only file system'],
  ])('rejects with %s for exit status %i and output "%s"', async (code, exitStatus, stdout) => {
    const runCommand = async () => ({ exitStatus, stdout: encodeUtf8(stdout), stderr: '' });
    const { outcome } = await startTransportOpen({ runCommand });
    expect(await outcome).toMatchObject({ code });
  });

  it('retries a key that etserver has not registered yet', async () => {
    const { outcome } = await startTransportOpen();
    server.sendStatus(CONNECT_STATUS.invalidKey);
    await advanceTime(250);
    acceptNewClient();
    expect(await outcome).toHaveProperty('write');
  });

  it('rejects with etKeyRejected when the key stays unknown', async () => {
    const { outcome } = await startTransportOpen();
    for (let attemptIndex = 0; attemptIndex < 9; attemptIndex++) {
      server.sendStatus(CONNECT_STATUS.invalidKey);
      await advanceTime(250);
    }
    expect(await outcome).toMatchObject({ code: 'etKeyRejected' });
  });

  it('rejects with etProtocolError when the port belongs to an SSH server', async () => {
    const { outcome } = await startTransportOpen();
    server.sendBytes(encodeUtf8('SSH-2.0-OpenSSH_9.2\r\n'));
    expect(await outcome).toMatchObject({ code: 'etProtocolError' });
  });

  it('leaves no socket or timer when cancelled during the handshake', async () => {
    const controller = new AbortController();
    const { outcome } = await startTransportOpen({ signal: controller.signal });
    controller.abort();
    expect(await outcome).toMatchObject({ code: 'cancelled' });
    expect(server.connections[0].state.isClosed).toBe(true);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('holds early output until the caller has the transport', async () => {
    const { outcome, events } = await startTransportOpen();
    acceptNewClient();
    sendOutput('prompt');
    await outcome;
    expect(events.output).toBe('');
    await advanceTime(0);
    expect(events.output).toBe('prompt');
  });
});

describe('link monitoring', () => {
  it('reports the round-trip time of a keepalive', async () => {
    const { events } = await openTransport();
    await advanceTime(120);
    server.sendPacket(PACKET_TYPE.keepalive);
    expect(events.roundTripsMs).toEqual([120]);
  });

  it('does not add the duration of a later paste to the round-trip time', async () => {
    const { transport, events } = await openTransport();
    transport.write(new Uint8Array(200_000));
    await advanceTime(120);
    server.sendPacket(PACKET_TYPE.keepalive);
    expect(events.roundTripsMs).toEqual([120]);
  });

  it('reports the link as down after 5 seconds without data', async () => {
    const { events } = await openTransport();
    server.sendPacket(PACKET_TYPE.keepalive);
    await advanceTime(5_000);
    expect(events.linkStates).toEqual([false]);
  });

  it('connects within 250 ms of the end of an outage, with no probe', async () => {
    await openTransport();
    server.network.isUp = false;
    await advanceTime(20_010);
    server.network.isUp = true;
    await advanceTime(250);
    expect(server.connections).toHaveLength(2);
  });

  it('dials once a second in a long outage', async () => {
    await openTransport();
    server.network.isUp = false;
    await advanceTime(120_000);
    server.network.attemptCount = 0;
    await advanceTime(10_000);
    expect(server.network.attemptCount).toBe(10);
  });

  it('redials at once on a probe', async () => {
    const { transport } = await openTransport();
    transport.probeLink('networkChange');
    await advanceTime(0);
    expect(server.connections).toHaveLength(2);
  });

  it('keeps a slow connection that answers before a new one connects', async () => {
    const { events } = await openTransport();
    server.network.isUp = false;
    await advanceTime(10_000);
    server.sendPacket(PACKET_TYPE.keepalive);
    server.network.isUp = true;
    await advanceTime(1_000);
    expect(events.linkStates).toEqual([false, true]);
    expect(server.connections).toHaveLength(1);
  });

  it('tolerates the 5 second stall of etserver 6 after a recovery', async () => {
    const { events } = await openTransport();
    await forceRedial();
    server.acceptRecovery();
    await advanceTime(6_500);
    expect(events.linkStates).toEqual([]);
  });

  it('waits before redialing a peer that closes during the handshake', async () => {
    await openTransport();
    await forceRedial();
    server.closeConnection();
    await advanceTime(249);
    expect(server.connections).toHaveLength(2);
  });

  it('leaves no timer when disposed during an outage', async () => {
    const { transport } = await openTransport();
    server.network.isUp = false;
    await advanceTime(20_000);
    transport.dispose();
    await advanceTime(0);
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('backpressure', () => {
  it('holds output and pauses the socket', async () => {
    const { transport, events } = await openTransport();
    transport.pauseOutput();
    sendOutput('held');
    expect(events.output).toBe('');
    expect(server.connections[0].state.isPaused).toBe(true);
  });

  it('reports no outage during a pause', async () => {
    const { transport, events } = await openTransport();
    transport.pauseOutput();
    await advanceTime(60_000);
    transport.resumeOutput();
    await advanceTime(1_000);
    expect(events.linkStates).toEqual([]);
  });

  it('delivers held output before the end', async () => {
    const { transport, events } = await openTransport();
    transport.pauseOutput();
    sendOutput('last line');
    await forceRedial();
    server.sendStatus(CONNECT_STATUS.invalidKey);
    expect(events.ends).toEqual([]);
    transport.resumeOutput();
    expect(events).toMatchObject({ output: 'last line', ends: [{ kind: 'exited' }] });
  });
});

describe('ending', () => {
  it('reports the exit status that etserver 7.1 sends', async () => {
    const { events } = await openTransport();
    server.sendPacket(PACKET_TYPE.exitStatus, encodeFields([[1, 3]]));
    await forceRedial();
    expect(events.ends).toEqual([{ kind: 'exited', exitStatus: 3 }]);
  });

  it('reports a key that is rejected after a suspension as lost', async () => {
    const { events } = await openTransport();
    jest.setSystemTime(Date.now() + 3_600_000);
    await forceRedial();
    server.sendStatus(CONNECT_STATUS.invalidKey);
    expect(events.ends).toEqual([buildLostEnd('etKeyRejected')]);
  });

  it('ends on a packet that fails authentication', async () => {
    const { events } = await openTransport();
    server.sendBytes(encodePacketFrame(new Uint8Array(40).fill(1)));
    expect(events).toMatchObject({ output: '', ends: [buildLostEnd('etProtocolError')] });
  });

  it('ends when the server claims more packets than were sent', async () => {
    const { events } = await openTransport();
    await forceRedial();
    server.acceptRecovery(1_000);
    expect(events.ends).toEqual([buildLostEnd('etProtocolError')]);
  });

  it('refuses a 16 MiB catch-up for a multiplexer from its header alone', async () => {
    const { events } = await openTransport({ commandLine: 'tmux attach' });
    await forceRedial();
    server.sendStatus(CONNECT_STATUS.returningClient);
    server.sendMessages(encodeSequenceHeader(0));
    server.sendBytes(Uint8Array.of(0, 0, 0, 1, 0, 0, 0, 0));
    expect(events.ends).toEqual([buildLostEnd('etBacklogTooLarge')]);
  });

  it('resolves close() when the host cannot be reached', async () => {
    const runCommand = jest.fn(server.runCommand);
    const { transport } = await openTransport({ runCommand });
    runCommand.mockRejectedValue(new Error('host unreachable'));
    await expect(transport.close()).resolves.toBeUndefined();
  });
});
