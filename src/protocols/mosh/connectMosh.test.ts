import { noop, uniq } from 'es-toolkit';
import {
  createFakeMoshServer,
  FAKE_ROUND_TRIP_MS,
  NEW_RECORD,
} from '../../../test/support/mosh/createFakeMoshServer';
import { AppError } from '../../utils/appError';
import { encodeUtf8 } from '../../utils/encoding';
import { connectMosh } from './connectMosh';
import type { MoshConnectOptions, MoshRecord } from './mosh.types';
import { createMoshClient } from './moshClient';

const handlers = {
  onOutput: jest.fn(),
  onLinkChange: jest.fn(),
  onRoundTrip: jest.fn(),
  onEnd: jest.fn(),
};
let server: ReturnType<typeof createFakeMoshServer>;
let storedRecord: MoshRecord;

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  server = createFakeMoshServer();
  storedRecord = NEW_RECORD;
});
afterEach(() => jest.useRealTimers());

async function saveRecord(record: MoshRecord) {
  storedRecord = record;
}

function buildOptions(overrides: Partial<MoshConnectOptions> = {}): MoshConnectOptions {
  const { openDatagramSocket } = server;
  const size = { columns: 80, rows: 24 };
  return { record: storedRecord, saveRecord, openDatagramSocket, size, handlers, ...overrides };
}

async function connectClient(overrides?: Partial<MoshConnectOptions>) {
  const connectPromise = connectMosh(buildOptions(overrides));
  await jest.advanceTimersByTimeAsync(FAKE_ROUND_TRIP_MS);
  return connectPromise;
}

async function getConnectError(elapsedMs: number, overrides?: Partial<MoshConnectOptions>) {
  const onError = jest.fn();
  connectMosh(buildOptions(overrides)).catch(onError);
  await jest.advanceTimersByTimeAsync(elapsedMs);
  return onError.mock.lastCall?.[0];
}

async function interruptLink(durationMs: number) {
  server.link.isUp = false;
  await jest.advanceTimersByTimeAsync(durationMs);
  server.link.isUp = true;
}

function getLinkReports() {
  return handlers.onLinkChange.mock.calls.map(([{ isUp }]) => (isUp ? 'up' : 'down'));
}

describe('nonces', () => {
  const createPendingPromise = () => new Promise<never>(noop);
  const crashPoints: [string, Partial<MoshConnectOptions>, number][] = [
    ['before the save is durable', { saveRecord: createPendingPromise }, 1_000],
    [
      'before the save resolves',
      { saveRecord: (record) => saveRecord(record).then(createPendingPromise) },
      1_000,
    ],
    ['before the socket opens', { openDatagramSocket: createPendingPromise }, 1_000],
    ['before the first reply', {}, 0],
    ['on the first reply', {}, FAKE_ROUND_TRIP_MS],
    ['while idle', {}, 10_000],
  ];

  it.each(crashPoints)('stay unique across crashes %s', async (_title, overrides, lifetimeMs) => {
    for (let launchIndex = 0; launchIndex < 2; launchIndex++) {
      connectMosh(buildOptions(overrides)).catch(noop);
      await jest.advanceTimersByTimeAsync(lifetimeMs);
      jest.clearAllTimers();
      // The server's heartbeat, which a resume needs after a crash with input in flight.
      setTimeout(server.sendScreen, 3_000);
      await Promise.all([connectMosh(buildOptions()), jest.advanceTimersByTimeAsync(5_000)]);
      jest.clearAllTimers();
    }

    expect(server.clientSequenceNumbers).toEqual(uniq(server.clientSequenceNumbers));
  });

  it('are not used if the save fails', async () => {
    const error = new AppError('secureStoreFailed', 'the device is locked');

    expect(await getConnectError(1_000, { saveRecord: () => Promise.reject(error) })).toBe(error);
    expect(server.clientSequenceNumbers).toEqual([]);
  });

  it('are not used by an attempt that was cancelled before its save resolved', async () => {
    await getConnectError(1_000, { signal: AbortSignal.abort() });

    expect(server.clientSequenceNumbers).toEqual([]);
  });

  it('end at the reserved limit', async () => {
    const sequenceRange = { start: 0, limit: 5 };

    await createMoshClient({ ...buildOptions(), sequenceRange, onConnect: noop }).openSocket();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(server.clientSequenceNumbers).toEqual([0, 1, 2, 3, 4]);
    expect(handlers.onEnd.mock.calls).toMatchObject([[{ kind: 'lost' }]]);
  });
});

