import { AppError } from '../../utils/appError';
import { createHistoryScroller } from './historyScroller';

const COMMAND_DURATION_MS = 100;

beforeEach(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());

function createScroller(commandDurationMs = COMMAND_DURATION_MS) {
  const events: (number | string)[] = [];
  const reportError = jest.fn();
  let offset = 0;

  function runCommand(event: number | string, signal: AbortSignal) {
    return new Promise((resolve, reject) => {
      setTimeout(() => resolve(events.push(event)), commandDurationMs);
      signal.addEventListener('abort', () => reject(new AppError('cancelled', 'aborted')));
    });
  }

  const scroller = createHistoryScroller({
    history: {
      async scrollLines(lineCount, signal) {
        await runCommand(lineCount, signal);
        offset = Math.min(0, offset + lineCount);
        return offset < 0;
      },
      async scrollToBottom(signal) {
        await runCommand('bottom', signal);
      },
    },
    onChange: jest.fn(),
    reportError,
  });
  const typeKey = (key: string) => scroller.scrollToBottom(() => events.push(key));
  return { ...scroller, events, reportError, typeKey };
}

it('merges the scrolls that arrive while a command is running', async () => {
  const { scrollLines, events } = createScroller();
  scrollLines(-1);
  await jest.advanceTimersByTimeAsync(1);

  [-2, -3, 1].forEach(scrollLines);
  await jest.runAllTimersAsync();

  expect(events).toEqual([-1, -4]);
});

it('forwards input synchronously while the pane is not scrolled', () => {
  const { typeKey, events } = createScroller();

  typeKey('a');

  expect(events).toEqual(['a']);
});

it('returns to the bottom once before forwarding input in order', async () => {
  const { scrollLines, typeKey, events } = createScroller();
  scrollLines(-5);
  await jest.advanceTimersByTimeAsync(1);

  ['a', 'b'].forEach(typeKey);
  await jest.runAllTimersAsync();

  expect(events).toEqual([-5, 'bottom', 'a', 'b']);
});

it('holds input for at most 3 seconds if a command does not answer', async () => {
  const { scrollLines, typeKey, events, reportError } = createScroller(60_000);
  scrollLines(-5);
  await jest.advanceTimersByTimeAsync(1);

  typeKey('a');
  await jest.advanceTimersByTimeAsync(3_000);

  expect(events).toEqual(['a']);
  expect(reportError).not.toHaveBeenCalled();
});
