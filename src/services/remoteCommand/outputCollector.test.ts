import { concatBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';
import { encodeUtf8 } from '../../utils/encoding';
import { splitBytes } from '../../utils/splitBytes';
import { createOutputCollector, OUTPUT_MARKER } from './outputCollector';

const MARKER_LINE = encodeUtf8(`${OUTPUT_MARKER}\n`);

function collectOutput(chunks: Uint8Array[], maxBytes = Infinity): Uint8Array {
  const collector = createOutputCollector(maxBytes);
  chunks.forEach(collector.appendBytes);
  return collector.getOutput();
}

it('returns what follows the marker, at any chunk size', () => {
  fc.assert(
    fc.property(
      fc.uint8Array(),
      fc.uint8Array(),
      fc.integer({ min: 1, max: 40 }),
      (preamble, output, chunkSize) => {
        const chunks = splitBytes(concatBytes(preamble, MARKER_LINE, output), chunkSize);
        expect(collectOutput(chunks)).toEqual(output);
      },
    ),
  );
});

it('finds the marker directly after a partial one', () => {
  expect(collectOutput([MARKER_LINE.subarray(0, 5), MARKER_LINE, Uint8Array.of(1)])).toEqual(
    Uint8Array.of(1),
  );
});

it('keeps a marker that is part of the output', () => {
  expect(collectOutput([MARKER_LINE, MARKER_LINE])).toEqual(Uint8Array.from(MARKER_LINE));
});

it('keeps only the first maxBytes bytes', () => {
  expect(collectOutput([MARKER_LINE, Uint8Array.of(1, 2, 3)], 2)).toEqual(Uint8Array.of(1, 2));
});
