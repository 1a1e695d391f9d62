import { AppError } from '../../../utils/appError';
import { openWithWatchdog } from './linkWatchdog';

beforeEach(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());

const unreachableError = new AppError('hostUnreachable', 'no route');

async function startOutage(diagnoseOutage: jest.Mock) {
  const handlers = {
    onOutput: jest.fn(),
    onLinkChange: jest.fn(),
    onRoundTrip: jest.fn(),
    onEnd: jest.fn(),
  };
  const attempt = new AbortController();
  const openTransport = jest.fn().mockResolvedValue({ probeLink: jest.fn() });
  const request = { handlers, signal: attempt.signal, getSize: jest.fn() };
  const transport = await openWithWatchdog(request, diagnoseOutage, openTransport);
  const setLinkUp = (isUp: boolean) =>
    openTransport.mock.lastCall[0].onLinkChange({ isUp, lastContactAtMs: 0 });
  setLinkUp(false);
  return { handlers, attempt, transport, setLinkUp };
}

it('ends the transport with the diagnosis once the host is reachable', async () => {
  const error = new AppError('sessionEnded', 'no server');
  const { handlers } = await startOutage(
    jest.fn().mockRejectedValueOnce(unreachableError).mockResolvedValue(error),
  );

  await jest.advanceTimersByTimeAsync(1_000);

  expect(handlers.onEnd).toHaveBeenCalledWith({ kind: 'lost', error });
});

it('discards a diagnosis that finishes after the link has returned', async () => {
  const error = new AppError('moshUdpBlocked', 'no reply');
  const { handlers, setLinkUp } = await startOutage(
    jest.fn(() => new Promise((resolve) => setTimeout(resolve, 500, error))),
  );

  setLinkUp(true);
  await jest.runAllTimersAsync();

  expect(handlers.onEnd).not.toHaveBeenCalled();
});

it('does not repeat a refused login', async () => {
  const diagnoseOutage = jest
    .fn()
    .mockRejectedValue(new AppError('authenticationFailed', 'refused'));
  await startOutage(diagnoseOutage);

  await jest.advanceTimersByTimeAsync(600_000);

  expect(diagnoseOutage).toHaveBeenCalledTimes(1);
});

it('prompts only when the user asks for a retry', async () => {
  const diagnoseOutage = jest.fn().mockRejectedValue(new AppError('promptRequired', 'code'));
  const { transport } = await startOutage(diagnoseOutage);

  transport.probeLink('networkChange');
  transport.probeLink('userRequest');

  expect(diagnoseOutage.mock.calls.map(([{ canPrompt }]) => canPrompt)).toEqual([
    false,
    false,
    true,
  ]);
});

it('stops when its transport is replaced', async () => {
  const { attempt } = await startOutage(jest.fn().mockRejectedValue(unreachableError));
  await jest.advanceTimersByTimeAsync(5_000);

  attempt.abort();

  expect(jest.getTimerCount()).toBe(0);
});
