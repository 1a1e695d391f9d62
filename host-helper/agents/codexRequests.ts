import { omit } from 'es-toolkit';
import * as z from 'zod';
import type { Answer, EventContent } from '../../src/protocols/envelope/payloads';
import { getDisplayPath } from '../paths';
import type { CodexMessage } from './codexConnection';
import {
  agentQuestionSchema,
  buildQuestionContent,
  buildToolContent,
  getSelection,
} from './content';
import { createUnifiedDiff } from './unifiedDiff';

/** The system shell around a script in which no character is escaped. */
const SHELL_WRAPPER_PATTERN = /^(?:\/usr)?\/bin\/(?:ba|z)?sh -l?c (?:'([^']*)'|"([^"\\$`]*)")$/;
const ROUTING_FIELDS = ['threadId', 'turnId', 'itemId', 'startedAtMs', 'availableDecisions'];

export const fileChangeListSchema = z.array(
  z.object({
    path: z.string(),
    kind: z.object({ type: z.enum(['add', 'delete', 'update']), move_path: z.string().nullish() }),
    /** The hunks of an update, or the whole content of an added or deleted file. */
    diff: z.string(),
  }),
);
const plainCommandSchema = z.object({
  kind: z.literal('command').optional(),
  networkApprovalContext: z.null().optional(),
  additionalPermissions: z.null().optional(),
  command: z.string(),
  reason: z.string().nullish(),
});
const questionListSchema = z.array(agentQuestionSchema.extend({ id: z.string() }));

type FileChanges = z.infer<typeof fileChangeListSchema>;

interface CodexRequest {
  content: EventContent;
  /** Returns the JSON-RPC result. Absent if the request can be answered only in the terminal. */
  formatResult?: (answer: Answer) => object;
}

function formatApproval(answer: Answer): object {
  return { decision: answer.action === 'approve' ? 'accept' : 'decline' };
}

function buildPlainCommandContent(params: CodexMessage['params']): EventContent | undefined {
  const { data } = plainCommandSchema.safeParse(params);
  if (!data) {
    return undefined;
  }
  const text = data.command.replace(SHELL_WRAPPER_PATTERN, '$1$2');
  return { type: 'command', text, description: data.reason ?? undefined };
}

export function buildFileChangeContent(changes: FileChanges, directory: string): EventContent {
  const diffs = changes.map(({ path, kind, diff }) => {
    const filePath = getDisplayPath(path, directory);
    switch (kind.type) {
      case 'add':
        return createUnifiedDiff(filePath, '', diff);
      case 'delete':
        return createUnifiedDiff(filePath, diff, '');
      case 'update': {
        const hunks = diff.replace(/\n\nMoved to: .*$/, '');
        return `--- ${filePath}\n+++ ${getDisplayPath(kind.move_path ?? path, directory)}\n${hunks}`;
      }
    }
  });
  const filePaths = changes.map(({ path, kind }) =>
    getDisplayPath(kind.move_path ?? path, directory),
  );
  return { type: 'edit', text: diffs.join(''), filePaths };
}

/**
 * Returns undefined for a request that opens no dialog. `editContent` comes from the earlier
 * `item/started` notification, because a file change request does not repeat the changes.
 */
export function parseCodexRequest(
  { method, params }: CodexMessage,
  editContent: EventContent | undefined,
): CodexRequest | undefined {
  const details = omit(params, ROUTING_FIELDS);
  switch (method) {
    case 'item/commandExecution/requestApproval': {
      const content = buildPlainCommandContent(params) ?? buildToolContent('exec_command', details);
      return { content, formatResult: formatApproval };
    }
    case 'item/fileChange/requestApproval':
      // `grantRoot` asks for more than the diff shows: write access for the rest of the session.
      return editContent && !params.grantRoot
        ? { content: editContent, formatResult: formatApproval }
        : { content: editContent ?? buildToolContent('apply_patch', details) };
    case 'item/tool/requestUserInput': {
      const questions = questionListSchema.parse(params.questions);
      const formatResult = (answer: Answer) => ({
        answers: Object.fromEntries(
          questions.map(({ id }, index) => [id, { answers: getSelection(answer, index) }]),
        ),
      });
      return { content: buildQuestionContent(questions), formatResult };
    }
    case 'item/permissions/requestApproval':
      return { content: buildToolContent('request_permissions', details) };
    case 'mcpServer/elicitation/request':
      return { content: buildToolContent('MCP', details) };
    default:
      return undefined;
  }
}
