import type { SessionListing, SessionTarget } from '../../types/session.types';
import { findRemoteSession, isSameTarget, toSessionTarget } from './sessionTarget';

const MAX_LISTED_TARGET_COUNT = 6;

/** Returns a host's first listed sessions and every open one. Opening one does not move it. */
export function listSidebarTargets(
  listing: SessionListing | undefined,
  openTargets: readonly SessionTarget[],
): { targets: SessionTarget[]; omittedCount: number } {
  const listedTargets = listing?.sessions.map((session) => toSessionTarget(listing.id, session));
  const keptTargets = (listedTargets ?? []).filter(
    (target, index) =>
      index < MAX_LISTED_TARGET_COUNT ||
      openTargets.some((openTarget) => isSameTarget(openTarget, target)),
  );
  const unlistedTargets = openTargets.filter((target) => !findRemoteSession(listing, target));
  return {
    targets: [...keptTargets, ...unlistedTargets],
    omittedCount: (listedTargets?.length ?? 0) - keptTargets.length,
  };
}
