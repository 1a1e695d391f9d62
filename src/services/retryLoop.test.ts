import { createFakeAdapters } from '../../test/fakes/createFakeAdapters';
import { AppError } from '../utils/appError';
import { createRetryLoop } from './retryLoop';

function startFailingLoop(error = new AppError('relayUnreachable', 'refused')) {
  const adapters = createFakeAdapters();
  const reportError = jest.fn();
  const attemptTimesMs: number[] = [];
  const loop = createRetryLoop({ adapters, errorReporter: { reportError } }, () => {
    attemptTimesMs.push(Date.now());
    return Promise.reject(error);
  });
  loop.startAttempts();
  return { adapters, reportError, attemptTimesMs, loop };
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('doubles the delay up to 30 s, less a jitter of at most half', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);
  const { attemptTimesMs } = startFailingLoop();

  await jest.advanceTimersByTimeAsync(46_000);

  expect(attemptTimesMs).toEqual([0, 500, 1_500, 3_500, 7_500, 15_500, 30_500, 45_500]);
});

it('retries at once when the network changes', () => {
  const { adapters, attemptTimesMs } = startFailingLoop();

  adapters.network.setOnline(true);

  expect(attemptTimesMs).toEqual([0, 0]);
});

it('makes no attempt after it is stopped', async () => {
  const { adapters, attemptTimesMs, loop } = startFailingLoop();

  loop.stopAttempts();
  adapters.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(attemptTimesMs).toEqual([0]);
});

it.each([
  ['relayUnreachable', 0],
  ['storageWriteFailed', 1],
])('reports a series of %s errors %i times', async (code, expectedCount) => {
  const { reportError } = startFailingLoop(new AppError(code, 'failed'));

  await jest.advanceTimersByTimeAsync(60_000);

  expect(reportError).toHaveBeenCalledTimes(expectedCount);
});
