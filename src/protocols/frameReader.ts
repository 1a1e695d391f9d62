import { createView } from '@noble/hashes/utils.js';
import type { ErrorCode } from '../types/error.types';
import { AppError } from '../utils/appError';
import { createByteQueue } from './byteQueue';

export interface FrameFormat {
  headerBytes: number;
  /** Returns the length of the body that follows `header`. */
  readLength: (header: DataView) => number;
  maxLength: number;
  /** Thrown as soon as a header announces more than `maxLength`. */
  overflowCode: ErrorCode;
}

/** Splits a stream into length-prefixed frames. The format may change between frames. */
interface FrameReader {
  appendBytes: (bytes: Uint8Array) => void;
  /** Returns the next frame's body, or undefined while it is incomplete. */
  readFrame: (format: FrameFormat) => Uint8Array | undefined;
}

export function createFrameReader(): FrameReader {
  const { appendBytes, takeBytes } = createByteQueue();
  let header: Uint8Array | undefined;

  return {
    appendBytes,
    readFrame({ headerBytes, readLength, maxLength, overflowCode }) {
      header ??= takeBytes(headerBytes);
      if (!header) {
        return undefined;
      }
      const length = readLength(createView(header));
      if (length > maxLength) {
        throw new AppError(overflowCode, `frame length ${length} exceeds maxLength ${maxLength}`);
      }
      const body = takeBytes(length);
      if (body) {
        header = undefined;
      }
      return body;
    },
  };
}
