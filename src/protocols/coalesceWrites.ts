import { concatBytes } from '@noble/hashes/utils.js';
import type { ByteStream } from './byteStream';

/** Joins the writes of one tick, because an SSH channel encrypts a packet for each write. */
export function coalesceWrites(stream: ByteStream): ByteStream {
  const queuedChunks: Uint8Array[] = [];

  function flushWrites(): void {
    if (queuedChunks.length > 0) {
      stream.write(concatBytes(...queuedChunks.splice(0)));
    }
  }

  return {
    ...stream,
    write(bytes) {
      if (queuedChunks.length === 0) {
        queueMicrotask(flushWrites);
      }
      queuedChunks.push(bytes);
    },
    callWhenDrained(callback) {
      flushWrites();
      stream.callWhenDrained(callback);
    },
    close() {
      flushWrites();
      stream.close();
    },
  };
}
