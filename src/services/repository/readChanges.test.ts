import {
  createTestRepository,
  FIRST_COMMIT_SCRIPT,
} from '../../../test/support/files/createTestRepository';
import { MAX_UNTRACKED_BYTES, MAX_UNTRACKED_FILE_COUNT } from './changesScript';
import { readChanges } from './readChanges';

function readChangesAfter(script, subdirectory) {
  return createTestRepository(`${FIRST_COMMIT_SCRIPT}; ${script}`).readChanges(subdirectory);
}

function listAddedLines(files) {
  const lines = files.flatMap(({ hunks }) => hunks).flatMap((hunk) => hunk.lines);
  return lines.filter(({ kind }) => kind === 'added').map(({ text }) => text);
}

async function readPartialChangesAfter(script) {
  const { host, directory } = createTestRepository(`${FIRST_COMMIT_SCRIPT}; ${script}`);
  const partialChanges = [];
  await readChanges(host.runCommand, directory, {
    onPartialChanges: (changes) => partialChanges.push(changes),
  });
  return partialChanges;
}

it('reports the start of a long diff once, before the whole', async () => {
  const partialChanges = await readPartialChangesAfter('seq 100000 >tracked.txt');

  expect(partialChanges).toMatchObject([{ isPartial: true, unstaged: [{ path: 'tracked.txt' }] }]);
});

it('reports no partial changes for a short diff', async () => {
  expect(await readPartialChangesAfter('echo two >tracked.txt')).toEqual([]);
});

it('reads a directory that starts with ~', async () => {
  const { host, directory } = createTestRepository(FIRST_COMMIT_SCRIPT);

  expect(await readChanges(host.runCommand, '~/repo')).toMatchObject({ rootDirectory: directory });
});

it('separates staged, unstaged and untracked changes', async () => {
  const { staged, unstaged, untracked } = await readChangesAfter(
    'echo two >>tracked.txt; git add .; echo three >>tracked.txt; echo new >new.txt',
  );

  expect([staged, unstaged, untracked].map(listAddedLines)).toEqual([['two'], ['three'], ['new']]);
});

it('reports no change for a file that was only touched', async () => {
  const changes = await readChangesAfter('touch -t 202001010000 tracked.txt');

  expect(changes).toMatchObject({ branch: 'main', staged: [], unstaged: [], untracked: [] });
});

it.each([
  [
    'a rename',
    'git mv tracked.txt moved.txt',
    { staged: [{ change: 'renamed', oldPath: 'tracked.txt', path: 'moved.txt' }] },
  ],
  ['a deletion', 'rm tracked.txt', { unstaged: [{ change: 'deleted', removedCount: 1 }] }],
  ['a mode change', 'chmod +x tracked.txt', { unstaged: [{ path: 'tracked.txt', hunks: [] }] }],
  [
    'a binary file',
    "printf 'a\\0b' >logo.png",
    { untracked: [{ path: 'logo.png', isBinary: true }] },
  ],
  ['an empty file', ': >empty', { untracked: [{ path: 'empty', hunks: [] }] }],
  ['a nested repository', 'git init nested', { untracked: [{ path: 'nested/' }] }],
  [
    'an intent to add',
    'echo new >new.txt; git add -N .',
    { staged: [], unstaged: [{ change: 'added', addedCount: 1 }] },
  ],
  ['a detached HEAD', 'git checkout --detach', { branch: expect.stringMatching(/^[0-9a-f]{7}$/) }],
])('reports %s', async (_name, script, expected) => {
  expect(await readChangesAfter(script)).toMatchObject(expected);
});

it('shows the markers of a merge conflict', async () => {
  const { staged, unstaged } =
    await readChangesAfter(`git checkout -b other; echo theirs >tracked.txt; git commit -am theirs
    git checkout main; echo ours >tracked.txt; git commit -am ours; git merge other || true`);

  expect([staged, listAddedLines(unstaged)]).toEqual([
    [],
    ['<<<<<<< HEAD', '=======', 'theirs', '>>>>>>> other'],
  ]);
});

it('reads a repository with no commit', async () => {
  const changes = await createTestRepository('echo one >first.txt; git add .').readChanges();

  expect(changes).toMatchObject({
    branch: 'main',
    hasCommit: false,
    staged: [{ path: 'first.txt', change: 'added' }],
  });
});

it('reads the whole repository from a subdirectory', async () => {
  const changes = await readChangesAfter('mkdir src; echo new >new.txt', 'src');

  expect(changes.untracked).toMatchObject([{ path: 'new.txt', addedCount: 1 }]);
});

it.each(['..', '.git'])('finds no work tree in %s', async (subdirectory) => {
  expect(await createTestRepository('').readChanges(subdirectory)).toBeNull();
});

it('rejects if git is not installed', async () => {
  const repository = createTestRepository('');
  repository.host.restrictPrograms([]);

  await expect(repository.readChanges()).rejects.toMatchObject({ code: 'gitMissing' });
});

it.each([
  'a b.txt',
  'größe.txt',
  '--output=x',
  '-',
  'say "hi"',
  '$(touch x)',
  'two\nlines',
  'back\\slash',
])('lists the untracked file %j once', async (name) => {
  const repository = createTestRepository('');
  repository.host.writeFile(`repo/${name}`, 'text\n');

  expect((await repository.readChanges()).untracked).toMatchObject([{ path: name }]);
});

it("ignores the user's diff format settings", async () => {
  const changes = await readChangesAfter(
    'git config color.ui always; git config diff.noprefix true; mkdir b; echo new >b/new.txt',
  );

  expect(changes.untracked).toMatchObject([{ path: 'b/new.txt', addedCount: 1 }]);
});

it('lists an untracked file over MAX_UNTRACKED_BYTES without its contents', async () => {
  const changes = await readChangesAfter(
    `yes | head -c ${MAX_UNTRACKED_BYTES + 1} >big.log; echo new >new.txt`,
  );

  expect(changes.untracked).toMatchObject([
    { path: 'new.txt', addedCount: 1 },
    { path: 'big.log', hunks: [] },
  ]);
});

it('lists untracked files past MAX_UNTRACKED_FILE_COUNT without their contents', async () => {
  const changes = await readChangesAfter(
    `for name in $(seq ${MAX_UNTRACKED_FILE_COUNT + 2}); do echo new >$name; done`,
  );

  expect(changes.untracked.filter(({ hunks }) => hunks.length === 0)).toHaveLength(2);
});
