import type { MultiplexerAdapter, ParsedSession } from './multiplexer.types';
import { REPLACE_CLIENT_SCRIPT } from './replaceClientScript';

/** A login without PAM lacks XDG_RUNTIME_DIR, and would not see the desktop's sessions. */
export const FIND_SOCKETS_SCRIPT = `runtime=\${XDG_RUNTIME_DIR:-/run/user/$(id -u)}
[ -d "$runtime/zellij" ] && export XDG_RUNTIME_DIR="$runtime"`;

/** Omits EXITED sessions, which an attach would resurrect. */
export const PRINT_NAMES_SCRIPT = `zellij ls -n 2>/dev/null | LC_ALL=C sed -n '/(EXITED[^]]*$/d;s/ \\[Created [^[]*$//p'`;

/** Prints each name, and `name<TAB>node` for the layout nodes that precede the templates. */
const LIST_SCRIPT = `${FIND_SOCKETS_SCRIPT}
zellij --version
${PRINT_NAMES_SCRIPT} | { while IFS= read -r name; do
  printf '%s\\n' "$name"
  zellij --session="$name" action dump-layout </dev/null | sed -E '/^ *(new_tab_template|swap_)/,$d' |
    grep -E 'cwd|name=|command=|focus=' |
    while read -r node; do printf '%s\\t%s\\n' "$name" "$node"; done &
done; wait; }`;

/** Reads `key="value"` or `key "value"` from one line of KDL. */
function readAttribute(node: string | undefined, key: string): string | undefined {
  const pattern = new RegExp(`(?:^| )${key}[= ]"((?:[^"\\\\]|\\\\.)*)"`);
  return pattern.exec(node ?? '')?.[1]?.replace(/\\(.)/g, '$1');
}

function isFocused(node: string): boolean {
  return node.includes(' focus=true');
}

function findActivePane(nodes: string[]): string | undefined {
  const tabs = nodes
    .join('\n')
    .split(/^(?=tab )/m)
    .filter((tab) => tab.startsWith('tab '));
  const tabNodes = tabs.map((tab) => tab.trim().split('\n'));
  const [, ...panes] = tabNodes.find(([tab = '']) => isFocused(tab)) ?? tabNodes[0] ?? [];
  return panes.find(isFocused) ?? panes[0];
}

function parseLayout(name: string, nodes: string[]): ParsedSession {
  const activePane = findActivePane(nodes);
  const commonDirectory = readAttribute(
    nodes.find((node) => node.startsWith('cwd ')),
    'cwd',
  );
  const paneDirectory = readAttribute(activePane, 'cwd');
  const isRelative = commonDirectory && paneDirectory && !paneDirectory.startsWith('/');
  return {
    name,
    titles: nodes.map((node) => readAttribute(node, 'name') ?? ''),
    windowCount: nodes.filter((node) => node.startsWith('tab ')).length || undefined,
    currentCommand: readAttribute(activePane, 'command')?.split('/').at(-1),
    directory: isRelative
      ? `${commonDirectory.replace(/\/$/, '')}/${paneDirectory}`
      : (paneDirectory ?? commonDirectory),
  };
}

function parseSessions(lines: string[]): ParsedSession[] {
  const nodesByName = new Map<string, string[]>();
  for (const line of lines) {
    const [name = '', node] = line.split('\t');
    if (node === undefined) {
      nodesByName.set(name, []);
    } else {
      nodesByName.get(name)?.push(node);
    }
  }
  return Array.from(nodesByName, ([name, nodes]) => parseLayout(name, nodes));
}

export const zellijAdapter: MultiplexerAdapter = {
  // Ctrl-O enters session mode, where `d` detaches.
  defaultPrefixSequence: '\x0f',
  invalidNamePattern: /\/|^\.(?=\.?$)/,
  // The name ends a socket path, and macOS's temporary directory leaves little of its 104 bytes.
  maxNameBytes: 36,
  listScript: LIST_SCRIPT,
  parseSessions,
  findScript: `${FIND_SOCKETS_SCRIPT}\n${PRINT_NAMES_SCRIPT} | grep -Fxq -- "$1"`,
  createScript: `zellij attach -b -- "$1" >/dev/null && printf '%s\\n' "$1"`,
  // Without `-c`, the name matches by prefix.
  attachScript: `${REPLACE_CLIENT_SCRIPT}\nexec zellij attach -c -- "$1"`,
  endScript: 'zellij delete-session -f -- "$1"',
};
