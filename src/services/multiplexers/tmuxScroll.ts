import type { RunCommand, RunCommandOptions } from '../../protocols/remoteCommand.types';
import { requireSuccess } from '../remoteCommand/requireSuccess';
import type { MultiplexerClient } from './multiplexer.types';
import { buildFindScript } from './multiplexerCommands';
import { FIND_TMUX_CLIENT_SCRIPT } from './tmuxAdapter';

/** The client's pane, which is in another session after `switch-client`. */
const FIND_PANE_SCRIPT = `${buildFindScript('tmux')} || exit\n${FIND_TMUX_CLIENT_SCRIPT} || exit`;

/** With `-e`, tmux leaves copy mode when a scroll reaches the bottom. */
const SCROLL_SCRIPT = `${FIND_PANE_SCRIPT}
tmux copy-mode -e -t $pane \\; send -t $pane -X -N "$3" "$4" \\; display -p -t $pane '#{pane_in_mode}'`;

const LEAVE_COPY_MODE_SCRIPT = `${FIND_PANE_SCRIPT}\ntmux copy-mode -q -t $pane`;

/** A negative `lineCount` scrolls up. Resolves with whether the pane is still in copy mode. */
export async function scrollTmuxPane(
  runCommand: RunCommand,
  { name, clientId }: MultiplexerClient,
  lineCount: number,
  options?: RunCommandOptions,
): Promise<boolean> {
  const action = lineCount < 0 ? 'scroll-up' : 'scroll-down';
  const args = [name, clientId, String(Math.abs(lineCount)), action];
  return requireSuccess(await runCommand({ script: SCROLL_SCRIPT, args }, options)).trim() === '1';
}

export async function leaveTmuxCopyMode(
  runCommand: RunCommand,
  { name, clientId }: MultiplexerClient,
  options?: RunCommandOptions,
): Promise<void> {
  requireSuccess(
    await runCommand({ script: LEAVE_COPY_MODE_SCRIPT, args: [name, clientId] }, options),
  );
}
