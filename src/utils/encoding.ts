export { fromByteArray as encodeBase64, toByteArray as decodeBase64 } from 'base64-js';

export const LINE_FEED = 0x0a;

const textEncoder = new TextEncoder();
const textDecoder = new TextDecoder();

export function encodeUtf8(text: string): Uint8Array {
  return textEncoder.encode(text);
}

/** Drops a leading byte order mark and replaces invalid sequences with U+FFFD. */
export function decodeUtf8(bytes: Uint8Array): string {
  return textDecoder.decode(bytes);
}
