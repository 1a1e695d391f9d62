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

export type SearchEntry = SearchItem & { key: string; hostId: string };

/** Holds its entries' text in one string, which is scanned faster than a string for each entry. */
interface EntryTable {
  entries: readonly SearchEntry[];
  /** Each entry's name and then its details, each followed by a newline. */
  foldedText: string;
  endOffsets: readonly number[];
}

export interface HostIndex {
  foldedName: string;
  hostTable: EntryTable;
  sessionTables: readonly EntryTable[];
}

interface SearchSources {
  hosts: readonly Host[];
  listingsByHostId: ReadonlyMap<string, SessionListing>;
  openSessions: readonly OpenSession[];
}

export function listSessionDetails({ directory, titles, currentCommand }: RemoteSession): string[] {
  return compact([directory, ...titles, currentCommand]);
}

/** A row is an entry followed by its name and details. */
function createTable(rows: readonly [SearchEntry, ...string[]][]): EntryTable {
  const texts = rows.map(([, ...fields]) => `${fields.map(foldText).join('\n')}\n`);
  let endOffset = 0;
  return {
    entries: rows.map(([entry]) => entry),
    foldedText: texts.join(''),
    endOffsets: texts.map(({ length }) => (endOffset += length)),
  };
}

function indexListing({ id: hostId, sessions }: SessionListing): EntryTable {
  return createTable(
    sessions.map((session) => {
      const key = `${hostId}/${session.multiplexerKind}/${session.name}`;
      const entry: SearchEntry = { kind: 'listedSession', session, hostId, key };
      return [entry, session.name, ...listSessionDetails(session)];
    }),
  );
}

function indexOpenSession(session: OpenSession): EntryTable {
  const { id: key, hostId, title } = session;
  return createTable([[{ kind: 'unlistedSession', session, hostId, key }, title]]);
}

/** Returns a function that builds the index, and folds each listing's text only once. */
export function createSearchIndexer(): (sources: SearchSources) => HostIndex[] {
  const tablesByListing = new WeakMap<SessionListing, EntryTable>();

  function getListingTable(listing: SessionListing): EntryTable {
    const table = tablesByListing.get(listing) ?? indexListing(listing);
    tablesByListing.set(listing, table);
    return table;
  }

  return ({ hosts, listingsByHostId, openSessions }) => {
    const unlistedSessions = groupBy(
      openSessions.filter(
        (session) => !findRemoteSession(listingsByHostId.get(session.hostId), session),
      ),
      ({ hostId }) => hostId,
    );

    return hosts.map(({ id, name, hostname }) => {
      const listing = listingsByHostId.get(id);
      const unlistedTables = (unlistedSessions[id] ?? []).map(indexOpenSession);
      return {
        foldedName: foldText(name),
        hostTable: createTable([[{ kind: 'host', hostId: id, key: id }, name, hostname]]),
        sessionTables: compact([listing && getListingTable(listing), ...unlistedTables]),
      };
    });
  };
}
