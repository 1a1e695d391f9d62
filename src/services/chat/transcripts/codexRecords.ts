import * as z from 'zod';
import { getBaseName } from '../../files/remotePath';
import { countLineChanges, describeToolCall } from '../toolCalls';
import type { TranscriptEvent } from './transcript.types';

const statusSchema = z.string().transform((status) => (status === 'completed' ? status : 'failed'));

const fileChangeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['add', 'delete']), content: z.string() }),
  z.object({ type: z.literal('update'), unified_diff: z.string() }),
]);

const itemSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.enum(['UserMessage', 'AgentMessage']),
    id: z.string(),
    content: z.array(z.object({ text: z.string().default('') })),
  }),
  z.object({
    type: z.literal('CommandExecution'),
    id: z.string(),
    /** The shell, its flags, and the script. */
    command: z.array(z.string()),
    status: statusSchema,
    aggregated_output: z.string().catch(''),
  }),
  z.object({
    type: z.literal('FileChange'),
    id: z.string(),
    changes: z.record(z.string(), fileChangeSchema),
    status: statusSchema,
  }),
]);

/** `response_item` records repeat these, mixed with injected context. */
const recordSchema = z.object({
  type: z.literal('event_msg'),
  payload: z.object({ type: z.literal('item_completed'), item: itemSchema }),
});

function formatChange(change: z.infer<typeof fileChangeSchema>): string {
  return change.type === 'update'
    ? change.unified_diff
    : change.content.trimEnd().replace(/^/gm, change.type === 'add' ? '+' : '-');
}

export function parseCodexRecord(value: unknown): TranscriptEvent[] {
  const item = recordSchema.safeParse(value).data?.payload.item;
  switch (item?.type) {
    case 'UserMessage':
    case 'AgentMessage': {
      const text = item.content.map((part) => part.text).join('');
      return [{ id: item.id, type: item.type === 'UserMessage' ? 'user' : 'assistant', text }];
    }
    case 'CommandExecution': {
      const { id, command, status, aggregated_output: output } = item;
      return [{ id, type: 'tool', kind: 'command', title: command.at(-1) ?? '', status, output }];
    }
    case 'FileChange':
      return Object.entries(item.changes).map(([path, change]) => {
        const output = formatChange(change);
        return {
          ...describeToolCall('Edit', getBaseName(path)),
          id: `${item.id}/${path}`,
          status: item.status,
          output,
          lineChanges: countLineChanges(output),
        };
      });
    default:
      return [];
  }
}
