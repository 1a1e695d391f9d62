import * as z from 'zod';
import { jsonTextSchema, optionalTextSchema } from '../../utils/jsonSchema';
import type { MultiplexerAdapter, ParsedSession } from './multiplexer.types';
import { REPLACE_CLIENT_SCRIPT } from './replaceClientScript';

/** Stopped sessions are listed too. A name needs no JSON escapes, so sed can extract it. */
export const PRINT_NAMES_SCRIPT = `herdr session list --json | tr -d ' \\n' | tr '}' '\\n' |
sed -n '/"running":true/s/.*"name":"\\([^"]*\\)".*/\\1/p'`;

const FIND_SCRIPT = `${PRINT_NAMES_SCRIPT} | grep -Fxq -- "$1"`;

/** Prints `name<TAB>workspaces<TAB>panes` for each running session. */
const LIST_SCRIPT = `herdr --version
${PRINT_NAMES_SCRIPT} | while read -r name; do
  printf %s "$name"
  for resource in workspace pane; do
    printf '\\t'; herdr --session "$name" $resource list </dev/null | tr -d '\\t\\n'
  done
  echo
done`;

/** Starts a headless server, and waits up to 10 s for it to be listed. */
const CREATE_SCRIPT = `nohup herdr --session "$1" server </dev/null >/dev/null 2>&1 &
attempt=0
until ${FIND_SCRIPT}; do
  [ $((attempt += 1)) -le 100 ] || { echo "the herdr server did not start" >&2; exit 1; }
  sleep 0.1
done
printf '%s\\n' "$1"`;

const workspaceListSchema = jsonTextSchema.pipe(
  z.object({ result: z.object({ workspaces: z.array(z.object({ label: optionalTextSchema })) }) }),
);

const paneSchema = z.object({
  pane_id: z.string(),
  focused: z.boolean().optional(),
  cwd: optionalTextSchema,
  foreground_cwd: optionalTextSchema,
  label: optionalTextSchema,
  terminal_title: optionalTextSchema,
  agent: optionalTextSchema,
});

export const paneListSchema = jsonTextSchema.pipe(
  z.object({ result: z.object({ panes: z.array(paneSchema) }) }),
);

function parseSession(line: string): ParsedSession {
  const [name = '', workspaceText, paneText] = line.split('\t');
  const workspaces = workspaceListSchema.safeParse(workspaceText).data?.result.workspaces ?? [];
  const panes = paneListSchema.safeParse(paneText).data?.result.panes ?? [];
  const activePane = panes.find((pane) => pane.focused) ?? panes[0];
  return {
    name,
    titles: [
      ...workspaces.map((workspace) => workspace.label ?? ''),
      ...panes.flatMap((pane) => [pane.label ?? '', pane.terminal_title ?? '']),
    ],
    windowCount: workspaces.length || undefined,
    currentCommand: activePane?.agent,
    directory: activePane?.foreground_cwd ?? activePane?.cwd,
  };
}

export const herdrAdapter: MultiplexerAdapter = {
  defaultPrefixSequence: '\x02',
  invalidNamePattern: /[^\w.-]|^-|^\.(?=\.?$)/u,
  maxNameBytes: 64,
  listScript: LIST_SCRIPT,
  parseSessions: (lines) => lines.map(parseSession),
  findScript: FIND_SCRIPT,
  createScript: CREATE_SCRIPT,
  attachScript: `${REPLACE_CLIENT_SCRIPT}\nexec herdr session attach "$1"`,
  // herdr refuses to delete the session named "default".
  endScript: 'herdr session stop "$1" && { [ "$1" = default ] || herdr session delete "$1"; }',
};
