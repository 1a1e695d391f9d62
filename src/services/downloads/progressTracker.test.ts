import { createProgressTracker } from './progressTracker';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function recordOneSecondOfProgress() {
  const reports = [];
  const tracker = createProgressTracker((progress) => reports.push(progress));
  tracker.startPhase('transferring', 1_000_000);
  for (let index = 0; index < 100; index++) {
    jest.advanceTimersByTime(10);
    tracker.addBytes(1_000);
  }
  return reports;
}

it('reports the phase and then five times a second', () => {
  expect(recordOneSecondOfProgress()).toHaveLength(6);
});

it('reports the speed', () => {
  expect(recordOneSecondOfProgress().at(-1).bytesPerSecond).toBe(100_000);
});
