import { createSearchService } from '../services/search/search.service';
import { createSearchIndexer } from '../services/search/searchIndex';
import type { SessionListingService } from '../services/sessions/sessionService.types';
import { createSearchStore } from '../store/searchStore';
import type { CoreRuntime } from './createCoreRuntime';

export function createSearchRuntime(core: CoreRuntime, listingService: SessionListingService) {
  const { lifecycle, hostRepository } = core;
  const { network } = core.adapters;
  const { reportError } = core.errorReporter;
  const searchService = createSearchService({
    hostRepository,
    listingService,
    network,
    reportError,
  });

  lifecycle.onStart(() => lifecycle.onDispose(network.onChange(searchService.refreshListings)));
  lifecycle.onDispose(searchService.closeSearch);

  return {
    searchService,
    searchStore: createSearchStore(searchService),
    buildSearchIndex: createSearchIndexer(),
  };
}
