/**
 * Control, bidirectional, zero-width and look-alike space characters. The exceptions are line feed,
 * tab, space, and the selector and joiner inside an emoji.
 */
const HIDDEN_CHARACTER_PATTERN =
  /(?![\n\t ]|(?<=\p{Extended_Pictographic}\uFE0F?)(?:\uFE0F|\u200D))[\p{Cc}\p{Cf}\p{Z}\p{Default_Ignorable_Code_Point}]/gu;

/** Matches, and captures, one marker of `revealHiddenCharacters`. */
export const MARKER_PATTERN = /(‹U\+[0-9A-F]{4,6}›)/;

/** Replaces each character that could hide or reorder text with a marker such as ‹U+202E›. */
export function revealHiddenCharacters(text: string): string {
  return text.replace(HIDDEN_CHARACTER_PATTERN, (character) => {
    const codePoint = character.codePointAt(0) ?? 0;
    return `‹U+${codePoint.toString(16).toUpperCase().padStart(4, '0')}›`;
  });
}
