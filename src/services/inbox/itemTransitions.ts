import type { Answer, Outcome } from '../../protocols/envelope/payloads';
import { getAnsweredStatus } from '../../protocols/envelope/payloads';
import type { InboxItem, StoredDecision } from '../../types/inbox.types';

/** Whether the item has a decision of this phone that the computer has yet to confirm. */
export function isAwaitingOutcome({ decision }: InboxItem): boolean {
  return decision?.delivery === 'queued' || decision?.delivery === 'sent';
}

/** Whether the item still awaits an answer or an outcome. */
export function isUnresolved(item: InboxItem): boolean {
  return item.status === 'pending' || isAwaitingOutcome(item);
}

export function canUndoAnswer({ decision }: InboxItem): boolean {
  return decision?.delivery === 'queued' && !decision.wasAttempted;
}

export function updateDecision(item: InboxItem, changes: Partial<StoredDecision>): InboxItem {
  return item.decision ? { ...item, decision: { ...item.decision, ...changes } } : item;
}

export function applyDecision(
  item: InboxItem,
  answer: Answer,
  decision: StoredDecision,
): InboxItem {
  return { ...item, decision, status: getAnsweredStatus(item.kind, answer) };
}

/** The outcome overrides whatever this phone has assumed. */
export function applyOutcome(
  item: InboxItem,
  outcome: Outcome,
  outcomeEnvelope: string,
): InboxItem {
  const isConfirmed = outcome.decidedBy?.pairingId === item.pairingId;
  return {
    ...updateDecision(item, { delivery: isConfirmed ? 'confirmed' : 'unconfirmed' }),
    status: isConfirmed || outcome.status === 'expired' ? outcome.status : 'resolvedExternally',
    outcomeEnvelope,
  };
}

/** A decision that the relay had accepted keeps its status, since the agent may have received it. */
export function applyExpiry(item: InboxItem): InboxItem {
  if (!isUnresolved(item)) {
    return item;
  }
  return {
    ...updateDecision(item, { delivery: 'unconfirmed' }),
    status: item.decision?.delivery === 'sent' ? item.status : 'expired',
  };
}

/** The relay has another decision or an outcome, which the next poll brings. */
export function applyConflict(item: InboxItem): InboxItem {
  return { ...updateDecision(item, { delivery: 'unconfirmed' }), status: 'resolvedExternally' };
}
