import { parseDiff } from '../diff/parseDiff';
import { buildChangeRows, getDefaultExpandedKeys } from './buildChangeRows';

function buildFiles(...paths) {
  return paths.flatMap((path) => parseDiff(`--- ${path}\n+++ ${path}\n@@ -1 +1 @@\n-old\n+new\n`));
}

function buildDefaultRows(groups) {
  const changes = { staged: [], unstaged: [], untracked: [], ...groups };
  return buildChangeRows(changes, getDefaultExpandedKeys(changes));
}

it('expands only the first file, even if its path is in a second group', () => {
  const rows = buildDefaultRows({ staged: buildFiles('a'), unstaged: buildFiles('a') });

  expect(rows.map(({ type }) => type).join(' ')).toBe('group header hunk line line group header');
});

it('joins adjacent collapsed files into one card', () => {
  const rows = buildDefaultRows({ unstaged: buildFiles('a', 'b', 'c') });

  expect(rows.slice(-2)).toMatchObject([
    { isFirst: true, isLast: false },
    { isFirst: false, isLast: true },
  ]);
});
