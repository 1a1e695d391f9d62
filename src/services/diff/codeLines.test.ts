import { toDiffLines } from './codeLines';

it('reads the kind of each diff line from its sign', () => {
  expect(toDiffLines(' a\n-b\n+c\n')).toEqual([
    { kind: 'context', text: 'a' },
    { kind: 'removed', text: 'b' },
    { kind: 'added', text: 'c' },
  ]);
});

it('does not read the file header as changed lines', () => {
  const lines = toDiffLines('--- a.sql\n+++ a.sql\n@@ -1,9 +1,8 @@\n--- comment');

  expect(lines.map(({ kind }) => kind)).toEqual(['note', 'note', 'note', 'removed']);
});
