import type { ChatEntry, LineChanges, ToolCall } from '../../types/chat.types';

const TOOL_NAME_PATTERNS: [RegExp, ToolCall['kind']][] = [
  [/^Read/, 'read'],
  [/^(?:(?:Multi|Notebook)?Edit|Update|Write)/, 'edit'],
  [/^(?:Bash|Shell)$/, 'command'],
  [/Search|Grep|Glob|Fetch|^Find|^List/, 'search'],
  [/^(?:Ask|Questions)/, 'question'],
];

/** A command is its own title. Any other tool is named before its `subject`. */
export function describeToolCall(
  toolName: string,
  subject: string,
): Pick<ToolCall, 'type' | 'kind' | 'title'> {
  const kind = TOOL_NAME_PATTERNS.find(([pattern]) => pattern.test(toolName))?.[1] ?? 'other';
  return {
    type: 'tool',
    kind,
    title: kind === 'command' ? subject : `${toolName} ${subject}`.trim(),
  };
}

/** Counts the lines of `diffText` that start with `+` and with `-`. */
export function countLineChanges(diffText: string): LineChanges {
  return {
    addedCount: diffText.match(/^\+/gm)?.length ?? 0,
    removedCount: diffText.match(/^-/gm)?.length ?? 0,
  };
}

function countReadLines(output: string): number {
  const reportedCount = /^Read (\d+) lines/.exec(output)?.[1];
  return reportedCount ? Number(reportedCount) : output.trimEnd().split('\n').length;
}

/** Test runners print their totals last, and a failure matters more than the passes beside it. */
function findTestResult(output: string): string | undefined {
  return (output.match(/\b[1-9]\d* failed\b/g) ?? output.match(/\b\d+ passed\b/g))?.at(-1);
}

/** Derives what a collapsed tool call shows from its whole output. */
export function addToolSummary(entry: ChatEntry): ChatEntry {
  if (entry.type !== 'tool' || entry.output === '') {
    return entry;
  }
  return {
    ...entry,
    lineCount: entry.kind === 'read' ? countReadLines(entry.output) : undefined,
    testResult: entry.kind === 'command' ? findTestResult(entry.output) : undefined,
  };
}
