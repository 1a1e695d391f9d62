import { startTestRuntime } from '../../test/support/startTestRuntime';

const flushPromises = () => new Promise(setImmediate);

/** Relaunches the app with App lock on. The launch prompt is answered with `isPassed`. */
async function launchWithAppLock(isPassed: boolean) {
  const { runtime: firstRun, adapters } = await startTestRuntime();
  await firstRun.appLockService.setEnabled(true);
  firstRun.lifecycle.disposeRuntime();
  const device = Object.assign(adapters.deviceLock.state, { promptCount: 0 });
  device.answerPrompt = () => isPassed;
  const { runtime } = await startTestRuntime(adapters);
  await flushPromises();
  return { ...runtime, device, appState: adapters.appState };
}

it('stays unlocked in the background while App lock is off', async () => {
  const { runtime, adapters } = await startTestRuntime();

  adapters.appState.setState('background');

  expect(runtime.appLockService.getStatus()).toBe('unlocked');
});

it.each([
  [true, 'unlocked'],
  [false, 'locked'],
])('prompts at launch, and for isPassed %s is %s', async (isPassed, expectedStatus) => {
  const { appLockService } = await launchWithAppLock(isPassed);

  expect(appLockService.getStatus()).toBe(expectedStatus);
});

it.each([
  ['inactive', 'covered'],
  ['background', 'locked'],
] as const)('in the app state %s is %s', async (state, expectedStatus) => {
  const { appLockService, appState } = await launchWithAppLock(true);

  appState.setState(state);

  expect(appLockService.getStatus()).toBe(expectedStatus);
});

it.each([
  ['inactive', 1],
  ['background', 2],
] as const)('after a return from %s has prompted %i times', async (state, expectedCount) => {
  const { appState, device } = await launchWithAppLock(true);

  appState.setState(state);
  appState.setState('active');
  await flushPromises();

  expect(device.promptCount).toBe(expectedCount);
});

it.each([
  ['inactive', true, 'unlocked'],
  ['inactive', false, 'locked'],
  ['background', true, 'unlocked'],
  ['background', false, 'locked'],
] as const)(
  'does not prompt again when the prompt itself causes %s and isPassed is %s',
  async (state, isPassed, expectedStatus) => {
    const { appLockService, appState, device } = await launchWithAppLock(false);
    device.promptCount = 0;
    device.answerPrompt = async () => {
      await flushPromises();
      appState.setState(state);
      return isPassed;
    };

    await Promise.allSettled([appLockService.unlockApp()]);
    appState.setState('active');
    await flushPromises();

    expect([device.promptCount, appLockService.getStatus()]).toEqual([1, expectedStatus]);
  },
);

it('turns itself off with an error when the passcode has been removed', async () => {
  const { appLockService, device } = await launchWithAppLock(false);
  device.hasPasscode = false;

  await expect(appLockService.unlockApp()).rejects.toMatchObject({ code: 'passcodeRemoved' });

  expect(appLockService.getStatus()).toBe('unlocked');
});

it('cannot be turned on without a passcode', async () => {
  const { runtime, adapters } = await startTestRuntime();
  adapters.deviceLock.state.hasPasscode = false;

  await expect(runtime.appLockService.setEnabled(true)).rejects.toMatchObject({
    code: 'passcodeNotSet',
  });
});

it('cannot be turned off without passing the prompt', async () => {
  const { appLockService, settingsService, device } = await launchWithAppLock(true);
  device.answerPrompt = () => false;

  await expect(appLockService.setEnabled(false)).rejects.toMatchObject({ code: 'cancelled' });

  expect(settingsService.getSettings().appLockEnabled).toBe(true);
});
