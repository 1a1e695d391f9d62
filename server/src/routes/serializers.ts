import { pick } from 'es-toolkit';
import type { Schemas } from '../api.types';
import type { Claim } from '../database/models/claim';
import { getItemStatus, type InboxItem } from '../database/models/inboxItem';
import type { Pairing } from '../database/models/pairing';
import type { ChangePage } from '../services/changeFeed.service';
import type { DeviceRecords } from '../services/device.service';

function serializeItemMetadata({ id, pairingId, kind, createdAt, expiresAt }: InboxItem) {
  return {
    id,
    pairingId,
    kind,
    createdAt: createdAt.toISOString(),
    expiresAt: expiresAt.toISOString(),
  };
}

function serializeInboxItem(item: InboxItem): Schemas['InboxItem'] {
  const metadata = { ...serializeItemMetadata(item), status: getItemStatus(item) };
  if (metadata.status === 'expired') {
    return metadata;
  }
  return {
    ...metadata,
    eventEnvelope: item.eventEnvelope ?? undefined,
    decisionEnvelope: item.decisionEnvelope ?? undefined,
    outcomeEnvelope: item.outcomeEnvelope ?? undefined,
  };
}

export function serializeInboxPage(page: ChangePage): Schemas['InboxPage'] {
  return { ...page, items: page.items.map(serializeInboxItem) };
}

function serializeStoredItem(item: InboxItem): Schemas['StoredItem'] {
  return {
    ...serializeItemMetadata(item),
    cursor: item.cursor,
    ciphertextLength: Number(item.get('ciphertextLength')),
  };
}

function serializeStoredPairing(pairing: Pairing): Schemas['StoredPairing'] {
  return {
    id: pairing.id,
    computerName: pairing.computerName,
    createdAt: pairing.createdAt.toISOString(),
    confirmedAt: pairing.confirmedAt?.toISOString(),
  };
}

function serializeStoredClaim({ id, payload, expiresAt }: Claim): Schemas['StoredClaim'] {
  return { id, payload, expiresAt: expiresAt.toISOString() };
}

export function serializeStoredDevice(records: DeviceRecords): Schemas['StoredDevice'] {
  const { device, pushRegistration } = records;
  return {
    id: device.id,
    tokenHash: device.tokenHash,
    createdAt: device.createdAt.toISOString(),
    lastSeenOn: device.lastSeenOn ?? undefined,
    pushRegistration: pushRegistration
      ? pick(pushRegistration.get(), ['token', 'environment', 'mutedKinds', 'fallbackBody'])
      : undefined,
    pairings: records.pairings.map(serializeStoredPairing),
    items: records.items.map(serializeStoredItem),
    claims: records.claims.map(serializeStoredClaim),
  };
}
