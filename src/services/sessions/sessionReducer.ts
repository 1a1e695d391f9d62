import type { DetachReason, OpenSession } from '../../types/session.types';
import type { AppError } from '../../utils/appError';
import type { TransportDescription } from './backend/sessionBackend.types';

export interface SessionMachineState {
  session: OpenSession;
  /** Identifies the current attempt and its transport. Events with another id are ignored. */
  transportId: number;
  /** Until then a network error fails the session at once, so that its reason is shown. */
  hasBeenLive: boolean;
}

export type TransportEvent =
  | { type: 'opened'; description: TransportDescription; atMs: number }
  | { type: 'roundTripMeasured'; roundTripMs: number; atMs: number }
  | { type: 'linkChanged'; isUp: boolean; lastContactAtMs: number }
  | { type: 'lost'; error: AppError; lastContactAtMs: number }
  | { type: 'attemptFailed'; error: AppError; isRetryable: boolean }
  | { type: 'detached'; reason: DetachReason };

export type SessionEvent =
  | (TransportEvent & { transportId: number })
  | { type: 'attemptRequested' }
  /** A mosh or ET transport outlives the timeout, so that its shell can still be recovered. */
  | { type: 'timedOut'; error: AppError; hasTransport: boolean }
  | { type: 'linkProbed' }
  | { type: 'scrolled'; isScrolledBack: boolean };

function updateSession(state: SessionMachineState, changes: Partial<OpenSession>) {
  return { ...state, session: { ...state.session, ...changes } };
}

/** Applies `changes`, and clears every field that described the previous `session.state`. */
function enterState(
  state: SessionMachineState,
  changes: Partial<OpenSession> & Pick<OpenSession, 'state'>,
): SessionMachineState {
  return updateSession(state, {
    error: undefined,
    errorMessage: changes.error?.message,
    detachReason: undefined,
    roundTripMs: undefined,
    ...changes,
  });
}

function replaceTransport(state: SessionMachineState): SessionMachineState {
  return { ...state, transportId: state.transportId + 1 };
}

function formatIsoTime(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

function reduceTransportEvent(
  state: SessionMachineState,
  event: TransportEvent,
): SessionMachineState {
  switch (event.type) {
    case 'opened':
      return enterState(
        { ...state, hasBeenLive: true },
        {
          state: 'live',
          lastSeenAt: formatIsoTime(event.atMs),
          fallbackReason: undefined,
          ...event.description,
        },
      );
    case 'roundTripMeasured':
      return updateSession(state, {
        roundTripMs: event.roundTripMs,
        lastSeenAt: formatIsoTime(event.atMs),
      });
    case 'linkChanged':
      return enterState(state, {
        state: event.isUp ? 'live' : 'reconnecting',
        lastSeenAt: formatIsoTime(event.lastContactAtMs),
      });
    case 'lost':
      return enterState(replaceTransport(state), {
        state: 'reconnecting',
        error: event.error,
        lastSeenAt: formatIsoTime(event.lastContactAtMs),
      });
    case 'attemptFailed':
      return enterState(replaceTransport(state), {
        state: event.isRetryable && state.hasBeenLive ? 'reconnecting' : 'failed',
        error: event.error,
      });
    case 'detached':
      return enterState(replaceTransport({ ...state, hasBeenLive: false }), {
        state: 'detached',
        detachReason: event.reason,
      });
  }
}

/** Returns `state` itself for an event that changes nothing. */
export function reduceSession(
  state: SessionMachineState,
  event: SessionEvent,
): SessionMachineState {
  const { session } = state;
  switch (event.type) {
    case 'attemptRequested':
      if (session.state === 'reconnecting') {
        return replaceTransport(state);
      }
      return enterState(replaceTransport(state), {
        state: session.state === 'failed' && state.hasBeenLive ? 'reconnecting' : 'connecting',
      });
    case 'timedOut':
      return enterState(event.hasTransport ? state : replaceTransport(state), {
        state: 'failed',
        error: event.error,
      });
    case 'linkProbed':
      return session.state === 'failed' ? enterState(state, { state: 'reconnecting' }) : state;
    case 'scrolled':
      return updateSession(state, { isScrolledBack: event.isScrolledBack });
    default:
      return event.transportId === state.transportId ? reduceTransportEvent(state, event) : state;
  }
}
