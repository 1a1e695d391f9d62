import fc from 'fast-check';
import { readFontFixture } from '../../../test/support/readFontFixture';
import { parseFontFile } from './parseFontFile';

const INVALID_FONT_ERROR = expect.objectContaining({ code: 'fontFileInvalid' });
const fontBytes = readFontFixture('IBM Plex Mono Italic');

function replaceTags(replacementsByTag) {
  const bytes = Buffer.from(fontBytes);
  for (const [tag, replacement] of Object.entries(replacementsByTag)) {
    bytes.write(replacement, bytes.indexOf(tag));
  }
  return bytes;
}

it.each([
  ['IBM Plex Mono Italic', 'IBM Plex Mono Italic', true],
  ['Fira Code', 'Fira Code Regular', true],
  ['Inter', 'Inter Regular', false],
])('reads the name and pitch of %s', (fixtureName, name, isMonospaced) => {
  expect(parseFontFile(readFontFixture(fixtureName))).toEqual({
    format: 'ttf',
    name,
    isMonospaced,
  });
});

it('recognizes an OTF file by its signature', () => {
  expect(parseFontFile(replaceTags({ '\0\x01\0\0': 'OTTO', glyf: 'CFF ' })).format).toBe('otf');
});

it.each(['ttcf', 'wOF2', 'PK\x03\x04'])('refuses a file with the signature %j', (signature) => {
  expect(() => parseFontFile(replaceTags({ '\0\x01\0\0': signature }))).toThrow(INVALID_FONT_ERROR);
});

it.each(['cmap', 'glyf', 'head', 'hmtx', 'name'])('refuses a font without the %s table', (tag) => {
  expect(() => parseFontFile(replaceTags({ [tag]: 'zzzz' }))).toThrow(INVALID_FONT_ERROR);
});

it('refuses a font that is truncated anywhere before its padding', () => {
  fc.assert(
    fc.property(fc.nat(fontBytes.length - 4), (length) => {
      expect(() => parseFontFile(fontBytes.subarray(0, length))).toThrow(INVALID_FONT_ERROR);
    }),
  );
});

it('refuses arbitrary bytes after a valid signature', () => {
  fc.assert(
    fc.property(fc.uint8Array({ size: 'medium' }), (bytes) => {
      expect(() => parseFontFile(Uint8Array.of(0, 1, 0, 0, ...bytes))).toThrow(INVALID_FONT_ERROR);
    }),
  );
});
