import { compact } from 'es-toolkit';
import type { Entitlements, StoreLinks } from '../../platform/entitlements.types';
import type { StoreBilling, StorePurchase } from '../../platform/storeBilling.types';
import type { Entitlement, Plan, PlanOffer, PurchaseResult } from '../../types/entitlement.types';
import { planSchema } from '../../types/entitlement.types';
import type { ErrorCode } from '../../types/error.types';
import { AppError, toAppError } from '../../utils/appError';
import { chooseOffer, findPlan, PRODUCT_IDS, toEntitlement } from './storeProducts';

function rethrowAs(code: ErrorCode) {
  return (error: unknown): never => {
    throw toAppError(error, code);
  };
}

/** Google Play refunds an unacknowledged purchase after three days; StoreKit redelivers it. */
function needsAcknowledgement({ state, isAcknowledged }: StorePurchase): boolean {
  return !isAcknowledged && (state === 'purchased' || state === 'revoked');
}

export function createStoreEntitlements(billing: StoreBilling, links: StoreLinks): Entitlements {
  async function getEntitlement(): Promise<Entitlement> {
    const purchases = (await billing.getPurchases()).filter(findPlan);
    // A failed acknowledgement does not withhold Pro. The next read repeats it.
    await Promise.allSettled(
      purchases
        .filter(needsAcknowledgement)
        .map(({ purchaseId }) => billing.acknowledgePurchase(purchaseId)),
    );
    return toEntitlement(purchases, Date.now());
  }

  async function listPlans(): Promise<PlanOffer[]> {
    const productIds = Object.values(PRODUCT_IDS);
    const offers = await billing.getOffers(productIds);
    const plans = compact(planSchema.options.map((plan) => chooseOffer(offers, plan)));
    if (plans.length === 0) {
      throw new Error(`the store has no offer for productIds ${productIds.join(', ')}`);
    }
    return plans;
  }

  async function isTrialEligible(): Promise<boolean> {
    return (await listPlans()).some(({ trialDayCount }) => trialDayCount !== undefined);
  }

  async function purchasePlan(plan: Plan): Promise<PurchaseResult> {
    // Google Play would bill a second plan alongside an active one.
    if ((await getEntitlement()).isPro) {
      return 'purchased';
    }
    const productId = PRODUCT_IDS[plan];
    const offer = chooseOffer(await billing.getOffers([productId]), plan);
    if (!offer) {
      throw new Error(`the store has no offer for productId ${productId}`);
    }
    return billing.purchaseOffer(productId, offer.offerToken);
  }

  async function restorePurchases(): Promise<void> {
    if ((await billing.syncPurchases()) === 'cancelled') {
      throw new AppError('cancelled', 'the user cancelled the store sign-in');
    }
  }

  return {
    ...links,
    getEntitlement: () => getEntitlement().catch(rethrowAs('storeUnavailable')),
    listPlans: () => listPlans().catch(rethrowAs('storeUnavailable')),
    isTrialEligible: () => isTrialEligible().catch(rethrowAs('storeUnavailable')),
    purchase: (plan) => purchasePlan(plan).catch(rethrowAs('purchaseFailed')),
    restore: () => restorePurchases().catch(rethrowAs('storeUnavailable')),
    onChange(listener) {
      const subscription = billing.addListener('onPurchasesChange', listener);
      return () => subscription.remove();
    },
  };
}
