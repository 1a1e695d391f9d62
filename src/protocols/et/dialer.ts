import type { ByteStream } from '../byteStream';

/** A new SYN this often finds a restored link sooner than TCP's own retransmission would. */
export const DIAL_INTERVAL_MS = 250;
/** After a minute the rate drops, to save battery in a long outage. */
const FAST_ATTEMPT_COUNT = 60_000 / DIAL_INTERVAL_MS;
const SLOW_DIAL_INTERVAL_MS = 1_000;

interface DialerOptions {
  connect: (signal: AbortSignal) => Promise<ByteStream>;
  onConnect: (stream: ByteStream) => void;
  onAttemptFailure: () => void;
}

/** Starts overlapping connection attempts until one succeeds, then cancels the others. */
interface Dialer {
  /** Schedules the next attempt `delayMs` from now. Attempts in progress continue. */
  startDialing: (delayMs: number) => void;
  stopDialing: () => void;
  isDialing: () => boolean;
}

export function createDialer({ connect, onConnect, onAttemptFailure }: DialerOptions): Dialer {
  const attempts = new Set<AbortController>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function stopDialing(): void {
    clearTimeout(timer);
    timer = undefined;
    attempts.forEach((attempt) => attempt.abort());
    attempts.clear();
  }

  function startAttempt(attemptIndex: number): void {
    const intervalMs = attemptIndex < FAST_ATTEMPT_COUNT ? DIAL_INTERVAL_MS : SLOW_DIAL_INTERVAL_MS;
    timer = setTimeout(() => startAttempt(attemptIndex + 1), intervalMs);
    const attempt = new AbortController();
    attempts.add(attempt);
    connect(attempt.signal).then(
      (stream) => {
        if (attempts.delete(attempt)) {
          stopDialing();
          onConnect(stream);
        } else {
          stream.close();
        }
      },
      () => {
        if (attempts.delete(attempt)) {
          onAttemptFailure();
        }
      },
    );
  }

  return {
    stopDialing,
    isDialing: () => timer !== undefined,
    startDialing(delayMs) {
      clearTimeout(timer);
      timer = setTimeout(() => startAttempt(0), delayMs);
    },
  };
}
