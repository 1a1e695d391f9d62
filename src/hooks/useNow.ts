import { useEffect, useState } from 'react';

const DEFAULT_INTERVAL_MS = 30_000;

/** Returns the current time, and renders again every `intervalMs`. */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
