import path from 'node:path';
import { readChanges } from '../../../src/services/repository/readChanges';
import { createTestHost } from './createTestHost';

/** Commits `tracked.txt`, whose only line is "one". */
export const FIRST_COMMIT_SCRIPT = 'echo one >tracked.txt; git add .; git commit -m first';

/** Runs `setupScript` in a new git repository at ~/repo. */
export function createTestRepository(setupScript: string) {
  const host = createTestHost();
  const directory = path.join(host.homeDirectory, 'repo');
  const runScript = (script: string) => host.runScript(`cd repo; ${script}`);
  host.writeFile(
    '.gitconfig',
    '[user]\nname = Dev\nemail = dev@example.com\n[init]\ndefaultBranch = main\n',
  );
  host.runScript(`git init repo; cd repo; ${setupScript}`);

  return {
    host,
    directory,
    runScript,
    readChanges: (subdirectory = '') =>
      readChanges(host.runCommand, path.join(directory, subdirectory)),
  };
}
