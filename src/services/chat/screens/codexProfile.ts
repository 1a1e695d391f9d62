import type { EntryContent, ToolCall } from '../../../types/chat.types';
import type { AgentProfile } from './agentProfile.types';
import {
  buildCommandPattern,
  DIALOG_FOOTER,
  INDENTED_LINES,
  LINE_START,
  REST_OF_LINE,
  RULE_LINE,
} from './guardPatterns';
import { removeIndent, unwrapLines } from './screenText';

const MARKER_WIDTH = 2;
const PROMPT_LINES = `›${REST_OF_LINE}${INDENTED_LINES}`;
const RULED_COMPOSER = `${RULE_LINE}${PROMPT_LINES}${RULE_LINE}${INDENTED_LINES}`;
/** Without rules, only its footer distinguishes the composer from a list of options. */
const SHADED_COMPOSER = `${PROMPT_LINES} [^\n]*(for shortcuts|for agents|context left| · [~/])${REST_OF_LINE}`;
const STATUS_LINE_PATTERN = /^[ ▸]*(?:Worked for |└ Tip: )/;

const COMMAND_STATUSES: Record<string, ToolCall['status']> = {
  Running: 'running',
  Ran: 'completed',
  Declined: 'failed',
};

function parseToolCall([firstLine = '', ...outputLines]: string[]): EntryContent | undefined {
  const output = removeIndent(outputLines).join('\n');
  const [, editTitle, addedText, removedText] = /^• (.*) \(\+(\d+) -(\d+)\)$/.exec(firstLine) ?? [];
  if (editTitle) {
    const lineChanges = { addedCount: Number(addedText), removedCount: Number(removedText) };
    return {
      type: 'tool',
      kind: 'edit',
      title: editTitle,
      status: 'completed',
      output,
      lineChanges,
    };
  }
  const [, verb = 'Ran', title] = /^ *▸ (?:(Running|Ran|Declined) )?(.*)/.exec(firstLine) ?? [];
  const status = COMMAND_STATUSES[verb];
  return title && status ? { type: 'tool', kind: 'command', title, status, output } : undefined;
}

export const codexProfile: AgentProfile = {
  guard: {
    commandPattern: buildCommandPattern('codex'),
    composerPattern: `${LINE_START}(${RULED_COMPOSER}|${SHADED_COMPOSER})$`,
    dialogPattern: DIALOG_FOOTER,
  },
  busyPattern: /^[•◦] .*\(\d[\dhms ]* • esc/,
  composerStartPattern: /^(?:───.*\n)?›/gm,
  dialogAreaPattern: /\n {2}(?:Would you like to |Question \d+\/\d+).*\n(?:(?: .*|› \d\. .*)?\n)*$/,
  approvalPattern: /^Would you like to /,
  questionHeaderPattern: /^Question .*/,
  // The dialog of an edit names the files and omits the change.
  truncationPattern: /\[… \d+ lines\]|Would you like to make/,
  approveKey: { character: 'y' },
  isBlockStart: (line) => /^(?:\S| +▸)/.test(line),
  parseBlock(blockLines, columnCount) {
    const marker = blockLines[0]?.[0] ?? '';
    const lines = blockLines.filter((line) => !STATUS_LINE_PATTERN.test(line));
    const text = unwrapLines(lines, MARKER_WIDTH, columnCount);
    if (marker === '›') {
      return { type: 'user', text };
    }
    if (/[✔✗■]/.test(marker)) {
      return { type: 'notice', text };
    }
    return parseToolCall(lines) ?? (marker === '•' ? { type: 'rendered', text } : undefined);
  },
};
