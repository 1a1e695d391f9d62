import { parseJson } from '../../src/protocols/envelope/parseJson';
import type { EventContent } from '../../src/protocols/envelope/payloads';
import { buildCommandContent, buildQuestionContent, buildToolContent } from './content';
import type { HookAction, HookInput } from './hookAction';
import { buildTurnEndAction, getHookSource, hookInputSchema } from './hookAction';

function buildRequestContent({
  hook_event_name,
  tool_name,
  tool_input,
}: HookInput): EventContent | undefined {
  if (hook_event_name === 'PermissionRequest') {
    const buildContent = tool_name === 'Bash' ? buildCommandContent : buildToolContent;
    return buildContent(tool_name, tool_input);
  }
  const isQuestion = hook_event_name === 'PreToolUse' && tool_name === 'request_user_input';
  return isQuestion ? buildQuestionContent(tool_input.questions) : undefined;
}

/** Codex hides its dialog while a hook runs, so no hook waits: answers go through its daemon. */
export function parseCodexHook(inputText: string): HookAction {
  const input = parseJson(inputText, hookInputSchema);
  const source = getHookSource('codex', input);
  const key = ['codex', input.session_id];

  const content = buildRequestContent(input);
  if (content) {
    const codexThreadId = input.agent_id ?? input.session_id;
    return { source, withdrawnKey: key, request: { key, content }, codexThreadId };
  }
  switch (input.hook_event_name) {
    case 'Stop':
      return buildTurnEndAction(source, key, input.last_assistant_message);
    case 'Interrupt':
    case 'SessionEnd':
      return { source, withdrawnKey: key };
    default:
      return { source };
  }
}
