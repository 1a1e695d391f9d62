import { concatBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';
import { splitBytes } from '../utils/splitBytes';
import { createFrameReader } from './frameReader';

const FORMAT = {
  headerBytes: 2,
  readLength: (header) => header.getUint16(0),
  maxLength: 255,
  overflowCode: 'unexpected',
};

it('returns the same frames for any chunk size', () => {
  fc.assert(
    fc.property(fc.array(fc.uint8Array()), fc.integer({ min: 1, max: 30 }), (frames, chunkSize) => {
      const bytes = concatBytes(...frames.map((frame) => Uint8Array.of(0, frame.length, ...frame)));
      const reader = createFrameReader();
      const readFrames = [];
      for (const chunk of splitBytes(bytes, chunkSize)) {
        reader.appendBytes(chunk);
        for (let frame = reader.readFrame(FORMAT); frame; frame = reader.readFrame(FORMAT)) {
          readFrames.push(frame);
        }
      }
      expect(readFrames).toEqual(frames);
    }),
  );
});

it('refuses an oversized frame before its body arrives', () => {
  const reader = createFrameReader();
  reader.appendBytes(Uint8Array.of(1, 0));
  expect(() => reader.readFrame(FORMAT)).toThrow('frame length 256 exceeds maxLength 255');
});
