import fc from 'fast-check';
import { encodeUtf8 } from '../../utils/encoding';
import { getCompleteLength } from './sequenceBoundary';

const token = fc.constantFrom(
  'a',
  '\r',
  'é',
  '한',
  '😀',
  '\x1b7',
  '\x1b(B',
  '\x1b[?2004h',
  '\x1b[2 q',
  '\x1b]0;é\x07',
);

it('buffers exactly the unfinished sequence or character', () => {
  fc.assert(
    fc.property(fc.string({ unit: token }), token, fc.nat(), (text, lastToken, cutOffset) => {
      const [completeBytes, lastBytes] = [encodeUtf8(text), encodeUtf8(lastToken)];
      const bytes = Uint8Array.of(
        ...completeBytes,
        ...lastBytes.subarray(0, cutOffset % lastBytes.length),
      );
      expect(getCompleteLength(bytes)).toBe(completeBytes.length);
    }),
  );
});
