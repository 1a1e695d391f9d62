import { concatBytes } from '@noble/hashes/utils.js';
import { encodeUtf8 } from '../../utils/encoding';
import { joinBytes } from '../../utils/joinBytes';

/** Its first character occurs only once, so matching never needs to backtrack. */
export const OUTPUT_MARKER = '@holdfast-output';

const MARKER_LINE = encodeUtf8(`${OUTPUT_MARKER}\n`);
const MAX_PREAMBLE_BYTES = 1_024;

/** Collects the first `maxBytes` bytes that follow the marker line in one output stream. */
export function createOutputCollector(maxBytes: number) {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  let preamble: Uint8Array = new Uint8Array(0);
  let matchedLength = 0;

  function hasSeenMarker(): boolean {
    return matchedLength === MARKER_LINE.length;
  }

  function skipPreamble(bytes: Uint8Array): Uint8Array {
    let index = 0;
    for (; index < bytes.length && !hasSeenMarker(); index += 1) {
      if (bytes[index] === MARKER_LINE[matchedLength]) {
        matchedLength += 1;
      } else {
        matchedLength = bytes[index] === MARKER_LINE[0] ? 1 : 0;
      }
    }
    preamble = concatBytes(preamble, bytes.subarray(0, index)).slice(-MAX_PREAMBLE_BYTES);
    return bytes.subarray(index);
  }

  return {
    hasSeenMarker,
    getByteCount: () => byteCount,
    hasOverflowed: () => byteCount > maxBytes,
    /** The end of what the login shell printed before the marker. */
    getPreamble: () => preamble,
    appendBytes: (bytes: Uint8Array): void => {
      const output = hasSeenMarker() ? bytes : skipPreamble(bytes);
      if (byteCount < maxBytes && output.length > 0) {
        chunks.push(output.subarray(0, maxBytes - byteCount));
      }
      byteCount += output.length;
    },
    getOutput: () => joinBytes(chunks),
  };
}

export type OutputCollector = ReturnType<typeof createOutputCollector>;
