import {
  flushPromises,
  relaunchRuntime,
  startFakeSessionRuntime,
} from '../../../test/support/sessions/startFakeSessionRuntime';
import { encodeUtf8 } from '../../utils/encoding';

beforeEach(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());

async function startWithSessions(...names: string[]) {
  const app = await startFakeSessionRuntime();
  for (const name of names) {
    await app.openTmuxSession(name);
  }
  return app;
}

it('reconnects every session in tab order', async () => {
  const app = await relaunchRuntime(await startWithSessions('web', 'api', 'deploy'));

  expect(app.sessionStore.getState().sessions).toMatchObject(
    ['web', 'api', 'deploy'].map((title) => ({ title, state: 'live' })),
  );
});

it('restores the active session', async () => {
  const firstLaunch = await startWithSessions('web', 'api', 'deploy');
  firstLaunch.sessionService.setActiveSession(firstLaunch.getSession(1).id);

  const app = await relaunchRuntime(firstLaunch);

  expect(app.sessionStore.getState().activeSessionId).toBe(firstLaunch.getSession(1).id);
});

it('dials the active session first', async () => {
  const firstLaunch = await startWithSessions('web', 'api', 'deploy');
  firstLaunch.sessionService.setActiveSession(firstLaunch.getSession(1).id);

  const app = await relaunchRuntime(firstLaunch);

  expect(app.getTerminal(0).options).toEqual(firstLaunch.getTerminal(1).options);
});

it('restores the terminal size', async () => {
  const firstLaunch = await startWithSessions('work');
  firstLaunch.sessionService.resizeSession(firstLaunch.getSession().id, { columns: 48, rows: 36 });

  const app = await relaunchRuntime(firstLaunch);

  expect(app.getTerminal().options.size).toEqual({ columns: 48, rows: 36 });
});

it.each([
  [0, { restoredCount: 0, totalCount: 3 }],
  [2, { restoredCount: 2, totalCount: 3 }],
  [3, undefined],
])('reports the progress after %d of 3 sessions', async (completedCount, expectedProgress) => {
  const firstLaunch = await startWithSessions('web', 'api', 'deploy');
  const app = await relaunchRuntime(firstLaunch, { dialResult: 'pending' });

  Array.from({ length: completedCount }, app.completeDial);
  await flushPromises();

  expect(app.sessionStore.getState().restoreProgress).toEqual(expectedProgress);
});

it('keeps reconnecting after a relaunch with no network', async () => {
  const app = await relaunchRuntime(await startWithSessions('work'), { dialResult: 'noNetwork' });

  expect(app.getSession()).toMatchObject({ state: 'reconnecting', error: { code: 'noNetwork' } });
});

it.each([
  ['was reconnecting', 10_000],
  ['had failed by timeout', 600_000],
])('reconnects a session that %s', async (_title, outageMs) => {
  const firstLaunch = await startWithSessions('work');
  firstLaunch.behavior.dialResult = 'hostUnreachable';
  firstLaunch.getTerminal().loseConnection();
  await jest.advanceTimersByTimeAsync(outageMs);

  const app = await relaunchRuntime(firstLaunch);

  expect(app.getSession().state).toBe('live');
});

it('shows a refused login again without repeating it', async () => {
  const firstLaunch = await startFakeSessionRuntime({
    behavior: { dialResult: 'authenticationFailed' },
  });
  await firstLaunch.openTmuxSession();

  const app = await relaunchRuntime(firstLaunch);

  expect(app.getSession()).toMatchObject({
    state: 'failed',
    error: { code: 'authenticationFailed' },
  });
  expect(app.dialTimesMs).toEqual([]);
});

it('does not restore a session that the user disconnected', async () => {
  const firstLaunch = await startWithSessions('work');
  await firstLaunch.sessionService.disconnectSession(firstLaunch.getSession().id);

  const app = await relaunchRuntime(firstLaunch);

  expect(app.sessionStore.getState().sessions).toEqual([]);
});

it('does not restore a session that the user detached from', async () => {
  const firstLaunch = await startWithSessions('work');
  firstLaunch.getTerminal().handlers.onEnd({ kind: 'exited', exitStatus: 0 });

  const app = await relaunchRuntime(firstLaunch);

  expect(app.sessionStore.getState().sessions).toEqual([]);
});

it('restores a session after the runtime was disposed', async () => {
  const firstLaunch = await startWithSessions('work');
  firstLaunch.lifecycle.disposeRuntime();

  const app = await relaunchRuntime(firstLaunch);

  expect(app.getSession().state).toBe('live');
});

it('writes nothing to storage for output or a keepalive', async () => {
  const app = await startWithSessions('work');
  const setItem = jest.spyOn(app.adapters.storage, 'setItem');

  await jest.advanceTimersByTimeAsync(5_000);
  app.getTerminal().handlers.onOutput(encodeUtf8('secret'));
  app.getTerminal().handlers.onRoundTrip(20);
  await flushPromises();

  expect(setItem).not.toHaveBeenCalled();
});
