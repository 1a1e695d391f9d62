import { parseJson } from '../../src/protocols/envelope/parseJson';
import type { Answer, EventContent } from '../../src/protocols/envelope/payloads';
import { buildEditContent } from './claudeEdit';
import {
  agentQuestionListSchema,
  buildCommandContent,
  buildQuestionContent,
  buildToolContent,
  getReplyText,
  getSelection,
} from './content';
import type { HookAction, HookInput } from './hookAction';
import { buildTurnEndAction, getHookSource, hookInputSchema } from './hookAction';

const QUESTION_TOOL = 'AskUserQuestion';
const PLAN_TOOL = 'ExitPlanMode';
const PLAIN_COMMAND_FIELDS = ['command', 'description', 'timeout', 'run_in_background'];

/** Any other field, such as `dangerouslyDisableSandbox`, can grant more than the command shows. */
function hasOnlyPlainFields(toolInput: HookInput['tool_input']): boolean {
  return Object.entries(toolInput).every(
    ([field, value]) => !value || PLAIN_COMMAND_FIELDS.includes(field),
  );
}

function buildContent(input: HookInput): EventContent {
  const { tool_name: toolName, tool_input: toolInput } = input;
  switch (toolName) {
    case 'Bash':
      return hasOnlyPlainFields(toolInput)
        ? buildCommandContent(toolName, toolInput)
        : buildToolContent(toolName, toolInput);
    case 'Edit':
    case 'Write':
      return buildEditContent(input) ?? buildToolContent(toolName, toolInput);
    case QUESTION_TOOL:
      return buildQuestionContent(toolInput.questions);
    default:
      return toolName === PLAN_TOOL && typeof toolInput.plan === 'string'
        ? { type: 'tool', toolName, text: toolInput.plan }
        : buildToolContent(toolName, toolInput);
  }
}

function buildDecision({ tool_name, tool_input }: HookInput, answer: Answer): object {
  if (tool_name === QUESTION_TOOL) {
    const entries = agentQuestionListSchema
      .parse(tool_input.questions)
      .map(({ question }, index): [string, string] => [
        question,
        getSelection(answer, index).join(', '),
      ]);
    return {
      behavior: 'allow',
      updatedInput: { ...tool_input, answers: Object.fromEntries(entries) },
    };
  }
  return answer.action === 'approve'
    ? { behavior: 'allow' }
    : { behavior: 'deny', message: getReplyText(answer) };
}

/**
 * PermissionRequest has no tool call id, so a tool result is matched by its input. The dialogs of
 * questions and plans change that input, so these are matched by name.
 */
function getToolCallKey({ tool_name, tool_input }: HookInput): string[] {
  return [QUESTION_TOOL, PLAN_TOOL].includes(tool_name)
    ? [tool_name]
    : [tool_name, JSON.stringify(tool_input)];
}

function buildPermissionRequest(input: HookInput, key: string[]): HookAction['request'] {
  const content = buildContent(input);
  // A subagent's dialog would wait for the hook, and a plan's dialog also selects a mode.
  if (input.agent_id || input.tool_name === PLAN_TOOL) {
    return { key, content };
  }
  const formatAnswer = (answer: Answer) => ({
    hookSpecificOutput: {
      hookEventName: 'PermissionRequest',
      decision: buildDecision(input, answer),
    },
  });
  return { key, content, formatAnswer };
}

export function parseClaudeHook(inputText: string): HookAction {
  const input = parseJson(inputText, hookInputSchema);
  const source = getHookSource('claude', input);
  const sessionKey = ['claude', input.session_id];
  const agentKey = [...sessionKey, input.agent_id ?? 'main'];
  const toolCallKey = [...agentKey, ...getToolCallKey(input)];

  switch (input.hook_event_name) {
    case 'PermissionRequest':
      return { source, request: buildPermissionRequest(input, toolCallKey) };
    case 'PostToolUse':
    case 'PostToolUseFailure':
      return { source, withdrawnKey: toolCallKey };
    case 'Stop':
      return buildTurnEndAction(source, agentKey, input.last_assistant_message);
    case 'StopFailure':
      return buildTurnEndAction(source, agentKey, input.last_assistant_message, 'failed');
    case 'SubagentStop':
    case 'Interrupt':
      return { source, withdrawnKey: agentKey };
    case 'SessionEnd':
      return { source, withdrawnKey: sessionKey };
    default:
      return { source };
  }
}
