import { startFakeSessionRuntime } from '../../../test/support/sessions/startFakeSessionRuntime';
import { createPairingRegistry } from '../pairing/pairingRegistry';
import { observeUsage } from './observeUsage';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('counts the first connection of a session apart from a reconnection', async () => {
  const app = await startFakeSessionRuntime();
  const pairingRegistry = createPairingRegistry(app.database, app.secretStorage);
  const eventNames: string[] = [];
  observeUsage({ ...app, pairingRegistry }, (name) => eventNames.push(name));

  await app.openTmuxSession();
  app.getTerminal().loseConnection();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(eventNames).toEqual(['session_connected', 'session_reconnected']);
});
