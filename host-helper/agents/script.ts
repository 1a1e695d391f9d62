import * as z from 'zod';
import { parseJson } from '../../src/protocols/envelope/parseJson';
import type { HookAction } from './hookAction';

const scriptRequestSchema = z.object({
  directory: z.string(),
  command: z.string(),
  description: z.string().optional(),
  lifetimeMs: z.number(),
});

export type ScriptRequest = z.infer<typeof scriptRequestSchema>;

/** Parses what `request-approval` sends to the daemon. */
export function parseScriptRequest(inputText: string): HookAction {
  const { directory, command, description, lifetimeMs } = parseJson(inputText, scriptRequestSchema);
  return {
    source: { agent: 'script', directory },
    request: {
      key: ['script'],
      content: { type: 'command', text: command, description },
      formatAnswer: (answer) => answer,
      lifetimeMs,
    },
  };
}
