import { createNanoEvents } from 'nanoevents';
import { AppError } from '../../utils/appError';
import { MessageType } from './messageType';
import { createProtocolError } from './sshErrors';
import type { SendMessage } from './wire';

/** Their sum bounds the time to detect a half-open connection. */
const KEEPALIVE_INTERVAL_MS = 5_000;
const KEEPALIVE_TIMEOUT_MS = 9_000;
/** A timer that is later than this was suspended with the app, and a reply may be unread. */
const MAX_TIMER_DELAY_MS = 1_000;

interface PendingKeepalive {
  sentAtMs: number;
  timeoutMs: number;
  wasSuspended: boolean;
  timer?: ReturnType<typeof setTimeout>;
  resolve: () => void;
  reject: (error: AppError) => void;
}

/** Measures the round-trip time, and calls `onFailure` when a keepalive times out. */
export function createKeepalive(sendMessage: SendMessage, onFailure: (error: unknown) => void) {
  const events = createNanoEvents<{ roundTrip: (roundTripMs: number) => void }>();
  const pendingKeepalives: PendingKeepalive[] = [];
  let intervalTimer: ReturnType<typeof setInterval> | undefined;
  let lastActivityAtMs = 0;
  let lastRoundTripMs: number | undefined;
  let closeError: AppError | undefined;

  function scheduleTimeout(keepalive: PendingKeepalive, delayMs: number): void {
    const dueAtMs = Date.now() + delayMs;
    keepalive.timer = setTimeout(() => {
      const { timeoutMs } = keepalive;
      const nowMs = Date.now();
      const remainingMs = lastActivityAtMs + timeoutMs - nowMs;
      if (nowMs - dueAtMs > MAX_TIMER_DELAY_MS) {
        keepalive.wasSuspended = true;
        scheduleTimeout(keepalive, timeoutMs);
      } else if (remainingMs > 0 && remainingMs <= timeoutMs) {
        // The reply is queued behind other data that is still arriving.
        scheduleTimeout(keepalive, remainingMs);
      } else {
        onFailure(new AppError('connectionLost', `no data within timeoutMs ${timeoutMs}`));
      }
    }, delayMs);
  }

  function probeConnection(timeoutMs: number): Promise<void> {
    return new Promise((resolve, reject) => {
      if (closeError) {
        throw closeError;
      }
      const sentAtMs = Date.now();
      const keepalive = { sentAtMs, timeoutMs, wasSuspended: false, resolve, reject };
      pendingKeepalives.push(keepalive);
      scheduleTimeout(keepalive, timeoutMs);
      sendMessage(MessageType.globalRequest, 'keepalive@openssh.com', true);
    });
  }

  function sendKeepalive(): void {
    probeConnection(KEEPALIVE_TIMEOUT_MS).catch(onFailure);
  }

  return {
    probeConnection,
    sendKeepalive,
    startInterval: () => {
      if (!closeError) {
        intervalTimer = setInterval(sendKeepalive, KEEPALIVE_INTERVAL_MS);
      }
    },
    recordActivity: () => {
      lastActivityAtMs = Date.now();
    },
    handleReply: () => {
      const keepalive = pendingKeepalives.shift();
      if (!keepalive) {
        throw createProtocolError('received a reply to no global request');
      }
      clearTimeout(keepalive.timer);
      keepalive.resolve();
      if (!keepalive.wasSuspended) {
        lastRoundTripMs = Date.now() - keepalive.sentAtMs;
        events.emit('roundTrip', lastRoundTripMs);
      }
    },
    onRoundTrip: (listener: (roundTripMs: number) => void) => {
      if (lastRoundTripMs !== undefined) {
        listener(lastRoundTripMs);
      }
      return events.on('roundTrip', listener);
    },
    dispose: (error: AppError) => {
      closeError = error;
      clearInterval(intervalTimer);
      for (const keepalive of pendingKeepalives.splice(0)) {
        clearTimeout(keepalive.timer);
        keepalive.reject(error);
      }
    },
  };
}
