import { createPatch } from 'diff';
import fc from 'fast-check';
import { buildDiffRows } from './buildDiffRows';
import { toCodeLines } from './codeLines';
import { parseDiff } from './parseDiff';

const EDIT = '--- a.ts\n+++ a.ts\n@@ -11,2 +11,3 @@\n keep\n-old\n+new\n+more\n';

describe('parseDiff', () => {
  it('numbers a removed line in the old file, and the others in the new file', () => {
    const { lines } = parseDiff(EDIT)[0].hunks[0];

    expect(lines.map(({ kind, lineNumber }) => `${kind} ${lineNumber}`)).toEqual([
      'context 11',
      'removed 12',
      'added 12',
      'added 13',
    ]);
  });

  it('pairs a removed line with the line that replaces it', () => {
    const { lines } = parseDiff(EDIT)[0].hunks[0];

    expect(lines.map((line) => line.counterpartText)).toEqual([undefined, 'new', 'old', undefined]);
  });

  it.each([
    ['an edit', EDIT, { path: 'a.ts', change: 'modified', addedCount: 2, removedCount: 1 }],
    [
      'a rename',
      'diff --git a/x b/y\nrename from x\nrename to y\n',
      { path: 'y', oldPath: 'x', change: 'renamed' },
    ],
    [
      'a binary file',
      'diff --git a/x b/x\nBinary files a/x and b/x differ\n',
      { path: 'x', isBinary: true },
    ],
    ['a deletion', '--- x\n+++ /dev/null\n@@ -1 +0,0 @@\n-a\n', { path: 'x', change: 'deleted' }],
    [
      'a new file in a directory named b',
      '--- /dev/null\n+++ b/x\n@@ -0,0 +1 @@\n+a\n',
      { path: 'b/x', hunks: [{ header: '@@ -0,0 +1,1 @@' }] },
    ],
    [
      'a changed line ending',
      '--- x\n+++ x\n@@ -1 +1 @@\n-a\n+a\r\n',
      { hunks: [{ lines: [{ text: 'a' }, { text: 'a\r' }] }] },
    ],
    ['a CRLF file', '--- x\n+++ x\n@@ -0,0 +1 @@\n+a\r\n', { hunks: [{ lines: [{ text: 'a' }] }] }],
  ])('reads %s', (_title, diffText, expectedFile) => {
    expect(parseDiff(diffText)).toMatchObject([expectedFile]);
  });

  it('returns no files for empty text', () => {
    expect(parseDiff('')).toEqual([]);
  });

  it('throws a typed error for a diff that is cut inside a hunk', () => {
    expect(() => parseDiff(EDIT.slice(0, -6))).toThrow(
      expect.objectContaining({ code: 'diffInvalid' }),
    );
  });

  it('gives every line the number that it has in its file', () => {
    const linesArbitrary = fc.array(fc.constantFrom('a', 'b', '', '-- x', '++ y', '@@'));
    const joinLines = (lines) => lines.map((line) => `${line}\n`).join('');

    fc.assert(
      fc.property(linesArbitrary, linesArbitrary, (oldLines, newLines) => {
        const [file] = parseDiff(createPatch('x', joinLines(oldLines), joinLines(newLines)));
        for (const { kind, text, lineNumber } of file.hunks.flatMap(({ lines }) => lines)) {
          expect(text).toBe((kind === 'removed' ? oldLines : newLines)[lineNumber - 1]);
        }
      }),
    );
  });
});

describe('rows', () => {
  it('has only the header of a collapsed file', () => {
    expect(buildDiffRows(parseDiff(EDIT), ['a.ts'])).toMatchObject([
      { type: 'file', isLast: true },
    ]);
  });

  it('splits a very long line into rows without losing any of it', () => {
    const text = '😀x'.repeat(3_000);

    const lines = toCodeLines(text);

    expect(lines.map((line) => line.lineNumber)).toEqual([1, undefined, undefined]);
    expect(lines.map((line) => line.text).join('')).toBe(text);
  });
});
