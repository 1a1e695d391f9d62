import { noop } from 'es-toolkit';
import { buildHost } from '../../../test/builders/buildHost';
import { startTestRuntime } from '../../../test/support/startTestRuntime';
import { createAppRuntime } from '../../createAppRuntime';
import { FLUSH_DELAY_MS, MAX_QUEUED_EVENTS } from './telemetry.service';

const startApp = () => startTestRuntime({ defaultRelayUrl: 'https://relay.invalid' });
const advanceToFlush = () => jest.advanceTimersByTimeAsync(FLUSH_DELAY_MS);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('with the default settings', () => {
  it('sends event names and nothing else', async () => {
    const { runtime, adapters } = await startApp();

    await runtime.hostService.saveHost({ host: buildHost() });
    await runtime.attributionService.setAllowed(true);
    await advanceToFlush();

    expect(adapters.telemetry.sentEvents).toEqual([
      { name: 'app_opened' },
      { name: 'host_added' },
      { name: 'install_attributed' },
    ]);
  });

  it('sends an uncaught error at once', async () => {
    const { adapters } = await startApp();

    await adapters.uncaughtErrors.emitError(new RangeError('test crash'));
    await jest.advanceTimersByTimeAsync(0);

    expect(adapters.telemetry.sentEvents.at(-1)).toMatchObject({ errorClass: 'RangeError' });
  });

  it('sends a crash at the next launch if the process ended first', async () => {
    const { runtime, adapters } = await startApp();
    adapters.telemetry.send = () => new Promise(noop);
    await adapters.uncaughtErrors.emitError(new RangeError('test crash'));
    runtime.lifecycle.disposeRuntime();

    const { storage, defaultRelayUrl } = adapters;
    const nextLaunch = await startTestRuntime({ storage, defaultRelayUrl });
    await jest.advanceTimersByTimeAsync(0);

    expect(nextLaunch.adapters.telemetry.sentEvents).toContainEqual(
      expect.objectContaining({ errorClass: 'RangeError' }),
    );
  });

  it('keeps at most MAX_QUEUED_EVENTS', async () => {
    const { runtime, adapters } = await startApp();

    for (let index = 0; index < MAX_QUEUED_EVENTS * 2; index++) {
      runtime.telemetryService.countUsage('host_added');
      await jest.advanceTimersByTimeAsync(0);
    }

    expect(adapters.storage.entries.size).toBe(MAX_QUEUED_EVENTS);
  });

  it('sends nothing from a build with no relay address', async () => {
    const { adapters } = await startTestRuntime();

    await advanceToFlush();

    expect(adapters.telemetry.sentEvents).toEqual([]);
  });
});

describe('turning sharing off', () => {
  it('stops usage and crash events', async () => {
    const { runtime, adapters } = await startApp();
    await runtime.settingsService.updateSettings({ usageSharing: false });

    await runtime.hostService.saveHost({ host: buildHost() });
    await adapters.uncaughtErrors.emitError(new Error('test crash'));
    await advanceToFlush();

    expect(adapters.telemetry.sentEvents).toEqual([]);
  });

  it('discards queued events, even if sharing is turned on again', async () => {
    const { runtime, adapters } = await startApp();

    await runtime.settingsService.updateSettings({ usageSharing: false });
    await runtime.settingsService.updateSettings({ usageSharing: true });
    await advanceToFlush();

    expect(adapters.telemetry.sentEvents).toEqual([]);
  });

  it('aborts a request in flight', async () => {
    const { runtime, adapters } = await startApp();
    const send = jest.spyOn(adapters.telemetry, 'send').mockReturnValue(new Promise(noop));
    await advanceToFlush();

    await runtime.settingsService.updateSettings({ usageSharing: false });

    expect(send.mock.lastCall?.[1].signal.aborted).toBe(true);
  });

  it('also covers a crash before the settings have loaded', async () => {
    const { runtime, adapters } = await startApp();
    await runtime.settingsService.updateSettings({ usageSharing: false });
    runtime.lifecycle.disposeRuntime();
    createAppRuntime(adapters);

    await adapters.uncaughtErrors.emitError(new Error('test crash'));
    await advanceToFlush();

    expect(adapters.telemetry.sentEvents).toEqual([]);
  });
});
