import { orderBy, range } from 'es-toolkit';
import { createNanoEvents } from 'nanoevents';
import type { NetworkMonitor } from '../../platform/device.types';
import type { Host } from '../../types/host.types';
import type { Unsubscribe } from '../../types/subscription.types';
import { hasErrorCode } from '../../utils/appError';
import { isRetryableConnectError } from '../connections/connectErrors';
import type { SessionListingService } from '../sessions/sessionService.types';
import type { Repository } from '../storage/repository';

export const MAX_CONCURRENT_REFRESH_COUNT = 6;
const LISTING_MAX_AGE_MS = 10_000;

/** `signedOut`: the host needs the user, for a prompt or a corrected setting. */
type RefreshFailure = 'offline' | 'signedOut';

export interface SearchState {
  isOpen: boolean;
  isRefreshing: boolean;
  failuresByHostId: ReadonlyMap<string, RefreshFailure>;
}

export interface SearchService {
  getState: () => SearchState;
  /** Also refreshes the session listings, without prompting the user. */
  openSearch: () => void;
  /** Refreshes that have started finish; the others are dropped. */
  closeSearch: () => void;
  /** Does nothing while Search is closed or the phone is offline. */
  refreshListings: () => void;
  onChange: (listener: () => void) => Unsubscribe;
}

interface SearchServiceDependencies {
  hostRepository: Repository<Host>;
  listingService: Pick<SessionListingService, 'getListings' | 'refreshListing'>;
  network: NetworkMonitor;
  reportError: (error: unknown) => void;
}

export function createSearchService({
  hostRepository,
  listingService,
  network,
  reportError,
}: SearchServiceDependencies): SearchService {
  const events = createNanoEvents<{ change: () => void }>();
  const failuresByHostId = new Map<string, RefreshFailure>();
  const refreshingHostIds = new Set<string>();
  // Repeated refused logins get a phone banned. Editing or connecting replaces the Host object.
  const signedOutHosts = new WeakSet<Host>();
  let queuedHosts: Host[] = [];
  let isOpen = false;

  function listStaleHosts(): Host[] {
    const freshListings = listingService
      .getListings()
      .filter(({ listedAt }) => Date.now() - Date.parse(listedAt) < LISTING_MAX_AGE_MS);
    const skippedHostIds = new Set([...freshListings.map(({ id }) => id), ...refreshingHostIds]);
    return hostRepository
      .getAll()
      .filter(({ id, multiplexer }) => multiplexer !== 'none' && !skippedHostIds.has(id));
  }

  async function refreshHost(host: Host): Promise<RefreshFailure | undefined> {
    if (signedOutHosts.has(host)) {
      return 'signedOut';
    }
    try {
      await listingService.refreshListing(host.id, { canPrompt: false });
      return undefined;
    } catch (error) {
      if (
        isRetryableConnectError(error) ||
        hasErrorCode(error, 'commandTimeout', 'commandFailed')
      ) {
        return 'offline';
      }
      signedOutHosts.add(host);
      return 'signedOut';
    }
  }

  async function drainQueue(): Promise<void> {
    for (let host = queuedHosts.shift(); host; host = queuedHosts.shift()) {
      refreshingHostIds.add(host.id);
      const failure = await refreshHost(host);
      refreshingHostIds.delete(host.id);
      if (failure) {
        failuresByHostId.set(host.id, failure);
      }
      events.emit('change');
    }
  }

  function refreshListings(): void {
    const hosts = isOpen && network.isOnline() ? listStaleHosts() : [];
    queuedHosts = orderBy(hosts, [({ lastConnectedAt = '' }) => lastConnectedAt], ['desc']);
    failuresByHostId.clear();
    const idleWorkerCount = MAX_CONCURRENT_REFRESH_COUNT - refreshingHostIds.size;
    Promise.all(range(idleWorkerCount).map(drainQueue)).catch(reportError);
    events.emit('change');
  }

  return {
    getState: () => ({
      isOpen,
      isRefreshing: refreshingHostIds.size + queuedHosts.length > 0,
      failuresByHostId: new Map(failuresByHostId),
    }),
    openSearch() {
      isOpen = true;
      refreshListings();
    },
    closeSearch() {
      isOpen = false;
      queuedHosts = [];
      events.emit('change');
    },
    refreshListings,
    onChange: (listener) => events.on('change', listener),
  };
}
