import { Mutex, noop } from 'es-toolkit';
import { hasErrorCode } from '../../utils/appError';
import { runExclusive } from '../../utils/runExclusive';
import type { RemoteHistory } from '../multiplexers/multiplexer.types';

/** The longest that typed input waits for the pane to return to its live screen. */
const MAX_INPUT_DELAY_MS = 3_000;

interface HistoryScrollerOptions {
  history: RemoteHistory | undefined;
  onChange: (isScrolledBack: boolean) => void;
  reportError: (error: unknown) => void;
}

/** Runs one remote scroll command at a time, and merges the requests that arrive during it. */
export function createHistoryScroller({ history, onChange, reportError }: HistoryScrollerOptions) {
  const mutex = new Mutex();
  let commandController = new AbortController();
  let pendingLineCount: number | undefined;
  let isScrolledBack = false;

  function setScrolledBack(newValue: boolean): void {
    if (newValue !== isScrolledBack) {
      isScrolledBack = newValue;
      onChange(newValue);
    }
  }

  function abortCommands(): void {
    commandController.abort();
    commandController = new AbortController();
  }

  function enqueueTask(task: () => Promise<void>): void {
    runExclusive(mutex, task).catch((error: unknown) => {
      if (!hasErrorCode(error, 'cancelled', 'connectionLost')) {
        reportError(error);
      }
    });
  }

  async function sendPendingScroll(): Promise<void> {
    const lineCount = Math.round(pendingLineCount ?? 0);
    pendingLineCount = undefined;
    if (history && lineCount !== 0) {
      setScrolledBack(await history.scrollLines(lineCount, commandController.signal));
    }
  }

  return {
    scrollLines(lineCount: number): void {
      const isQueued = pendingLineCount !== undefined;
      pendingLineCount = (pendingLineCount ?? 0) + lineCount;
      if (!isQueued) {
        enqueueTask(sendPendingScroll);
      }
    },
    /** Calls `onFinish` in request order, and synchronously if the pane is not scrolled. */
    scrollToBottom: (onFinish: () => void = noop): void => {
      if (!history || (!isScrolledBack && !mutex.isLocked)) {
        onFinish();
        return;
      }
      pendingLineCount = undefined;
      const timer = setTimeout(abortCommands, MAX_INPUT_DELAY_MS);
      enqueueTask(async () => {
        try {
          if (isScrolledBack) {
            setScrolledBack(false);
            await history.scrollToBottom(commandController.signal);
          }
        } finally {
          clearTimeout(timer);
          onFinish();
        }
      });
    },
    dispose(): void {
      pendingLineCount = undefined;
      abortCommands();
    },
  };
}
