import { startFakeSessionRuntime } from '../../test/support/sessions/startFakeSessionRuntime';

async function startWithLiveSession() {
  jest.useFakeTimers();
  const app = await startFakeSessionRuntime();
  return { ...app, sessionId: await app.openTmuxSession() };
}

it('keeps the same sessions array after a keepalive', async () => {
  const { sessionStore, getTerminal } = await startWithLiveSession();
  const { sessions } = sessionStore.getState();

  jest.advanceTimersByTime(1_000);
  getTerminal().handlers.onRoundTrip(20);

  expect(sessionStore.getState().sessions).toBe(sessions);
});

it('has the latest round-trip time of a session', async () => {
  const { sessionStore, sessionId, getTerminal } = await startWithLiveSession();

  getTerminal().handlers.onRoundTrip(20);

  expect(sessionStore.getState().roundTripMsBySessionId.get(sessionId)).toBe(20);
});
