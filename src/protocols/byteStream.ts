import type { AppError } from '../utils/appError';

export interface ByteStreamHandlers {
  onData: (bytes: Uint8Array) => void;
  /** Called once, when the peer or the network ends the stream. Not called after `close()`. */
  onClose: (error?: AppError) => void;
}

/** The operations that a socket, a WebSocket or an SSH channel supplies to a ByteStream. */
interface ByteStreamBackend {
  /** Takes ownership of `bytes`. A write failure is reported through `onClose`. */
  write: (bytes: Uint8Array) => void;
  /** Omitted by a backend that does not report its queue, whose writes count as sent at once. */
  callWhenDrained?: (callback: () => void) => void;
  /** Asks the peer to stop sending. Bytes already in flight are still delivered. */
  pause: () => void;
  resume: () => void;
  close: () => void;
}

/** An ordered, reliable, bidirectional stream with one consumer. */
export interface ByteStream extends ByteStreamBackend {
  /** Calls `callback` once no written bytes are queued. It may not if the stream closes first. */
  callWhenDrained: (callback: () => void) => void;
  /** Delivers everything received so far, in order, and then each event as it arrives. */
  setHandlers: (handlers: ByteStreamHandlers) => void;
}

interface ByteStreamSource {
  stream: ByteStream;
  emitData: (bytes: Uint8Array) => void;
  emitClose: (error?: AppError) => void;
}

/** Wraps `backend` with the buffering and close-once rules that every ByteStream shares. */
export function createByteStream(backend: ByteStreamBackend): ByteStreamSource {
  const pendingEvents: ((handlers: ByteStreamHandlers) => void)[] = [];
  let currentHandlers: ByteStreamHandlers | undefined;
  let state: 'open' | 'closedByPeer' | 'closed' = 'open';

  function deliverPendingEvents(): void {
    while (currentHandlers && state !== 'closed' && pendingEvents.length > 0) {
      pendingEvents.shift()?.(currentHandlers);
    }
  }

  return {
    stream: {
      pause: backend.pause,
      resume: backend.resume,
      callWhenDrained: backend.callWhenDrained ?? ((callback) => callback()),
      write(bytes) {
        if (state === 'open') {
          backend.write(bytes);
        }
      },
      close() {
        if (state !== 'closed') {
          state = 'closed';
          backend.close();
        }
      },
      setHandlers(handlers) {
        currentHandlers = handlers;
        deliverPendingEvents();
      },
    },
    emitData(bytes) {
      if (state === 'open') {
        pendingEvents.push((handlers) => handlers.onData(bytes));
        deliverPendingEvents();
      }
    },
    emitClose(error) {
      if (state === 'open') {
        state = 'closedByPeer';
        pendingEvents.push((handlers) => handlers.onClose(error));
        deliverPendingEvents();
      }
    },
  };
}
