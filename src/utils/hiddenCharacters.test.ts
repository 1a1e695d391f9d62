import { revealHiddenCharacters } from './hiddenCharacters';

it.each([
  ['a right-to-left override', 'a\u202eb', 'a‹U+202E›b'],
  ['an escape sequence', '\u001b[2K', '‹U+001B›[2K'],
  ['a carriage return', 'rm -r src\rls', 'rm -r src‹U+000D›ls'],
  ['a zero-width joiner between letters', 'r\u200dm', 'r‹U+200D›m'],
  ['a no-break space', 'a\u00a0b', 'a‹U+00A0›b'],
  ['a Hangul filler', 'a\u3164', 'a‹U+3164›'],
  ['a tag character', 'a\u{e0041}', 'a‹U+E0041›'],
])('marks %s', (_title, text, expectedText) => {
  expect(revealHiddenCharacters(text)).toBe(expectedText);
});

it.each(['one\n\ttwo three', 'größer 日本語 שלום', '⚠️ 👩‍💻'])('leaves %j unchanged', (text) => {
  expect(revealHiddenCharacters(text)).toBe(text);
});
