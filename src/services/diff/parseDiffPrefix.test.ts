import { range } from 'es-toolkit';
import { parseDiff } from './parseDiff';
import { parseDiffPrefix } from './parseDiffPrefix';

const DIFF = String.raw`diff --git a/a.sql b/a.sql
--- a/a.sql
+++ b/a.sql
@@ -1,2 +1,2 @@
 keep
--- old comment
+@@ -1 +1 @@
@@ -9 +9 @@ select
-last
\ No newline at end of file
+last
diff --git a/logo.png b/logo.png
Binary files a/logo.png and b/logo.png differ
diff --git a/new.txt b/new.txt
new file mode 100644
--- /dev/null
+++ b/new.txt
@@ -0,0 +1,2 @@
+one
+two
`;

function listLines(files) {
  return files.flatMap(({ path, hunks }) =>
    hunks.flatMap(({ lines }) =>
      lines.map(({ kind, lineNumber, text }) => `${path}:${lineNumber} ${kind} ${text}`),
    ),
  );
}

it('returns the first lines of the whole diff wherever the prefix ends', () => {
  const expectedLines = listLines(parseDiff(DIFF));

  for (const length of range(DIFF.length)) {
    const lines = listLines(parseDiffPrefix(DIFF.slice(0, length)));
    expect(lines).toEqual(expectedLines.slice(0, lines.length));
  }
});

it('omits only the incomplete line', () => {
  const files = parseDiffPrefix(DIFF.slice(0, -2));

  expect(listLines(files).at(-1)).toBe('new.txt:1 added one');
});

it('equals parseDiff for a complete diff', () => {
  expect(parseDiffPrefix(DIFF)).toEqual(parseDiff(DIFF));
});
