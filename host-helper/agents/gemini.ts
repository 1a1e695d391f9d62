import path from 'node:path';
import * as z from 'zod';
import { parseJson } from '../../src/protocols/envelope/parseJson';
import { getDisplayPath } from '../paths';
import { buildCommandContent, buildQuestionContent, buildToolContent } from './content';
import type { HookAction, HookInput } from './hookAction';
import { buildTurnEndAction, getHookSource, hookInputSchema } from './hookAction';

const QUESTION_TOOL = 'ask_user';
/** The key of every tool call that has neither a command nor a file. */
const OTHER_TOOL_KEY = 'tool';

const geminiInputSchema = hookInputSchema.extend({
  notification_type: z.string().optional(),
  details: z.looseObject({ type: z.string(), title: z.string().optional() }).optional(),
  prompt_response: z.string().optional(),
});
const editDetailsSchema = z.object({ filePath: z.string(), fileDiff: z.string() });

/** No payload has a call id, so a result is matched to its dialog by command or file. */
function getToolResultKey({ tool_input: { command, file_path }, cwd }: HookInput): string {
  if (typeof file_path === 'string') {
    return path.resolve(cwd, file_path);
  }
  return typeof command === 'string' ? command : OTHER_TOOL_KEY;
}

function buildPermissionRequest(
  { notification_type, details, cwd }: z.infer<typeof geminiInputSchema>,
  sessionKey: string[],
): HookAction['request'] {
  if (notification_type !== 'ToolPermission' || !details || details.type === QUESTION_TOOL) {
    return undefined;
  }
  const { data: edit } = editDetailsSchema.safeParse(details);
  if (edit) {
    return {
      key: [...sessionKey, path.resolve(cwd, edit.filePath)],
      content: {
        type: 'edit',
        text: edit.fileDiff,
        filePaths: [getDisplayPath(edit.filePath, cwd)],
      },
    };
  }
  if (typeof details.command === 'string') {
    return {
      key: [...sessionKey, details.command],
      content: buildCommandContent(details.type, details),
    };
  }
  return {
    key: [...sessionKey, OTHER_TOOL_KEY],
    content: buildToolContent(details.title ?? details.type, details),
  };
}

/** No Gemini CLI hook can answer an open dialog, so every request only notifies. */
export function parseGeminiHook(inputText: string): HookAction {
  const input = parseJson(inputText, geminiInputSchema);
  const source = getHookSource('gemini', input);
  const sessionKey = ['gemini', input.session_id];

  switch (input.hook_event_name) {
    case 'Notification':
      return { source, request: buildPermissionRequest(input, sessionKey) };
    case 'BeforeTool': {
      if (input.tool_name !== QUESTION_TOOL) {
        return { source };
      }
      const content = buildQuestionContent(input.tool_input.questions);
      return { source, request: { key: [...sessionKey, OTHER_TOOL_KEY], content } };
    }
    case 'AfterTool':
      return { source, withdrawnKey: [...sessionKey, getToolResultKey(input)] };
    case 'AfterAgent':
      return buildTurnEndAction(source, sessionKey, input.prompt_response);
    case 'BeforeAgent':
    case 'SessionEnd':
      return { source, withdrawnKey: sessionKey };
    default:
      return { source };
  }
}
