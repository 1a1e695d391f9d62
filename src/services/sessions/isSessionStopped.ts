import type { Session } from '../../types/session.types';

/** Whether `session` has no connection, and makes none until the user acts. */
export function isSessionStopped(session: Pick<Session, 'state'>): boolean {
  return session.state === 'detached' || session.state === 'failed';
}
