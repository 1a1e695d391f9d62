import type { PlatformAdapters } from './platform/platformAdapters.types';
import { createBackgroundRuntime } from './runtime/createBackgroundRuntime';
import { createBackupRuntime } from './runtime/createBackupRuntime';
import { createChatRuntime } from './runtime/createChatRuntime';
import { createConnectionRuntime } from './runtime/createConnectionRuntime';
import { createCoreRuntime } from './runtime/createCoreRuntime';
import { createDownloadRuntime } from './runtime/createDownloadRuntime';
import { createHostRuntime } from './runtime/createHostRuntime';
import { createInboxRuntime } from './runtime/createInboxRuntime';
import { createNotificationRuntime } from './runtime/createNotificationRuntime';
import { createPairingRuntime } from './runtime/createPairingRuntime';
import { createPrivacyRuntime } from './runtime/createPrivacyRuntime';
import { createProRuntime } from './runtime/createProRuntime';
import { createSearchRuntime } from './runtime/createSearchRuntime';
import { createSessionRuntime } from './runtime/createSessionRuntime';
import { createTelemetryRuntime } from './runtime/createTelemetryRuntime';
import { createTerminalRuntime } from './runtime/createTerminalRuntime';
import { createThemeRuntime } from './runtime/createThemeRuntime';

export type AppRuntime = ReturnType<typeof createAppRuntime>;

/** Builds every service and store. No I/O happens until `lifecycle.loadRuntime` is called. */
export function createAppRuntime(adapters: PlatformAdapters) {
  const core = createCoreRuntime(adapters);
  const connections = createConnectionRuntime(core);
  const hosts = createHostRuntime(core, connections.connectionService);
  const sessions = createSessionRuntime(core, connections.connectionService);
  const background = createBackgroundRuntime(core, sessions.sessionService);
  const inbox = createInboxRuntime(core, background.backgroundActivityService);
  const pairing = createPairingRuntime(core, inbox, connections.connectionService);

  const areas = {
    ...core,
    ...connections,
    ...hosts,
    ...sessions,
    ...background,
    ...inbox,
    ...pairing,
    ...createChatRuntime(core),
    ...createTerminalRuntime(core, sessions.sessionService),
    ...createDownloadRuntime(
      core,
      connections.connectionService,
      background.backgroundActivityService,
    ),
    ...createThemeRuntime(core),
    ...createSearchRuntime(core, sessions.sessionListingService),
    ...createPrivacyRuntime(core),
    ...createTelemetryRuntime(core, inbox, sessions.sessionService),
  };
  return {
    ...areas,
    ...createBackupRuntime(areas),
    ...createNotificationRuntime(areas),
    ...createProRuntime(areas),
  };
}
