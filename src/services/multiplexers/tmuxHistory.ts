import type { RunCommand } from '../../protocols/remoteCommand.types';
import { requireSuccess } from '../remoteCommand/requireSuccess';
import type { MultiplexerClient, RemoteHistory } from './multiplexer.types';
import { buildFindScript } from './multiplexerCommands';
import { FIND_TMUX_CLIENT_SCRIPT } from './tmuxAdapter';

/** The client's pane, which is in another session after `switch-client`. */
const FIND_PANE_SCRIPT = `${buildFindScript('tmux')} || exit\n${FIND_TMUX_CLIENT_SCRIPT} || exit`;

/** With `-e`, tmux leaves copy mode when a scroll reaches the bottom. */
const SCROLL_SCRIPT = `${FIND_PANE_SCRIPT}
tmux copy-mode -e -t $pane \\; send -t $pane -X -N "$3" "$4" \\; display -p -t $pane '#{pane_in_mode}'`;

const LEAVE_COPY_MODE_SCRIPT = `${FIND_PANE_SCRIPT}\ntmux copy-mode -q -t $pane`;

export function createTmuxHistory(
  runCommand: RunCommand,
  { name, clientId }: MultiplexerClient,
): RemoteHistory {
  return {
    async scrollLines(lineCount, signal) {
      const action = lineCount < 0 ? 'scroll-up' : 'scroll-down';
      const args = [name, clientId, String(Math.abs(lineCount)), action];
      return (
        requireSuccess(await runCommand({ script: SCROLL_SCRIPT, args }, { signal })).trim() === '1'
      );
    },
    async scrollToBottom(signal) {
      const args = [name, clientId];
      requireSuccess(await runCommand({ script: LEAVE_COPY_MODE_SCRIPT, args }, { signal }));
    },
  };
}
