import { createFakeAppState, createFakeNetwork } from '../../../test/fakes/fakeDevice';
import { AppError } from '../../utils/appError';
import { createErrorReporter } from '../errorReporter';
import { runInForeground } from '../runInForeground';
import { startFrameStream } from './frameStream';

const FRAME_RESULT = {
  stdout: Uint8Array.of(0x31, 0x0a, 0xff, 0xd8, 0xff),
  stderr: '',
  exitStatus: 0,
};
let stopStream;

function startStream(runCommand) {
  const adapters = { appState: createFakeAppState(), network: createFakeNetwork() };
  const options = {
    runCommand,
    device: { kind: 'simulator', id: 'A1' },
    onFrame: jest.fn(),
    onError: jest.fn(),
  };
  stopStream = runInForeground(adapters.appState, () =>
    startFrameStream({ adapters, errorReporter: createErrorReporter() }, options),
  );
  return { ...options, ...adapters };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => stopStream());

it('requests no frame while one is in flight', async () => {
  const { runCommand } = startStream(jest.fn(() => new Promise(() => undefined)));

  await jest.advanceTimersByTimeAsync(10_000);

  expect(runCommand).toHaveBeenCalledTimes(1);
});

it('requests no frame in the background', async () => {
  const { runCommand, appState } = startStream(jest.fn().mockResolvedValue(FRAME_RESULT));

  appState.setState('background');
  await jest.advanceTimersByTimeAsync(10_000);

  expect(runCommand).toHaveBeenCalledTimes(1);
});

it('resumes in the foreground', async () => {
  const { onFrame, appState } = startStream(jest.fn().mockResolvedValue(FRAME_RESULT));
  appState.setState('background');

  appState.setState('active');
  await jest.advanceTimersByTimeAsync(2_000);

  expect(onFrame.mock.calls.length).toBeGreaterThan(2);
});

it('continues after a lost connection', async () => {
  const error = new AppError('connectionLost', 'test');
  const { onFrame } = startStream(
    jest.fn().mockRejectedValueOnce(error).mockResolvedValue(FRAME_RESULT),
  );

  await jest.advanceTimersByTimeAsync(2_000);

  expect(onFrame).toHaveBeenCalled();
});

it('does not repeat a refused login', async () => {
  const { runCommand } = startStream(
    jest.fn().mockRejectedValue(new AppError('keyRefused', 'test')),
  );

  await jest.advanceTimersByTimeAsync(60_000);

  expect(runCommand).toHaveBeenCalledTimes(1);
});
