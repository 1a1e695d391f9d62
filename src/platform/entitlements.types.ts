import type { Entitlement, Plan, PlanOffer, PurchaseResult } from '../types/entitlement.types';
import type { Unsubscribe } from '../types/subscription.types';

export interface StoreLinks {
  termsUrl: string;
  /** The store's page for changing or cancelling a subscription. */
  manageUrl: string;
}

/** `purchase` rejects with the code `purchaseFailed`, and the others with `storeUnavailable`. */
export interface Entitlements extends StoreLinks {
  getEntitlement: () => Promise<Entitlement>;
  listPlans: () => Promise<PlanOffer[]>;
  isTrialEligible: () => Promise<boolean>;
  purchase: (plan: Plan) => Promise<PurchaseResult>;
  /** May ask the user to sign in to the store, and rejects with `cancelled` if they decline. */
  restore: () => Promise<void>;
  /** Fires on a renewal, a refund or the approval of a pending purchase. */
  onChange: (listener: () => void) => Unsubscribe;
}
