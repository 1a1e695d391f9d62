import { concatBytes } from '@noble/ciphers/utils.js';
import { sortBy } from 'es-toolkit';
import { Unzlib, zlibSync } from 'fflate';
import { AppError, toAppError } from '../../utils/appError';
import { splitBytes } from '../../utils/splitBytes';

/** Fits the 1,280-byte minimum MTU of IPv6, which is also the MTU of common VPNs. */
const MAX_FRAGMENT_BYTES = 1178;
export const MAX_MESSAGE_BYTES = 4 * 1024 * 1024;
/** DEFLATE expands at most 1,032 times, so one chunk exceeds the limit by about 1 MiB at most. */
const INFLATE_CHUNK_BYTES = 1024;
/** Keystrokes and acknowledgements do not shrink, so they skip the compressor's setup. */
const MIN_COMPRESSED_MESSAGE_BYTES = 128;
const MAX_PARTIAL_MESSAGE_COUNT = 8;

export interface Fragment {
  /** Shared by the fragments of one message. */
  id: number;
  index: number;
  isLast: boolean;
  bytes: Uint8Array;
}

interface PartialMessage {
  fragments: Map<number, Fragment>;
  fragmentCount?: number;
}

export function createFragments(id: number, message: Uint8Array): Fragment[] {
  const level = message.length < MIN_COMPRESSED_MESSAGE_BYTES ? 0 : 6;
  const chunks = splitBytes(zlibSync(message, { level }), MAX_FRAGMENT_BYTES);
  return chunks.map((bytes, index) => ({ id, index, isLast: index === chunks.length - 1, bytes }));
}

function inflateMessage(compressedBytes: Uint8Array): Uint8Array {
  const outputChunks: Uint8Array[] = [];
  let byteCount = 0;
  const inflater = new Unzlib((chunk) => {
    byteCount += chunk.length;
    if (byteCount > MAX_MESSAGE_BYTES) {
      const message = `inflated message exceeds MAX_MESSAGE_BYTES ${MAX_MESSAGE_BYTES}`;
      throw new AppError('moshProtocolError', message);
    }
    outputChunks.push(chunk);
  });
  const inputChunks = splitBytes(compressedBytes, INFLATE_CHUNK_BYTES);
  try {
    inputChunks.forEach((chunk, index) => inflater.push(chunk, index === inputChunks.length - 1));
  } catch (error) {
    throw toAppError(error, 'moshProtocolError');
  }
  return concatBytes(...outputChunks);
}

/** Returns a function that takes fragments in any order and returns each message it completes. */
export function createFragmentAssembler(): (fragment: Fragment) => Uint8Array | undefined {
  const partialMessages = new Map<number, PartialMessage>();

  return (fragment) => {
    const partialMessage: PartialMessage = partialMessages.get(fragment.id) ?? {
      fragments: new Map(),
    };
    partialMessage.fragments.set(fragment.index, fragment);
    if (fragment.isLast) {
      partialMessage.fragmentCount = fragment.index + 1;
    }
    if (partialMessage.fragments.size === partialMessage.fragmentCount) {
      partialMessages.delete(fragment.id);
      const fragments = sortBy([...partialMessage.fragments.values()], ['index']);
      return inflateMessage(concatBytes(...fragments.map(({ bytes }) => bytes)));
    }
    partialMessages.set(fragment.id, partialMessage);
    if (partialMessages.size > MAX_PARTIAL_MESSAGE_COUNT) {
      partialMessages.delete(Math.min(...partialMessages.keys()));
    }
    return undefined;
  };
}
