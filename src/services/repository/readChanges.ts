import { compact, difference } from 'es-toolkit';
import type { RunCommand } from '../../protocols/remoteCommand.types';
import { AppError } from '../../utils/appError';
import { createId } from '../../utils/createId';
import type { DiffFile } from '../diff/diff.types';
import { parseDiff } from '../diff/parseDiff';
import { requireSuccess } from '../remoteCommand/requireSuccess';
import { CHANGES_SCRIPT, GIT_MISSING_EXIT_STATUS } from './changesScript';

const NO_REPOSITORY_PATTERN = /^fatal: (not a git repository|.* must be run in a work tree)/m;
const UNTRUSTED_PATTERN = /^fatal: (detected dubious ownership|unsafe repository)/m;

export const CHANGE_GROUPS = ['staged', 'unstaged', 'untracked'] as const;

export type ChangeGroup = (typeof CHANGE_GROUPS)[number];

/** Paths are relative to `rootDirectory`. */
export interface RepositoryChanges extends Record<ChangeGroup, DiffFile[]> {
  rootDirectory: string;
  /** The abbreviated commit if HEAD is detached. */
  branch: string;
  hasCommit: boolean;
}

function toFileWithoutContents(path: string): DiffFile {
  return { path, change: 'added', isBinary: false, addedCount: 0, removedCount: 0, hunks: [] };
}

function parseSections(sections: string[]): RepositoryChanges {
  const [rootDirectory = '', branch = '', commit = '', ...remainingSections] = sections;
  const [stagedDiff = '', unstagedDiff = '', untrackedDiff = '', pathList = ''] = remainingSections;
  const untrackedFiles = parseDiff(untrackedDiff);
  const unreadPaths = difference(
    compact(pathList.split('\0')),
    untrackedFiles.map(({ path }) => path),
  );
  return {
    rootDirectory,
    branch: branch || commit.slice(0, 7),
    hasCommit: commit !== '',
    staged: parseDiff(stagedDiff),
    unstaged: parseDiff(unstagedDiff),
    untracked: [...untrackedFiles, ...unreadPaths.map(toFileWithoutContents)],
  };
}

/** Reads the repository that contains `directory`. Resolves with `null` if there is none. */
export async function readChanges(
  runCommand: RunCommand,
  directory: string,
  signal?: AbortSignal,
): Promise<RepositoryChanges | null> {
  const separator = createId();
  const result = await runCommand(
    { script: CHANGES_SCRIPT, args: [directory, separator] },
    { signal },
  );
  if (result.exitStatus === GIT_MISSING_EXIT_STATUS) {
    throw new AppError('gitMissing', "git is not on the host's PATH");
  }
  if (UNTRUSTED_PATTERN.test(result.stderr)) {
    throw new AppError('repositoryUntrusted', result.stderr.trim());
  }
  if (NO_REPOSITORY_PATTERN.test(result.stderr)) {
    return null;
  }
  return parseSections(requireSuccess(result).split(separator));
}

export function listChangedFiles(changes: RepositoryChanges): DiffFile[] {
  return CHANGE_GROUPS.flatMap((group) => changes[group]);
}
