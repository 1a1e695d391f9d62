import { compact, uniq } from 'es-toolkit';
import type { RunCommand, RunCommandOptions } from '../../protocols/remoteCommand.types';
import { multiplexerKindSchema } from '../../types/host.types';
import type { SessionTarget } from '../../types/session.types';
import type { RemoteLocation } from '../files/remotePath';
import { requireSuccess } from '../remoteCommand/requireSuccess';
import { findRemoteSession } from '../sessions/sessionTarget';
import { buildListScript, listMultiplexers } from './listMultiplexers';
import { buildFindScript } from './multiplexerCommands';
import type { PaneAddress, RemotePane } from './pane.types';
import { paneAdapters } from './paneAdapters';

interface CaptureOptions extends RunCommandOptions {
  historyLineCount?: number;
}

/** Lists the panes of every session of every multiplexer on the host, with one command. */
export async function listPanes(
  runCommand: RunCommand,
  options?: RunCommandOptions,
): Promise<RemotePane[]> {
  const output = requireSuccess(
    await runCommand({ script: buildListScript(paneAdapters) }, options),
  );
  const [, ...sections] = output.split('\0');
  return multiplexerKindSchema.options.flatMap((multiplexerKind, index) =>
    paneAdapters[multiplexerKind]
      .parsePanes(compact(sections[index]?.split('\n') ?? []))
      .map((pane) => ({ ...pane, multiplexerKind })),
  );
}

/** Resolves with the text of each pane, with one command. A pane that has closed has no text. */
export async function capturePanes(
  runCommand: RunCommand,
  panes: readonly PaneAddress[],
  { historyLineCount = 0, ...options }: CaptureOptions = {},
): Promise<string[]> {
  if (panes.length === 0) {
    return [];
  }
  const definitions = uniq(panes.map((pane) => pane.multiplexerKind)).map(
    (kind) =>
      `capture_${kind}() (\n${buildFindScript(kind)} || exit\n${paneAdapters[kind].captureScript}\n)`,
  );
  const script = `${definitions.join('\n')}
while [ $# -gt 0 ]; do "capture_$1" "$2" "$3" ${historyLineCount}; printf '\\000'; shift 3; done`;
  const args = panes.flatMap((pane) => [pane.multiplexerKind, pane.multiplexerName, pane.paneId]);
  return requireSuccess(await runCommand({ script, args }, options)).split('\0', panes.length);
}

/** `directory` is the home directory if no multiplexer reports another. */
export async function readActivePaneLocation(
  runCommand: RunCommand,
  target: SessionTarget,
  options?: RunCommandOptions,
): Promise<RemoteLocation> {
  const { homeDirectory, sessions } = await listMultiplexers(runCommand, options);
  const directory = findRemoteSession({ id: target.hostId, sessions }, target)?.directory;
  return { directory: (directory ?? '~').replace(/^~/, () => homeDirectory), homeDirectory };
}
