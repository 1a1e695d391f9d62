import { noop } from 'es-toolkit';
import { createFakeAppState, createFakeNetwork } from '../../../test/fakes/fakeDevice';
import { AppError } from '../../utils/appError';
import { createProgressTracker } from './progressTracker';
import { retryAfterDrop } from './retryAfterDrop';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startFailingAttempts({ phase = 'transferring', code = 'connectionLost' } = {}) {
  const adapters = { network: createFakeNetwork(), appState: createFakeAppState() };
  const controller = new AbortController();
  const tracker = createProgressTracker(noop);
  const attempt = jest.fn().mockRejectedValue(new AppError(code, 'attempt failed'));
  tracker.startPhase(phase);
  const outcome = retryAfterDrop({ adapters, tracker, signal: controller.signal }, attempt).catch(
    (error) => error.code,
  );
  return { adapters, controller, attempt, outcome };
}

it.each([
  ['a download that never connected', { phase: 'connecting' }],
  ['an error that is not about the connection', { code: 'sftpNoSuchFile' }],
])('does not retry %s', async (_name, options) => {
  const { attempt, outcome } = startFailingAttempts(options);

  await outcome;

  expect(attempt).toHaveBeenCalledTimes(1);
});

it('retries without waiting for the backoff when the network changes', async () => {
  const { adapters, attempt, outcome } = startFailingAttempts();
  await jest.advanceTimersByTimeAsync(4 * 60_000);
  attempt.mockResolvedValue('finished');

  adapters.network.setOnline(true);

  expect(await outcome).toBe('finished');
});

it('fails after about five minutes without progress', async () => {
  const { outcome } = startFailingAttempts();

  await jest.advanceTimersByTimeAsync(5.5 * 60_000);

  expect(await outcome).toBe('connectionLost');
});

it('stops waiting when the signal aborts', async () => {
  const { controller, outcome } = startFailingAttempts();
  await jest.advanceTimersByTimeAsync(500);

  controller.abort();

  expect(await outcome).toBe('cancelled');
});
