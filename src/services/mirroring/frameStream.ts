import { delay } from 'es-toolkit';
import type { RunCommand } from '../../protocols/remoteCommand.types';
import type { MirrorDevice } from '../../types/preview.types';
import type { Unsubscribe } from '../../types/subscription.types';
import type { AppError } from '../../utils/appError';
import { hasErrorCode, toAppError } from '../../utils/appError';
import { isRetryableConnectError } from '../connections/connectErrors';
import type { RetryLoopDependencies } from '../retryLoop';
import { createRetryLoop } from '../retryLoop';
import type { Frame } from './captureFrame';
import { captureFrame } from './captureFrame';

/** Leaves the shared connection idle between frames, so that terminals stay responsive. */
const CHANGED_FRAME_DELAY_MS = 100;
const UNCHANGED_FRAME_DELAY_MS = 500;

interface FrameStreamOptions {
  runCommand: RunCommand;
  device: MirrorDevice;
  onFrame: (frame: Frame) => void;
  onError: (error: AppError) => void;
}

/** Captures the screen of `device`, one frame at a time, until the returned function is called. */
export function startFrameStream(
  dependencies: RetryLoopDependencies,
  { runCommand, device, onFrame, onError }: FrameStreamOptions,
): Unsubscribe {
  let previousFrame: Frame | undefined;

  const retryLoop = createRetryLoop(dependencies, async (signal) => {
    try {
      const frame = await captureFrame(runCommand, device, { previousFrame, signal });
      const delayMs = frame === previousFrame ? UNCHANGED_FRAME_DELAY_MS : CHANGED_FRAME_DELAY_MS;
      previousFrame = frame;
      onFrame(frame);
      await delay(delayMs, { signal });
      return 'continue';
    } catch (error) {
      if (!signal.aborted) {
        onError(toAppError(error));
      }
      const isRetryable =
        isRetryableConnectError(error) || hasErrorCode(error, 'captureFailed', 'commandTimeout');
      return isRetryable ? 'retry' : 'done';
    }
  });

  retryLoop.startAttempts();
  return retryLoop.dispose;
}
