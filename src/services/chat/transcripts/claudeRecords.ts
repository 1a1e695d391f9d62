import { structuredPatch } from 'diff';
import * as z from 'zod';
import type { ToolCall } from '../../../types/chat.types';
import { optionalTextSchema } from '../../../utils/jsonSchema';
import { getBaseName } from '../../files/remotePath';
import { countLineChanges, describeToolCall } from '../toolCalls';
import type { TranscriptEvent } from './transcript.types';

/** Bounds the quadratic cost of comparing two unrelated texts. */
const MAX_EDIT_LINE_COUNT = 1_000;
/** Claude Code records its own metadata as user messages in these tags. */
const INJECTED_TEXT_PATTERN =
  /^<(?:command-|local-command-|bash-|system-reminder|task-notification)/;
const INTERRUPTION_PATTERN = /^\[(Request interrupted.*)\]$/;

const toolInputSchema = z.object({
  command: optionalTextSchema,
  file_path: optionalTextSchema,
  pattern: optionalTextSchema,
  query: optionalTextSchema,
  url: optionalTextSchema,
  description: optionalTextSchema,
  old_string: optionalTextSchema,
  new_string: optionalTextSchema,
  content: optionalTextSchema,
  questions: z
    .array(z.object({ question: z.string() }))
    .optional()
    .catch(undefined),
});

const resultTextSchema = z.union([
  z.string(),
  z
    .array(z.object({ text: optionalTextSchema }))
    .transform((parts) => parts.flatMap(({ text }) => text ?? []).join('\n')),
]);

const blockSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('text'), text: z.string().trim().min(1) }),
  z.object({
    type: z.literal('tool_use'),
    id: z.string(),
    name: z.string(),
    input: toolInputSchema,
  }),
  z.object({
    type: z.literal('tool_result'),
    tool_use_id: z.string(),
    content: resultTextSchema.catch(''),
    is_error: z.boolean().catch(false),
  }),
]);

const recordSchema = z.object({
  type: z.enum(['user', 'assistant']),
  uuid: z.string(),
  isSidechain: z.literal(false).optional(),
  isMeta: z.literal(false).optional(),
  isCompactSummary: z.literal(false).optional(),
  message: z.object({
    content: z.union([
      z.array(z.unknown()),
      z.string().transform((text) => [{ type: 'text', text }]),
    ]),
  }),
});

type ToolInput = z.infer<typeof toolInputSchema>;

function formatEdit({ old_string: oldText, new_string, content }: ToolInput): string {
  const newText = new_string ?? content;
  const [oldLines = '', newLines = ''] = [oldText, newText].map((text) =>
    text ? text.replace(/\n?$/, '\n') : '',
  );
  const patch = structuredPatch('', '', oldLines, newLines, '', '', {
    maxEditLength: MAX_EDIT_LINE_COUNT,
  });
  return patch?.hunks.flatMap((hunk) => hunk.lines).join('\n') ?? '';
}

function parseToolCall(name: string, input: ToolInput): ToolCall {
  const fileName = input.file_path && getBaseName(input.file_path);
  const subject =
    input.command ?? fileName ?? input.pattern ?? input.query ?? input.url ?? input.description;
  const toolCall: ToolCall = {
    ...describeToolCall(name, subject ?? ''),
    status: 'running',
    output: '',
  };
  if (input.questions) {
    return { ...toolCall, title: input.questions.map(({ question }) => question).join(' ') };
  }
  if (toolCall.kind !== 'edit') {
    return toolCall;
  }
  const output = formatEdit(input);
  return { ...toolCall, output, lineChanges: countLineChanges(output) };
}

function parseText(id: string, type: 'user' | 'assistant', text: string): TranscriptEvent[] {
  const notice = INTERRUPTION_PATTERN.exec(text)?.[1];
  if (notice) {
    return [{ id, type: 'notice', text: notice }];
  }
  return type === 'user' && INJECTED_TEXT_PATTERN.test(text) ? [] : [{ id, type, text }];
}

export function parseClaudeRecord(value: unknown): TranscriptEvent[] {
  const record = recordSchema.safeParse(value).data;
  if (!record) {
    return [];
  }
  return record.message.content.flatMap((content, index): TranscriptEvent[] => {
    const block = blockSchema.safeParse(content).data;
    switch (block?.type) {
      case 'text':
        return parseText(`${record.uuid}/${index}`, record.type, block.text);
      case 'tool_use':
        return [{ ...parseToolCall(block.name, block.input), id: block.id }];
      case 'tool_result':
        return [
          {
            type: 'toolResult',
            id: block.tool_use_id,
            output: block.content,
            hasFailed: block.is_error,
          },
        ];
      default:
        return [];
    }
  });
}
