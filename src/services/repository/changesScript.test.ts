import { existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { noop } from 'es-toolkit';
import {
  createTestRepository,
  FIRST_COMMIT_SCRIPT,
} from '../../../test/support/files/createTestRepository';

const INSTALL_SPY_SCRIPT = `printf '#!/bin/sh\\ntouch "$HOME/spy-ran"\\n' >~/spy; chmod +x ~/spy`;
/** The size stays the same, so git has to read the file to see the change. */
const EDIT_SCRIPT = 'echo two >tracked.txt; touch -t 202001010000 tracked.txt; echo new >new.txt';
const TOUCH_SCRIPT = 'touch -t 202001010000 tracked.txt';

function configureDriver(attribute, key) {
  return `echo '* ${attribute}' >.gitattributes; git config '${key}' ~/spy; ${EDIT_SCRIPT}`;
}

it.each([
  ['an external diff', `git config diff.external ~/spy; ${EDIT_SCRIPT}`],
  ['a diff driver', configureDriver('diff=spy', 'diff.spy.command')],
  ['a textconv filter', configureDriver('diff=spy', 'diff.spy.textconv')],
  ['an fsmonitor hook', `git config core.fsmonitor ~/spy; ${EDIT_SCRIPT}`],
  ['a clean filter', configureDriver('filter=spy', 'filter.spy.clean')],
  ['a process filter', configureDriver('filter=spy', 'filter.spy.process')],
  ['a filter with = in its name', configureDriver('filter=a=b', 'filter.a=b.clean')],
  [
    'a filter in an included file',
    `git config -f .git/extra filter.spy.clean ~/spy; git config include.path extra
    echo '* filter=spy' >.gitattributes; ${EDIT_SCRIPT}`,
  ],
  [
    "a submodule's filter",
    `git clone . inner; git add inner; git commit -m inner; cd inner
    ${configureDriver('filter=spy', 'filter.spy.clean')}`,
  ],
  ['a hook', `mkdir -p .git/hooks; cp ~/spy .git/hooks/post-index-change; ${TOUCH_SCRIPT}`],
  [
    "a partial clone's fetch command",
    `git remote add origin ~/origin; git config remote.origin.promisor true
    git config remote.origin.uploadpack ~/spy
    rm -f .git/objects/$(git rev-parse HEAD:tracked.txt | sed 's|..|&/|'); ${EDIT_SCRIPT}`,
  ],
])('does not run %s, which git diff runs', async (_name, script) => {
  const repository = createTestRepository(
    `${INSTALL_SPY_SCRIPT}; ${FIRST_COMMIT_SCRIPT}; ${script}`,
  );
  const markerPath = path.join(repository.host.homeDirectory, 'spy-ran');
  rmSync(markerPath, { force: true });

  // Without its blob, the partial clone cannot be read.
  await repository.readChanges().catch(noop);
  const hasRunForApp = existsSync(markerPath);
  repository.runScript('git diff || true');

  expect({ hasRunForApp, hasRunForGitDiff: existsSync(markerPath) }).toEqual({
    hasRunForApp: false,
    hasRunForGitDiff: true,
  });
});

it('does not run a pager', async () => {
  const repository =
    createTestRepository(`${INSTALL_SPY_SCRIPT}; ${FIRST_COMMIT_SCRIPT}; ${EDIT_SCRIPT}
    for name in diff diff-files diff-index ls-files config; do git config pager.$name ~/spy; done`);

  await repository.readChanges();

  expect(existsSync(path.join(repository.host.homeDirectory, 'spy-ran'))).toBe(false);
});

it('reads a repository whose filter is required', async () => {
  const repository = createTestRepository(`${FIRST_COMMIT_SCRIPT}
    ${configureDriver('filter=lfs', 'filter.lfs.process')}; git config filter.lfs.required true`);

  expect((await repository.readChanges()).unstaged).toMatchObject([
    { path: 'tracked.txt', addedCount: 1 },
  ]);
});

it('leaves a stale index unwritten', async () => {
  const repository = createTestRepository(
    `${FIRST_COMMIT_SCRIPT}; ${TOUCH_SCRIPT}; echo new >new.txt`,
  );
  const indexPath = path.join(repository.directory, '.git/index');
  const expectedIndex = readFileSync(indexPath);

  await repository.readChanges();

  expect(readFileSync(indexPath)).toEqual(expectedIndex);
});

it('reads while another process holds the index lock', async () => {
  const repository = createTestRepository(
    `${FIRST_COMMIT_SCRIPT}; ${EDIT_SCRIPT}; touch .git/index.lock`,
  );

  expect((await repository.readChanges()).unstaged).toHaveLength(1);
});
