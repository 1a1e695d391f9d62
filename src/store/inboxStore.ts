import type { InboxService } from '../services/inbox/inbox.service';
import type { PairingRegistry } from '../services/pairing/pairingRegistry';
import type { InboxItem, InboxSyncState } from '../types/inbox.types';
import type { SessionTarget } from '../types/session.types';
import { createDerivedStore } from './createDerivedStore';

export interface InboxState {
  /** Newest first. */
  items: readonly InboxItem[];
  waitingItems: readonly InboxItem[];
  /** The session of each waiting item that has one. */
  waitingTargets: readonly SessionTarget[];
  syncState: InboxSyncState;
}

export function createInboxStore(inboxService: InboxService, pairingRegistry: PairingRegistry) {
  return createDerivedStore<InboxState>([inboxService], () => {
    const items = inboxService.listItems();
    const waitingItems = items.filter(({ status }) => status === 'pending');
    const waitingTargets = waitingItems.flatMap(({ pairingId, session }) => {
      const hostId = pairingRegistry.findPairing(pairingId)?.hostId;
      return hostId && session ? [{ hostId, ...session }] : [];
    });
    return { items, waitingItems, waitingTargets, syncState: inboxService.getSyncState() };
  });
}
