import type { TerminalTransportHandlers } from '../terminalTransport.types';

/** Time is counted in ticks, so that time spent suspended does not count as inactivity. */
const TICK_INTERVAL_MS = 1_000;
const KEEPALIVE_INTERVAL_TICKS = 2;
const INACTIVITY_TIMEOUT_TICKS = 5;
/** During a recovery, etserver up to 7.0 stalls for 5 s if the old connection is unreachable. */
const RECOVERY_TIMEOUT_TICKS = 9;

interface LinkMonitorHandlers extends Pick<TerminalTransportHandlers, 'onLinkChange'> {
  onKeepaliveDue: () => void;
  /** Called on every tick for as long as the timeout is exceeded. */
  onTimeout: () => void;
}

interface LinkMonitor {
  recordContact: () => void;
  /** Restarts the timeout, which is longer while `isRecovering`. */
  restartTimeout: (state: { isRecovering: boolean }) => void;
  hasRecentContact: () => boolean;
  isLinkUp: () => boolean;
  setLinkUp: (isUp: boolean) => void;
  dispose: () => void;
}

export function startLinkMonitor(handlers: LinkMonitorHandlers): LinkMonitor {
  let isLinkUp = true;
  let lastContactAtMs = Date.now();
  let tickCount = 0;
  let inactiveTickCount = 0;
  let timeoutTicks = INACTIVITY_TIMEOUT_TICKS;

  const timer = setInterval(() => {
    tickCount += 1;
    inactiveTickCount += 1;
    if (tickCount % KEEPALIVE_INTERVAL_TICKS === 0) {
      handlers.onKeepaliveDue();
    }
    if (inactiveTickCount >= timeoutTicks) {
      handlers.onTimeout();
    }
  }, TICK_INTERVAL_MS);

  return {
    recordContact() {
      lastContactAtMs = Date.now();
      inactiveTickCount = 0;
    },
    restartTimeout({ isRecovering }) {
      timeoutTicks = isRecovering ? RECOVERY_TIMEOUT_TICKS : INACTIVITY_TIMEOUT_TICKS;
      inactiveTickCount = 0;
    },
    hasRecentContact: () => Date.now() - lastContactAtMs < timeoutTicks * TICK_INTERVAL_MS,
    isLinkUp: () => isLinkUp,
    setLinkUp(isUp) {
      if (isUp !== isLinkUp) {
        isLinkUp = isUp;
        handlers.onLinkChange({ isUp, lastContactAtMs });
      }
    },
    dispose: () => clearInterval(timer),
  };
}
