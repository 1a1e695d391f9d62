import fs from 'node:fs';
import path from 'node:path';
import type { Attributes, FileEntry, SFTPWrapper } from 'ssh2';
import { utils } from 'ssh2';
import { toAppError } from '../../../src/utils/appError';

const { OPEN_MODE, STATUS_CODE } = utils.sftp;
const MAX_READ_BYTES = 255 * 1024;
const MAX_ENTRIES_PER_REPLY = 100;
const OPEN_FLAG_PAIRS: [sftpFlag: number, systemFlag: number][] = [
  [OPEN_MODE.WRITE, fs.constants.O_RDWR],
  [OPEN_MODE.APPEND, fs.constants.O_APPEND],
  [OPEN_MODE.CREAT, fs.constants.O_CREAT],
  [OPEN_MODE.TRUNC, fs.constants.O_TRUNC],
  [OPEN_MODE.EXCL, fs.constants.O_EXCL],
];

interface OpenFile {
  descriptor: number;
  /** The entries of a directory that the client has not read yet. */
  unreadEntries: FileEntry[];
}

function toAttributes({ mode, uid, gid, size, atimeMs, mtimeMs }: fs.Stats): Attributes {
  const [atime, mtime] = [Math.floor(atimeMs / 1_000), Math.floor(mtimeMs / 1_000)];
  return { mode, uid, gid, size, atime, mtime };
}

/** Includes O_NONBLOCK, because opening a FIFO would otherwise block this whole process. */
function toSystemFlags(sftpFlags: number): number {
  const pairs = OPEN_FLAG_PAIRS.filter(([sftpFlag]) => sftpFlags & sftpFlag);
  return pairs.reduce((flags, [, systemFlag]) => flags | systemFlag, fs.constants.O_NONBLOCK);
}

function listDirectory(directory: string): FileEntry[] {
  return fs.readdirSync(directory).map((filename) => ({
    filename,
    longname: filename,
    attrs: toAttributes(fs.lstatSync(path.join(directory, filename))),
  }));
}

function getStatusCode(errorMessage: string): number {
  if (/ENOENT:|ENOTDIR:/.test(errorMessage)) {
    return STATUS_CODE.NO_SUCH_FILE;
  }
  return /EACCES:|EPERM:/.test(errorMessage) ? STATUS_CODE.PERMISSION_DENIED : STATUS_CODE.FAILURE;
}

type Reply =
  | { status: number }
  | { handle: Buffer }
  | { bytes: Buffer }
  | { stats: fs.Stats }
  | { entries: FileEntry[] };

function sendReply(sftp: SFTPWrapper, requestId: number, reply: Reply): void {
  if ('status' in reply) {
    sftp.status(requestId, reply.status);
  } else if ('handle' in reply) {
    sftp.handle(requestId, reply.handle);
  } else if ('bytes' in reply) {
    sftp.data(requestId, reply.bytes);
  } else if ('stats' in reply) {
    sftp.attrs(requestId, toAttributes(reply.stats));
  } else {
    sftp.name(requestId, reply.entries);
  }
}

/** Returns the handlers of the requests that create or use a handle, and their cleanup. */
function createFileHandlers(resolvePath: (requestPath: string) => string) {
  const openFiles = new Map<string, OpenFile>();

  function addFile(descriptor: number, unreadEntries: FileEntry[] = []): Reply {
    openFiles.set(String(descriptor), { descriptor, unreadEntries });
    return { handle: Buffer.from(String(descriptor)) };
  }

  function getFile(handle: Buffer): OpenFile {
    const file = openFiles.get(handle.toString());
    if (!file) {
      throw new Error(`handle ${handle.toString('hex')} is not open`);
    }
    return file;
  }

  const handlers = {
    OPEN: (filePath: string, flags: number, { mode }: Partial<Attributes>) =>
      addFile(fs.openSync(resolvePath(filePath), toSystemFlags(flags), mode)),
    OPENDIR(directory: string) {
      const entries = listDirectory(resolvePath(directory));
      return addFile(fs.openSync(resolvePath(directory), 'r'), entries);
    },
    READ(handle: Buffer, position: number, length: number) {
      const buffer = Buffer.alloc(Math.min(length, MAX_READ_BYTES));
      const byteCount = fs.readSync(getFile(handle).descriptor, buffer, { position });
      return byteCount > 0 ? { bytes: buffer.subarray(0, byteCount) } : { status: STATUS_CODE.EOF };
    },
    READDIR(handle: Buffer) {
      const entries = getFile(handle).unreadEntries.splice(0, MAX_ENTRIES_PER_REPLY);
      return entries.length > 0 ? { entries } : { status: STATUS_CODE.EOF };
    },
    WRITE(handle: Buffer, position: number, bytes: Buffer) {
      fs.writeSync(getFile(handle).descriptor, bytes, 0, bytes.length, position);
    },
    FSTAT: (handle: Buffer) => ({ stats: fs.fstatSync(getFile(handle).descriptor) }),
    CLOSE(handle: Buffer) {
      fs.closeSync(getFile(handle).descriptor);
      openFiles.delete(handle.toString());
    },
  };

  function closeFiles(): void {
    openFiles.forEach(({ descriptor }) => fs.closeSync(descriptor));
    openFiles.clear();
  }

  return { handlers, closeFiles };
}

function createPathHandlers(resolvePath: (requestPath: string) => string) {
  return {
    STAT: (filePath: string) => ({ stats: fs.statSync(resolvePath(filePath)) }),
    LSTAT: (filePath: string) => ({ stats: fs.lstatSync(resolvePath(filePath)) }),
    REALPATH(filePath: string) {
      const filename = fs.realpathSync(resolvePath(filePath));
      const attrs = toAttributes(fs.statSync(filename));
      return { entries: [{ filename, longname: filename, attrs }] };
    },
    MKDIR: (directory: string, { mode }: Partial<Attributes>) =>
      fs.mkdirSync(resolvePath(directory), mode),
    RMDIR: (directory: string) => fs.rmdirSync(resolvePath(directory)),
    REMOVE: (filePath: string) => fs.unlinkSync(resolvePath(filePath)),
    RENAME: (oldPath: string, newPath: string) =>
      fs.renameSync(resolvePath(oldPath), resolvePath(newPath)),
  };
}

/** A handler that returns nothing is answered with the status OK. */
type RequestHandler = ((...args: never[]) => Reply) | ((...args: never[]) => void);

/** Serves the real file system. ssh2 answers a request that has no handler as unsupported. */
export function serveSftp(sftp: SFTPWrapper, homeDirectory: string): void {
  const resolvePath = (requestPath: string) => path.resolve(homeDirectory, requestPath);
  const files = createFileHandlers(resolvePath);
  const handlers = { ...files.handlers, ...createPathHandlers(resolvePath) };

  for (const [requestName, handleRequest] of Object.entries<RequestHandler>(handlers)) {
    sftp.on(requestName, (requestId: number, ...args: never[]) => {
      try {
        sendReply(sftp, requestId, handleRequest(...args) ?? { status: STATUS_CODE.OK });
      } catch (error) {
        const { message } = toAppError(error);
        sftp.status(requestId, getStatusCode(message), message);
      }
    });
  }
  sftp.on('error', () => sftp.end());
  sftp.on('end', () => {
    files.closeFiles();
    sftp.end();
  });
}
