import type { AppState, AppStateMonitor } from '../platform/device.types';
import type { Unsubscribe } from '../types/subscription.types';
import { combineUnsubscribes } from '../utils/combineUnsubscribes';

/** Starts a task whenever the app becomes visible, and stops it in the background. */
export function runInForeground(
  appState: AppStateMonitor,
  startTask: () => Unsubscribe,
): Unsubscribe {
  let stopTask: Unsubscribe | undefined;

  function applyState(state: AppState): void {
    if (state === 'background') {
      stopTask?.();
      stopTask = undefined;
    } else {
      stopTask ??= startTask();
    }
  }

  applyState(appState.getState());
  return combineUnsubscribes([appState.onChange(applyState), () => applyState('background')]);
}
