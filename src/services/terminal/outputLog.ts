import { concatBytes } from '@noble/hashes/utils.js';

const MAX_BATCH_BYTES = 64 * 1024;
/** `concatBytes` takes each chunk as an argument. */
const MAX_BATCH_CHUNK_COUNT = 4_096;

interface OutputChunk {
  bytes: Uint8Array;
  receivedAtMs: number;
  isReplay: boolean;
}

/** The output that follows a session's snapshot, and how much of it the page has been sent. */
export function createOutputLog() {
  const chunks: OutputChunk[] = [];
  let sentChunkCount = 0;
  let sentByteCount = 0;
  let unsentByteCount = 0;

  function markNextChunkSent(chunk: OutputChunk): void {
    chunk.isReplay = true;
    sentChunkCount++;
    sentByteCount += chunk.bytes.length;
    unsentByteCount -= chunk.bytes.length;
  }

  function markAllUnsent(): void {
    unsentByteCount += sentByteCount;
    sentChunkCount = 0;
    sentByteCount = 0;
  }

  function removeSentChunks(): void {
    chunks.splice(0, sentChunkCount);
    sentChunkCount = 0;
    sentByteCount = 0;
  }

  return {
    getSentByteCount: () => sentByteCount,
    getUnsentByteCount: () => unsentByteCount,
    removeSentChunks,
    appendChunk(bytes: Uint8Array): void {
      chunks.push({ bytes, receivedAtMs: Date.now(), isReplay: false });
      unsentByteCount += bytes.length;
    },
    /** Returns the next unsent chunks that are all replays or all new, and marks them sent. */
    takeBatch(): { bytes: Uint8Array; isReplay: boolean } {
      const byteLimit = sentByteCount + MAX_BATCH_BYTES;
      const batch: Uint8Array[] = [];
      const isReplay = chunks[sentChunkCount]?.isReplay ?? false;
      for (const chunk of chunks.slice(sentChunkCount, sentChunkCount + MAX_BATCH_CHUNK_COUNT)) {
        if (chunk.isReplay !== isReplay || sentByteCount >= byteLimit) {
          break;
        }
        batch.push(chunk.bytes);
        markNextChunkSent(chunk);
      }
      return { bytes: concatBytes(...batch), isReplay };
    },
    /** Starts again for a new page. A chunk sent before, or older than `maxAgeMs`, is a replay. */
    rewindLog(maxAgeMs: number): void {
      const oldestNewTimeMs = Date.now() - maxAgeMs;
      markAllUnsent();
      for (const chunk of chunks) {
        chunk.isReplay ||= chunk.receivedAtMs < oldestNewTimeMs;
      }
    },
    /** Keeps only the newest chunks, up to `maxByteCount`, and marks them unsent. */
    truncateLog(maxByteCount: number): void {
      markAllUnsent();
      for (const chunk of chunks) {
        if (unsentByteCount > maxByteCount) {
          markNextChunkSent(chunk);
        }
      }
      removeSentChunks();
    },
  };
}
