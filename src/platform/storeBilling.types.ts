import type { PurchaseResult } from '../types/entitlement.types';

interface PricingPhase {
  displayPrice: string;
  isFree: boolean;
  /** An ISO 8601 duration, such as `P1W`. */
  period: string;
}

export interface StoreOffer {
  productId: string;
  /** Empty on iOS, where the store applies the introductory offer by itself. */
  offerToken: string;
  isEligible: boolean;
  /** In billing order. The last one recurs. */
  phases: PricingPhase[];
}

export interface StorePurchase {
  purchaseId: string;
  productId: string;
  state: 'purchased' | 'pending' | 'revoked' | 'unverified';
  isAcknowledged: boolean;
  isFamilyShared?: boolean;
  /** Absent on Android: Google Play gives it only to a server. */
  expiresAtMs?: number;
  gracePeriodExpiresAtMs?: number;
}

/** The native module in modules/store-billing. It reports facts and makes no decision. */
export interface StoreBilling {
  getOffers: (productIds: string[]) => Promise<StoreOffer[]>;
  getPurchases: () => Promise<StorePurchase[]>;
  purchaseOffer: (productId: string, offerToken: string) => Promise<PurchaseResult>;
  acknowledgePurchase: (purchaseId: string) => Promise<void>;
  syncPurchases: () => Promise<'synced' | 'cancelled'>;
  addListener: (eventName: 'onPurchasesChange', listener: () => void) => { remove: () => void };
}
