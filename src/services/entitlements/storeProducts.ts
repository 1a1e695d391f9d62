import { millisecondsInDay } from 'date-fns/constants';
import { maxBy } from 'es-toolkit';
import type { StoreOffer, StorePurchase } from '../../platform/storeBilling.types';
import type { Entitlement, Plan, PlanOffer } from '../../types/entitlement.types';
import { planSchema } from '../../types/entitlement.types';

export const PRODUCT_IDS: Record<Plan, string> = {
  year: 'app.holdfast.pro.year',
  month: 'app.holdfast.pro.month',
  week: 'app.holdfast.pro.week',
};

/** How long a purchase without an expiry counts after the store last listed it. */
const ESTIMATED_VALIDITY_DAYS = 7;
const DAYS_BY_PERIOD_UNIT: Record<string, number> = { D: 1, W: 7, M: 30, Y: 365 };

function countPeriodDays(period: string): number {
  return [...period.matchAll(/(\d+)([DWMY])/g)].reduce(
    (dayCount, [, value, unit = '']) => dayCount + Number(value) * (DAYS_BY_PERIOD_UNIT[unit] ?? 0),
    0,
  );
}

/** Returns the free trial of `plan` if the user is eligible, and otherwise its regular price. */
export function chooseOffer(
  offers: StoreOffer[],
  plan: Plan,
): (PlanOffer & Pick<StoreOffer, 'offerToken'>) | undefined {
  const eligibleOffers = offers.filter(
    ({ productId, isEligible }) => productId === PRODUCT_IDS[plan] && isEligible,
  );
  const trialOffer = eligibleOffers.find(({ phases }) => phases.length === 2 && phases[0]?.isFree);
  const offer = trialOffer ?? eligibleOffers.find(({ phases }) => phases.length === 1);
  const recurringPhase = offer?.phases.at(-1);
  const trialPhase = trialOffer?.phases[0];
  if (!offer || !recurringPhase) {
    return undefined;
  }
  return {
    plan,
    offerToken: offer.offerToken,
    displayPrice: recurringPhase.displayPrice,
    trialDayCount: trialPhase && countPeriodDays(trialPhase.period),
  };
}

/** An estimate ends on a day boundary, so that repeated reads give the same entitlement. */
function getExpiryMs({ expiresAtMs, gracePeriodExpiresAtMs = 0 }: StorePurchase, nowMs: number) {
  return expiresAtMs === undefined
    ? (Math.ceil(nowMs / millisecondsInDay) + ESTIMATED_VALIDITY_DAYS) * millisecondsInDay
    : Math.max(expiresAtMs, gracePeriodExpiresAtMs);
}

export function findPlan({ productId }: StorePurchase): Plan | undefined {
  return planSchema.options.find((plan) => PRODUCT_IDS[plan] === productId);
}

/** The paid purchase with the latest expiry decides, whether it is the user's or their family's. */
export function toEntitlement(purchases: StorePurchase[], nowMs: number): Entitlement {
  const paidPurchases = purchases.filter(({ state }) => state === 'purchased');
  const purchase = maxBy(paidPurchases, (candidate) => getExpiryMs(candidate, nowMs));
  if (!purchase) {
    return { isPro: false, isPending: purchases.some(({ state }) => state === 'pending') };
  }
  const expiryMs = getExpiryMs(purchase, nowMs);
  return {
    isPro: expiryMs > nowMs,
    plan: findPlan(purchase),
    expiresAt: new Date(expiryMs).toISOString(),
    isExpiryEstimated: purchase.expiresAtMs === undefined,
    isFamilyShared: purchase.isFamilyShared === true,
  };
}
