import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useAppRuntime } from './useAppRuntime';

/** Returns the ref for a FlashList of `items`, which then scrolls to each item that is added. */
export function useScrollToAddedItem<Item extends { id: string }>(items: readonly Item[]) {
  const { errorReporter } = useAppRuntime();
  const listRef = useRef<FlashListRef<Item>>(null);
  const previousItemsRef = useRef(items);

  useEffect(() => {
    const previousIds = new Set(previousItemsRef.current.map(({ id }) => id));
    const index = items.findIndex(({ id }) => !previousIds.has(id));
    previousItemsRef.current = items;
    if (index >= 0) {
      listRef.current
        ?.scrollToIndex({ index, animated: true, viewPosition: 0.5 })
        .catch(errorReporter.reportError);
    }
  }, [items, errorReporter]);

  return listRef;
}
