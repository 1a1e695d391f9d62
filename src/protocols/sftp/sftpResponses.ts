import { AppError, toAppError } from '../../utils/appError';
import type { FrameFormat } from '../frameReader';
import { WireReader } from '../ssh/wire';
import type { SftpAttributes, SftpEntry } from './sftp.types';
import { UINT32_RANGE } from './sftpRequests';

export const SFTP_FRAME_FORMAT: FrameFormat = {
  headerBytes: 4,
  readLength: (header) => header.getUint32(0),
  maxLength: 1024 * 1024,
  overflowCode: 'sftpProtocolError',
};

export const RESPONSE_TYPE = {
  version: 2,
  status: 101,
  handle: 102,
  data: 103,
  name: 104,
  attributes: 105,
};
export const STATUS_CODE = { ok: 0, endOfFile: 1, noSuchFile: 2, permissionDenied: 3 };
export const ATTRIBUTE_FLAG = { size: 1, owner: 2, permissions: 4, times: 8, extended: 0x80000000 };

const FILE_TYPE_MASK = 0o170000;
const FILE_KINDS: Record<number, SftpAttributes['kind']> = {
  0o040000: 'directory',
  0o100000: 'file',
  0o120000: 'symlink',
};

export type SftpResponse =
  | { kind: 'version' }
  | { kind: 'status'; code: number; message: string }
  | { kind: 'handle'; handle: Uint8Array }
  | { kind: 'data'; bytes: Uint8Array }
  | { kind: 'name'; entries: SftpEntry[] }
  | { kind: 'attributes'; attributes: SftpAttributes };

/** draft-ietf-secsh-filexfer-02, section 5. */
function readAttributes(reader: WireReader): SftpAttributes {
  const flags = reader.readUint32();
  const attributes: SftpAttributes = { kind: 'other' };
  if (flags & ATTRIBUTE_FLAG.size) {
    attributes.sizeBytes = reader.readUint32() * UINT32_RANGE + reader.readUint32();
  }
  if (flags & ATTRIBUTE_FLAG.owner) {
    attributes.ownerId = reader.readUint32();
    reader.readUint32(); // gid
  }
  if (flags & ATTRIBUTE_FLAG.permissions) {
    const permissions = reader.readUint32();
    attributes.kind = FILE_KINDS[permissions & FILE_TYPE_MASK] ?? 'other';
    attributes.mode = permissions & ~FILE_TYPE_MASK;
  }
  if (flags & ATTRIBUTE_FLAG.times) {
    reader.readUint32(); // atime
    attributes.modifiedAtMs = reader.readUint32() * 1_000;
  }
  const extensionCount = flags & ATTRIBUTE_FLAG.extended ? reader.readUint32() : 0;
  for (let extensionIndex = 0; extensionIndex < extensionCount; extensionIndex++) {
    reader.readBytes(); // extended_type
    reader.readBytes(); // extended_data
  }
  return attributes;
}

function readEntries(reader: WireReader): SftpEntry[] {
  const entryCount = reader.readUint32();
  const entries: SftpEntry[] = [];
  while (entries.length < entryCount) {
    const name = reader.readText();
    reader.readBytes(); // longname
    entries.push({ name, attributes: readAttributes(reader) });
  }
  return entries;
}

function readResponse(type: number, reader: WireReader): SftpResponse {
  switch (type) {
    case RESPONSE_TYPE.version:
      return { kind: 'version' };
    case RESPONSE_TYPE.status: {
      const code = reader.readUint32();
      return {
        kind: 'status',
        code,
        message: reader.remainingByteCount > 0 ? reader.readText() : '',
      };
    }
    case RESPONSE_TYPE.handle:
      return { kind: 'handle', handle: reader.readBytes() };
    case RESPONSE_TYPE.data:
      return { kind: 'data', bytes: reader.readBytes() };
    case RESPONSE_TYPE.name:
      return { kind: 'name', entries: readEntries(reader) };
    case RESPONSE_TYPE.attributes:
      return { kind: 'attributes', attributes: readAttributes(reader) };
    default:
      throw new AppError('sftpProtocolError', `unknown response type ${type}`);
  }
}

/** A version response has no request id; `requestId` then holds the protocol version. */
export function decodeResponse(packet: Uint8Array): { requestId: number; response: SftpResponse } {
  const reader = new WireReader(packet);
  try {
    const type = reader.readByte();
    return { requestId: reader.readUint32(), response: readResponse(type, reader) };
  } catch (error) {
    throw new AppError('sftpProtocolError', toAppError(error).message, { cause: error });
  }
}
