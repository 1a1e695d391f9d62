import { millisecondsInDay } from 'date-fns/constants';
import { createStoreEntitlements } from './storeEntitlements';
import { PRODUCT_IDS } from './storeProducts';

const NOW_MS = Date.parse('2027-01-10T12:00:00Z');
const PAID_PHASE = { displayPrice: '39,99 €', isFree: false, period: 'P1Y' };
const REGULAR_OFFER = {
  productId: PRODUCT_IDS.year,
  offerToken: 'regular',
  isEligible: true,
  phases: [PAID_PHASE],
};
const TRIAL_OFFER = {
  ...REGULAR_OFFER,
  offerToken: 'trial',
  phases: [{ displayPrice: 'Free', isFree: true, period: 'P1W3D' }, PAID_PHASE],
};
const PURCHASE = {
  purchaseId: 'p1',
  productId: PRODUCT_IDS.year,
  state: 'purchased',
  isAcknowledged: false,
  expiresAtMs: NOW_MS + millisecondsInDay,
};

function createStore({ purchases = [], offers = [REGULAR_OFFER, TRIAL_OFFER] } = {}) {
  const billing = {
    getOffers: jest.fn().mockResolvedValue(offers),
    getPurchases: jest
      .fn()
      .mockResolvedValue(purchases.map((fields) => ({ ...PURCHASE, ...fields }))),
    purchaseOffer: jest.fn().mockResolvedValue('purchased'),
    syncPurchases: jest.fn().mockResolvedValue('synced'),
    acknowledgePurchase: jest.fn().mockResolvedValue(undefined),
  };
  return { billing, ...createStoreEntitlements(billing, {}) };
}

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));

it.each([
  [{}, true],
  [{ isFamilyShared: true }, true],
  [{ expiresAtMs: NOW_MS - 1, gracePeriodExpiresAtMs: NOW_MS + millisecondsInDay }, true],
  [{ expiresAtMs: NOW_MS }, false],
  [{ state: 'pending' }, false],
  [{ state: 'revoked' }, false],
  [{ state: 'unverified' }, false],
  [{ productId: 'another.product' }, false],
])('maps a purchase with %j to isPro %s', async (fields, isPro) => {
  expect(await createStore({ purchases: [fields] }).getEntitlement()).toMatchObject({ isPro });
});

it('takes the plan from the purchase that expires last', async () => {
  const store = createStore({
    purchases: [{}, { productId: PRODUCT_IDS.week, expiresAtMs: NOW_MS + 2 * millisecondsInDay }],
  });

  expect(await store.getEntitlement()).toMatchObject({ plan: 'week' });
});

it('estimates the expiry that Google Play does not report', async () => {
  const store = createStore({ purchases: [{ expiresAtMs: undefined }] });

  expect(await store.getEntitlement()).toMatchObject({
    expiresAt: '2027-01-18T00:00:00.000Z',
    isExpiryEstimated: true,
  });
});

it.each([
  [{}, 1],
  [{ isAcknowledged: true }, 0],
  [{ state: 'pending' }, 0],
  [{ state: 'unverified' }, 0],
])('acknowledges a purchase with %j %i times', async (fields, callCount) => {
  const store = createStore({ purchases: [fields] });

  await store.getEntitlement();

  expect(store.billing.acknowledgePurchase).toHaveBeenCalledTimes(callCount);
});

it('grants Pro even if the acknowledgement fails', async () => {
  const store = createStore({ purchases: [{}] });
  store.billing.acknowledgePurchase.mockRejectedValue(new Error('responseCode 12'));

  expect(await store.getEntitlement()).toMatchObject({ isPro: true });
});

it("lists a plan with the store's recurring price and its trial", async () => {
  expect(await createStore().listPlans()).toMatchObject([
    { plan: 'year', displayPrice: '39,99 €', trialDayCount: 10 },
  ]);
});

it.each([true, false])('reports a trial eligibility of %s', async (isEligible) => {
  const store = createStore({ offers: [REGULAR_OFFER, { ...TRIAL_OFFER, isEligible }] });

  expect(await store.isTrialEligible()).toBe(isEligible);
});

it('buys the trial offer that it listed', async () => {
  const store = createStore();

  await store.purchase('year');

  expect(store.billing.purchaseOffer).toHaveBeenCalledWith(PRODUCT_IDS.year, 'trial');
});

it('sells no second plan to a subscriber', async () => {
  const store = createStore({ purchases: [{ productId: PRODUCT_IDS.week }] });

  await store.purchase('year');

  expect(store.billing.purchaseOffer).not.toHaveBeenCalled();
});

it('treats a store without products as unavailable', async () => {
  await expect(createStore({ offers: [] }).listPlans()).rejects.toMatchObject({
    code: 'storeUnavailable',
  });
});

it('reports a native purchase error as purchaseFailed', async () => {
  const store = createStore();
  store.billing.purchaseOffer.mockRejectedValue(new Error('responseCode 6'));

  await expect(store.purchase('year')).rejects.toMatchObject({ code: 'purchaseFailed' });
});

it('reports a declined store sign-in as cancelled', async () => {
  const store = createStore();
  store.billing.syncPurchases.mockResolvedValue('cancelled');

  await expect(store.restore()).rejects.toMatchObject({ code: 'cancelled' });
});
