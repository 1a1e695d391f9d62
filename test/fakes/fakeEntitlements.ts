import { addDays } from 'date-fns/addDays';
import { createNanoEvents } from 'nanoevents';
import type { Entitlements } from '../../src/platform/entitlements.types';
import type { Entitlement, Plan, PurchaseResult } from '../../src/types/entitlement.types';
import { AppError } from '../../src/utils/appError';

const PLAN_DAY_COUNTS = { year: 365, month: 30, week: 7 };

export interface FakeStoreState {
  entitlement: Entitlement;
  /** An `unresponsive` store never answers. */
  availability: 'available' | 'unavailable' | 'unresponsive';
  purchaseResult: PurchaseResult | 'failed';
}

export function buildProEntitlement(plan: Plan = 'year'): Entitlement {
  return { isPro: true, plan, expiresAt: addDays(Date.now(), PLAN_DAY_COUNTS[plan]).toISOString() };
}

export function buildExpiredEntitlement(): Entitlement {
  return { isPro: false, plan: 'month', expiresAt: addDays(Date.now(), -3).toISOString() };
}

/** A store that charges nothing. Only a user who has never subscribed gets the trial. */
export function createFakeEntitlements(entitlement: Entitlement = { isPro: false }) {
  const events = createNanoEvents<{ change: () => void }>();
  const state: FakeStoreState = {
    entitlement,
    availability: 'available',
    purchaseResult: 'purchased',
  };
  const isTrialEligible = () => state.entitlement.plan === undefined;

  function setState(changes: Partial<FakeStoreState>): void {
    Object.assign(state, changes);
    events.emit('change');
  }

  function callStore<Result>(getResult: () => Result): Promise<Result> {
    return new Promise((resolve, reject) => {
      if (state.availability === 'available') {
        resolve(getResult());
      } else if (state.availability === 'unavailable') {
        reject(new AppError('storeUnavailable', 'the fake store is unavailable'));
      }
    });
  }

  function purchasePlan(plan: Plan): PurchaseResult {
    const { purchaseResult } = state;
    if (purchaseResult === 'failed') {
      throw new AppError('purchaseFailed', 'the fake store declined the payment');
    }
    if (purchaseResult === 'purchased') {
      setState({ entitlement: buildProEntitlement(plan) });
    }
    return purchaseResult;
  }

  const entitlements: Entitlements = {
    termsUrl: 'https://store.test/terms',
    manageUrl: 'https://store.test/subscriptions',
    getEntitlement: () => callStore(() => state.entitlement),
    listPlans: () =>
      callStore(() => [
        { plan: 'year', displayPrice: '$39.99', trialDayCount: isTrialEligible() ? 7 : undefined },
        { plan: 'month', displayPrice: '$4.99' },
        { plan: 'week', displayPrice: '$1.99' },
      ]),
    isTrialEligible: () => callStore(isTrialEligible),
    purchase: (plan) => callStore(() => purchasePlan(plan)),
    restore: () => callStore(() => undefined),
    onChange: (listener) => events.on('change', listener),
  };
  return { ...entitlements, state, setState };
}
