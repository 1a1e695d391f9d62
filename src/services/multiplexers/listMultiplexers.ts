import { compact, uniq } from 'es-toolkit';
import type { RunCommand, RunCommandOptions } from '../../protocols/remoteCommand.types';
import type { MultiplexerKind } from '../../types/host.types';
import { multiplexerKindSchema } from '../../types/host.types';
import type { RemoteSession, SessionListing } from '../../types/session.types';
import { abbreviatePath } from '../../utils/abbreviatePath';
import { requireSuccess } from '../remoteCommand/requireSuccess';
import { multiplexerAdapters } from './multiplexerAdapters';
import { APPEND_LOGIN_PATH_SCRIPT } from './multiplexerCommands';

const KINDS = multiplexerKindSchema.options;

function buildDetectScript(kind: MultiplexerKind): string {
  return `command -v ${kind} >/dev/null`;
}

/** The script prints HOME and one section per kind, separated by NUL. A missing kind's is empty. */
export function buildListScript(adapters: Record<MultiplexerKind, { listScript: string }>): string {
  return [
    [...KINDS.map(buildDetectScript), APPEND_LOGIN_PATH_SCRIPT].join(' || '),
    'printf %s "$HOME"',
    ...KINDS.map(
      (kind) => `printf '\\000'; ${buildDetectScript(kind)} && (\n${adapters[kind].listScript}\n)`,
    ),
    'exit 0',
  ].join('\n');
}

function parseSessions(
  kind: MultiplexerKind,
  lines: string[],
  homeDirectory: string,
): RemoteSession[] {
  return multiplexerAdapters[kind].parseSessions(lines).map((session) => ({
    ...session,
    multiplexerKind: kind,
    titles: uniq(compact(session.titles)),
    directory: session.directory && abbreviatePath(session.directory, homeDirectory),
  }));
}

/** Detects tmux, zellij and herdr, in that order, and lists their sessions, with one command. */
export async function listMultiplexers(
  runCommand: RunCommand,
  options?: RunCommandOptions,
): Promise<Pick<SessionListing, 'multiplexers' | 'sessions'> & { homeDirectory: string }> {
  const output = requireSuccess(
    await runCommand({ script: buildListScript(multiplexerAdapters) }, options),
  );
  const [homeDirectory = '', ...sectionTexts] = output.split('\0');
  const sections = KINDS.flatMap((kind, index) => {
    const [versionLine, ...lines] = compact(sectionTexts[index]?.split('\n') ?? []);
    return versionLine ? [{ kind, version: versionLine.replace(`${kind} `, ''), lines }] : [];
  });
  return {
    homeDirectory,
    multiplexers: sections.map(({ kind, version }) => ({ kind, version })),
    sessions: sections.flatMap(({ kind, lines }) => parseSessions(kind, lines, homeDirectory)),
  };
}
