import type { StructuredPatch, StructuredPatchHunk } from 'diff';
import { parsePatch } from 'diff';
import { sumBy } from 'es-toolkit';
import { AppError } from '../../utils/appError';
import type { CodeLine, DiffFile, DiffHunk } from './diff.types';

const NULL_PATH = '/dev/null';

/** Pairs the nth added line of each change with its nth removed line. */
function linkCounterparts(lines: CodeLine[]): void {
  let removedLines: CodeLine[] = [];
  let addedCount = 0;
  for (const line of lines) {
    if (line.kind === 'context' || (line.kind === 'removed' && addedCount > 0)) {
      removedLines = [];
      addedCount = 0;
    }
    if (line.kind === 'removed') {
      removedLines.push(line);
    } else if (line.kind === 'added') {
      const removedLine = removedLines[addedCount];
      addedCount += 1;
      if (removedLine) {
        removedLine.counterpartText = line.text;
        line.counterpartText = removedLine.text;
      }
    }
  }
}

/** Removes the CR of a CRLF line ending, unless the change adds or removes it. */
function trimLineEnding(line: CodeLine): void {
  if (line.text.endsWith('\r') && (line.counterpartText?.endsWith('\r') ?? true)) {
    line.text = line.text.slice(0, -1);
    line.counterpartText = line.counterpartText?.slice(0, -1);
  }
}

function formatRange(firstLineNumber: number, lineCount: number): string {
  // parsePatch adds 1 to the start of an empty range.
  return `${lineCount === 0 ? firstLineNumber - 1 : firstLineNumber},${lineCount}`;
}

function toDiffHunk(hunk: StructuredPatchHunk): DiffHunk {
  let oldLineNumber = hunk.oldStart - 1;
  let newLineNumber = hunk.newStart - 1;
  const lines = hunk.lines.map((patchLine): CodeLine => {
    const text = patchLine.slice(1);
    switch (patchLine[0]) {
      case '\\':
        return { kind: 'note', text: text.trim() };
      case '-':
        oldLineNumber += 1;
        return { kind: 'removed', text, lineNumber: oldLineNumber };
      case '+':
        newLineNumber += 1;
        return { kind: 'added', text, lineNumber: newLineNumber };
      default:
        oldLineNumber += 1;
        newLineNumber += 1;
        return { kind: 'context', text, lineNumber: newLineNumber };
    }
  });
  linkCounterparts(lines);
  lines.forEach(trimLineEnding);
  const oldRange = formatRange(hunk.oldStart, hunk.oldLines);
  return { header: `@@ -${oldRange} +${formatRange(hunk.newStart, hunk.newLines)} @@`, lines };
}

function toPath(patch: StructuredPatch, fileName: string | undefined): string | undefined {
  if (fileName === NULL_PATH) {
    return undefined;
  }
  return patch.isGit ? fileName?.replace(/^[ab]\//, '') : fileName;
}

function getChange(patch: StructuredPatch, isRenamed: boolean): DiffFile['change'] {
  if (patch.isCreate || patch.oldFileName === NULL_PATH) {
    return 'added';
  }
  if (patch.isDelete || patch.newFileName === NULL_PATH) {
    return 'deleted';
  }
  return isRenamed ? 'renamed' : 'modified';
}

function toDiffFile(patch: StructuredPatch): DiffFile {
  const oldPath = toPath(patch, patch.oldFileName);
  const path = toPath(patch, patch.newFileName) ?? oldPath ?? '';
  const isRenamed = oldPath !== undefined && oldPath !== path;
  const hunks = patch.hunks.map(toDiffHunk);
  const countLines = (kind: CodeLine['kind']) =>
    sumBy(hunks, ({ lines }) => lines.filter((line) => line.kind === kind).length);

  return {
    path,
    oldPath: isRenamed ? oldPath : undefined,
    change: getChange(patch, isRenamed),
    isBinary: patch.isBinary ?? false,
    addedCount: countLines('added'),
    removedCount: countLines('removed'),
    hunks,
  };
}

/** Parses a unified diff of any number of files, in git's dialect or not. Highlights nothing. */
export function parseDiff(diffText: string): DiffFile[] {
  try {
    return parsePatch(diffText)
      .map(toDiffFile)
      .filter((file) => file.path !== '' || file.hunks.length > 0);
  } catch (cause) {
    throw new AppError('diffInvalid', 'diffText is not a complete unified diff', { cause });
  }
}
