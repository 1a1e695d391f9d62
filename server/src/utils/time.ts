export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function getDateFromNow(offsetMs: number): Date {
  return new Date(Date.now() + offsetMs);
}

/** Returns the UTC day of `date` as YYYY-MM-DD. */
export function formatUtcDay(date: Date): string {
  return date.toISOString().slice(0, 10);
}
