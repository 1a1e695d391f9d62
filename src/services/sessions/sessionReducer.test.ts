import { AppError } from '../../utils/appError';
import type { SessionEvent, SessionMachineState, TransportEvent } from './sessionReducer';
import { reduceSession } from './sessionReducer';

const error = new AppError('connectionLost', 'ECONNRESET');
const description = { activeProtocol: 'ssh', isViaTunnel: false } as const;

const CONNECTING: SessionMachineState = {
  transportId: 1,
  hasBeenLive: false,
  session: {
    id: 'session',
    hostId: 'host',
    multiplexerName: 'work',
    title: 'work',
    state: 'connecting',
    lastSeenAt: new Date(0).toISOString(),
    isViaTunnel: false,
  },
};

function reduceEvents(state: SessionMachineState, ...events: (TransportEvent | SessionEvent)[]) {
  return events.reduce(
    (currentState, event) =>
      reduceSession(currentState, { transportId: currentState.transportId, ...event }),
    state,
  );
}

const LIVE = reduceEvents(CONNECTING, { type: 'opened', description, atMs: 1_000 });
const RECONNECTING = reduceEvents(LIVE, { type: 'lost', error, lastContactAtMs: 2_000 });

it('goes live when the transport opens', () => {
  expect(LIVE.session).toMatchObject({ state: 'live', activeProtocol: 'ssh' });
});

it('keeps the time of the last contact when the transport is lost', () => {
  const lastSeenAt = new Date(2_000).toISOString();
  expect(RECONNECTING.session).toMatchObject({ state: 'reconnecting', error, lastSeenAt });
});

it('keeps the error visible during the next attempt', () => {
  expect(reduceEvents(RECONNECTING, { type: 'attemptRequested' }).session.error).toBe(error);
});

it('clears the error when a later transport opens', () => {
  const { session } = reduceEvents(RECONNECTING, { type: 'opened', description, atMs: 3_000 });
  expect(session).toMatchObject({ state: 'live', error: undefined, errorMessage: undefined });
});

it('clears the fallback reason when a later transport needs no fallback', () => {
  const { session } = reduceEvents(
    CONNECTING,
    { type: 'opened', description: { ...description, fallbackReason: error }, atMs: 0 },
    { type: 'lost', error, lastContactAtMs: 0 },
    { type: 'opened', description, atMs: 0 },
  );
  expect(session.fallbackReason).toBeUndefined();
});

it('goes live again when a timed-out transport recovers by itself', () => {
  const failedState = reduceEvents(
    LIVE,
    { type: 'linkChanged', isUp: false, lastContactAtMs: 0 },
    { type: 'timedOut', error, hasTransport: true },
  );
  const { transportId } = LIVE;

  const { session } = reduceSession(failedState, {
    type: 'linkChanged',
    isUp: true,
    lastContactAtMs: 0,
    transportId,
  });

  expect([failedState.session.state, session.state]).toEqual(['failed', 'live']);
});

it.each<TransportEvent>([
  { type: 'opened', description, atMs: 0 },
  { type: 'roundTripMeasured', roundTripMs: 20, atMs: 0 },
  { type: 'linkChanged', isUp: true, lastContactAtMs: 0 },
  { type: 'lost', error, lastContactAtMs: 0 },
  { type: 'attemptFailed', error, isRetryable: false },
  { type: 'detached', reason: 'ended' },
])('ignores $type from a replaced transport', (event) => {
  expect(reduceSession(RECONNECTING, { ...event, transportId: LIVE.transportId })).toBe(
    RECONNECTING,
  );
});
