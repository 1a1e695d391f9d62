import { pick } from 'es-toolkit';
import type { InboxItem } from '../../types/inbox.types';
import type { RelayItem } from '../relay/relaySchemas';
import type { ItemCipher } from './itemCipher';
import { applyDecision, applyExpiry, applyOutcome } from './itemTransitions';

/** The timestamps come from the envelope, because the relay's are not authenticated. */
function createItem(cipher: ItemCipher, relayItem: RelayItem): InboxItem | undefined {
  if (relayItem.eventEnvelope === undefined) {
    return undefined;
  }
  const { id, pairingId, kind, eventEnvelope } = relayItem;
  const sealedItem = { id, pairingId, kind, payloadEncrypted: eventEnvelope };
  const { pane, createdAt, expiresAt } = cipher.readEvent(sealedItem);
  return {
    ...sealedItem,
    status: kind === 'done' ? 'resolvedExternally' : 'pending',
    session: pane && pick(pane, ['multiplexerKind', 'multiplexerName']),
    createdAt,
    expiresAt,
  };
}

/** A decision that the cache lacks was sent by native code, for a notification action. */
function mergeDecision(cipher: ItemCipher, item: InboxItem, envelope?: string): InboxItem {
  if (envelope === undefined || envelope === item.decision?.envelope) {
    return item;
  }
  return applyDecision(item, cipher.readAnswer(item, envelope), {
    envelope,
    decidedAt: new Date().toISOString(),
    source: 'notification',
    delivery: 'sent',
    wasAttempted: true,
  });
}

/**
 * Returns the item to cache, if any. An older `relayItem` never reverts a newer `cachedItem`.
 * Throws if an envelope is not authentic.
 */
export function mergeRelayItem(
  cipher: ItemCipher,
  cachedItem: InboxItem | undefined,
  relayItem: RelayItem,
): InboxItem | undefined {
  const item = cachedItem ?? createItem(cipher, relayItem);
  if (!item || item.outcomeEnvelope !== undefined) {
    return item;
  }
  const { status, decisionEnvelope, outcomeEnvelope } = relayItem;
  const decidedItem = mergeDecision(cipher, item, decisionEnvelope);
  if (outcomeEnvelope !== undefined) {
    return applyOutcome(decidedItem, cipher.readOutcome(item, outcomeEnvelope), outcomeEnvelope);
  }
  const isExpired = status === 'expired' || Date.parse(item.expiresAt) <= Date.now();
  return isExpired ? applyExpiry(decidedItem) : decidedItem;
}
