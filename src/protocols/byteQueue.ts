/** Reassembles a stream's chunks into fields of known length, copying each byte at most once. */
interface ByteQueue {
  appendBytes: (bytes: Uint8Array) => void;
  /** Removes and returns `byteCount` bytes, or returns undefined while fewer are queued. */
  takeBytes: (byteCount: number) => Uint8Array | undefined;
}

export function createByteQueue(): ByteQueue {
  const chunks: Uint8Array[] = [];
  let queuedByteCount = 0;

  function copyBytes(byteCount: number): Uint8Array {
    const output = new Uint8Array(byteCount);
    let offset = 0;
    for (const [chunkIndex, chunk] of chunks.entries()) {
      const part = chunk.subarray(0, byteCount - offset);
      output.set(part, offset);
      offset += part.length;
      if (offset === byteCount) {
        chunks.splice(0, chunkIndex + 1, chunk.subarray(part.length));
        break;
      }
    }
    return output;
  }

  return {
    appendBytes(bytes) {
      if (queuedByteCount === 0) {
        chunks.length = 0;
      }
      chunks.push(bytes);
      queuedByteCount += bytes.length;
    },
    takeBytes(byteCount) {
      if (byteCount > queuedByteCount) {
        return undefined;
      }
      queuedByteCount -= byteCount;
      const [firstChunk] = chunks;
      if (!firstChunk || firstChunk.length < byteCount) {
        return copyBytes(byteCount);
      }
      chunks[0] = firstChunk.subarray(byteCount);
      return firstChunk.subarray(0, byteCount);
    },
  };
}
