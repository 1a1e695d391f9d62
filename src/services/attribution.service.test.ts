import { startTestRuntime } from '../../test/support/startTestRuntime';

it('does not ask for the permission at launch', async () => {
  const { adapters } = await startTestRuntime();

  expect(adapters.trackingPermission.state.requestCount).toBe(0);
});

it.each([true, false])(
  'follows the answer to the OS prompt when isGranted is %s',
  async (isGranted) => {
    const { runtime, adapters } = await startTestRuntime();
    adapters.trackingPermission.state.isGranted = isGranted;

    await runtime.attributionService.setAllowed(true);

    expect(runtime.settingsService.getSettings().attributionAllowed).toBe(isGranted);
  },
);

it('turns off when the permission has been withdrawn', async () => {
  const { runtime, adapters } = await startTestRuntime();
  await runtime.attributionService.setAllowed(true);
  adapters.trackingPermission.state.isGranted = false;

  await runtime.attributionService.syncPermission();

  expect(runtime.settingsService.getSettings().attributionAllowed).toBe(false);
});
