import { invariant } from 'es-toolkit';
import { createContext, use } from 'react';
import type { AppRuntime } from '../createAppRuntime';

export const AppRuntimeContext = createContext<AppRuntime | undefined>(undefined);

export function useAppRuntime(): AppRuntime {
  const runtime = use(AppRuntimeContext);
  invariant(runtime, 'useAppRuntime was called outside AppRuntimeContext');
  return runtime;
}
