import * as z from 'zod';
import type { AgentEvent, Answer, Outcome } from '../protocols/envelope/payloads';
import { itemKindSchema, outcomeSchema, paneSchema } from '../protocols/envelope/payloads';
import type { AppError } from '../utils/appError';
import type { SessionTarget } from './session.types';

const storedDecisionSchema = z.object({
  envelope: z.string(),
  decidedAt: z.string(),
  source: z.enum(['app', 'notification']),
  /**
   * `sent`: the relay accepted it. `confirmed`: the agent received it. `unconfirmed`: the request
   * ended without the computer confirming this decision.
   */
  delivery: z.enum(['queued', 'sent', 'confirmed', 'unconfirmed']),
  /** Once true, the relay may have the decision, so it cannot be undone. */
  wasAttempted: z.boolean(),
});

/** An item as it is cached. Its content stays in the envelopes; `readItem` opens them. */
export const inboxItemSchema = z.object({
  id: z.string(),
  pairingId: z.string(),
  kind: itemKindSchema,
  /** An item of kind `done` needs no answer, and is `resolvedExternally` from the start. */
  status: z.enum(['pending', ...outcomeSchema.shape.status.options]),
  /** In plain text like the cached session lists, so that "Needs you" decrypts nothing. */
  session: paneSchema.omit({ paneId: true }).optional(),
  payloadEncrypted: z.string(),
  decision: storedDecisionSchema.optional(),
  outcomeEnvelope: z.string().optional(),
  createdAt: z.string(),
  expiresAt: z.string(),
});

export type InboxItem = z.infer<typeof inboxItemSchema>;
export type StoredDecision = z.infer<typeof storedDecisionSchema>;
export type DecisionSource = StoredDecision['source'];

/** An item with its decrypted content and its computer. It exists only in memory. */
export interface OpenedItem extends InboxItem {
  event: AgentEvent;
  answer?: Answer;
  outcome?: Outcome;
  computerName: string;
  hostId?: string;
  sessionTarget?: SessionTarget;
}

export type InboxSyncState =
  { status: 'idle' | 'loading' | 'synced' } | { status: 'failed'; error: AppError };
