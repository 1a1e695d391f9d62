import type { SearchEntry } from '../services/search/searchIndex';
import { toSessionTarget } from '../services/sessions/sessionTarget';
import { useAppRuntime } from './useAppRuntime';
import { useOpenHost } from './useOpenHost';
import { useOpenSession } from './useOpenSession';

/** Returns a function that closes Search and opens a result. */
export function useOpenSearchEntry(): (entry: SearchEntry) => void {
  const { searchService, hostRepository } = useAppRuntime();
  const openSession = useOpenSession();
  const openHost = useOpenHost();

  return (entry) => {
    const host = hostRepository.findById(entry.hostId);
    searchService.closeSearch();
    if (entry.kind === 'listedSession') {
      openSession(toSessionTarget(entry.hostId, entry.session));
    } else if (entry.kind === 'unlistedSession') {
      openSession(entry.session);
    } else if (host) {
      openHost(host);
    }
  };
}
