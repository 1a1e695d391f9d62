import { splitLongLine } from './codeLines';
import type { DiffFile, DiffRow } from './diff.types';

function getMaxLineNumber({ hunks }: DiffFile): number {
  const lines = hunks.at(-1)?.lines ?? [];
  return lines.reduce((maximum, { lineNumber = 0 }) => Math.max(maximum, lineNumber), 0);
}

/** Returns the header row of `file`, and then its hunks unless it is collapsed. */
export function buildFileRows(file: DiffFile, fileKey: string, isCollapsed: boolean): DiffRow[] {
  const maxLineNumber = getMaxLineNumber(file);
  const rows: DiffRow[] = [];
  const getNextKey = () => `${rows.length}/${fileKey}`;

  rows.push({ type: 'file', key: getNextKey(), file, isCollapsed, isLast: false });
  for (const hunk of isCollapsed ? [] : file.hunks) {
    rows.push({ type: 'hunk', key: getNextKey(), file, hunk, isLast: false });
    for (const line of hunk.lines.flatMap(splitLongLine)) {
      rows.push({ type: 'line', key: getNextKey(), file, line, maxLineNumber, isLast: false });
    }
  }
  return rows.map((row, index) => (index === rows.length - 1 ? { ...row, isLast: true } : row));
}

/** Flattens `files` into the rows of one list. A file in `collapsedPaths` has only its header. */
export function buildDiffRows(
  files: readonly DiffFile[],
  collapsedPaths: readonly string[] = [],
): DiffRow[] {
  const collapsedPathSet = new Set(collapsedPaths);
  return files.flatMap((file, index) =>
    buildFileRows(file, String(index), collapsedPathSet.has(file.path)),
  );
}
