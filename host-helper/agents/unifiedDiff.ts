import { createPatch, FILE_HEADERS_ONLY } from 'diff';

/** Myers' algorithm is quadratic in the number of changed lines, and blocks the daemon. */
const MAX_EDIT_LENGTH = 1_000;
const CONTEXT_LINE_COUNT = 3;

function formatHunkSide(text: string, sign: '-' | '+'): { range: string; body: string } {
  const lines = text === '' ? [] : text.split(/(?<=\n)/);
  const noNewlineMarker =
    text === '' || text.endsWith('\n') ? '' : '\n\\ No newline at end of file\n';
  return {
    range: `${sign}${Math.min(lines.length, 1)},${lines.length}`,
    body: lines.map((line) => sign + line).join('') + noNewlineMarker,
  };
}

function createReplacementDiff(filePath: string, oldText: string, newText: string): string {
  const oldSide = formatHunkSide(oldText, '-');
  const newSide = formatHunkSide(newText, '+');
  const header = `--- ${filePath}\n+++ ${filePath}\n@@ ${oldSide.range} ${newSide.range} @@\n`;
  return header + oldSide.body + newSide.body;
}

/** A change of more than MAX_EDIT_LENGTH lines is shown as a replacement of the whole text. */
export function createUnifiedDiff(filePath: string, oldText: string, newText: string): string {
  const diff = createPatch(filePath, oldText, newText, undefined, undefined, {
    context: CONTEXT_LINE_COUNT,
    headerOptions: FILE_HEADERS_ONLY,
    maxEditLength: MAX_EDIT_LENGTH,
  });
  return diff ?? createReplacementDiff(filePath, oldText, newText);
}
