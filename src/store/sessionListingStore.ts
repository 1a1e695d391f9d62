import type { SessionListingService } from '../services/sessions/sessionService.types';
import type { SessionListing } from '../types/session.types';
import { createDerivedStore } from './createDerivedStore';

interface SessionListingState {
  listingsByHostId: ReadonlyMap<string, SessionListing>;
}

export function createSessionListingStore(listingService: SessionListingService) {
  return createDerivedStore<SessionListingState>([listingService], () => ({
    listingsByHostId: new Map(listingService.getListings().map((listing) => [listing.id, listing])),
  }));
}
