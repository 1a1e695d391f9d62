import { isEqual, Mutex } from 'es-toolkit';
import { createNanoEvents } from 'nanoevents';
import * as z from 'zod';
import type { PlatformAdapters } from '../../platform/platformAdapters.types';
import type { Entitlement, Plan, PurchaseResult } from '../../types/entitlement.types';
import { entitlementSchema } from '../../types/entitlement.types';
import type { Unsubscribe } from '../../types/subscription.types';
import { AppError, hasErrorCode } from '../../utils/appError';
import { combineUnsubscribes } from '../../utils/combineUnsubscribes';
import { runExclusive } from '../../utils/runExclusive';
import type { ErrorReporter } from '../errorReporter';
import type { Database } from '../storage/database';

const RECORD_ID = 'current';
const FREE_ENTITLEMENT: Entitlement = { isPro: false };
/** A longer delay overflows setTimeout, which then fires at once. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

export interface EntitlementService {
  /** The store's last answer. `isPro` turns false at `expiresAt`, with or without a network. */
  getEntitlement: () => Entitlement;
  purchasePlan: (plan: Plan) => Promise<PurchaseResult>;
  restorePurchases: () => Promise<'restored' | 'nothingToRestore'>;
  /** Follows the store and the clock until the returned function is called. */
  watchEntitlement: () => Unsubscribe;
  onChange: (listener: () => void) => Unsubscribe;
}

interface EntitlementDependencies {
  adapters: Pick<PlatformAdapters, 'entitlements' | 'network' | 'appState'>;
  database: Database;
  errorReporter: ErrorReporter;
}

function getRemainingMs({ isPro, expiresAt }: Entitlement): number {
  return isPro && expiresAt !== undefined ? Date.parse(expiresAt) - Date.now() : 0;
}

/** The stores stop listing a subscription that has ended, so its end is taken from `savedEntitlement`. */
function mergeSavedExpiry(
  storeEntitlement: Entitlement,
  savedEntitlement: Entitlement,
): Entitlement {
  if (storeEntitlement.expiresAt !== undefined || savedEntitlement.expiresAt === undefined) {
    return storeEntitlement;
  }
  const expiryMs = Math.min(Date.parse(savedEntitlement.expiresAt), Date.now());
  return { ...storeEntitlement, expiresAt: new Date(expiryMs).toISOString() };
}

export function createEntitlementService({
  adapters: { entitlements, network, appState },
  database,
  errorReporter,
}: EntitlementDependencies): EntitlementService {
  const repository = database.openRepository({
    collection: 'entitlement',
    version: 1,
    schema: z.object({ id: z.literal(RECORD_ID), entitlement: entitlementSchema }),
  });
  const events = createNanoEvents<{ clockCheck: () => void }>();
  const refreshMutex = new Mutex();
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;

  function getEntitlement(): Entitlement {
    const savedEntitlement = repository.findById(RECORD_ID)?.entitlement ?? FREE_ENTITLEMENT;
    return { ...savedEntitlement, isPro: getRemainingMs(savedEntitlement) > 0 };
  }

  function refreshEntitlement(): Promise<void> {
    return runExclusive(refreshMutex, async () => {
      const savedEntitlement = getEntitlement();
      const entitlement = mergeSavedExpiry(await entitlements.getEntitlement(), savedEntitlement);
      // Without a network, an empty answer may only mean that the store's own cache is empty.
      const isReliable = entitlement.isPro || network.isOnline();
      if (isReliable && !isEqual(entitlement, savedEntitlement)) {
        await repository.saveRecord({ id: RECORD_ID, entitlement });
      }
    });
  }

  function scheduleExpiryCheck(): void {
    clearTimeout(expiryTimer);
    const remainingMs = getRemainingMs(getEntitlement());
    if (remainingMs > 0) {
      expiryTimer = setTimeout(checkEntitlement, Math.min(remainingMs, MAX_TIMER_DELAY_MS));
    }
  }

  function checkEntitlement(): void {
    scheduleExpiryCheck();
    events.emit('clockCheck');
    refreshEntitlement().catch((error: unknown) => {
      if (!hasErrorCode(error, 'storeUnavailable')) {
        errorReporter.reportError(error);
      }
    });
  }

  return {
    getEntitlement,
    async purchasePlan(plan) {
      const result = await entitlements.purchase(plan);
      if (result === 'purchased') {
        await refreshEntitlement();
        if (!getEntitlement().isPro) {
          throw new AppError('purchaseFailed', `the store lists no valid purchase of plan ${plan}`);
        }
      }
      return result;
    },
    async restorePurchases() {
      await entitlements.restore();
      await refreshEntitlement();
      return getEntitlement().isPro ? 'restored' : 'nothingToRestore';
    },
    watchEntitlement() {
      checkEntitlement();
      return combineUnsubscribes([
        repository.onChange(scheduleExpiryCheck),
        entitlements.onChange(checkEntitlement),
        network.onChange(checkEntitlement),
        // Timers do not advance while the app is suspended.
        appState.onChange((state) => {
          if (state === 'active') {
            checkEntitlement();
          }
        }),
        () => clearTimeout(expiryTimer),
      ]);
    },
    onChange: (listener) =>
      combineUnsubscribes([repository.onChange(listener), events.on('clockCheck', listener)]),
  };
}
