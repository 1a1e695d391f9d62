import * as z from 'zod';
import type { Agent, Answer, EventContent } from '../../src/protocols/envelope/payloads';
import type { RequestSource } from '../requests/request.types';

/** What one hook call asks of the daemon. Keys are described at `AgentRequest.key`. */
export interface HookAction {
  source: RequestSource;
  withdrawnKey?: string[];
  request?: {
    key: string[];
    content: EventContent;
    /** Returns what the waiting hook prints, as JSON. Without it, the hook returns at once. */
    formatAnswer?: (answer: Answer) => object;
    lifetimeMs?: number;
  };
  /** If Codex's daemon serves this thread, its own requests replace `request`. */
  codexThreadId?: string;
}

/** The stdin fields that the hooks of Claude Code, Codex and Gemini CLI share. */
export const hookInputSchema = z.object({
  hook_event_name: z.string(),
  session_id: z.string(),
  cwd: z.string(),
  transcript_path: z.string().nullish(),
  /** Present in a subagent. */
  agent_id: z.string().nullish(),
  tool_name: z.string().default(''),
  tool_input: z.record(z.string(), z.unknown()).default({}),
  last_assistant_message: z.string().nullish(),
});

export type HookInput = z.infer<typeof hookInputSchema>;

export function getHookSource(agent: Agent, input: HookInput): RequestSource {
  return { agent, directory: input.cwd, transcriptPath: input.transcript_path ?? undefined };
}

/** The end of a turn withdraws the requests under `key` and sends a `done` item. */
export function buildTurnEndAction(
  source: RequestSource,
  key: string[],
  message: string | null | undefined,
  type: 'finished' | 'failed' = 'finished',
): HookAction {
  return { source, withdrawnKey: key, request: { key, content: { type, text: message ?? '' } } };
}
