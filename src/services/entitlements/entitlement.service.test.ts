import { millisecondsInDay } from 'date-fns/constants';
import { buildProEntitlement, createFakeEntitlements } from '../../../test/fakes/fakeEntitlements';
import { startTestRuntime } from '../../../test/support/startTestRuntime';

async function startPhone(
  overrides = { entitlements: createFakeEntitlements(buildProEntitlement('month')) },
) {
  const { runtime, adapters } = await startTestRuntime(overrides);
  async function readEntitlement() {
    await jest.advanceTimersByTimeAsync(0);
    return runtime.entitlementStore.getState();
  }
  await readEntitlement();
  return { ...runtime.entitlementService, adapters, store: adapters.entitlements, readEntitlement };
}

beforeEach(() => jest.useFakeTimers());

it('keeps Pro after a relaunch while the store is unavailable', async () => {
  const { adapters, store } = await startPhone();
  store.setState({ availability: 'unavailable' });

  const phone = await startPhone(adapters);

  expect(await phone.readEntitlement()).toMatchObject({ isPro: true });
});

it('ignores an empty answer while offline', async () => {
  const phone = await startPhone();
  phone.adapters.network.setOnline(false);

  phone.store.setState({ entitlement: { isPro: false } });

  expect(await phone.readEntitlement()).toMatchObject({ isPro: true });
});

it.each([
  [29, true],
  [31, false],
])('after %i days of a month without the store, isPro is %s', async (dayCount, isPro) => {
  const phone = await startPhone();
  phone.store.setState({ availability: 'unavailable' });

  await jest.advanceTimersByTimeAsync(dayCount * millisecondsInDay);

  expect(await phone.readEntitlement()).toMatchObject({ isPro });
});

it('notices an expiry that passed while the app was suspended', async () => {
  const phone = await startPhone();
  jest.setSystemTime(Date.now() + 31 * millisecondsInDay);

  phone.adapters.appState.setState('active');

  expect(await phone.readEntitlement()).toMatchObject({ isPro: false });
});

it('ends Pro at the time of a refund', async () => {
  const phone = await startPhone();

  phone.store.setState({ entitlement: { isPro: false } });

  expect(await phone.readEntitlement()).toEqual({
    isPro: false,
    expiresAt: new Date().toISOString(),
  });
});

it.each(['pending', 'cancelled'])('stays free after a %s purchase', async (purchaseResult) => {
  const phone = await startPhone({});
  phone.store.setState({ purchaseResult });

  expect(await phone.purchasePlan('year')).toBe(purchaseResult);
  expect(await phone.readEntitlement()).toEqual({ isPro: false });
});

it('restores a purchase that was made on another phone', async () => {
  const phone = await startPhone({});
  phone.store.state.entitlement = buildProEntitlement();

  expect(await phone.restorePurchases()).toBe('restored');
});
