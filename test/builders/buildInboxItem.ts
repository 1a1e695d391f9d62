import type { InboxItem } from '../../src/types/inbox.types';
import { createId } from '../../src/utils/createId';
import { buildAgentEvent } from './buildAgentEvent';

/** A cached item whose payload cannot be opened. */
export function buildInboxItem(overrides: Partial<InboxItem> = {}): InboxItem {
  const { createdAt, expiresAt } = buildAgentEvent();
  return {
    id: createId(),
    pairingId: 'pairing',
    kind: 'approval',
    status: 'pending',
    payloadEncrypted: 'AAAA',
    createdAt,
    expiresAt,
    ...overrides,
  };
}
