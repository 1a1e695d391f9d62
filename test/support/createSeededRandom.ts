import { createHash } from 'node:crypto';

/** Returns a replacement for `Math.random` whose sequence depends only on `seed`. */
export function createSeededRandom(seed: number): () => number {
  let callCount = 0;
  return () =>
    createHash('sha256').update(`${seed}:${callCount++}`).digest().readUInt32BE() / 2 ** 32;
}
