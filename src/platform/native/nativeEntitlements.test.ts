import { createNativeEntitlements } from './nativeEntitlements';

const mockSubscription = { remove: jest.fn() };
const mockModule = { addListener: jest.fn(() => mockSubscription) };

jest.mock('expo', () => ({ requireNativeModule: () => mockModule }));

it.each([
  ['ios', 'apple.com'],
  ['android', 'play.google.com'],
])("links %s to its store's own pages", (operatingSystem, domain) => {
  expect(createNativeEntitlements(operatingSystem)).toMatchObject({
    termsUrl: expect.stringContaining(domain),
    manageUrl: expect.stringContaining(domain),
  });
});

it("subscribes to the module's purchase updates until it is unsubscribed", () => {
  const listener = jest.fn();

  createNativeEntitlements('ios').onChange(listener)();

  expect(mockModule.addListener).toHaveBeenCalledWith('onPurchasesChange', listener);
  expect(mockSubscription.remove).toHaveBeenCalledTimes(1);
});
