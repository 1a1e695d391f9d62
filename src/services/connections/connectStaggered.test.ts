import { AppError } from '../../utils/appError';
import { ATTEMPT_INTERVAL_MS, connectStaggered } from './connectStaggered';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startConnecting(elapsedMs: number) {
  const controller = new AbortController();
  const attempts = [];
  const connectPromise = connectStaggered(
    ({ signal }) => new Promise((resolve, reject) => attempts.push({ signal, resolve, reject })),
    { host: 'example.test', port: 22, timeoutMs: 10_000, signal: controller.signal },
  );
  await jest.advanceTimersByTimeAsync(elapsedMs);
  return { controller, attempts, connectPromise };
}

it('opens one socket to a host that answers within the interval', async () => {
  const { attempts } = await startConnecting(ATTEMPT_INTERVAL_MS - 1);

  attempts[0].resolve({});
  await jest.advanceTimersByTimeAsync(10_000);

  expect(attempts).toHaveLength(1);
});

it('resolves with a later socket that connects first, and cancels the earlier one', async () => {
  const { attempts, connectPromise } = await startConnecting(ATTEMPT_INTERVAL_MS);
  const stream = {};

  attempts[1].resolve(stream);

  expect(await connectPromise).toBe(stream);
  expect(attempts[0].signal.aborted).toBe(true);
});

it('closes only the second of two sockets that connect at once', async () => {
  const { attempts, connectPromise } = await startConnecting(ATTEMPT_INTERVAL_MS);
  const streams = [{ close: jest.fn() }, { close: jest.fn() }];

  attempts.forEach(({ resolve }, index) => resolve(streams[index]));
  await connectPromise;

  expect(streams.map(({ close }) => close.mock.calls.length)).toEqual([0, 1]);
});

it('rejects with the first failure, and starts no more attempts', async () => {
  const { attempts, connectPromise } = await startConnecting(ATTEMPT_INTERVAL_MS);

  attempts[0].reject(new AppError('connectTimeout', 'set by the test'));

  await expect(connectPromise).rejects.toMatchObject({ code: 'connectTimeout' });
  expect(jest.getTimerCount()).toBe(0);
});

it('cancels every attempt when its signal aborts', async () => {
  const { attempts, controller } = await startConnecting(ATTEMPT_INTERVAL_MS);

  controller.abort();

  expect(attempts.map(({ signal }) => signal.aborted)).toEqual([true, true]);
});
