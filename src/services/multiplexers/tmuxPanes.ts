import { groupBy, partition } from 'es-toolkit';
import type { PaneAdapter } from './pane.types';

/** The directory is last, because it is the only field in which tmux does not escape a tab. */
const PANE_FORMAT = [
  '#{pane_id}',
  '#{session_name}',
  '#{window_active}#{pane_active}',
  '#{pane_tty}',
  '#{pane_current_command}',
  '#{pane_current_path}',
].join('\t');

/**
 * Follows a `ps` selection, and prints `tty<TAB>command line` for its foreground processes.
 * tmux itself names only the interpreter of a script.
 */
const FOREGROUND_FILTER = `-o tty= -o stat= -o args= 2>/dev/null |
awk '$2 ~ /[+]/ { tty = $1; $1 = $2 = ""; print "/dev/" tty "\\t" substr($0, 3, 500) }'`;

/** In copy mode, keys never reach the program and a paste loses its brackets. */
const LEAVE_COPY_MODE = 'tmux copy-mode -q -t "$2" \\;';

export const tmuxPanes: PaneAdapter = {
  listScript: `tmux -u list-panes -a -F '${PANE_FORMAT}' && ps -A ${FOREGROUND_FILTER}`,
  parsePanes(lines) {
    const rows = lines.map((line) => line.split('\t'));
    const [paneRows, processRows] = partition(rows, ([id = '']) => /^%\d+$/.test(id));
    const processRowsByTty = groupBy(processRows, ([tty = '']) => `=${tty}`);
    return paneRows.map(
      ([paneId = '', name = '', activeFlags, tty = '', command = '', ...path]) => ({
        multiplexerName: name,
        paneId,
        isActive: activeFlags === '11',
        isAddressable: true,
        commandLines: [
          command,
          ...(processRowsByTty[`=${tty}`] ?? []).map(([, line = '']) => line),
        ],
        directory: path.join('\t') || undefined,
      }),
    );
  },
  // The history behind a full-screen program is that of the shell that started it.
  captureScript: `start=$(tmux display -p -t "$2" "#{?alternate_on,0,-$3}")
tmux -u capture-pane -p -J -S "$start" -t "$2"`,
  printCommandsScript: `tmux -u display -p -t "$2" '#{pane_current_command}'
tty=$(tmux display -p -t "$2" '#{pane_tty}')
ps -t "\${tty#/dev/}" ${FOREGROUND_FILTER} | cut -f 2`,
  pasteScript: `printf %s "$3" |
${LEAVE_COPY_MODE} load-buffer -b holdfast-$$ - \\; paste-buffer -p -d -b holdfast-$$ -t "$2"`,
  sendKeyScript: `${LEAVE_COPY_MODE} send-keys -t "$2" "$3"`,
  keyNames: { enter: 'Enter', escape: 'Escape' },
};
