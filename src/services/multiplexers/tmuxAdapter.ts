import { fromUnixTime } from 'date-fns/fromUnixTime';
import { groupBy, uniqBy } from 'es-toolkit';
import type { MultiplexerAdapter, ParsedSession } from './multiplexer.types';
import { encodeTmuxKey } from './tmuxKeys';

/** The directory is last, because it is the only field in which tmux does not escape a tab. */
const PANE_FIELDS = [
  'session_name',
  'prefix',
  'host',
  'window_id',
  'window_name',
  'window_active',
  'session_activity',
  'pane_active',
  'pane_title',
  'pane_current_command',
  'pane_current_path',
] as const;

const PANE_FORMAT = PANE_FIELDS.map((field) => `#{${field}}`).join('\t');

/** Sets `$id`. A name is no target: `work` matches by prefix, and `=$1` is read as an id. */
const FIND_SCRIPT = `id=$(tmux -u ls -F '#{session_id} #S' 2>/dev/null | while IFS= read -r row; do
[ "\${row#* }" = "$1" ] && echo "\${row%% *}"; done); [ "$id" ]`;

/**
 * Sets `$client` to the `pid:tty` that the last attach recorded, and `$pane` to the pane that it
 * shows. Fails unless both values match an attached client, because tty names are reused.
 */
export const FIND_TMUX_CLIENT_SCRIPT = `client=$(tmux show -qv -t "$id" "@holdfast-$2")
pane=$(tmux lsc -F '#{client_pid}:#{client_tty} #D' | sed -n "s|^$client ||p"); [ "$pane" ]`;

function readField(row: string[], field: (typeof PANE_FIELDS)[number]): string {
  return row[PANE_FIELDS.indexOf(field)] ?? '';
}

function readTitles(row: string[]): string[] {
  const paneTitle = readField(row, 'pane_title');
  const hasDefaultTitle = paneTitle === readField(row, 'host');
  return [readField(row, 'window_name'), hasDefaultTitle ? '' : paneTitle];
}

function isActivePane(row: string[]): boolean {
  return readField(row, 'window_active') === '1' && readField(row, 'pane_active') === '1';
}

function parseSessions(lines: string[]): ParsedSession[] {
  const rows = lines
    .map((line) => line.split('\t'))
    .filter((row) => /^\d{1,11}$/.test(readField(row, 'session_activity')));
  // The prefix keeps a session named "__proto__" an ordinary key.
  const getSessionKey = (row: string[]) => `=${readField(row, 'session_name')}`;
  const rowsBySession = groupBy(rows, getSessionKey);

  return rows.filter(isActivePane).map((activeRow) => {
    const sessionRows = rowsBySession[getSessionKey(activeRow)] ?? [];
    return {
      name: readField(activeRow, 'session_name'),
      titles: sessionRows.flatMap(readTitles),
      windowCount: uniqBy(sessionRows, (row) => readField(row, 'window_id')).length,
      currentCommand: readField(activeRow, 'pane_current_command') || undefined,
      directory: readField(activeRow, 'pane_current_path') || undefined,
      lastActivityAt: fromUnixTime(Number(readField(activeRow, 'session_activity'))).toISOString(),
      prefixSequence: encodeTmuxKey(readField(activeRow, 'prefix')),
    };
  });
}

/** Without `-u`, tmux prints tabs and non-ASCII text as `_` unless the locale is UTF-8. */
export const tmuxAdapter: MultiplexerAdapter = {
  defaultPrefixSequence: '\x02',
  invalidNamePattern: /[.:\\]|;$/,
  maxNameBytes: 200,
  listScript: `tmux -V; tmux -u list-panes -a -F '${PANE_FORMAT}'`,
  parseSessions,
  findScript: FIND_SCRIPT,
  // tmux expands formats in a new name, and `#(...)` would run a command.
  createScript: `tmux -u new-session -d -P -F '#S' -s "$(printf '%s\\n' "$1" | sed 's/#/##/g')"`,
  attachScript: `${FIND_TMUX_CLIENT_SCRIPT} && tmux detach -t "\${client#*:}"
exec tmux -u attach -t "$id" \\; set -F "@holdfast-$2" '#{client_pid}:#{client_tty}'`,
  endScript: 'tmux kill-session -t "$id"',
};
