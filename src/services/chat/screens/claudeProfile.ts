import { countLineChanges, describeToolCall } from '../toolCalls';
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
const LINE_NUMBER_PATTERN = /^[ \d]+/gm;
const RESULT_MARKER_PATTERN = /^ {2}[⎿└]/;

export const claudeProfile: AgentProfile = {
  guard: {
    commandPattern: buildCommandPattern('claude'),
    composerPattern: `${LINE_START}${RULE_LINE}(❯|>)${REST_OF_LINE}${INDENTED_LINES}${RULE_LINE}${INDENTED_LINES}$`,
    // Some dialogs end with their options, and have no key hints.
    dialogPattern: `${DIALOG_FOOTER}|\n +❯ [0-9]+[.] ${REST_OF_LINE}${INDENTED_LINES}$`,
  },
  busyPattern: /^[*·✢✳✶✻✽] \S.*…|^ *(?:[⏸⏵].*)?esc to interrupt/,
  composerStartPattern: /^───.*\n[❯>]/gm,
  dialogAreaPattern: /\n───.*\n(?:(?![─⏺●]).*\n)*?[ ❯]*1\. .*\n(?:(?![⏺●]).*\n)*$/,
  approvalPattern: /^(?![←☐☒])[^]*Do you want to[^]*1\. Yes\n/,
  questionHeaderPattern: /^[←☐☒].*/,
  truncationPattern: /… \+?\d+ (?:more )?lines/,
  approveKey: { character: '1' },
  isBlockStart: (line) => /^\S/.test(line),
  parseBlock(lines, columnCount) {
    const [firstLine = ''] = lines;
    const resultIndex = lines.findIndex((line) => RESULT_MARKER_PATTERN.test(line));
    const headLines = resultIndex === -1 ? lines : lines.slice(0, resultIndex);
    const text = unwrapLines(headLines, MARKER_WIDTH, columnCount);
    if (!/^[⏺●]/.test(firstLine)) {
      return /^[❯>]/.test(firstLine) ? { type: 'user', text } : undefined;
    }
    const [, toolName, subject = ''] = /^([A-Z]\w+(?: [A-Z]\w+)?)\(([^]*)\)$/.exec(text) ?? [];
    if (!toolName) {
      return { type: 'rendered', text };
    }
    const resultLines = lines
      .slice(headLines.length)
      .map((line) => line.replace(RESULT_MARKER_PATTERN, '   '));
    const toolCall = describeToolCall(toolName, subject);
    const output = removeIndent(resultLines).join('\n');
    return {
      ...toolCall,
      status: resultIndex === -1 ? 'running' : 'completed',
      output,
      lineChanges:
        toolCall.kind === 'edit'
          ? countLineChanges(output.replace(LINE_NUMBER_PATTERN, ''))
          : undefined,
    };
  },
};
