import * as z from 'zod';
import { parseJson } from '../../src/protocols/envelope/parseJson';
import type { Answer, EventContent } from '../../src/protocols/envelope/payloads';
import { getDisplayPath } from '../paths';
import type { RequestSource } from '../requests/request.types';
import {
  agentQuestionListSchema,
  buildCommandContent,
  buildQuestionContent,
  buildToolContent,
  getReplyText,
  getSelection,
} from './content';
import type { HookAction } from './hookAction';
import { buildTurnEndAction } from './hookAction';

const baseSchema = z.object({ directory: z.string(), sessionID: z.string() });
const permissionSchema = baseSchema.extend({
  type: z.literal('permission.asked'),
  id: z.string(),
  permission: z.string(),
  patterns: z.array(z.string()),
  metadata: z.record(z.string(), z.unknown()),
});
const pluginInputSchema = z.discriminatedUnion('type', [
  permissionSchema,
  baseSchema.extend({
    type: z.literal('question.asked'),
    id: z.string(),
    questions: agentQuestionListSchema,
  }),
  baseSchema.extend({ type: z.literal('session.idle'), lastMessage: z.string().optional() }),
]);

function buildPermissionContent(input: z.infer<typeof permissionSchema>): EventContent {
  const { permission, patterns, metadata, directory } = input;
  if (permission === 'edit' && typeof metadata.diff === 'string') {
    const filePaths =
      patterns.length === 1 && typeof metadata.filepath === 'string'
        ? [getDisplayPath(metadata.filepath, directory)]
        : patterns;
    return { type: 'edit', text: metadata.diff, filePaths };
  }
  const buildContent = permission === 'bash' ? buildCommandContent : buildToolContent;
  return buildContent(permission, { patterns, ...metadata });
}

/** Parses what opencodePlugin.ts sends. An answer is the HTTP request that the plugin then makes. */
export function parseOpenCodeEvent(inputText: string): HookAction {
  const input = parseJson(inputText, pluginInputSchema);
  const source: RequestSource = { agent: 'opencode', directory: input.directory };
  const key = ['opencode', input.sessionID];

  switch (input.type) {
    case 'permission.asked': {
      const formatAnswer = (answer: Answer) => ({
        url: `/permission/${encodeURIComponent(input.id)}/reply`,
        body: {
          reply: answer.action === 'approve' ? 'once' : 'reject',
          message: getReplyText(answer),
        },
      });
      return { source, request: { key, content: buildPermissionContent(input), formatAnswer } };
    }
    case 'question.asked': {
      const formatAnswer = (answer: Answer) => ({
        url: `/question/${encodeURIComponent(input.id)}/reply`,
        body: { answers: input.questions.map((_question, index) => getSelection(answer, index)) },
      });
      return {
        source,
        request: { key, content: buildQuestionContent(input.questions), formatAnswer },
      };
    }
    case 'session.idle':
      return buildTurnEndAction(source, key, input.lastMessage);
  }
}
