import { noop } from 'es-toolkit';
import { createByteStream } from '../../../src/protocols/byteStream';

export type MemoryLink = ReturnType<typeof createMemoryLink>;

/** A reliable stream whose far end is `onBytes` and `sendBytes`. It works under fake timers. */
export function createMemoryLink(onBytes: (bytes: Uint8Array) => void, roundTripMs = 0) {
  const heldDeliveries: (() => void)[] = [];
  let isBlackhole = false;
  let isClosed = false;
  let writeCount = 0;

  function scheduleDelivery(deliverEvent: () => void): void {
    if (isBlackhole) {
      heldDeliveries.push(deliverEvent);
    } else if (roundTripMs > 0) {
      setTimeout(deliverEvent, roundTripMs / 2);
    } else {
      Promise.resolve().then(deliverEvent);
    }
  }

  const { stream, emitData, emitClose } = createByteStream({
    write(bytes) {
      writeCount += 1;
      scheduleDelivery(() => onBytes(bytes));
    },
    pause: noop,
    resume: noop,
    close: () => (isClosed = true),
  });

  return {
    stream,
    sendBytes: (bytes: Uint8Array) => scheduleDelivery(() => emitData(bytes)),
    close: () => scheduleDelivery(() => emitClose()),
    isClosedByClient: () => isClosed,
    getWriteCount: () => writeCount,
    /** When it ends, everything that was held is delivered, as TCP would retransmit it. */
    setBlackhole(isEnabled: boolean): void {
      isBlackhole = isEnabled;
      heldDeliveries.splice(0).forEach(scheduleDelivery);
    },
  };
}
