import type { RemoteSession, SessionListing } from '../../src/types/session.types';

/** A string stands for a tmux session with that name. */
export function buildSessionListing(
  hostId: string,
  sessions: readonly (string | (Partial<RemoteSession> & { name: string }))[],
  listedAt = new Date(),
): SessionListing {
  return {
    id: hostId,
    listedAt: listedAt.toISOString(),
    multiplexers: [{ kind: 'tmux', version: '3.3a' }],
    sessions: sessions.map((session) => ({
      multiplexerKind: 'tmux',
      titles: [],
      ...(typeof session === 'string' ? { name: session } : session),
    })),
  };
}
