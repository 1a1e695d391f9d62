import { maxBy } from 'es-toolkit';
import type { Host, MultiplexerKind } from '../../types/host.types';
import type { RemoteSession, SessionListing, SessionTarget } from '../../types/session.types';
import { sessionListingSchema } from '../../types/session.types';
import type { ConnectionService, RemoteHostOptions } from '../connections/connection.types';
import { listMultiplexers } from '../multiplexers/listMultiplexers';
import {
  createMultiplexerMissingError,
  createMultiplexerSession,
  endMultiplexerSession,
} from '../multiplexers/multiplexerCommands';
import type { Database } from '../storage/database';
import type { Repository } from '../storage/repository';
import type { SessionListingService } from './sessionService.types';
import { isSameTarget, toSessionTarget } from './sessionTarget';

const DEFAULT_SESSION_NAME = 'main';

interface SessionListingDependencies {
  database: Database;
  hostRepository: Repository<Host>;
  getRemoteHost: ConnectionService['getRemoteHost'];
  reportError: (error: unknown) => void;
}

function getActivityTimeMs({ lastActivityAt }: RemoteSession): number {
  return lastActivityAt ? Date.parse(lastActivityAt) : 0;
}

export function createSessionListingService({
  database,
  hostRepository,
  getRemoteHost,
  reportError,
}: SessionListingDependencies): SessionListingService & { removeOrphanedListings: () => void } {
  const repository = database.openRepository({
    collection: 'sessionListings',
    version: 1,
    schema: sessionListingSchema,
  });

  /** A failed write is reported without failing the remote operation, which has succeeded. */
  async function cacheListing(listing: SessionListing): Promise<void> {
    if (hostRepository.findById(listing.id)) {
      await repository.saveRecord(listing).catch(reportError);
    }
  }

  async function replaceCachedSession(target: SessionTarget, replacements: RemoteSession[]) {
    const listing = repository.findById(target.hostId);
    if (listing) {
      const otherSessions = listing.sessions.filter(
        (session) => !isSameTarget(toSessionTarget(listing.id, session), target),
      );
      await cacheListing({ ...listing, sessions: [...otherSessions, ...replacements] });
    }
  }

  async function refreshListing(hostId: string, options?: RemoteHostOptions) {
    const { runCommand } = getRemoteHost(hostId, options);
    const { multiplexers, sessions } = await listMultiplexers(runCommand);
    const listing = { id: hostId, listedAt: new Date().toISOString(), multiplexers, sessions };
    await cacheListing(listing);
    return listing;
  }

  async function createRemoteSession(hostId: string, kind: MultiplexerKind, newName: string) {
    const { runCommand } = getRemoteHost(hostId);
    const name = await createMultiplexerSession(runCommand, { kind, name: newName });
    const lastActivityAt = new Date().toISOString();
    const session = { multiplexerKind: kind, name, titles: [], lastActivityAt };
    const target = toSessionTarget(hostId, session);
    await replaceCachedSession(target, [session]);
    return target;
  }

  async function resolveDefaultTarget(hostId: string): Promise<SessionTarget> {
    const preference = hostRepository.findById(hostId)?.multiplexer ?? 'auto';
    const plainShell = { hostId, multiplexerName: '' };
    if (preference === 'none') {
      return plainShell;
    }
    const { multiplexers, sessions } = await refreshListing(hostId);
    const candidates = multiplexers.filter(({ kind }) => [kind, 'auto'].includes(preference));
    for (const { kind } of candidates) {
      const sessionsOfKind = sessions.filter((session) => session.multiplexerKind === kind);
      const latestSession = maxBy(sessionsOfKind, getActivityTimeMs);
      if (latestSession) {
        return toSessionTarget(hostId, latestSession);
      }
    }
    if (candidates[0]) {
      return createRemoteSession(hostId, candidates[0].kind, DEFAULT_SESSION_NAME);
    }
    if (preference !== 'auto') {
      throw createMultiplexerMissingError(preference);
    }
    return plainShell;
  }

  return {
    getListings: repository.getAll,
    onChange: repository.onChange,
    refreshListing,
    createRemoteSession,
    resolveDefaultTarget,
    async endRemoteSession(target) {
      const { hostId, multiplexerKind: kind, multiplexerName: name } = target;
      if (kind) {
        await endMultiplexerSession(getRemoteHost(hostId).runCommand, { kind, name });
        await replaceCachedSession(target, []);
      }
    },
    removeOrphanedListings() {
      for (const { id } of repository.getAll()) {
        if (!hostRepository.findById(id)) {
          repository.removeRecord(id).catch(reportError);
        }
      }
    },
  };
}
