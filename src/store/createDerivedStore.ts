import type { StoreApi } from 'zustand/vanilla';
import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '../types/subscription.types';

interface ChangeSource {
  onChange: (listener: () => void) => Unsubscribe;
}

/** Creates a store that calls `readState` after each change in `sources`, and never unsubscribes. */
export function createDerivedStore<State extends object>(
  sources: readonly ChangeSource[],
  readState: () => State,
): StoreApi<State> {
  const store = createStore(readState);
  for (const source of sources) {
    source.onChange(() => store.setState(readState(), true));
  }
  return store;
}
