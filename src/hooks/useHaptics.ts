import { useCallback } from 'react';
import type { HapticKind } from '../platform/device.types';
import { useAppRuntime } from './useAppRuntime';

export function useHaptics(): (kind: HapticKind) => void {
  const { adapters, errorReporter } = useAppRuntime();
  return useCallback(
    (kind) => {
      adapters.haptics.playHaptic(kind).catch(errorReporter.reportError);
    },
    [adapters, errorReporter],
  );
}
