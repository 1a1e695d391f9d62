import { parseDiff } from '../diff/parseDiff';
import { formatQuote, MAX_QUOTE_LENGTH } from './formatQuote';

function buildFiles(addedText) {
  return parseDiff(`--- a.md\n+++ a.md\n@@ -1,1 +1,1 @@\n-old\n+${addedText}\n`);
}

it('quotes a hunk under its path', () => {
  expect(formatQuote(buildFiles('new'))).toBe('a.md\n```diff\n@@ -1,1 +1,1 @@\n-old\n+new\n```\n');
});

it('uses a fence longer than any in the hunk', () => {
  expect(formatQuote(buildFiles('````'))).toContain('\n`````diff\n');
});

it('names only the location of a hunk over MAX_QUOTE_LENGTH', () => {
  expect(formatQuote(buildFiles('x'.repeat(MAX_QUOTE_LENGTH)))).toBe('a.md @@ -1,1 +1,1 @@\n');
});
