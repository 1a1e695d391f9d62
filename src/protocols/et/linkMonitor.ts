import type { TerminalTransportHandlers } from '../terminalTransport.types';

/** Time is counted in ticks, so that time spent suspended does not count as silence. */
const TICK_INTERVAL_MS = 1_000;
const KEEP_ALIVE_INTERVAL_TICKS = 2;
const SILENCE_TIMEOUT_TICKS = 5;
/** During a recovery, etserver up to 7.0 stalls for 5 s if the old connection is unreachable. */
const RECOVERY_TIMEOUT_TICKS = 9;

interface LinkMonitorHandlers extends Pick<TerminalTransportHandlers, 'onLinkChange'> {
  onKeepAliveDue: () => void;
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
  let silentTickCount = 0;
  let timeoutTicks = SILENCE_TIMEOUT_TICKS;

  const timer = setInterval(() => {
    tickCount += 1;
    silentTickCount += 1;
    if (tickCount % KEEP_ALIVE_INTERVAL_TICKS === 0) {
      handlers.onKeepAliveDue();
    }
    if (silentTickCount >= timeoutTicks) {
      handlers.onTimeout();
    }
  }, TICK_INTERVAL_MS);

  return {
    recordContact() {
      lastContactAtMs = Date.now();
      silentTickCount = 0;
    },
    restartTimeout({ isRecovering }) {
      timeoutTicks = isRecovering ? RECOVERY_TIMEOUT_TICKS : SILENCE_TIMEOUT_TICKS;
      silentTickCount = 0;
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
