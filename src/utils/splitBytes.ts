import { range } from 'es-toolkit';

/** Returns consecutive views of `bytes`, each at most `maxLength` long; none if it is empty. */
export function splitBytes(bytes: Uint8Array, maxLength: number): Uint8Array[] {
  return range(0, bytes.length, maxLength).map((offset) =>
    bytes.subarray(offset, offset + maxLength),
  );
}