describe('connecting', () => {
  it('reports blocked UDP after 3 seconds', async () => {
    server.link.isUp = false;

    const error = await getConnectError(3_000);

    expect(error).toMatchObject({ code: 'moshUdpBlocked', parameters: { port: 60001 } });
  });

  it('reports a resume that gets no reply', async () => {
    (await connectClient()).dispose();
    server.link.isUp = false;

    expect(await getConnectError(4_500)).toMatchObject({ code: 'moshResumeTimeout' });
  });

  it('reports an unsupported address family at once', async () => {
    const error = new AppError('addressFamilyUnsupported', 'address is IPv6');

    expect(await getConnectError(0, { openDatagramSocket: () => Promise.reject(error) })).toBe(
      error,
    );
  });

  it('closes its socket when it is cancelled', async () => {
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 10);

    const error = await getConnectError(10, { signal: controller.signal });

    expect(error).toMatchObject({ code: 'cancelled' });
    expect(server.openSockets.size).toBe(0);
  });
});

describe('an outage', () => {
  it('is not reported on an idle link', async () => {
    await connectClient();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(getLinkReports()).toEqual([]);
  });

  it('is reported after 6.5 seconds, with the time of the last contact', async () => {
    await connectClient();
    const lastContactAtMs = Date.now();

    await interruptLink(6_500);

    expect(handlers.onLinkChange.mock.calls).toEqual([[{ isUp: false, lastContactAtMs }]]);
  });

  it('is reported 1.2 seconds after a network change', async () => {
    const transport = await connectClient();
    server.link.isUp = false;

    transport.probeLink('networkChange');
    await interruptLink(1_200);

    expect(getLinkReports()).toEqual(['down']);
  });

  it('of 20 seconds ends within 200 ms and a round trip', async () => {
    await connectClient();
    await interruptLink(20_000);

    await jest.advanceTimersByTimeAsync(200 + FAKE_ROUND_TRIP_MS);

    expect(getLinkReports()).toEqual(['down', 'up']);
  });

  it('of any length ends one round trip after a probe', async () => {
    const transport = await connectClient();
    await interruptLink(200_000);

    transport.probeLink('networkChange');
    await jest.advanceTimersByTimeAsync(FAKE_ROUND_TRIP_MS);

    expect(getLinkReports()).toEqual(['down', 'up']);
  });

  it('costs one datagram per heartbeat after two minutes', async () => {
    await connectClient();
    await interruptLink(130_000);
    const previousCount = server.clientSequenceNumbers.length;

    await interruptLink(60_000);

    expect(server.clientSequenceNumbers.length - previousCount).toBeLessThanOrEqual(25);
  });

  it('ends on the old socket if no new one can be opened', async () => {
    const openDatagramSocket = jest.fn(server.openDatagramSocket);
    await connectClient({ openDatagramSocket });
    openDatagramSocket.mockRejectedValue(new AppError('hostUnreachable', 'no network'));

    await interruptLink(20_000);
    await jest.advanceTimersByTimeAsync(1_000);

    expect(getLinkReports()).toEqual(['down', 'up']);
  });

  it('loses no input', async () => {
    const transport = await connectClient();
    server.link.isUp = false;

    transport.write(encodeUtf8('make'));
    await interruptLink(20_000);
    await jest.advanceTimersByTimeAsync(1_000);

    expect(server.receiver.getTypedText()).toBe('make');
  });
});

describe('ending', () => {
  it('releases every socket and timer when closed during an outage', async () => {
    const transport = await connectClient();
    await interruptLink(40_000);

    await Promise.all([interruptLink(2_000), transport.close()]);

    expect([server.openSockets.size, jest.getTimerCount()]).toEqual([0, 0]);
  });

  it('leaves no timer when a handler disposes the transport', async () => {
    const transport = await connectClient();
    handlers.onOutput.mockImplementation(transport.dispose);

    transport.write(encodeUtf8('a'));
    await jest.advanceTimersByTimeAsync(1_000);

    expect(jest.getTimerCount()).toBe(0);
  });

  it('reports an authentic but malformed message', async () => {
    await connectClient();

    server.sendMessage(Uint8Array.of(0xff));

    expect(handlers.onEnd.mock.calls).toMatchObject([
      [{ kind: 'lost', error: { code: 'moshProtocolError' } }],
    ]);
  });
});
