import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import type { Pane } from '../../src/protocols/envelope/payloads';
import { logError } from '../errors';
import type { RequestSource } from '../requests/request.types';

const COMMAND_TIMEOUT_MS = 5_000;
/** tmux replaces a colon in a session name, so only the last field can contain one. */
const PANE_FORMAT = '#{pane_id}:#{pane_tty}:#{session_name}:#{pane_current_path}';

async function readOutput(program: string, args: string[], env: NodeJS.ProcessEnv) {
  const { stdout } = await promisify(execFile)(program, args, { env, timeout: COMMAND_TIMEOUT_MS });
  return stdout;
}

async function listTmuxPanes(environment: NodeJS.ProcessEnv) {
  const output = await readOutput(
    'tmux',
    ['-u', 'list-panes', '-a', '-F', PANE_FORMAT],
    environment,
  );
  return output.split('\n').map((line) => {
    const [paneId, terminalPath = '', multiplexerName = '', ...pathParts] = line.split(':');
    const pane: Pane = { multiplexerKind: 'tmux', multiplexerName, paneId };
    return { pane, terminalPath, directory: pathParts.join(':') };
  });
}

/** Finds the pane whose terminal runs Codex, using `directory` to choose among several. */
async function findCodexTmuxPane(
  directory: string,
  environment: NodeJS.ProcessEnv,
): Promise<Pane | undefined> {
  const [rows, processList] = await Promise.all([
    listTmuxPanes(environment),
    readOutput('ps', ['x', '-o', 'tty=', '-o', 'comm='], environment),
  ]);
  const codexMatches = processList.matchAll(/^ *(\S+) +(?:.*\/)?codex *$/gm);
  const terminalPaths = Array.from(codexMatches, ([, terminalName = '']) => `/dev/${terminalName}`);
  const codexRows = rows.filter((row) => terminalPaths.includes(row.terminalPath));
  const directoryRows = codexRows.filter((row) => row.directory === directory);
  const [pane, ...otherPanes] = (directoryRows.length > 0 ? directoryRows : codexRows).map(
    (row) => row.pane,
  );
  if (!pane || otherPanes.length === 0) {
    return pane;
  }
  const isOneSession = otherPanes.every(
    (otherPane) => otherPane.multiplexerName === pane.multiplexerName,
  );
  return isOneSession ? { ...pane, paneId: undefined } : undefined;
}

async function findPane(
  source: RequestSource,
  environment: NodeJS.ProcessEnv,
): Promise<Pane | undefined> {
  // Codex runs hooks in a daemon that has the environment of whichever pane started it.
  const isOwnEnvironment = source.agent !== 'codex';
  if (environment.TMUX) {
    return isOwnEnvironment
      ? (await listTmuxPanes(environment)).find((row) => row.pane.paneId === environment.TMUX_PANE)
          ?.pane
      : findCodexTmuxPane(source.directory, environment);
  }
  if (environment.ZELLIJ_SESSION_NAME) {
    const paneId = isOwnEnvironment ? environment.ZELLIJ_PANE_ID : undefined;
    return { multiplexerKind: 'zellij', multiplexerName: environment.ZELLIJ_SESSION_NAME, paneId };
  }
  if (environment.HERDR_ENV) {
    const paneId = isOwnEnvironment ? environment.HERDR_PANE_ID : undefined;
    return {
      multiplexerKind: 'herdr',
      multiplexerName: environment.HERDR_SESSION ?? 'default',
      paneId,
    };
  }
  return undefined;
}

/** Returns the pane of the agent whose hook ran in `environment`. Never rejects. */
export async function locatePane(
  source: RequestSource,
  environment: NodeJS.ProcessEnv,
): Promise<Pane | undefined> {
  try {
    return await findPane(source, environment);
  } catch (error) {
    logError(error);
    return undefined;
  }
}
