import type { EnvelopeContext } from '../../protocols/envelope/envelope';
import {
  openDecision,
  openEvent,
  openOutcome,
  sealDecision,
} from '../../protocols/envelope/envelope';
import type { Answer } from '../../protocols/envelope/payloads';
import type { InboxItem } from '../../types/inbox.types';
import type { PairingRegistry } from '../pairing/pairingRegistry';

/** Several screens of rows. */
const MAX_OPENED_EVENT_COUNT = 200;

type SealedItem = Pick<InboxItem, 'id' | 'pairingId' | 'kind' | 'payloadEncrypted'>;

export type ItemCipher = ReturnType<typeof createItemCipher>;

/** Opens and seals an item's envelopes. An event is decrypted when it is first needed. */
export function createItemCipher(pairingRegistry: PairingRegistry) {
  const openedEvents = new Map<string, ReturnType<typeof openEvent>>();

  function getContext({ id, pairingId, kind }: SealedItem): EnvelopeContext {
    return { keys: pairingRegistry.requireKeys(pairingId), itemId: id, kind };
  }

  function getOpenedEvent(item: SealedItem) {
    const cacheKey = `${item.pairingId}/${item.id}/${item.kind}`;
    let openedEvent = openedEvents.get(cacheKey);
    if (!openedEvent) {
      if (openedEvents.size >= MAX_OPENED_EVENT_COUNT) {
        openedEvents.clear();
      }
      openedEvent = openEvent(getContext(item), item.payloadEncrypted);
      openedEvents.set(cacheKey, openedEvent);
    }
    return openedEvent;
  }

  pairingRegistry.onChange(() => openedEvents.clear());

  return {
    readEvent: (item: SealedItem) => getOpenedEvent(item).event,
    readAnswer: (item: SealedItem, envelope: string) =>
      openDecision(getContext(item), getOpenedEvent(item).requestHash, envelope),
    readOutcome: (item: SealedItem, envelope: string) => openOutcome(getContext(item), envelope),
    sealAnswer: (item: SealedItem, answer: Answer) =>
      sealDecision(getContext(item), getOpenedEvent(item).requestHash, answer),
  };
}
