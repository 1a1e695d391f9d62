import { useEffect, useState } from 'react';

/** Returns whether `value` has been the same for `durationMs`. */
export function useIsStable(value: string, durationMs: number): boolean {
  const [stableValue, setStableValue] = useState<string>();
  if (stableValue !== undefined && stableValue !== value) {
    setStableValue(undefined);
  }
  useEffect(() => {
    const timer = setTimeout(() => setStableValue(value), durationMs);
    return () => clearTimeout(timer);
  }, [value, durationMs]);
  return stableValue === value;
}
