import { describeToolCall } from '../toolCalls';
import type { AgentProfile } from './agentProfile.types';
import { buildCommandPattern, REST_OF_LINE } from './guardPatterns';
import { removeFrame, unwrapLines } from './screenText';

const MARKER_WIDTH = 5;
const PANEL_LINE_PATTERN = /^ *┃/;
const COMMAND_PATTERN = /^([$⠀-⣿]) (.*)/;
const TOOL_PATTERN = /^[#→←✱⚙] (\S+) ?(.*)/;

/** A panel at the bottom, or the title of a menu that is drawn over the composer's screen. */
const DIALOG_PATTERN = `┃${REST_OF_LINE}$|[a-z] {8,}esc( |\n)`;

export const opencodeProfile: AgentProfile = {
  guard: {
    commandPattern: buildCommandPattern('opencode'),
    composerPattern: `┃${REST_OF_LINE} *╹`,
    // In shell mode the composer runs its text as a command.
    dialogPattern: `${DIALOG_PATTERN}|△ Permission required|┃  Shell${REST_OF_LINE} *╹`,
  },
  busyPattern: /^ *[■⬝]{4}/,
  composerStartPattern: /^(?: *┃.*\n)+ *╹/gm,
  dialogAreaPattern: /\n(?: *┃.*\n)+$/,
  approvalPattern: /^△ Permission required/,
  questionHeaderPattern: /^(?=[^]*esc dismiss)/,
  // At its maximum height of 15 rows, the dialog clips the request without a marker.
  truncationPattern: /(?:┃.*\n *){15}/,
  sidebarPattern: /• OpenCode \d(?<=.{90})/,
  approveKey: 'enter',
  isBlockStart: (line, previousLine) =>
    /^ {5}[$→←✱⚙▣] /.test(line) ||
    /^ {5}[→←✱⚙▣] /.test(previousLine) ||
    PANEL_LINE_PATTERN.test(line) !== PANEL_LINE_PATTERN.test(previousLine),
  parseBlock(lines, columnCount) {
    const [heading = '', ...outputLines] = removeFrame(lines);
    const output = outputLines.join('\n').trim();
    const [, commandMarker, command] = COMMAND_PATTERN.exec(heading) ?? [];
    const [, toolName, subject = ''] = TOOL_PATTERN.exec(heading) ?? [];
    if (command) {
      const status = commandMarker === '$' ? 'completed' : 'running';
      return { type: 'tool', kind: 'command', title: command, status, output };
    }
    if (toolName) {
      return { ...describeToolCall(toolName, subject), status: 'completed', output };
    }
    // The footer of a turn, and the logo of the start screen.
    if (/^[▣▄█]/.test(heading.trimStart())) {
      return undefined;
    }
    const type = PANEL_LINE_PATTERN.test(lines[0] ?? '') ? 'user' : 'rendered';
    return { type, text: unwrapLines(lines, MARKER_WIDTH, columnCount) };
  },
};
