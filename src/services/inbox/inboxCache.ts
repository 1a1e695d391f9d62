import { isEqual, Mutex, orderBy } from 'es-toolkit';
import { createNanoEvents } from 'nanoevents';
import * as z from 'zod';
import type { InboxItem } from '../../types/inbox.types';
import { inboxItemSchema } from '../../types/inbox.types';
import type { Unsubscribe } from '../../types/subscription.types';
import { runExclusive } from '../../utils/runExclusive';
import type { PairingRegistry } from '../pairing/pairingRegistry';
import type { Database } from '../storage/database';
import { listEvictedItems } from './eviction';

const ITEM_COLLECTION = 'inboxItems';
const CURSOR_COLLECTION = 'inboxCursor';
const CURSOR_RECORD_ID = 'current';

type SaveItem = (item: InboxItem) => Promise<void>;

/** The stored items. Reads omit those whose pairing has no keys, since nothing can open them. */
export interface InboxCache {
  /** Newest first. Returns the same array until a change. */
  listItems: () => readonly InboxItem[];
  findItem: (itemId: string) => InboxItem | undefined;
  /** Runs `task` with no other write in between, and reports its writes as one change. */
  runBatch: (task: (saveItem: SaveItem) => Promise<void>) => Promise<void>;
  /** Applies `transition` to the newest version of the item, unless it was removed. */
  updateItem: (itemId: string, transition: (item: InboxItem) => InboxItem) => Promise<void>;
  /** A cursor is valid only for the device to which the relay issued it. */
  getCursor: (relayDeviceId: string) => number;
  advanceCursor: (relayDeviceId: string, cursor: number) => Promise<void>;
  /** Resets the cursor if an item was quarantined, since the relay may still have it. */
  rewindAfterQuarantine: () => Promise<void>;
  removeQuarantined: () => Promise<void>;
  /** Removes the item, and resets the cursor so that the next poll fetches it again. */
  discardItem: (itemId: string) => Promise<void>;
  /** Removes what exceeds the cache's limits, and what removed pairings have left behind. */
  pruneItems: () => Promise<void>;
  /** Call it after a change of the pairings or their keys. */
  invalidateItems: () => void;
  onChange: (listener: () => void) => Unsubscribe;
}

export function createInboxCache(database: Database, pairingRegistry: PairingRegistry): InboxCache {
  const repository = database.openRepository({
    collection: ITEM_COLLECTION,
    version: 1,
    schema: inboxItemSchema,
  });
  const cursorRepository = database.openRepository({
    collection: CURSOR_COLLECTION,
    version: 1,
    schema: z.object({ id: z.string(), relayDeviceId: z.string(), cursor: z.int() }),
  });
  const events = createNanoEvents<{ change: () => void }>();
  const mutex = new Mutex();
  let sortedItems: readonly InboxItem[] = [];
  let readableItems: readonly InboxItem[] = [];

  function invalidateItems(): void {
    sortedItems = orderBy(repository.getAll(), ['createdAt'], ['desc']);
    readableItems = sortedItems.filter((item) => pairingRegistry.hasKeys(item.pairingId));
    events.emit('change');
  }

  function findItem(itemId: string): InboxItem | undefined {
    const item = repository.findById(itemId);
    return item && pairingRegistry.hasKeys(item.pairingId) ? item : undefined;
  }

  function hasPairings(): boolean {
    return pairingRegistry.listPairings().length > 0;
  }

  function getCursor(relayDeviceId: string): number {
    const record = cursorRepository.findById(CURSOR_RECORD_ID);
    return record?.relayDeviceId === relayDeviceId ? record.cursor : 0;
  }

  async function saveItem(item: InboxItem): Promise<void> {
    if (!isEqual(item, repository.findById(item.id))) {
      await repository.saveRecord(item);
    }
  }

  function runBatch(task: (saveItem: SaveItem) => Promise<void>): Promise<void> {
    return runExclusive(mutex, async () => {
      const previousItems = repository.getAll();
      try {
        await task(saveItem);
      } finally {
        if (repository.getAll() !== previousItems) {
          invalidateItems();
        }
      }
    });
  }

  return {
    listItems: () => readableItems,
    findItem,
    runBatch,
    invalidateItems,
    getCursor,
    advanceCursor: (relayDeviceId, cursor) =>
      runBatch(async () => {
        if (hasPairings() && cursor > getCursor(relayDeviceId)) {
          await cursorRepository.saveRecord({ id: CURSOR_RECORD_ID, relayDeviceId, cursor });
        }
      }),
    async rewindAfterQuarantine() {
      if (database.listQuarantined(ITEM_COLLECTION).some((record) => !record.isAcknowledged)) {
        await cursorRepository.removeRecord(CURSOR_RECORD_ID);
      }
    },
    async removeQuarantined() {
      await database.removeQuarantined(ITEM_COLLECTION);
      await database.removeQuarantined(CURSOR_COLLECTION);
    },
    onChange: (listener) => events.on('change', listener),
    updateItem: (itemId, transition) =>
      runBatch(async () => {
        const item = findItem(itemId);
        if (item) {
          await saveItem(transition(item));
        }
      }),
    discardItem: (itemId) =>
      runBatch(async () => {
        await cursorRepository.removeRecord(CURSOR_RECORD_ID);
        await repository.removeRecord(itemId);
      }),
    pruneItems: () =>
      runBatch(async () => {
        const orphans = sortedItems.filter((item) => !pairingRegistry.findPairing(item.pairingId));
        for (const { id } of [...orphans, ...listEvictedItems(sortedItems, Date.now())]) {
          await repository.removeRecord(id);
        }
        if (!hasPairings() && cursorRepository.findById(CURSOR_RECORD_ID)) {
          await cursorRepository.removeRecord(CURSOR_RECORD_ID);
        }
      }),
  };
}
