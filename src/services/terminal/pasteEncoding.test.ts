import fc from 'fast-check';
import { encodePaste, MAX_PASTE_LENGTH } from './pasteEncoding';

it('sends every kind of line ending as Enter, without a byte order mark', () => {
  expect(encodePaste('\ufeffa\r\nb\nc\r\td', false)).toBe('a\rb\rc\r\td');
});

it('prevents any content from ending a bracketed paste early', () => {
  const fragment = fc.constantFrom('\x1b', '\x1b[201~', '[201~', '\x9b201~', '\x03', 'a');
  fc.assert(
    fc.property(fc.string({ unit: fragment }), (text) => {
      expect(encodePaste(text, true)).toMatch(/^\x1b\[200~[ -~]*\x1b\[201~$/);
    }),
  );
});

it('refuses text over the limit', () => {
  expect(() => encodePaste('a'.repeat(MAX_PASTE_LENGTH + 1), true)).toThrow(
    expect.objectContaining({ code: 'pasteTooLarge' }),
  );
});
