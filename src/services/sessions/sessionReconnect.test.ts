import {
  flushPromises,
  startFakeSessionRuntime,
} from '../../../test/support/sessions/startFakeSessionRuntime';
import type { FakeSessionRuntime } from '../../../test/support/sessions/startFakeSessionRuntime';
import type { ErrorCode } from '../../types/error.types';
import { encodeUtf8 } from '../../utils/encoding';

const MINUTE_MS = 60_000;

const TRIGGERS = {
  networkChange: (app: FakeSessionRuntime) => app.adapters.network.setOnline(true),
  foreground: (app: FakeSessionRuntime) => app.adapters.appState.setState('active'),
};

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterAll(() => jest.useRealTimers());

async function startOutage(dialResult: ErrorCode | 'pending' = 'hostUnreachable') {
  const app = await startFakeSessionRuntime();
  await app.openTmuxSession();
  app.behavior.dialResult = dialResult;
  app.dialTimesMs.length = 0;
  app.getTerminal().loseConnection();
  await flushPromises();
  return app;
}

describe('backoff', () => {
  it('redials at once, and then after 1, 2, 4, 8, 16, 30 and 30 seconds', async () => {
    const app = await startOutage();

    await jest.advanceTimersByTimeAsync(100_000);

    expect(app.dialTimesMs).toEqual([0, 1_000, 3_000, 7_000, 15_000, 31_000, 61_000, 91_000]);
  });

  it('starts again from no delay after a successful reconnect', async () => {
    const app = await startOutage();
    await jest.advanceTimersByTimeAsync(30_000);
    app.behavior.dialResult = 'connected';
    await jest.advanceTimersByTimeAsync(5_000);

    app.getTerminal().loseConnection();
    await flushPromises();

    expect(app.terminals).toHaveLength(3);
  });

  it('backs off from a host that drops every new terminal', async () => {
    const app = await startFakeSessionRuntime();
    app.behavior.onTerminalOpen = () => app.getTerminal().loseConnection();

    await app.openTmuxSession();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(app.dialTimesMs).toEqual([0, 0, 1_000, 3_000, 7_000]);
  });

  it.each([
    'dnsLookupFailed',
    'hostUnreachable',
    'connectionRefused',
    'connectTimeout',
    'noNetwork',
  ] as const)('retries after %s', async (code) => {
    const app = await startOutage(code);
    app.behavior.dialResult = 'connected';

    await jest.advanceTimersByTimeAsync(1_000);

    expect(app.getSession().state).toBe('live');
  });
});

describe.each(Object.entries(TRIGGERS))('on %s', (reason, fireTrigger) => {
  it('retries at once', async () => {
    const app = await startOutage();
    await jest.advanceTimersByTimeAsync(40_000);
    app.behavior.dialResult = 'connected';

    fireTrigger(app);
    await flushPromises();

    expect(app.getSession().state).toBe('live');
  });

  it('probes a working transport instead of replacing it', async () => {
    const app = await startFakeSessionRuntime();
    await app.openTmuxSession();

    fireTrigger(app);
    await flushPromises();

    expect(app.getTerminal(0).probeLink).toHaveBeenCalledWith(reason);
    expect(app.terminals).toHaveLength(1);
  });

  it('reconnects a session that failed by timeout', async () => {
    const app = await startOutage();
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
    app.behavior.dialResult = 'connected';

    fireTrigger(app);
    await flushPromises();

    expect(app.getSession().state).toBe('live');
  });

  it.each(['authenticationFailed', 'hostKeyChanged', 'cancelled'] as const)(
    'waits for the user after %s',
    async (code) => {
      const app = await startOutage(code);

      fireTrigger(app);
      await jest.advanceTimersByTimeAsync(MINUTE_MS);

      expect(app.getSession()).toMatchObject({ state: 'failed', error: { code } });
      expect(app.dialTimesMs).toHaveLength(1);
    },
  );
});

describe('the reconnect timeout', () => {
  it.each([
    [5 * MINUTE_MS - 1, 'reconnecting', 'hostUnreachable'],
    [5 * MINUTE_MS, 'failed', 'reconnectTimeout'],
  ])('after %d ms leaves the session %s', async (elapsedMs, state, code) => {
    const app = await startOutage();

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(app.getSession()).toMatchObject({ state, error: { code } });
  });

  it('leaves no timer running', async () => {
    await startOutage();

    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

    expect(jest.getTimerCount()).toBe(0);
  });

  it('does not count the time that the app is suspended', async () => {
    const app = await startOutage();

    jest.setSystemTime(60 * MINUTE_MS);
    await jest.advanceTimersByTimeAsync(4 * MINUTE_MS);

    expect(app.getSession().state).toBe('reconnecting');
  });

  it('does not count the time that a prompt waits for the user', async () => {
    const app = await startOutage('pending');
    app.behavior.prompts = [{ host: app.host }];

    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

    expect(app.getSession().state).toBe('reconnecting');
  });
});

it('fails a first connection at once, with its reason', async () => {
  const app = await startFakeSessionRuntime({ behavior: { dialResult: 'noNetwork' } });

  await app.openTmuxSession();

  expect(app.getSession()).toMatchObject({ state: 'failed', error: { code: 'noNetwork' } });
});

it('connects a session that was opened offline when the network returns', async () => {
  const app = await startFakeSessionRuntime({ behavior: { dialResult: 'noNetwork' } });
  await app.openTmuxSession();
  app.behavior.dialResult = 'connected';

  TRIGGERS.networkChange(app);
  await flushPromises();

  expect(app.getSession().state).toBe('live');
});

it('tries a refused login again when the user asks', async () => {
  const app = await startOutage('authenticationFailed');
  app.behavior.dialResult = 'connected';

  app.sessionService.retrySession(app.getSession().id);
  await flushPromises();

  expect(app.getSession().state).toBe('live');
});

it('reattaches through the startup command', async () => {
  const app = await startOutage('pending');

  app.completeDial();
  await flushPromises();

  expect(app.getTerminal(1).options.commandLine).toContain('tmux -u attach');
});

it('replays no key typed during the outage', async () => {
  const app = await startOutage('pending');

  app.sessionService.writeInput(app.getSession().id, encodeUtf8('make deploy\r'));
  app.completeDial();
  await flushPromises();

  expect(app.terminals.map((terminal) => terminal.getInput())).toEqual(['', '']);
});
