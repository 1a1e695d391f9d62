import { MessageType } from '../messageType';
import { createProtocolError } from '../sshErrors';
import type { SendMessage } from '../wire';

/** Small steps keep most of the window available to the peer. */
const ADJUSTMENTS_PER_WINDOW = 8;

/** Grants the peer one channel's window again as its data is delivered, unless paused. */
export function createReceiveWindow(sendToChannel: SendMessage, windowBytes: number) {
  let consumedBytes = 0;
  let isPaused = false;

  function extendIfDue(): void {
    if (!isPaused && consumedBytes >= windowBytes / ADJUSTMENTS_PER_WINDOW) {
      sendToChannel(MessageType.channelWindowAdjust, consumedBytes);
      consumedBytes = 0;
    }
  }

  return {
    deliverData: (bytes: Uint8Array, onData?: (bytes: Uint8Array) => void) => {
      consumedBytes += bytes.length;
      if (consumedBytes > windowBytes) {
        throw createProtocolError(
          `consumedBytes ${consumedBytes} exceeds windowBytes ${windowBytes}`,
        );
      }
      onData?.(bytes);
      extendIfDue();
    },
    pause: () => {
      isPaused = true;
    },
    resume: () => {
      isPaused = false;
      extendIfDue();
    },
  };
}
