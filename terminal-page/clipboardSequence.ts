import * as z from 'zod';
import { decodeBase64, decodeUtf8 } from '../src/utils/encoding';

export const CLIPBOARD_OSC_ID = 52;
const MAX_BASE64_LENGTH = 1_400_000;

const contentSchema = z.base64().min(1).max(MAX_BASE64_LENGTH);

/** Returns the text that an OSC 52 `payload` writes. A read request (`?`) gives `undefined`. */
export function parseClipboardWrite(payload: string): string | undefined {
  const content = contentSchema.safeParse(payload.split(';')[1]).data;
  return content && decodeUtf8(decodeBase64(content));
}
