import type {
  TerminalTransportHandlers,
  TransportEnd,
} from '../../protocols/terminalTransport.types';
import { toAppError } from '../../utils/appError';
import type { SessionBackend } from './backend/sessionBackend.types';
import { isRetryableSessionError } from './sessionErrors';
import type { TransportEvent } from './sessionReducer';
import type { TransportSlot } from './transportSlot';

interface AttemptOptions {
  backend: SessionBackend;
  slot: TransportSlot;
  /** Aborted when the attempt or its transport has been replaced. */
  signal: AbortSignal;
  onEvent: (event: TransportEvent) => void;
  onTransportStart: () => void;
  onOutput: (bytes: Uint8Array) => void;
}

function toFailureEvent(cause: unknown): TransportEvent {
  const error = toAppError(cause);
  return error.code === 'sessionEnded'
    ? { type: 'detached', reason: 'ended' }
    : { type: 'attemptFailed', error, isRetryable: isRetryableSessionError(error) };
}

/** Opens one transport into `slot`, and reports its lifecycle as reducer events. */
export function runAttempt(options: AttemptOptions): void {
  const { backend, slot, signal, onEvent } = options;
  let lastContactAtMs = 0;
  // A transport can produce output, and even end, before `openTransport` has resolved.
  let earlyCallbacks: (() => void)[] | undefined = [];

  function deferUntilOpen<Value>(handleValue: (value: Value) => void) {
    return (value: Value): void => {
      if (earlyCallbacks) {
        earlyCallbacks.push(() => handleValue(value));
      } else if (!signal.aborted) {
        handleValue(value);
      }
    };
  }

  function handleFailure(error: unknown): void {
    onEvent(toFailureEvent(error));
  }

  function handleEnd(end: TransportEnd): void {
    if (end.kind === 'lost') {
      onEvent({ type: 'lost', error: end.error, lastContactAtMs });
      return;
    }
    slot.takeTransport()?.dispose();
    backend
      .resolveExit(end.exitStatus)
      .then((reason) => onEvent({ type: 'detached', reason }))
      .catch(handleFailure);
  }

  const handlers: TerminalTransportHandlers = {
    onOutput: deferUntilOpen((bytes) => {
      lastContactAtMs = Date.now();
      options.onOutput(bytes);
    }),
    onRoundTrip: deferUntilOpen((roundTripMs) => {
      lastContactAtMs = Date.now();
      onEvent({ type: 'roundTripMeasured', roundTripMs, atMs: lastContactAtMs });
    }),
    onLinkChange: deferUntilOpen((link) => onEvent({ type: 'linkChanged', ...link })),
    onEnd: deferUntilOpen(handleEnd),
  };

  async function openTransport(): Promise<void> {
    const { transport, ...description } = await backend.openTransport({
      getSize: slot.takeSize,
      handlers,
      signal,
    });
    if (signal.aborted) {
      transport.dispose();
      return;
    }
    const callbacks = earlyCallbacks ?? [];
    lastContactAtMs = Date.now();
    slot.setTransport(transport);
    options.onTransportStart();
    onEvent({ type: 'opened', description, atMs: lastContactAtMs });
    earlyCallbacks = undefined;
    callbacks.forEach((runCallback) => runCallback());
  }

  openTransport().catch(handleFailure);
}
