import * as z from 'zod';

export const agentSchema = z.enum(['claude', 'codex', 'gemini', 'opencode']);
export const itemKindSchema = z.enum(['approval', 'question', 'done']);

export const AGENT_NAMES: Record<Agent, string> = {
  claude: 'Claude Code',
  codex: 'Codex',
  gemini: 'Gemini CLI',
  opencode: 'OpenCode',
};

export const paneSchema = z.object({
  multiplexerKind: z.enum(['tmux', 'zellij', 'herdr']),
  multiplexerName: z.string(),
  /** Absent when several panes of the session could be the agent's. */
  paneId: z.string().optional(),
});

export const questionSchema = z.object({
  header: z.string().optional(),
  text: z.string(),
  options: z.array(z.object({ label: z.string(), description: z.string().optional() })),
  allowsMultiple: z.boolean(),
});

/** `text` is always the whole request: command, unified diff, tool input, questions or message. */
const eventContentSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('command'), text: z.string(), description: z.string().optional() }),
  z.object({ type: z.literal('edit'), text: z.string(), filePaths: z.array(z.string()) }),
  z.object({ type: z.literal('tool'), text: z.string(), toolName: z.string() }),
  z.object({ type: z.literal('question'), text: z.string(), questions: z.array(questionSchema) }),
  z.object({ type: z.enum(['finished', 'failed', 'test']), text: z.string() }),
]);

export const eventSchema = z.object({
  /** `script` is `request-approval` or `send-test`. */
  agent: z.enum([...agentSchema.options, 'script']),
  project: z.string(),
  /** With the home directory shortened to `~`. */
  directory: z.string(),
  pane: paneSchema.optional(),
  transcriptPath: z.string().optional(),
  content: eventContentSchema,
  /** A smart notice. It may accompany `content` and never replaces it. */
  notice: z.string().optional(),
  /** False if the request can be answered only in the terminal. */
  isAnswerable: z.boolean(),
  isTruncated: z.boolean(),
  createdAt: z.iso.datetime(),
  expiresAt: z.iso.datetime(),
});

/** A `text` reply denies an approval with that message, or answers an event's only question. */
const answerSchema = z.union([
  z.object({ action: z.enum(['approve', 'deny']) }),
  z.object({ action: z.literal('reply'), text: z.string() }),
  // One array per question, of option labels or free text.
  z.object({ action: z.literal('reply'), selections: z.array(z.array(z.string()).min(1)) }),
]);

export const decisionSchema = z
  .object({ itemId: z.string(), requestHash: z.string() })
  .and(answerSchema);

export const outcomeSchema = z.object({
  status: z.enum(['approved', 'denied', 'answered', 'resolvedExternally', 'expired']),
  /** The phone whose decision the agent received. */
  decidedBy: z.object({ pairingId: z.string(), deviceName: z.string() }).optional(),
  resolvedAt: z.iso.datetime(),
});

export type Agent = z.infer<typeof agentSchema>;
export type ItemKind = z.infer<typeof itemKindSchema>;
export type Pane = z.infer<typeof paneSchema>;
export type Question = z.infer<typeof questionSchema>;
export type EventContent = z.infer<typeof eventContentSchema>;
export type AgentEvent = z.infer<typeof eventSchema>;
export type Answer = z.infer<typeof answerSchema>;
export type Outcome = z.infer<typeof outcomeSchema>;

const KIND_BY_CONTENT_TYPE: Record<EventContent['type'], ItemKind> = {
  command: 'approval',
  edit: 'approval',
  tool: 'approval',
  question: 'question',
  finished: 'done',
  failed: 'done',
  test: 'done',
};

export function getItemKind(content: EventContent): ItemKind {
  return KIND_BY_CONTENT_TYPE[content.type];
}

/** The actions that the app offers and the host helper accepts. */
export function getAllowedActions(event: AgentEvent): Answer['action'][] {
  if (!event.isAnswerable) {
    return [];
  }
  if (event.content.type === 'question') {
    return ['reply'];
  }
  return event.isTruncated ? ['deny', 'reply'] : ['approve', 'deny', 'reply'];
}

export function getQuestionCount({ content }: AgentEvent): number {
  return content.type === 'question' ? content.questions.length : 0;
}

export function hasMultipleQuestions(event: AgentEvent): boolean {
  return getQuestionCount(event) > 1;
}

/** Whether `answer` has a value of its own for each question of `event`. */
export function isAnswerComplete(event: AgentEvent, answer: Answer): boolean {
  return 'selections' in answer
    ? answer.selections.length === getQuestionCount(event)
    : !hasMultipleQuestions(event);
}

/** A reply to an approval denies it. */
export function getAnsweredStatus(kind: ItemKind, answer: Answer): Outcome['status'] {
  if (kind === 'question') {
    return 'answered';
  }
  return answer.action === 'approve' ? 'approved' : 'denied';
}
