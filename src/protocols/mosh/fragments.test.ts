import { randomBytes } from '@noble/ciphers/utils.js';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import type { Fragment } from './fragments';
import { createFragmentAssembler, createFragments, MAX_MESSAGE_BYTES } from './fragments';

const message = randomBytes(4_000);
const fragments = createFragments(1, message);
const protocolError = expect.objectContaining({ code: 'moshProtocolError' });

function assembleMessages(receivedFragments: Fragment[]) {
  return receivedFragments.map(createFragmentAssembler()).filter(Boolean);
}

it('assembles fragments in any order', () => {
  const permutations = fc.shuffledSubarray(fragments, { minLength: fragments.length });

  fc.assert(
    fc.property(permutations, (permutation) => {
      expect(assembleMessages(permutation)).toEqual([message]);
    }),
    { numRuns: 20 },
  );
});

it('does not count a duplicate as a missing fragment', () => {
  expect(assembleMessages([...fragments.slice(1), ...fragments.slice(1)])).toEqual([]);
});

it('assembles interleaved messages', () => {
  const interleavedFragments = fragments.flatMap((fragment) => [fragment, { ...fragment, id: 2 }]);

  expect(assembleMessages(interleavedFragments)).toEqual([message, message]);
});

it('discards the oldest of many incomplete messages', () => {
  const firstFragments = range(1, 20).map((id) => ({ ...fragments[0]!, id }));

  expect(assembleMessages([...firstFragments, ...fragments.slice(1)])).toEqual([]);
});

it('refuses a message that inflates beyond the limit', () => {
  const oversizedFragments = createFragments(1, new Uint8Array(MAX_MESSAGE_BYTES + 1));

  expect(() => assembleMessages(oversizedFragments)).toThrow(protocolError);
});

it('refuses a truncated zlib stream', () => {
  expect(() => assembleMessages([{ ...fragments[0]!, isLast: true }])).toThrow(protocolError);
});
