import { applyPatch } from 'diff';
import { range } from 'es-toolkit';
import { createUnifiedDiff } from './unifiedDiff';

const buildLines = (prefix) =>
  range(3_000)
    .map((index) => `${prefix} ${index}`)
    .join('\n');

it.each([
  ['a small change', 'a\nb\n', 'a\nc\n'],
  ['a large new file', '', `${buildLines('new')}\n`],
  ['a large deleted file', `${buildLines('old')}\n`, ''],
  ['a large rewrite without final newlines', buildLines('old'), buildLines('new')],
])('creates a diff that reproduces %s', (_description, oldText, newText) => {
  expect(applyPatch(oldText, createUnifiedDiff('a.txt', oldText, newText))).toBe(newText);
});
