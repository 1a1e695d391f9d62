import { delay } from 'es-toolkit';
import type { TerminalTransportHandlers } from '../../../protocols/terminalTransport.types';
import type { AppError } from '../../../utils/appError';
import { getBackoffDelayMs } from '../../../utils/backoff';
import { isRetryableSessionError } from '../sessionErrors';
import type { SessionTransport, TransportRequest } from './sessionBackend.types';

/** mosh and ET each retry at least once a second. */
const MIN_RECOVERY_DELAY_MS = 1_500;
/** The command's duration, up to this limit, is added to allow for a slow link. */
const MAX_EXTRA_DELAY_MS = 5_000;

export interface DiagnosisOptions {
  signal: AbortSignal;
  canPrompt: boolean;
}

/** Asks the host over SSH. Resolves with an error if the unresponsive transport must be replaced. */
type DiagnoseOutage = (options: DiagnosisOptions) => Promise<AppError | undefined>;

/** Waits for a link to recover after a command that began at `commandStartedAtMs` succeeded. */
export function waitForRecovery(commandStartedAtMs: number, signal: AbortSignal): Promise<void> {
  const commandDurationMs = Math.min(Date.now() - commandStartedAtMs, MAX_EXTRA_DELAY_MS);
  return delay(MIN_RECOVERY_DELAY_MS + commandDurationMs, { signal });
}

/**
 * mosh and ET cannot distinguish an outage from a rebooted host or a blocked port, and would wait
 * forever. Opens a transport that runs `diagnoseOutage` for as long as its link is down.
 */
export async function openWithWatchdog(
  { handlers, signal }: TransportRequest,
  diagnoseOutage: DiagnoseOutage,
  openTransport: (handlers: TerminalTransportHandlers) => Promise<SessionTransport>,
): Promise<SessionTransport> {
  let isOpen = false;
  let activeController: AbortController | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function stopDiagnosis(): void {
    signal.removeEventListener('abort', stopDiagnosis);
    clearTimeout(retryTimer);
    activeController?.abort();
    activeController = undefined;
  }

  function startDiagnosis(attemptIndex: number, canPrompt: boolean): void {
    stopDiagnosis();
    signal.addEventListener('abort', stopDiagnosis);
    const controller = new AbortController();
    activeController = controller;
    diagnoseOutage({ signal: controller.signal, canPrompt }).then(
      (error) => {
        if (error && activeController === controller) {
          handlers.onEnd({ kind: 'lost', error });
        }
      },
      (error: unknown) => {
        // Repeating a refused login could get this phone's address banned.
        if (isRetryableSessionError(error) && activeController === controller) {
          const retryDiagnosis = () => startDiagnosis(attemptIndex + 1, false);
          retryTimer = setTimeout(retryDiagnosis, getBackoffDelayMs(attemptIndex));
        }
      },
    );
  }

  const transport = await openTransport({
    ...handlers,
    onLinkChange(link) {
      if (!isOpen) {
        return;
      }
      if (link.isUp) {
        stopDiagnosis();
      } else {
        startDiagnosis(0, false);
      }
      handlers.onLinkChange(link);
    },
    onEnd(end) {
      stopDiagnosis();
      handlers.onEnd(end);
    },
  });
  isOpen = true;
  return {
    ...transport,
    probeLink(reason) {
      transport.probeLink(reason);
      if (activeController) {
        startDiagnosis(0, reason === 'userRequest');
      }
    },
  };
}
