import { dropRightWhile, dropWhile } from 'es-toolkit';

/** Agents leave up to this many columns empty at the right edge. */
const RIGHT_MARGIN = 4;
const LIST_ITEM_PATTERN = /^(?:[-*•]|\d+\.)$/;
const BORDER_LINE_PATTERN = /^ *[╭╰]?[─╌]{3,}[╮╯]?$/;
const LEFT_BORDER_PATTERN = /^ *(?:[│┃] ?)+/;

function isEmpty(line: string): boolean {
  return line === '';
}

/** Returns the index of the last match of the global `pattern`, or the length of `text`. */
export function findLastMatchIndex(text: string, pattern: RegExp): number {
  return Array.from(text.matchAll(pattern)).at(-1)?.index ?? text.length;
}

export function trimBlankLines(lines: readonly string[]): string[] {
  return dropRightWhile(dropWhile(lines, isEmpty), isEmpty);
}

export function removeIndent(lines: readonly string[]): string[] {
  const indentWidths = lines.map((line) => line.search(/\S/)).filter((width) => width >= 0);
  const commonWidth = Math.min(...indentWidths);
  return trimBlankLines(lines.map((line) => line.slice(commonWidth)));
}

function removeRightBorder(line: string): string {
  return line.endsWith('│') ? removeRightBorder(line.slice(0, -1).trimEnd()) : line;
}

/** Removes box borders, rules and the common indent. */
export function removeFrame(lines: readonly string[]): string[] {
  return removeIndent(
    lines
      .map((line) => removeRightBorder(line.replace(LEFT_BORDER_PATTERN, '')))
      .filter((line) => !BORDER_LINE_PATTERN.test(line)),
  );
}

/**
 * Returns the text after the first `markerWidth` columns. A line is joined to the previous one if
 * its first word would not have fitted there.
 */
export function unwrapLines(
  lines: readonly string[],
  markerWidth: number,
  columnCount: number,
): string {
  const parts = lines.map((line, index) => {
    const previousLength = lines[index - 1]?.length ?? 0;
    const text = line.slice(markerWidth);
    const [firstWord = ''] = text.trimStart().split(' ', 1);
    const isWrapped =
      firstWord !== '' &&
      previousLength > markerWidth &&
      previousLength + firstWord.length >= columnCount - RIGHT_MARGIN &&
      !LIST_ITEM_PATTERN.test(firstWord);
    return isWrapped ? ` ${text.trimStart()}` : `\n${text}`;
  });
  return parts.join('').trim();
}
