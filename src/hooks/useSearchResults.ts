import { useMemo } from 'react';
import { findMatches } from '../services/search/findMatches';
import { parseQuery } from '../services/search/searchText';
import { useAppRuntime } from './useAppRuntime';
import { useHostStore } from './useHostStore';
import { useSessionListingStore } from './useSessionListingStore';
import { useSessionStore } from './useSessionStore';

/** Searches the cached listings, and again whenever one of them is refreshed. */
export function useSearchResults(query: string) {
  const { buildSearchIndex } = useAppRuntime();
  const hosts = useHostStore((state) => state.hosts);
  const listingsByHostId = useSessionListingStore((state) => state.listingsByHostId);
  const openSessions = useSessionStore((state) => state.sessions);

  const index = useMemo(
    () => buildSearchIndex({ hosts, listingsByHostId, openSessions }),
    [buildSearchIndex, hosts, listingsByHostId, openSessions],
  );
  const terms = useMemo(() => parseQuery(query), [query]);
  const entries = useMemo(() => findMatches(index, terms), [index, terms]);
  return { terms, entries };
}
