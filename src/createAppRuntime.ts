import type { PlatformAdapters } from './platform/platformAdapters.types';
import { createBackgroundRuntime } from './runtime/createBackgroundRuntime';
import { createConnectionRuntime } from './runtime/createConnectionRuntime';
import { createCoreRuntime } from './runtime/createCoreRuntime';
import { createHostRuntime } from './runtime/createHostRuntime';
import { createSessionRuntime } from './runtime/createSessionRuntime';
import { createTerminalRuntime } from './runtime/createTerminalRuntime';

export type AppRuntime = ReturnType<typeof createAppRuntime>;

/** Builds every service and store. No I/O happens until `lifecycle.loadRuntime` is called. */
export function createAppRuntime(adapters: PlatformAdapters) {
  const core = createCoreRuntime(adapters);
  const connections = createConnectionRuntime(core);
  const hosts = createHostRuntime(core, connections.connectionService);
  const sessions = createSessionRuntime(core, connections.connectionService);

  return {
    ...core,
    ...connections,
    ...hosts,
    ...sessions,
    ...createBackgroundRuntime(core, sessions.sessionService),
    ...createTerminalRuntime(core, sessions.sessionService),
  };
}
