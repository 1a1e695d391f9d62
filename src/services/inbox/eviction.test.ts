import { buildInboxItem } from '../../../test/builders/buildInboxItem';
import {
  listEvictedItems,
  MAX_CACHED_ITEM_COUNT,
  MAX_CACHED_PAYLOAD_LENGTH,
  MAX_HISTORY_AGE_MS,
} from './eviction';

const buildResolvedItem = (overrides = {}) => buildInboxItem({ status: 'expired', ...overrides });

it('evicts the oldest item beyond the count limit', () => {
  const items = Array.from({ length: MAX_CACHED_ITEM_COUNT + 1 }, () => buildResolvedItem());

  expect(listEvictedItems(items, Date.now())).toEqual([items.at(-1)]);
});

it('evicts the oldest item beyond the size limit', () => {
  const items = [
    buildResolvedItem({ payloadEncrypted: 'A'.repeat(MAX_CACHED_PAYLOAD_LENGTH) }),
    buildResolvedItem(),
  ];

  expect(listEvictedItems(items, Date.now())).toEqual([items[1]]);
});

it('evicts an item beyond the age limit', () => {
  const items = [buildResolvedItem()];

  expect(listEvictedItems(items, Date.now() + MAX_HISTORY_AGE_MS + 1)).toEqual(items);
});

it('never evicts a pending item or a queued answer', () => {
  const items = [
    buildInboxItem(),
    buildInboxItem({ status: 'denied', decision: { delivery: 'queued' } }),
  ];

  expect(listEvictedItems(items, Date.now() + MAX_HISTORY_AGE_MS + 1)).toEqual([]);
});
