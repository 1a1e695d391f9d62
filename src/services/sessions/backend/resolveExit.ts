import { SIGNAL_EXIT_STATUS_BASE } from '../../../protocols/exitStatus';
import type { DetachReason, SessionListing, SessionTarget } from '../../../types/session.types';
import { AppError } from '../../../utils/appError';
import { createMultiplexerMissingError } from '../../multiplexers/multiplexerCommands';
import { isRetryableSessionError } from '../sessionErrors';
import { findRemoteSession } from '../sessionTarget';

interface ExitQueries {
  refreshListing: () => Promise<SessionListing>;
  readExitStatus: () => Promise<number | undefined>;
}

/** A client exits with status 0 after both a detach and an end, so only a listing shows which. */
export async function resolveExit(
  target: SessionTarget,
  reportedExitStatus: number | undefined,
  { refreshListing, readExitStatus }: ExitQueries,
): Promise<DetachReason> {
  const { multiplexerKind } = target;
  if (!multiplexerKind) {
    return 'ended';
  }
  let listing: SessionListing;
  let exitStatus = reportedExitStatus;
  try {
    [listing, exitStatus] = await Promise.all([refreshListing(), exitStatus ?? readExitStatus()]);
  } catch (error) {
    // A host that is shutting down ends its clients first. The next attach shows what is left.
    if (exitStatus !== 0 && isRetryableSessionError(error)) {
      throw error;
    }
    return 'detached';
  }
  if (!listing.multiplexers.some(({ kind }) => kind === multiplexerKind)) {
    throw createMultiplexerMissingError(multiplexerKind);
  }
  if (!findRemoteSession(listing, target)) {
    return 'ended';
  }
  if (exitStatus) {
    const code = exitStatus > SIGNAL_EXIT_STATUS_BASE ? 'connectionLost' : 'attachFailed';
    throw new AppError(code, `the ${multiplexerKind} client exited with exitStatus ${exitStatus}`, {
      parameters: { multiplexer: multiplexerKind },
    });
  }
  return 'detached';
}
