export const ESC_BYTE = 0x1b;

const MAX_SEQUENCE_LENGTH = 256;
/** An unfinished escape sequence, control sequence, or OSC or DCS string. */
const INCOMPLETE_SEQUENCE_PATTERN = /^\x1b(?:[ -/]*|\[[ -?]*|[\]P][^\x07\n]*)$/;
const INCOMPLETE_UTF8_PATTERN = /(?:[\xc2-\xf4]|[\xe0-\xf4][\x80-\xbf]|[\xf0-\xf4][\x80-\xbf]{2})$/;

/** Returns the length of the longest prefix of `bytes` that ends between sequences and characters. */
export function getCompleteLength(bytes: Uint8Array): number {
  const tail = bytes.subarray(-MAX_SEQUENCE_LENGTH);
  const escapeIndex = tail.lastIndexOf(ESC_BYTE);
  const lastSequence = escapeIndex === -1 ? '' : String.fromCharCode(...tail.subarray(escapeIndex));
  const match =
    INCOMPLETE_SEQUENCE_PATTERN.exec(lastSequence) ??
    INCOMPLETE_UTF8_PATTERN.exec(String.fromCharCode(...tail.subarray(-3)));
  return bytes.length - (match?.[0].length ?? 0);
}
