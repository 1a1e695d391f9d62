import { compact, groupBy } from 'es-toolkit';
import type { Host } from '../../types/host.types';
import type { OpenSession, RemoteSession, SessionListing } from '../../types/session.types';
import { findRemoteSession } from '../sessions/sessionTarget';
import { foldText } from './searchText';

/** `unlistedSession` is a tab that its host's listing lacks, such as a plain shell. */
type SearchItem =
  | { kind: 'listedSession'; session: RemoteSession }
  | { kind: 'unlistedSession'; session: OpenSession }
  | { kind: 'host' };

export type SearchEntry = SearchItem & {
  key: string;
  hostId: string;
  foldedName: string;
  /** The name and every detail, one a line. */
  foldedText: string;
};

export interface HostIndex {
  hostEntry: SearchEntry;
  sessionEntries: readonly SearchEntry[];
}

interface SearchSources {
  hosts: readonly Host[];
  listingsByHostId: ReadonlyMap<string, SessionListing>;
  openSessions: readonly OpenSession[];
}

export function listSessionDetails({ directory, titles, currentCommand }: RemoteSession): string[] {
  return compact([directory, ...titles, currentCommand]);
}

function foldFields(name: string, details: readonly string[] = []) {
  return { foldedName: foldText(name), foldedText: foldText([name, ...details].join('\n')) };
}

function indexListing({ id: hostId, sessions }: SessionListing): SearchEntry[] {
  return sessions.map((session) => ({
    kind: 'listedSession',
    session,
    hostId,
    key: `${hostId}/${session.multiplexerKind}/${session.name}`,
    ...foldFields(session.name, listSessionDetails(session)),
  }));
}

function indexOpenSession(session: OpenSession): SearchEntry {
  const { id: key, hostId, title } = session;
  return { kind: 'unlistedSession', session, hostId, key, ...foldFields(title) };
}

function indexHost({ id, name, hostname }: Host): SearchEntry {
  return { kind: 'host', hostId: id, key: id, ...foldFields(name, [hostname]) };
}

/** Returns a function that builds the index, and folds each listing's text only once. */
export function createSearchIndexer(): (sources: SearchSources) => HostIndex[] {
  const entriesByListing = new WeakMap<SessionListing, SearchEntry[]>();

  function getListingEntries(listing: SessionListing): SearchEntry[] {
    const entries = entriesByListing.get(listing) ?? indexListing(listing);
    entriesByListing.set(listing, entries);
    return entries;
  }

  return ({ hosts, listingsByHostId, openSessions }) => {
    const unlistedSessions = openSessions.filter(
      (session) => !findRemoteSession(listingsByHostId.get(session.hostId), session),
    );
    const unlistedEntries = groupBy(unlistedSessions.map(indexOpenSession), ({ hostId }) => hostId);

    return hosts.map((host) => {
      const listing = listingsByHostId.get(host.id);
      const listedEntries = listing ? getListingEntries(listing) : [];
      const sessionEntries = listedEntries.concat(unlistedEntries[host.id] ?? []);
      return { hostEntry: indexHost(host), sessionEntries };
    });
  };
}
