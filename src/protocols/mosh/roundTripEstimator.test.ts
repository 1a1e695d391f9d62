import { noop } from 'es-toolkit';
import { createRoundTripEstimator } from './roundTripEstimator';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('measures a round trip across the 16-bit wraparound', () => {
  const onRoundTrip = jest.fn();
  const estimator = createRoundTripEstimator(onRoundTrip);
  jest.advanceTimersByTime(65_500);
  const { timestamp } = estimator.createTimestamps();

  jest.advanceTimersByTime(120);
  estimator.receiveTimestamps({ timestampReply: timestamp });

  expect(onRoundTrip).toHaveBeenCalledWith(120);
});

it.each([
  [30, 530],
  [1_000, undefined],
])('answers timestamp 500, held for %i ms, with %p', (heldMs, expectedReply) => {
  const estimator = createRoundTripEstimator(noop);
  estimator.receiveTimestamps({ timestamp: 500 });

  jest.advanceTimersByTime(heldMs);

  expect(estimator.createTimestamps().timestampReply).toBe(expectedReply);
});
