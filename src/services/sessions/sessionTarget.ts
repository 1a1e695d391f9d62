import type { RemoteSession, SessionListing, SessionTarget } from '../../types/session.types';

export function isSameTarget(first: SessionTarget, second: SessionTarget): boolean {
  return (
    first.hostId === second.hostId &&
    first.multiplexerKind === second.multiplexerKind &&
    first.multiplexerName === second.multiplexerName
  );
}

export function toSessionTarget(hostId: string, session: RemoteSession): SessionTarget {
  return { hostId, multiplexerKind: session.multiplexerKind, multiplexerName: session.name };
}

export function findRemoteSession(
  listing: Pick<SessionListing, 'id' | 'sessions'> | undefined,
  target: SessionTarget,
): RemoteSession | undefined {
  return listing?.sessions.find((session) =>
    isSameTarget(toSessionTarget(listing.id, session), target),
  );
}

/** Drops the other fields of a session, as route parameters require. */
export function pickSessionTarget({
  hostId,
  multiplexerKind,
  multiplexerName,
}: SessionTarget): SessionTarget {
  return { hostId, multiplexerKind, multiplexerName };
}
