import type { SessionService } from '../services/sessions/sessionService.types';
import { observeUsage } from '../services/telemetry/observeUsage';
import { createTelemetryService } from '../services/telemetry/telemetry.service';
import type { CoreRuntime } from './createCoreRuntime';
import type { InboxRuntime } from './createInboxRuntime';

export function createTelemetryRuntime(
  core: CoreRuntime,
  inbox: InboxRuntime,
  sessionService: SessionService,
) {
  const { adapters, lifecycle } = core;
  const telemetryService = createTelemetryService({ ...core, ...inbox });

  async function handleUncaughtError(error: unknown): Promise<void> {
    // Whether sharing is on is unknown until the settings have loaded.
    await lifecycle.loadRuntime();
    await telemetryService.reportCrash(error);
  }

  lifecycle.onStart(() => {
    telemetryService.flushQueue();
    telemetryService.countUsage('app_opened');
    lifecycle.onDispose(
      observeUsage({ ...core, ...inbox, sessionService }, telemetryService.countUsage),
    );
  });
  lifecycle.onDispose(adapters.uncaughtErrors.onError(handleUncaughtError));
  lifecycle.onDispose(telemetryService.dispose);

  return { telemetryService };
}
