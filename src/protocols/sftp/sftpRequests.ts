import { AppError } from '../../utils/appError';
import { encodeFields, encodeMessage } from '../ssh/wire';

export const UINT32_RANGE = 2 ** 32;
/** The largest read or write that every server accepts (draft-ietf-secsh-filexfer-02, section 3). */
export const MAX_DATA_BYTES = 32 * 1024;

export const REQUEST_TYPE = {
  init: 1,
  open: 3,
  close: 4,
  read: 5,
  write: 6,
  opendir: 11,
  readdir: 12,
  remove: 13,
  realpath: 16,
  stat: 17,
};

export type RequestName = keyof typeof REQUEST_TYPE;

/** A number is a uint32; text and bytes are length-prefixed strings. */
export type SftpField = number | string | Uint8Array;

export function splitUint64(value: number): [high: number, low: number] {
  return [Math.floor(value / UINT32_RANGE), value % UINT32_RANGE];
}

export function encodePacket(type: number, fields: readonly SftpField[]): Uint8Array {
  // OpenSSH's server exits on such a path, which would fail every other request too.
  if (fields.some((field) => typeof field === 'string' && field.includes('\0'))) {
    throw new AppError('sftpNoSuchFile', 'path contains a NUL character');
  }
  return encodeFields(encodeMessage(type, ...fields));
}
