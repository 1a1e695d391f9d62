import { compact } from 'es-toolkit';
import * as z from 'zod';
import { jsonTextSchema } from '../../utils/jsonSchema';
import type { PaneAdapter } from './pane.types';
import { FIND_SOCKETS_SCRIPT, PRINT_NAMES_SCRIPT } from './zellijAdapter';

const ACTION = 'zellij --session="$1" action';

/** Succeeds before 0.44, whose actions address only the focused pane of an attached client. */
const IS_LEGACY_SCRIPT = `zellij --version | grep -Eq ' 0[.]([0-3]?[0-9]|4[0-3])[.]'`;

/** Prints `name<TAB>action<TAB>output` for each session. */
const LIST_SCRIPT = `${FIND_SOCKETS_SCRIPT}
${IS_LEGACY_SCRIPT} && action=list-clients || action='list-panes --all --json'
${PRINT_NAMES_SCRIPT} | while IFS= read -r name; do
  printf '%s\\t%s\\t' "$name" "$action"
  zellij --session="$name" action $action </dev/null | tr '\\n' '\\t'; echo
done`;

const paneListSchema = jsonTextSchema.pipe(
  z.array(
    z.object({
      id: z.int(),
      is_plugin: z.boolean(),
      is_focused: z.boolean().default(false),
      pane_command: z.string().nullish(),
      pane_cwd: z.string().nullish(),
    }),
  ),
);

function parsePaneList(output: string) {
  const panes = paneListSchema.safeParse(output).data ?? [];
  return panes
    .filter((pane) => !pane.is_plugin)
    .map((pane) => ({
      paneId: String(pane.id),
      isActive: pane.is_focused,
      isAddressable: true,
      commandLines: compact([pane.pane_command]),
      directory: pane.pane_cwd ?? undefined,
    }));
}

/** A session with no client still gets a pane, so that callers learn of the limitation. */
function parseClientList(output: string) {
  const [, paneId = '0', commandLine] = /^\d+ +terminal_(\d+) +(.*?) *$/m.exec(output) ?? [];
  return [{ paneId, isActive: true, isAddressable: false, commandLines: compact([commandLine]) }];
}

export const zellijPanes: PaneAdapter = {
  listScript: LIST_SCRIPT,
  parsePanes: (lines) =>
    lines.flatMap((line) => {
      const [multiplexerName = '', action, ...outputLines] = line.split('\t');
      const parseOutput = action === 'list-clients' ? parseClientList : parsePaneList;
      return parseOutput(outputLines.join('\n')).map((pane) => ({ ...pane, multiplexerName }));
    }),
  captureScript: `${IS_LEGACY_SCRIPT} || exec ${ACTION} dump-screen --pane-id "$2"
file=$(mktemp) || exit; trap 'rm -f "$file"' EXIT HUP PIPE TERM
${ACTION} dump-screen "$file" && cat "$file"`,
  printCommandsScript: `${ACTION} list-panes --all --json | tr -d '\\n' | tr '}' '\\n' |
grep "\\"id\\": *$2," | sed -n 's/.*"pane_command": *"\\([^"]*\\).*/\\1/p'`,
  pasteScript: `${ACTION} paste --pane-id "$2" -- "$3"`,
  sendKeyScript: `${ACTION} send-keys --pane-id "$2" "$3"`,
  keyNames: { enter: 'Enter', escape: 'Esc' },
};
