import { PROBE_TIMEOUT_MS } from '../../protocols/ssh/openSshTerminal';
import type { DialOptions, DialResult } from './dial.types';

export const IDLE_TIMEOUT_MS = 60_000;

interface PooledConnectionHandlers {
  onRoundTrip: () => void;
  /** Called when the connection has had no channel for IDLE_TIMEOUT_MS, after `onClose`. */
  onIdle: () => void;
  onClose: () => void;
}

export type PooledConnection = Awaited<ReturnType<typeof openPooledConnection>>;

/** Dials a connection, tracks its use and health, and closes it when it is idle. */
export async function openPooledConnection(
  dialHost: (options: Pick<DialOptions, 'onClose' | 'onChannelCountChange'>) => Promise<DialResult>,
  handlers: PooledConnectionHandlers,
) {
  let isOpen = true;
  let channelCount = 0;
  let roundTripMs: number | undefined;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  let pendingProbe: Promise<boolean> | undefined;

  function handleClose(): void {
    isOpen = false;
    clearTimeout(idleTimer);
    handlers.onClose();
  }

  function closeConnection(): void {
    handleClose();
    result.connection.close();
  }

  function handleChannelCount(newChannelCount: number): void {
    channelCount = newChannelCount;
    clearTimeout(idleTimer);
    if (newChannelCount === 0 && isOpen) {
      idleTimer = setTimeout(() => {
        closeConnection();
        handlers.onIdle();
      }, IDLE_TIMEOUT_MS);
    }
  }

  /** Resolves with whether the server answered. If it did not, the connection has closed. */
  function probeConnection(): Promise<boolean> {
    const finishProbe = () => {
      if (pendingProbe === probe) {
        pendingProbe = undefined;
      }
      return isOpen;
    };
    const probe: Promise<boolean> = result.connection
      .probeConnection(PROBE_TIMEOUT_MS)
      .then(finishProbe, finishProbe);
    pendingProbe = probe;
    return probe;
  }

  const result = await dialHost({ onClose: handleClose, onChannelCountChange: handleChannelCount });
  handleChannelCount(0);
  result.connection.onRoundTrip((measuredMs) => {
    roundTripMs = measuredMs;
    handlers.onRoundTrip();
  });

  return {
    ...result,
    close: closeConnection,
    probeConnection,
    isOpen: () => isOpen,
    hasChannels: () => channelCount > 0,
    getRoundTripMs: () => roundTripMs,
    getPendingProbe: () => pendingProbe,
  };
}
