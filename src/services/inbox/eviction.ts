import type { InboxItem } from '../../types/inbox.types';
import { isUnresolved } from './itemTransitions';

export const MAX_CACHED_ITEM_COUNT = 1_000;
/** Every launch reads the whole cache from storage. */
export const MAX_CACHED_PAYLOAD_LENGTH = 4_000_000;
export const MAX_HISTORY_AGE_MS = 30 * 24 * 60 * 60_000;

/** Returns the resolved items that exceed a limit. `items` is sorted newest first. */
export function listEvictedItems(items: readonly InboxItem[], nowMs: number): InboxItem[] {
  const oldestCreatedAt = new Date(nowMs - MAX_HISTORY_AGE_MS).toISOString();
  const evictedItems: InboxItem[] = [];
  let payloadLength = 0;
  for (const [index, item] of items.entries()) {
    payloadLength += item.payloadEncrypted.length;
    const exceedsLimit =
      index >= MAX_CACHED_ITEM_COUNT ||
      payloadLength > MAX_CACHED_PAYLOAD_LENGTH ||
      item.createdAt < oldestCreatedAt;
    if (exceedsLimit && !isUnresolved(item)) {
      evictedItems.push(item);
    }
  }
  return evictedItems;
}
