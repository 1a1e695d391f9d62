import { AppError } from '../../../utils/appError';
import { decodeBase64, encodeBase64 } from '../../../utils/encoding';

const LINE_PATTERN = /.{1,70}/g;
/** Smart punctuation turns the hyphens of a boundary into en and em dashes. */
const DASH_PATTERN = /[\u2010-\u2015\u2212]/g;
const BEGIN_PATTERN = /BEGIN\s+((?:[A-Z0-9]+\s+){0,2}PRIVATE\s+KEY)/;
const END_PATTERN = /-\s*END\s/;
/** Line breaks that are escaped for JSON or an .env file, mail quoting and invisible characters. */
const IGNORED_TEXT_PATTERN = /\\[rn]|[\s>\\\u200b-\u200f\u2060-]/g;
const BASE64_PATTERN = /^[A-Za-z0-9+/]+={0,2}$/;

export interface PemBlock {
  /** For example `OPENSSH PRIVATE KEY`. */
  label: string;
  bytes: Uint8Array;
}

export function encodePem({ label, bytes }: PemBlock): string {
  const body = encodeBase64(bytes).replace(LINE_PATTERN, '$&\n');
  return `-----BEGIN ${label}-----\n${body}-----END ${label}-----\n`;
}

/** Finds the first private key block in `pastedText` (RFC 7468), whatever text surrounds it. */
export function findPrivateKeyBlock(pastedText: string): PemBlock | undefined {
  const text = pastedText.replace(DASH_PATTERN, '-');
  const beginMatch = BEGIN_PATTERN.exec(text);
  if (!beginMatch?.[1]) {
    return undefined;
  }
  const label = beginMatch[1].replace(/\s+/g, ' ');
  const remainder = text.slice(beginMatch.index + beginMatch[0].length);
  const endIndex = remainder.search(END_PATTERN);
  const content = remainder.slice(0, endIndex);
  if (label.includes('ENCRYPTED') || content.includes('Proc-Type:')) {
    throw new AppError('keyEncryptionUnsupported', `the ${label} block is encrypted`);
  }
  const body = content.replace(IGNORED_TEXT_PATTERN, '');
  if (endIndex < 0 || !BASE64_PATTERN.test(body) || body.length % 4 !== 0) {
    throw new AppError('keyDamaged', `the ${label} block is truncated or is not base64`);
  }
  return { label, bytes: decodeBase64(body) };
}
