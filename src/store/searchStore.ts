import type { SearchService } from '../services/search/search.service';
import { createDerivedStore } from './createDerivedStore';

export function createSearchStore(searchService: SearchService) {
  return createDerivedStore([searchService], searchService.getState);
}
