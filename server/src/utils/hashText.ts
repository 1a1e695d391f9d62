import { createHash } from 'node:crypto';

/** Returns the SHA-256 of the UTF-8 encoding of `text`, in lowercase hexadecimal. */
export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}
