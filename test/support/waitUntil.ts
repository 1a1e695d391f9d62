import { setTimeout as delay } from 'node:timers/promises';

const DEFAULT_TIMEOUT_MS = 45_000;
const POLL_INTERVAL_MS = 20;

/** Polls `getValue` on the real clock, and resolves with its first truthy result. */
export async function waitUntil<Value>(
  getValue: () => Value | Promise<Value>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<NonNullable<Value>> {
  const deadlineMs = performance.now() + timeoutMs;
  while (performance.now() < deadlineMs) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`condition not met within timeoutMs ${timeoutMs}: ${getValue.toString()}`);
}
