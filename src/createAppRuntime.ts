import type { PlatformAdapters } from './platform/platformAdapters.types';
import { createCoreRuntime } from './runtime/createCoreRuntime';

export type AppRuntime = ReturnType<typeof createAppRuntime>;

/** Builds every service and store. No I/O happens until `lifecycle.loadRuntime` is called. */
export function createAppRuntime(adapters: PlatformAdapters) {
  const core = createCoreRuntime(adapters);

  return {
    ...core,
  };
}
