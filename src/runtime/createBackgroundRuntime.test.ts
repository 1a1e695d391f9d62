import { setImmediate as flushPromises } from 'node:timers/promises';
import { createStore } from 'zustand/vanilla';
import { createFakeAdapters } from '../../test/fakes/createFakeAdapters';
import { createBackgroundRuntime } from './createBackgroundRuntime';
import { createCoreRuntime } from './createCoreRuntime';

const SESSIONS_TEXT = 'Keeping your sessions connected';
const INBOX_TEXT = 'Watching for requests from your agents';

function createRuntime() {
  const adapters = createFakeAdapters();
  const core = createCoreRuntime(adapters);
  const { getState, setState, subscribe } = createStore(() => ({ sessions: [] }));
  const runtime = createBackgroundRuntime(core, { getState, onChange: subscribe });
  return {
    ...adapters,
    lifecycle: core.lifecycle,
    acquireHold: async (reason) => {
      const releaseHold = runtime.backgroundActivityService.acquireHold(reason);
      await flushPromises();
      return releaseHold;
    },
    setSessionStates: async (...states) => {
      setState({ sessions: states.map((state) => ({ state })) });
      await flushPromises();
    },
    readNotificationText: async () => {
      await flushPromises();
      return adapters.foregroundService.getNotification()?.text;
    },
  };
}

it.each(['connecting', 'live', 'reconnecting'])(
  'runs the service for a %s session',
  async (state) => {
    const { setSessionStates, readNotificationText } = createRuntime();

    await setSessionStates('failed', state);

    expect(await readNotificationText()).toBe(SESSIONS_TEXT);
  },
);

it.each(['detached', 'failed'])('stops the service when the last session is %s', async (state) => {
  const { setSessionStates, readNotificationText } = createRuntime();
  await setSessionStates('connecting');
  await setSessionStates('live');

  await setSessionStates(state);

  expect(await readNotificationText()).toBeUndefined();
});

it('keeps the service running for the inbox after the sessions have closed', async () => {
  const { acquireHold, setSessionStates, readNotificationText } = createRuntime();
  await acquireHold('inbox');
  await setSessionStates('live');

  await setSessionStates();

  expect(await readNotificationText()).toBe(INBOX_TEXT);
});

it('counts a hold that is released twice only once', async () => {
  const { acquireHold, readNotificationText } = createRuntime();
  await acquireHold('inbox');
  const releaseHold = await acquireHold('inbox');

  releaseHold();
  releaseHold();

  expect(await readNotificationText()).toBe(INBOX_TEXT);
});

it('does not start the service from the background', async () => {
  const { acquireHold, appState, readNotificationText } = createRuntime();
  appState.setState('background');

  await acquireHold('inbox');

  expect(await readNotificationText()).toBeUndefined();
});

it('stops the service in the background', async () => {
  const { acquireHold, appState, readNotificationText } = createRuntime();
  const releaseHold = await acquireHold('inbox');
  appState.setState('background');

  releaseHold();

  expect(await readNotificationText()).toBeUndefined();
});

it('retries a refused start on return to the foreground', async () => {
  const { acquireHold, appState, foregroundService, readNotificationText } = createRuntime();
  jest.spyOn(foregroundService, 'startService').mockRejectedValueOnce(new Error('not allowed'));
  await acquireHold('inbox');

  appState.setState('active');

  expect(await readNotificationText()).toBe(INBOX_TEXT);
});

it('stops the service when the runtime is disposed', async () => {
  const { acquireHold, lifecycle, readNotificationText } = createRuntime();
  await acquireHold('inbox');

  lifecycle.disposeRuntime();

  expect(await readNotificationText()).toBeUndefined();
});
