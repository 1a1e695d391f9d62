import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useReducer } from 'react';
import type { RemoteHost } from '../services/connections/connection.types';
import { runInForeground } from '../services/runInForeground';
import type { Unsubscribe } from '../types/subscription.types';
import type { Action } from './useAction';
import { useAction } from './useAction';
import { useIsAppLocked } from './useAppLock';
import { useAppRuntime } from './useAppRuntime';

/**
 * Runs a task on `hostId` only while the screen is visible. The task never prompts for a login;
 * the returned action, which restarts it, does.
 */
export function useHostTask(
  hostId: string,
  startTask: (remoteHost: RemoteHost) => Unsubscribe,
  isEnabled = true,
): Action<[]> {
  const { adapters, connectionService } = useAppRuntime();
  const [restartCount, restartTask] = useReducer((count: number) => count + 1, 0);
  const isLocked = useIsAppLocked();
  const shouldRun = useIsFocused() && isEnabled && !isLocked;
  const startOnHost = useEffectEvent(() =>
    startTask(connectionService.getRemoteHost(hostId, { canPrompt: false })),
  );

  useEffect(
    () => (shouldRun ? runInForeground(adapters.appState, () => startOnHost()) : undefined),
    [adapters, shouldRun, restartCount],
  );

  return useAction(() => connectionService.getConnection(hostId).then(() => restartTask()));
}
