import type { CodeLine } from './diff.types';

/** One native text view lays out slowly, or not at all, with a whole minified file in it. */
const MAX_ROW_LENGTH = 2_000;
const ROW_PATTERN = new RegExp(`[^]{1,${MAX_ROW_LENGTH}}`, 'gu');

const FILE_HEADER_PATTERN = /^--- .*\n\+\+\+ /;
const DIFF_LINE_KINDS: Record<string, CodeLine['kind']> = {
  '+': 'added',
  '-': 'removed',
  ' ': 'context',
};

/** Splits a line over MAX_ROW_LENGTH into rows, of which only the first has the line number. */
export function splitLongLine(line: CodeLine): CodeLine[] {
  const parts = line.text.length > MAX_ROW_LENGTH && line.text.match(ROW_PATTERN);
  if (!parts) {
    return [line];
  }
  const { kind, lineNumber } = line;
  return parts.map((text, index) => (index === 0 ? { kind, text, lineNumber } : { kind, text }));
}

/** Returns the numbered rows of plain `text`. A carriage return stays part of its line. */
export function toCodeLines(text: string): CodeLine[] {
  return text
    .replace(/\n$/, '')
    .split('\n')
    .flatMap((line, index) =>
      splitLongLine({ kind: 'context', text: line, lineNumber: index + 1 }),
    );
}

/** Returns unnumbered rows, for a diff that cannot be parsed because it is partial. */
export function toDiffLines(diffText: string): CodeLine[] {
  const lines = diffText.trimEnd().split('\n');
  const headerLineCount = FILE_HEADER_PATTERN.test(diffText) ? 2 : 0;
  return lines.flatMap((line, index) => {
    const kind = index >= headerLineCount && DIFF_LINE_KINDS[line.charAt(0)];
    return splitLongLine(kind ? { kind, text: line.slice(1) } : { kind: 'note', text: line });
  });
}
