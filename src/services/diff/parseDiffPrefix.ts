import { takeWhile } from 'es-toolkit';
import type { DiffFile } from './diff.types';
import { parseDiff } from './parseDiff';

const HUNK_RANGES_PATTERN = /^@@ (-\d+)\S* (\+\d+)\S*/;

/** Parses a git diff that ends anywhere. Its last hunk is shortened to the complete lines. */
export function parseDiffPrefix(diffPrefix: string): DiffFile[] {
  const lines = diffPrefix.split('\n').slice(0, -1);
  const headerIndex = lines.findLastIndex((line) => HUNK_RANGES_PATTERN.test(line));
  const header = lines[headerIndex];
  if (header === undefined) {
    return [];
  }
  const hunkLines = takeWhile(lines.slice(headerIndex + 1), (line) => /^[-+ \\]/.test(line));
  const countLines = (pattern: RegExp) => hunkLines.filter((line) => pattern.test(line)).length;
  const ranges = `@@ $1,${countLines(/^[- ]/)} $2,${countLines(/^[+ ]/)}`;
  const shortenedHunk = [header.replace(HUNK_RANGES_PATTERN, ranges), ...hunkLines];
  return parseDiff([...lines.slice(0, headerIndex), ...shortenedHunk, ''].join('\n'));
}
