import { noop } from 'es-toolkit';
import type { ErrorCode } from '../../types/error.types';
import { AppError } from '../../utils/appError';
import type { ByteStream } from '../byteStream';
import { waitForConnect } from '../waitForConnect';
import type { RequestChannel } from './requestChannel';
import { createRequestChannel } from './requestChannel';
import type { SftpAttributes, SftpClient, SftpEntry, SftpFile } from './sftp.types';
import type { RequestName, SftpField } from './sftpRequests';
import { splitUint64 } from './sftpRequests';
import type { SftpResponse } from './sftpResponses';
import { ATTRIBUTE_FLAG, STATUS_CODE } from './sftpResponses';

const HANDSHAKE_TIMEOUT_MS = 30_000;
const OPEN_FLAG = { read: 0x01, write: 0x02, create: 0x08, exclusive: 0x20 };
const CREATE_FLAGS = OPEN_FLAG.write | OPEN_FLAG.create | OPEN_FLAG.exclusive;
const NO_ATTRIBUTES = 0;
/** OpenSSH returns 100 entries per request, so this lists 3,200 per round trip. */
const READDIR_BATCH_SIZE = 32;
const MAX_ENTRY_COUNT = 200_000;

const STATUS_ERROR_CODES: Record<number, ErrorCode> = {
  [STATUS_CODE.noSuchFile]: 'sftpNoSuchFile',
  [STATUS_CODE.permissionDenied]: 'sftpPermissionDenied',
};

function hasStatus(response: SftpResponse, code: number): boolean {
  return response.kind === 'status' && response.code === code;
}

function throwResponseError(name: RequestName, response: SftpResponse): never {
  if (response.kind !== 'status') {
    throw new AppError('sftpProtocolError', `${name} returned a ${response.kind} response`);
  }
  const code = STATUS_ERROR_CODES[response.code] ?? 'sftpFailure';
  throw new AppError(code, `${name} returned status ${response.code}: ${response.message}`);
}

/** Wraps `sendRequest` once for each kind of successful response. */
function createTypedRequests({ sendRequest }: RequestChannel) {
  return {
    async requestStatus(name: RequestName, ...fields: SftpField[]): Promise<void> {
      const response = await sendRequest(name, fields);
      if (!hasStatus(response, STATUS_CODE.ok)) {
        throwResponseError(name, response);
      }
    },
    async requestHandle(name: RequestName, ...fields: SftpField[]): Promise<Uint8Array> {
      const response = await sendRequest(name, fields);
      return response.kind === 'handle' ? response.handle : throwResponseError(name, response);
    },
    async requestAttributes(name: RequestName, path: string): Promise<SftpAttributes> {
      const response = await sendRequest(name, [path]);
      return response.kind === 'attributes'
        ? response.attributes
        : throwResponseError(name, response);
    },
    async requestData(...fields: SftpField[]): Promise<Uint8Array> {
      const response = await sendRequest('read', fields);
      if (hasStatus(response, STATUS_CODE.endOfFile)) {
        return new Uint8Array(0);
      }
      return response.kind === 'data' ? response.bytes : throwResponseError('read', response);
    },
    /** Returns undefined at the end of a directory. */
    async requestEntries(name: RequestName, field: SftpField): Promise<SftpEntry[] | undefined> {
      const response = await sendRequest(name, [field]);
      if (hasStatus(response, STATUS_CODE.endOfFile)) {
        return undefined;
      }
      return response.kind === 'name' ? response.entries : throwResponseError(name, response);
    },
  };
}

type TypedRequests = ReturnType<typeof createTypedRequests>;

async function openFile(requests: TypedRequests, ...fields: SftpField[]): Promise<SftpFile> {
  const handle = await requests.requestHandle('open', ...fields);
  return {
    readBytes: (offset, length) => requests.requestData(handle, ...splitUint64(offset), length),
    writeBytes: (offset, bytes) =>
      requests.requestStatus('write', handle, ...splitUint64(offset), bytes),
    close: () => requests.requestStatus('close', handle),
  };
}

async function listDirectory(requests: TypedRequests, path: string): Promise<SftpEntry[]> {
  const handle = await requests.requestHandle('opendir', path);
  const entries: SftpEntry[] = [];
  try {
    while (entries.length <= MAX_ENTRY_COUNT) {
      const pages = await Promise.all(
        Array.from({ length: READDIR_BATCH_SIZE }, () =>
          requests.requestEntries('readdir', handle),
        ),
      );
      pages.forEach((page = []) => entries.push(...page));
      if (pages.includes(undefined)) {
        return entries.filter(({ name }) => name !== '.' && name !== '..');
      }
    }
    const message = `directory exceeds MAX_ENTRY_COUNT ${MAX_ENTRY_COUNT}`;
    throw new AppError('commandOutputTooLarge', message);
  } finally {
    // Closing a read-only handle cannot lose data, so its round trip is not awaited.
    requests.requestStatus('close', handle).catch(noop);
  }
}

async function resolvePath(requests: TypedRequests, path: string): Promise<string> {
  const [entry] = (await requests.requestEntries('realpath', path)) ?? [];
  if (!entry) {
    throw new AppError('sftpProtocolError', 'realpath returned no name');
  }
  return entry.name;
}

/**
 * Speaks SFTP version 3 (draft-ietf-secsh-filexfer-02) on `stream`, and takes ownership of it.
 * Requests do not wait for the handshake, which saves a round trip. Its failure rejects them.
 */
export function openSftpClient(stream: ByteStream, signal?: AbortSignal): SftpClient {
  const channel = createRequestChannel(stream);
  const handshake = channel.sendRequest('init', []).then((response) => {
    if (response.kind !== 'version') {
      throwResponseError('init', response);
    }
  });
  const limits = { timeoutMs: HANDSHAKE_TIMEOUT_MS, signal };
  waitForConnect(handshake, limits, noop).catch(channel.closeWithError);

  const requests = createTypedRequests(channel);
  return {
    resolvePath: (path) => resolvePath(requests, path),
    statPath: (path) => requests.requestAttributes('stat', path),
    listDirectory: (path) => listDirectory(requests, path),
    openFile: (path) => openFile(requests, path, OPEN_FLAG.read, NO_ATTRIBUTES),
    createFile: (path, mode) =>
      openFile(requests, path, CREATE_FLAGS, ATTRIBUTE_FLAG.permissions, mode),
    removeFile: (path) => requests.requestStatus('remove', path),
    close: channel.close,
  };
}
