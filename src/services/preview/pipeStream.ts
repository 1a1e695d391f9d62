import type { ByteStream } from '../../protocols/byteStream';
import type { AppError } from '../../utils/appError';

/** After this many bytes, the source is paused until the destination has sent them. */
export const HIGH_WATER_MARK_BYTES = 256 * 1024;

/** Copies `source` to `destination` with backpressure. `onEnd` follows the last byte's delivery. */
export function pipeStream(
  source: ByteStream,
  destination: ByteStream,
  onEnd: (error?: AppError) => void,
): void {
  let undrainedBytes = 0;
  let isPaused = false;

  function resumeSource(): void {
    undrainedBytes = 0;
    isPaused = false;
    source.resume();
  }

  source.setHandlers({
    onData(bytes) {
      undrainedBytes += bytes.length;
      destination.write(bytes);
      if (!isPaused && undrainedBytes >= HIGH_WATER_MARK_BYTES) {
        isPaused = true;
        source.pause();
        destination.callWhenDrained(resumeSource);
      }
    },
    onClose: (error) => destination.callWhenDrained(() => onEnd(error)),
  });
}
