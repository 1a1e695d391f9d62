import { difference } from 'es-toolkit';
import { COMMAND_NOT_FOUND_STATUS } from '../../protocols/exitStatus';
import type { RunCommand } from '../../protocols/remoteCommand.types';
import { AppError } from '../../utils/appError';
import { createId } from '../../utils/createId';
import { decodeUtf8 } from '../../utils/encoding';
import type { DiffFile } from '../diff/diff.types';
import { parseDiff } from '../diff/parseDiff';
import { parseDiffPrefix } from '../diff/parseDiffPrefix';
import { requireSuccess } from '../remoteCommand/requireSuccess';
import { CHANGES_SCRIPT } from './changesScript';

const NO_REPOSITORY_PATTERN = /^fatal: (not a git repository|.* must be run in a work tree)/m;
const UNTRUSTED_PATTERN = /^fatal: (detected dubious ownership|unsafe repository)/m;
/** Several screens of rows. */
const PARTIAL_OUTPUT_BYTES = 16_000;

export const CHANGE_GROUPS = ['staged', 'unstaged', 'untracked'] as const;

export type ChangeGroup = (typeof CHANGE_GROUPS)[number];

/** Paths are relative to `rootDirectory`. */
export interface RepositoryChanges extends Record<ChangeGroup, DiffFile[]> {
  rootDirectory: string;
  /** The abbreviated commit if HEAD is detached. */
  branch: string;
  hasCommit: boolean;
  /** Whether these are only the first changes, whose last hunk may be incomplete. */
  isPartial: boolean;
}

interface ReadChangesOptions {
  /** Receives the first changes of a long diff while the rest is still in transit. */
  onPartialChanges?: (changes: RepositoryChanges) => void;
  signal?: AbortSignal;
}

function toFileWithoutContents(path: string): DiffFile {
  return { path, change: 'added', isBinary: false, addedCount: 0, removedCount: 0, hunks: [] };
}

function parseSections(sections: string[], isPartial: boolean): RepositoryChanges {
  const parseFiles = isPartial ? parseDiffPrefix : parseDiff;
  const [rootDirectory = '', branch = '', commit = '', ...remainingSections] = sections;
  const [stagedDiff = '', unstagedDiff = '', untrackedDiff = '', pathList = ''] = remainingSections;
  const untrackedFiles = parseFiles(untrackedDiff);
  const unreadPaths = difference(
    pathList.split('\0').slice(0, -1),
    untrackedFiles.map(({ path }) => path),
  );
  return {
    rootDirectory,
    branch: branch || commit.slice(0, 7),
    hasCommit: commit !== '',
    isPartial,
    staged: parseFiles(stagedDiff),
    unstaged: parseFiles(unstagedDiff),
    untracked: [...untrackedFiles, ...unreadPaths.map(toFileWithoutContents)],
  };
}

/**
 * Reads the repository that contains `directory`, which is absolute or starts with `~`. Resolves
 * with `null` if there is none.
 */
export async function readChanges(
  runCommand: RunCommand,
  directory: string,
  { onPartialChanges, signal }: ReadChangesOptions = {},
): Promise<RepositoryChanges | null> {
  const separator = createId();
  const onReceive = (stdout: Uint8Array) =>
    onPartialChanges?.(parseSections(decodeUtf8(stdout).split(separator), true));
  const result = await runCommand(
    { script: CHANGES_SCRIPT, args: [directory, separator] },
    { signal, outputPrefix: { byteCount: PARTIAL_OUTPUT_BYTES, onReceive } },
  );
  if (result.exitStatus === COMMAND_NOT_FOUND_STATUS) {
    throw new AppError('gitMissing', "git is not on the host's PATH");
  }
  if (UNTRUSTED_PATTERN.test(result.stderr)) {
    throw new AppError('repositoryUntrusted', result.stderr.trim());
  }
  if (NO_REPOSITORY_PATTERN.test(result.stderr)) {
    return null;
  }
  return parseSections(requireSuccess(result).split(separator), false);
}

export function listChangedFiles(changes: RepositoryChanges): DiffFile[] {
  return CHANGE_GROUPS.flatMap((group) => changes[group]);
}
