import * as z from 'zod';

/** In the order of the Paywall. */
export const planSchema = z.enum(['year', 'month', 'week']);

export const entitlementSchema = z.object({
  isPro: z.boolean(),
  plan: planSchema.optional(),
  /** Present without `isPro` once a subscription has ended. */
  expiresAt: z.iso.datetime().optional(),
  /** `expiresAt` is when the store has to confirm Pro again, not the end of a billing period. */
  isExpiryEstimated: z.boolean().optional(),
  isFamilyShared: z.boolean().optional(),
  /** A purchase is waiting for its payment. */
  isPending: z.boolean().optional(),
});

export type Plan = z.infer<typeof planSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
export type PurchaseResult = 'purchased' | 'pending' | 'cancelled';

export interface PlanOffer {
  plan: Plan;
  /** Formatted by the store, in the currency of the user's account. */
  displayPrice: string;
  /** Present only if this user is eligible for a free trial. */
  trialDayCount?: number;
}
