import { isEqual, omit } from 'es-toolkit';
import type {
  SessionService,
  SessionServiceState,
} from '../services/sessions/sessionService.types';
import type { OpenSession } from '../types/session.types';
import { createDerivedStore } from './createDerivedStore';

const KEEPALIVE_FIELDS = ['roundTripMs', 'lastSeenAt'] as const;

interface SessionState extends SessionServiceState {
  /** `sessions` ignores keepalives, each of which would otherwise render every tab and card. */
  roundTripMsBySessionId: ReadonlyMap<string, number | undefined>;
}

function hasVisibleChange(previous: OpenSession, current: OpenSession): boolean {
  if (previous === current) {
    return false;
  }
  return (
    current.state !== 'live' ||
    !isEqual(omit(previous, KEEPALIVE_FIELDS), omit(current, KEEPALIVE_FIELDS))
  );
}

export function createSessionStore(sessionService: SessionService) {
  let sessions: readonly OpenSession[] = [];

  return createDerivedStore<SessionState>([sessionService], () => {
    const state = sessionService.getState();
    const nextSessions = state.sessions.map((session, index) => {
      const previous = sessions[index];
      return previous && !hasVisibleChange(previous, session) ? previous : session;
    });
    if (!isEqual(sessions, nextSessions)) {
      sessions = nextSessions;
    }
    const roundTripMsBySessionId = new Map(
      state.sessions.map(({ id, roundTripMs }) => [id, roundTripMs]),
    );
    return { ...state, sessions, roundTripMsBySessionId };
  });
}
