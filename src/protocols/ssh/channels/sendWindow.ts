import { MessageType } from '../messageType';
import { createProtocolError } from '../sshErrors';
import type { SendMessage } from '../wire';
import { MAX_UINT32 } from '../wire';

/** The payload size that every implementation accepts (RFC 4253, section 6.1). */
export const MAX_CHANNEL_PACKET_BYTES = 32 * 1024;

export type SendWindow = ReturnType<typeof createSendWindow>;

/** Sends one channel's data as fast as the peer's window allows (RFC 4254, section 5.2). */
export function createSendWindow(
  sendToChannel: SendMessage,
  initialWindowBytes: number,
  peerPacketBytes: number,
) {
  if (peerPacketBytes === 0) {
    throw createProtocolError('the maximum packet size of the channel is 0');
  }
  const maxPacketBytes = Math.min(peerPacketBytes, MAX_CHANNEL_PACKET_BYTES);
  const queuedChunks: Uint8Array[] = [];
  const drainCallbacks: (() => void)[] = [];
  let windowBytes = initialWindowBytes;
  let inputState: 'open' | 'ending' | 'ended' = 'open';

  function sendQueuedChunks(): void {
    for (let chunk = queuedChunks[0]; chunk && windowBytes > 0; chunk = queuedChunks[0]) {
      const data = chunk.subarray(0, Math.min(windowBytes, maxPacketBytes));
      if (data.length === chunk.length) {
        queuedChunks.shift();
      } else {
        queuedChunks[0] = chunk.subarray(data.length);
      }
      windowBytes -= data.length;
      sendToChannel(MessageType.channelData, data);
    }
    if (inputState === 'ending' && queuedChunks.length === 0) {
      inputState = 'ended';
      sendToChannel(MessageType.channelEof);
    }
    while (queuedChunks.length === 0 && drainCallbacks.length > 0) {
      drainCallbacks.shift()?.();
    }
  }

  return {
    write: (bytes: Uint8Array) => {
      if (inputState === 'open' && bytes.length > 0) {
        queuedChunks.push(bytes);
        sendQueuedChunks();
      }
    },
    callWhenDrained: (callback: () => void) => {
      drainCallbacks.push(callback);
      sendQueuedChunks();
    },
    endInput: () => {
      if (inputState === 'open') {
        inputState = 'ending';
        sendQueuedChunks();
      }
    },
    extendWindow: (byteCount: number) => {
      windowBytes += byteCount;
      if (windowBytes > MAX_UINT32) {
        throw createProtocolError(`windowBytes ${windowBytes} exceeds MAX_UINT32`);
      }
      sendQueuedChunks();
    },
  };
}
