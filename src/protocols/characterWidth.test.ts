import { createHeadlessScreen } from '../../test/support/createHeadlessScreen';
import { getCodePointWidth } from './characterWidth';

it.each([
  ['a Latin letter', 'a', 1],
  ['a control character', '\x1b', 0],
  ['a soft hyphen', '\u00ad', 1],
  ['a combining accent', '\u0301', 0],
  ['an Arabic number sign', '\u0600', 1],
  ['a Hangul vowel', '\u1161', 0],
  ['a zero-width joiner', '\u200d', 0],
  ['a box-drawing character', '─', 1],
  ['a private-use icon', '\ue0b0', 1],
  ['an ideograph', '漢', 2],
  ['an emoji in the Basic Multilingual Plane', '✅', 2],
  ['a Unicode 14 emoji', '🫠', 2],
])('measures %s', (_title, character, expectedWidth) => {
  expect(getCodePointWidth(character.codePointAt(0)!)).toBe(expectedWidth);
});

it.each([
  ['✅', 2],
  ['e\u0301', 1],
  ['か\u3099', 2],
])('makes xterm.js store %s in one cell of width %i', async (text, expectedWidth) => {
  const screen = createHeadlessScreen();

  screen.write(text);
  await screen.flush();

  expect(screen.terminal.buffer.active.getLine(0)?.getCell(0)?.getChars()).toBe(text);
  expect(screen.terminal.buffer.active.cursorX).toBe(expectedWidth);
});
