import { buildHost } from '../../../test/builders/buildHost';
import {
  flushPromises,
  startFakeSessionRuntime,
} from '../../../test/support/sessions/startFakeSessionRuntime';
import { decodeUtf8, encodeUtf8 } from '../../utils/encoding';
import type { SessionService } from './sessionService.types';

const PHONE_SIZE = { columns: 48, rows: 36 };

beforeEach(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());

function recordOutput(sessionService: SessionService): string[] {
  const events: string[] = [];
  sessionService.addOutputListener({
    onTransportStart: () => events.push('<start>'),
    onOutput: (_sessionId, bytes) => events.push(decodeUtf8(bytes)),
  });
  return events;
}

describe('tabs', () => {
  it('reuses the tab of a target that is already open', async () => {
    const app = await startFakeSessionRuntime();
    const sessionId = await app.openTmuxSession('work');
    await app.openTmuxSession('work-old');

    await app.openTmuxSession('work');

    expect(app.sessionStore.getState().activeSessionId).toBe(sessionId);
    expect(app.terminals).toHaveLength(2);
  });

  it('titles a plain shell with the name of its host', async () => {
    const app = await startFakeSessionRuntime();

    app.sessionService.openSession({ hostId: app.host.id, multiplexerName: '' });

    expect(app.getSession().title).toBe(app.host.name);
  });

  it('keeps the identity of a session that did not change', async () => {
    const app = await startFakeSessionRuntime();
    await app.openTmuxSession('api');
    await app.openTmuxSession('web');
    const unchangedSession = app.getSession(0);

    app.getTerminal(1).handlers.onRoundTrip(24);

    expect(app.getSession(0)).toBe(unchangedSession);
    expect(app.getSession(1).roundTripMs).toBe(24);
  });

  it('activates the next tab when the active one is disconnected', async () => {
    const app = await startFakeSessionRuntime();
    const firstId = await app.openTmuxSession('api');
    const secondId = await app.openTmuxSession('web');
    await app.openTmuxSession('deploy');
    app.sessionService.setActiveSession(firstId);

    await app.sessionService.disconnectSession(firstId);

    expect(app.sessionStore.getState().activeSessionId).toBe(secondId);
  });

  it('stops redialing a session that is disconnected', async () => {
    const app = await startFakeSessionRuntime();
    const sessionId = await app.openTmuxSession();
    app.behavior.dialResult = 'hostUnreachable';
    app.getTerminal().loseConnection();
    await flushPromises();

    await app.sessionService.disconnectSession(sessionId);

    expect(jest.getTimerCount()).toBe(0);
  });

  it('closes the sessions of a deleted host', async () => {
    const app = await startFakeSessionRuntime();
    await app.openTmuxSession();

    await app.hostRepository.removeRecord(app.host.id);

    expect(app.sessionStore.getState().sessions).toEqual([]);
    expect(app.getTerminal().close).toHaveBeenCalled();
  });
});

describe('output', () => {
  it('announces a transport before the output that it produced while opening', async () => {
    const app = await startFakeSessionRuntime();
    const events = recordOutput(app.sessionService);
    app.behavior.onTerminalOpen = (handlers) => handlers.onOutput(encodeUtf8('early'));

    await app.openTmuxSession();

    expect(events).toEqual(['<start>', 'early']);
  });

  it('drops the output of a replaced transport', async () => {
    const app = await startFakeSessionRuntime();
    await app.openTmuxSession();
    const events = recordOutput(app.sessionService);
    app.getTerminal().loseConnection();
    await flushPromises();

    app.getTerminal(0).handlers.onOutput(encodeUtf8('stale'));
    app.getTerminal(1).handlers.onOutput(encodeUtf8('current'));

    expect(events).toEqual(['<start>', 'current']);
  });

  it('keeps output paused on a later transport', async () => {
    const app = await startFakeSessionRuntime();
    app.sessionService.setOutputPaused(await app.openTmuxSession(), true);

    app.getTerminal().loseConnection();
    await flushPromises();

    expect(app.getTerminal(1).pauseOutput).toHaveBeenCalled();
  });
});

describe('size', () => {
  it('opens the terminal with a size that was set while dialing', async () => {
    const app = await startFakeSessionRuntime({ behavior: { dialResult: 'pending' } });
    app.sessionService.resizeSession(await app.openTmuxSession(), PHONE_SIZE);

    app.completeDial();
    await flushPromises();

    expect(app.getTerminal().options.size).toEqual(PHONE_SIZE);
    expect(app.getTerminal().resize).not.toHaveBeenCalled();
  });

  it('sends a size that was set while the terminal was opening', async () => {
    const app = await startFakeSessionRuntime();
    app.behavior.onTerminalOpen = () =>
      app.sessionService.resizeSession(app.getSession().id, PHONE_SIZE);

    await app.openTmuxSession();

    expect(app.getTerminal().resize.mock.calls).toEqual([[PHONE_SIZE]]);
  });

  it('forces a redraw by changing the width and restoring it', async () => {
    const app = await startFakeSessionRuntime();

    app.sessionService.forceRedraw(await app.openTmuxSession());
    await jest.runOnlyPendingTimersAsync();

    expect(app.getTerminal().resize.mock.calls.map(([size]) => size.columns)).toEqual([79, 80]);
  });
});

it.each(['mosh', 'et'] as const)('uses SSH for a %s host behind the tunnel', async (protocol) => {
  const app = await startFakeSessionRuntime({
    host: buildHost({ protocol }),
    behavior: { route: 'tunnel' },
  });

  await app.openTmuxSession();

  expect(app.getSession()).toMatchObject({
    state: 'live',
    activeProtocol: 'ssh',
    isViaTunnel: true,
    fallbackReason: undefined,
  });
});

it('lets the server start the shell on a host that has never run a command', async () => {
  const app = await startFakeSessionRuntime();

  app.sessionService.openSession({ hostId: app.host.id, multiplexerName: '' });
  await flushPromises();

  expect(app.getTerminal().options.commandLine).toBeUndefined();
});
