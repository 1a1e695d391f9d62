import { compact } from 'es-toolkit';
import { paneListSchema, PRINT_NAMES_SCRIPT } from './herdrAdapter';
import type { PaneAdapter } from './pane.types';

const PANE_COMMAND = 'herdr --session "$1" pane';

/** herdr identifies agents itself, so a pane's `agent` serves as its command line. */
export const herdrPanes: PaneAdapter = {
  listScript: `${PRINT_NAMES_SCRIPT} | while read -r name; do
  printf '%s\\t' "$name"; herdr --session "$name" pane list </dev/null | tr -d '\\t\\n'; echo
done`,
  parsePanes: (lines) =>
    lines.flatMap((line) => {
      const [multiplexerName = '', output] = line.split('\t');
      const panes = paneListSchema.safeParse(output).data?.result.panes ?? [];
      return panes.map((pane) => ({
        multiplexerName,
        paneId: pane.pane_id,
        isActive: pane.focused === true,
        isAddressable: true,
        commandLines: compact([pane.agent]),
        directory: pane.foreground_cwd ?? pane.cwd,
      }));
    }),
  // Any other source scrolls the view of a full-screen agent.
  captureScript: `${PANE_COMMAND} read "$2" --source visible`,
  printCommandsScript: `${PANE_COMMAND} get "$2" | sed -n 's/.*"agent": *"\\([^"]*\\)".*/\\1/p'`,
  pasteScript: `${PANE_COMMAND} send-text "$2" "$(printf '\\033[200~%s\\033[201~' "$3")"`,
  sendKeyScript: `${PANE_COMMAND} send-keys "$2" "$3"`,
  keyNames: { enter: 'enter', escape: 'esc' },
};
