import { useMemo } from 'react';
import { useStore } from 'zustand';
import { isSameTarget } from '../services/sessions/sessionTarget';
import type { InboxState } from '../store/inboxStore';
import type { OpenedItem } from '../types/inbox.types';
import type { SessionTarget } from '../types/session.types';
import { useAppRuntime } from './useAppRuntime';
import { usePairing } from './usePairingStore';

export function useInboxStore<Selection>(selector: (state: InboxState) => Selection): Selection {
  return useStore(useAppRuntime().inboxStore, selector);
}

/** Decrypts the item, again whenever it or its pairing changes. */
export function useOpenedItem(itemId: string | undefined): OpenedItem | undefined {
  const { inboxService } = useAppRuntime();
  const item = useInboxStore(({ items }) => items.find(({ id }) => id === itemId));
  const pairing = usePairing(item?.pairingId);
  return useMemo(
    () => item && pairing && inboxService.readItem(item.id),
    [inboxService, item, pairing],
  );
}

/** Whether an agent in the session is waiting for an answer. */
export function useHasWaitingRequest(target: SessionTarget): boolean {
  return useInboxStore(({ waitingTargets }) =>
    waitingTargets.some((waitingTarget) => isSameTarget(waitingTarget, target)),
  );
}
