import { takeWhile } from 'es-toolkit';
import type { DiffFile } from './diff.types';
import { parseDiff } from './parseDiff';

const HUNK_RANGES_PATTERN = /^@@ (-\d+)\S* (\+\d+)\S*/;

/** Parses a git diff that ends anywhere. Its last hunk is shortened to the complete lines. */
export function parseDiffPrefix(diffPrefix: string): DiffFile[] {
  const completeLines = diffPrefix.slice(0, diffPrefix.lastIndexOf('\n') + 1);
  const lastHunkOffset = completeLines.lastIndexOf('\n@@ ');
  if (lastHunkOffset === -1) {
    return [];
  }
  const [header = '', ...lines] = completeLines.slice(lastHunkOffset + 1).split('\n');
  const hunkLines = takeWhile(lines, (line) => /^[-+ \\]/.test(line));
  const countLines = (pattern: RegExp) => hunkLines.filter((line) => pattern.test(line)).length;
  const ranges = `@@ $1,${countLines(/^[- ]/)} $2,${countLines(/^[+ ]/)}`;
  const shortenedHunk = [header.replace(HUNK_RANGES_PATTERN, ranges), ...hunkLines];
  return parseDiff([completeLines.slice(0, lastHunkOffset), ...shortenedHunk, ''].join('\n'));
}
