import type { ProbeReason, TerminalSize } from '../../protocols/terminalTransport.types';
import type { OpenSession } from '../../types/session.types';
import type { SessionBackend } from './backend/sessionBackend.types';
import { createHistoryScroller } from './historyScroller';
import { createReconnectTimer } from './reconnectTimer';
import { createRetryBackoff } from './retryBackoff';
import { runAttempt } from './runAttempt';
import { isRetryableSessionError } from './sessionErrors';
import type { SessionEvent, SessionMachineState } from './sessionReducer';
import { reduceSession } from './sessionReducer';
import { createTransportSlot } from './transportSlot';

interface SessionControllerOptions {
  session: OpenSession;
  isRestored: boolean;
  size: TerminalSize;
  backend: SessionBackend;
  onChange: () => void;
  onTransportStart: () => void;
  onOutput: (bytes: Uint8Array) => void;
  reportError: (error: unknown) => void;
}

export type SessionController = ReturnType<typeof createSessionController>;

/** Runs the side effects of one session's state machine. It is idle until `checkConnection`. */
export function createSessionController(options: SessionControllerOptions) {
  const { session, isRestored, backend, onTransportStart, onOutput } = options;
  let state: SessionMachineState = { session, transportId: 0, hasBeenLive: isRestored };
  let attemptController: AbortController | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  const slot = createTransportSlot(options.size);
  const backoff = createRetryBackoff();
  const reconnectTimer = createReconnectTimer({
    isPaused: backend.isWaitingForUser,
    onTimeout: (error) =>
      dispatchEvent({ type: 'timedOut', error, hasTransport: slot.getTransport() !== undefined }),
  });
  const scroller = createHistoryScroller({
    history: backend.history,
    onChange: (isScrolledBack) => dispatchEvent({ type: 'scrolled', isScrolledBack }),
    reportError: options.reportError,
  });

  function stopAttempt(): void {
    clearTimeout(retryTimer);
    attemptController?.abort();
    attemptController = undefined;
    slot.takeTransport()?.dispose();
  }

  function startAttempt(): void {
    const { transportId } = state;
    attemptController = new AbortController();
    runAttempt({
      backend,
      slot,
      signal: attemptController.signal,
      onEvent: (event) => dispatchEvent({ ...event, transportId }),
      onTransportStart,
      onOutput,
    });
  }

  function scheduleRetry(): void {
    const delayMs = backoff.takeNextDelayMs();
    if (delayMs === 0) {
      dispatchEvent({ type: 'attemptRequested' });
      return;
    }
    retryTimer = setTimeout(() => dispatchEvent({ type: 'attemptRequested' }), delayMs);
  }

  function dispatchEvent(event: SessionEvent): void {
    const previousState = state;
    state = reduceSession(state, event);
    if (state === previousState) {
      return;
    }
    const isReconnecting = state.session.state === 'reconnecting';
    reconnectTimer.setRunning(isReconnecting);
    if (state.transportId !== previousState.transportId) {
      stopAttempt();
    }
    if (event.type === 'attemptRequested') {
      startAttempt();
    } else if (event.type === 'opened') {
      backoff.recordOpen();
    } else if (isReconnecting && (event.type === 'lost' || event.type === 'attemptFailed')) {
      scheduleRetry();
    }
    options.onChange();
  }

  /** Probes the transport if there is one, and otherwise dials now if that can help. */
  function checkConnection(reason: ProbeReason): void {
    const canRecover =
      state.session.state === 'reconnecting' || isRetryableSessionError(state.session.error);
    if (attemptController) {
      // It may still fail because of the previous network, which is no reason to wait.
      backoff.resetDelay({ shouldSkipNext: true });
      dispatchEvent({ type: 'linkProbed' });
      slot.getTransport()?.probeLink(reason);
    } else if (canRecover || reason === 'userRequest') {
      backoff.resetDelay({ shouldSkipNext: false });
      dispatchEvent({ type: 'attemptRequested' });
    }
  }

  function writeInput(bytes: Uint8Array): void {
    const transport = slot.getTransport();
    if (transport && state.session.state !== 'failed') {
      scroller.scrollToBottom(() => {
        if (transport === slot.getTransport()) {
          transport.write(bytes);
        }
      });
    }
  }

  /** Releases every local resource, and leaves a resumable server running. */
  function disposeController(): void {
    scroller.dispose();
    dispatchEvent({ type: 'detached', reason: 'disconnected', transportId: state.transportId });
  }

  /** Waits for the host only if it is known to be reachable. */
  async function closeSession(): Promise<void> {
    const transport = slot.takeTransport();
    const isLinkUp = transport !== undefined && state.session.state === 'live';
    const closedProtocol = isLinkUp ? state.session.activeProtocol : undefined;
    disposeController();
    const closePromise = Promise.resolve(transport?.close())
      .then(() => backend.releaseServers(closedProtocol))
      .catch(options.reportError);
    if (isLinkUp) {
      await closePromise;
    }
  }

  return {
    getSession: () => state.session,
    checkConnection,
    writeInput,
    getSize: slot.getSize,
    setSize: slot.setSize,
    setOutputPaused: slot.setOutputPaused,
    forceRedraw: slot.forceRedraw,
    scrollToBottom: scroller.scrollToBottom,
    getPrefixSequence: backend.getPrefixSequence,
    scrollLines(lineCount: number): void {
      if (state.session.state === 'live') {
        scroller.scrollLines(lineCount);
      }
    },
    closeSession,
    dispose: disposeController,
  };
}
