import type { z } from 'zod';
import { hostHelperSource } from '../../generated/hostHelperBundle';
import type { HelperRequest } from '../../protocols/envelope/helperApi';
import {
  getHelperInstallScript,
  HELPER_API_SCRIPT,
  MIN_NODE_MAJOR_VERSION,
  parseHelperResponse,
} from '../../protocols/envelope/helperApi';
import type { RunCommand } from '../../protocols/remoteCommand.types';
import { AppError } from '../../utils/appError';
import { decodeUtf8, encodeUtf8 } from '../../utils/encoding';
import { requireSuccess } from '../remoteCommand/requireSuccess';

export const HELPER_PATH = '~/.holdfast/helper.mjs';

const UPLOAD_TIMEOUT_MS = 120_000;

/** Version managers extend PATH only in interactive shells. The last match takes precedence. */
const NODE_PATH_SCRIPT = [
  'for directory in ~/.asdf/shims ~/.volta/bin ~/.local/share/fnm/aliases/default/bin',
  '~/.nvm/versions/node/v[2-9][0-9].*/bin;',
  'do test -x "$directory/node" && PATH=$directory:$PATH; done',
].join(' ');

async function requireNode(runCommand: RunCommand): Promise<void> {
  const { stdout, stderr } = await runCommand({ script: `${NODE_PATH_SCRIPT}; node --version` });
  const version = decodeUtf8(stdout).trim();
  const majorVersion = /^v(\d+)\./.exec(version)?.[1];
  const parameters = { version, minVersion: MIN_NODE_MAJOR_VERSION };
  if (majorVersion === undefined) {
    throw new AppError('nodeMissing', `node --version failed: ${stderr.trim()}`, { parameters });
  }
  if (Number(majorVersion) < MIN_NODE_MAJOR_VERSION) {
    const message = `node ${version} is below MIN_NODE_MAJOR_VERSION ${MIN_NODE_MAJOR_VERSION}`;
    throw new AppError('nodeOutdated', message, { parameters });
  }
}

/** Installs or replaces the host helper with the one that this app bundles. */
export async function installHelper(runCommand: RunCommand): Promise<void> {
  await requireNode(runCommand);
  const stdin = encodeUtf8(hostHelperSource);
  const script = getHelperInstallScript(stdin.length);
  requireSuccess(await runCommand({ script }, { stdin, timeoutMs: UPLOAD_TIMEOUT_MS }));
}

export async function callHelper<Result>(
  runCommand: RunCommand,
  request: HelperRequest,
  resultSchema: z.ZodType<Result>,
): Promise<Result> {
  const script = `${NODE_PATH_SCRIPT}; ${HELPER_API_SCRIPT}`;
  const result = await runCommand({ script }, { stdin: encodeUtf8(JSON.stringify(request)) });
  return parseHelperResponse(requireSuccess(result), resultSchema);
}
