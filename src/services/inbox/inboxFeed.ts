import { createNanoEvents } from 'nanoevents';
import { hasErrorCode } from '../../utils/appError';
import type { ErrorReporter } from '../errorReporter';
import type { PairingRegistry } from '../pairing/pairingRegistry';
import type { RelayService } from '../relay/relay.service';
import { parseRelayData, RELAY_TIMEOUT_MS } from '../relay/relayClient';
import type { RelayItem } from '../relay/relaySchemas';
import { inboxPageSchema } from '../relay/relaySchemas';
import type { InboxCache } from './inboxCache';
import type { ItemCipher } from './itemCipher';
import { mergeRelayItem } from './mergeRelayItem';

export interface InboxFeedDependencies {
  errorReporter: ErrorReporter;
  relayService: RelayService;
  pairingRegistry: PairingRegistry;
  cache: InboxCache;
  cipher: ItemCipher;
}

export type InboxFeed = ReturnType<typeof createInboxFeed>;

/** Copies the relay's changes into the cache, one page at a time. */
export function createInboxFeed(dependencies: InboxFeedDependencies) {
  const { errorReporter, relayService, pairingRegistry, cache, cipher } = dependencies;
  const events = createNanoEvents<{ itemReceived: (itemId: string) => void }>();

  /** Reports and skips an unreadable item, so that it does not block the items after it. */
  function mergeReadableItem(relayItem: RelayItem) {
    try {
      return mergeRelayItem(cipher, cache.findItem(relayItem.id), relayItem);
    } catch (error) {
      if (!hasErrorCode(error, 'envelopeInvalid', 'envelopeUnsupported')) {
        throw error;
      }
      errorReporter.reportError(error);
      return undefined;
    }
  }

  async function storeItems(relayItems: RelayItem[]): Promise<void> {
    const receivedItemIds: string[] = [];
    await cache.runBatch(async (saveItem) => {
      for (const relayItem of relayItems) {
        const item = pairingRegistry.hasKeys(relayItem.pairingId) && mergeReadableItem(relayItem);
        if (!item) {
          continue;
        }
        if (!cache.findItem(item.id)) {
          receivedItemIds.push(item.id);
        }
        await saveItem(item);
      }
    });
    receivedItemIds.forEach((itemId) => events.emit('itemReceived', itemId));
    await cache.pruneItems();
  }

  return {
    onItemReceived: (listener: (itemId: string) => void) => events.on('itemReceived', listener),

    /** Waits up to `timeoutSeconds` for a change. The cursor advances after the items are stored. */
    async fetchPage(timeoutSeconds: number, signal?: AbortSignal) {
      let relayDeviceId = '';
      const data = await relayService.sendDeviceRequest(
        (api, id) => {
          relayDeviceId = id;
          return api.GET('/inbox', {
            params: { query: { since: cache.getCursor(id), timeoutSeconds } },
          });
        },
        { signal, timeoutMs: timeoutSeconds * 1_000 + RELAY_TIMEOUT_MS },
      );
      const { items, cursor, hasMore } = parseRelayData(inboxPageSchema, data);
      await storeItems(items);
      await cache.advanceCursor(relayDeviceId, cursor);
      return { hasMore, isEmpty: items.length === 0 };
    },
  };
}
