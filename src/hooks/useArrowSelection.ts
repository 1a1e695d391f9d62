import { useState } from 'react';
import { useKeyCommand } from './useKeyCommand';

/** The arrow keys move a selection through `items`. It follows its item when they are reordered. */
export function useArrowSelection(items: readonly { key: string }[]) {
  const [selectedKey, setSelectedKey] = useState<string>();

  function findIndex(key: string | undefined): number {
    const index = key === undefined ? 0 : items.findIndex((item) => item.key === key);
    return Math.max(0, index);
  }

  function moveSelection(offset: number): void {
    setSelectedKey((key) => items.at((findIndex(key) + offset) % items.length)?.key);
  }

  useKeyCommand('arrowUp', () => moveSelection(-1));
  useKeyCommand('arrowDown', () => moveSelection(1));

  return {
    selectedIndex: findIndex(selectedKey),
    hasMoved: selectedKey !== undefined,
    resetSelection: () => setSelectedKey(undefined),
  };
}
