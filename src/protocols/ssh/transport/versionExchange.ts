import { AppError } from '../../../utils/appError';
import { decodeUtf8, LINE_FEED } from '../../../utils/encoding';

export const CLIENT_VERSION = 'SSH-2.0-Holdfast';
export const MAX_GREETING_BYTES = 32 * 1024;
const MAX_QUOTED_LENGTH = 100;
/** What sshd sends before closing when it limits a client's connection rate. */
const RATE_LIMIT_PATTERN = /^(Not allowed at this time|Exceeded MaxStartups)/;

/** Finds the server's version line among the lines that may precede it (RFC 4253, section 4.2). */
export function createVersionParser() {
  const greeting: number[] = [];
  let lineOffset = 0;

  /** Explains a greeting that has ended without a version line. */
  function createGreetingError(): AppError | undefined {
    if (greeting.length === 0) {
      return undefined;
    }
    const text = decodeUtf8(Uint8Array.from(greeting)).slice(0, MAX_QUOTED_LENGTH);
    const code = RATE_LIMIT_PATTERN.test(text) ? 'sshServerBusy' : 'notSshServer';
    return new AppError(code, `expected an SSH 2.0 version line, received ${JSON.stringify(text)}`);
  }

  function takeVersionLine(): Uint8Array | undefined {
    const line = Uint8Array.from(greeting.slice(lineOffset));
    const text = decodeUtf8(line);
    lineOffset = greeting.length;
    if (!text.startsWith('SSH-')) {
      return undefined;
    }
    if (!/^SSH-(2\.0|1\.99)-/.test(text)) {
      const quotedText = JSON.stringify(text.slice(0, MAX_QUOTED_LENGTH));
      throw new AppError('noCommonAlgorithm', `server version ${quotedText} is not SSH 2.0`);
    }
    return line.subarray(0, text.endsWith('\r\n') ? -2 : -1);
  }

  /** Returns the version without its line ending, and the bytes after it, once it is complete. */
  function parseBytes(bytes: Uint8Array) {
    for (const [index, byte] of bytes.entries()) {
      if (greeting.push(byte) > MAX_GREETING_BYTES) {
        const message = `no version line within MAX_GREETING_BYTES ${MAX_GREETING_BYTES}`;
        throw new AppError('notSshServer', message);
      }
      const version = byte === LINE_FEED && takeVersionLine();
      if (version) {
        return { version, remainingBytes: bytes.subarray(index + 1) };
      }
    }
    return undefined;
  }

  return { parseBytes, createGreetingError };
}
