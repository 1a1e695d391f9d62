import { clamp, minBy } from 'es-toolkit';
import type { PlatformAdapters } from '../../platform/platformAdapters.types';
import type { InboxItem } from '../../types/inbox.types';
import type { Unsubscribe } from '../../types/subscription.types';
import type { ErrorReporter } from '../errorReporter';
import type { PairingRegistry } from '../pairing/pairingRegistry';
import type { InboxCache } from './inboxCache';
import { applyExpiry, isUnresolved } from './itemTransitions';

/** Timers do not count the time for which the phone sleeps, so a long delay is split up. */
const MAX_TIMER_DELAY_MS = 60_000;

interface ItemExpiryDependencies {
  adapters: Pick<PlatformAdapters, 'appState'>;
  errorReporter: ErrorReporter;
  pairingRegistry: PairingRegistry;
  cache: InboxCache;
}

/** Expires items on this phone's clock, since the relay reports no change at `expiresAt`. */
export function createItemExpiry(dependencies: ItemExpiryDependencies) {
  const { adapters, errorReporter, pairingRegistry, cache } = dependencies;
  const subscriptions: Unsubscribe[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function getRemainingMs({ pairingId, expiresAt }: InboxItem): number {
    const isRevoked = pairingRegistry.findPairing(pairingId)?.state === 'revoked';
    return isRevoked ? 0 : Date.parse(expiresAt) - Date.now();
  }

  function expireItems(): Promise<void> {
    return cache.runBatch(async (saveItem) => {
      for (const item of cache.listItems().filter(isUnresolved)) {
        if (getRemainingMs(item) <= 0) {
          await saveItem(applyExpiry(item));
        }
      }
    });
  }

  function checkNextExpiry(): void {
    clearTimeout(timer);
    const nextItem = minBy(cache.listItems().filter(isUnresolved), getRemainingMs);
    if (!nextItem) {
      return;
    }
    const delayMs = clamp(getRemainingMs(nextItem), 0, MAX_TIMER_DELAY_MS);
    if (delayMs === 0) {
      expireItems().catch(errorReporter.reportError);
    } else {
      timer = setTimeout(checkNextExpiry, delayMs);
    }
  }

  return {
    expireItems,
    startTimer(): void {
      subscriptions.push(
        cache.onChange(checkNextExpiry),
        adapters.appState.onChange(checkNextExpiry),
      );
      checkNextExpiry();
    },
    dispose(): void {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      clearTimeout(timer);
    },
  };
}
