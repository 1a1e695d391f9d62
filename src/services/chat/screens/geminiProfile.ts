import type { ToolCall } from '../../../types/chat.types';
import { describeToolCall } from '../toolCalls';
import type { AgentProfile } from './agentProfile.types';
import {
  buildCommandPattern,
  DIALOG_FOOTER,
  LINE_START,
  REST_OF_LINE,
  RULE_LINE,
} from './guardPatterns';
import { removeFrame, unwrapLines } from './screenText';

/** With true colour, rows of half blocks pad the prompt. */
const PADDING_LINES = `(( |▄|▀)${REST_OF_LINE})*`;
const USER_MARKER = ' > ';
const REPLY_MARKER = '✦ ';
const TOOL_HEADER_PATTERN = /^│ ([✓⊷✗x?-]) {1,2}([A-Z]\w*) (.*)│$/;
const STATUS_LINE_PATTERN = /^ +(?:Executing Hooks?: |\? for shortcuts$)/;

const TOOL_STATUSES: Record<string, ToolCall['status']> = {
  '✓': 'completed',
  '⊷': 'running',
  '?': 'running',
};

export const geminiProfile: AgentProfile = {
  guard: {
    commandPattern: buildCommandPattern('gemini'),
    composerPattern: `${LINE_START}${RULE_LINE}${PADDING_LINES} [>*] ${REST_OF_LINE}${PADDING_LINES}$`,
    // The composer stays visible while a running command has the focus.
    dialogPattern: `${DIALOG_FOOTER}|to unfocus`,
  },
  busyPattern: /^ [⠀-⣿] |\(esc to cancel, \d/,
  composerStartPattern: /^───/gm,
  dialogAreaPattern: /\n ?╭.*\n(?: ?│.*\n)+ ?╰.*\n$/,
  approvalPattern: /^\? [^]*1\. Allow once\n/,
  questionHeaderPattern: /^Answer Questions/,
  truncationPattern: /\.\.\. (?:first|last) \d+ |\d+ hidden/,
  approveKey: { character: '1' },
  isBlockStart: (line) =>
    /^[^\s│]/.test(line) || line.startsWith(USER_MARKER) || TOOL_HEADER_PATTERN.test(line),
  parseBlock(blockLines, columnCount) {
    const lines = blockLines.filter((line) => !STATUS_LINE_PATTERN.test(line));
    const [firstLine = '', ...outputLines] = lines;
    if (firstLine.startsWith(USER_MARKER)) {
      return { type: 'user', text: unwrapLines(lines, USER_MARKER.length, columnCount) };
    }
    if (firstLine.startsWith(REPLY_MARKER)) {
      return { type: 'rendered', text: unwrapLines(lines, REPLY_MARKER.length, columnCount) };
    }
    const [, statusMarker = '', toolName, subject = ''] = TOOL_HEADER_PATTERN.exec(firstLine) ?? [];
    if (!toolName) {
      return undefined;
    }
    return {
      ...describeToolCall(toolName, subject.trim()),
      status: TOOL_STATUSES[statusMarker] ?? 'failed',
      output: removeFrame(outputLines).join('\n'),
    };
  },
};
