import { clamp, once } from 'es-toolkit';
import { openDecision, sealEvent, sealOutcome } from '../../src/protocols/envelope/envelope';
import { derivePairingKeys } from '../../src/protocols/envelope/pairingKeys';
import type { AgentEvent, Answer, Outcome } from '../../src/protocols/envelope/payloads';
import {
  getAllowedActions,
  getItemKind,
  isAnswerComplete,
} from '../../src/protocols/envelope/payloads';
import type { Device } from '../devices/deviceStore';
import { requireDevice } from '../devices/deviceStore';
import type { RelayClient } from '../relay/relayClient';
import { RelayError } from '../relay/relayClient';
import type { JournalEntry } from './journal';
import { createSmartNotice } from './smartNotice';

const MAX_TTL_SECONDS = 86_400;

export function getRemainingMs(event: AgentEvent): number {
  return Date.parse(event.expiresAt) - Date.now();
}

function isAnswerValid(event: AgentEvent, answer: Answer): boolean {
  return (
    getRemainingMs(event) > 0 &&
    getAllowedActions(event).includes(answer.action) &&
    isAnswerComplete(event, answer)
  );
}

/** Resolves with false if the relay does not have the item. */
export async function putOutcome(
  relay: RelayClient,
  device: Device,
  { itemId, kind, outcome }: JournalEntry,
): Promise<boolean> {
  const keys = derivePairingKeys(device.pairingSecret);
  try {
    await relay.putOutcome(itemId, sealOutcome({ keys, itemId, kind }, outcome));
    return true;
  } catch (error) {
    const relayCode = error instanceof RelayError ? error.relayCode : undefined;
    if (relayCode === 'item_not_found' || relayCode === 'item_expired') {
      return false;
    }
    throw error;
  }
}

export type Delivery = ReturnType<typeof createDelivery>;

/** One item on one phone. Each method is one attempt, and is safe to repeat. */
export function createDelivery(device: Device, itemId: string, event: AgentEvent) {
  const kind = getItemKind(event.content);
  const context = { keys: derivePairingKeys(device.pairingSecret), itemId, kind };
  // Deferred to the first post, so that the provider is called only for a confirmed pairing.
  const getSealedEvent = once(async () => {
    const notice = await createSmartNotice(requireDevice(device.pairingId).smartNotices, event);
    return sealEvent(context, { ...event, notice });
  });
  let lastPost: Promise<unknown> = Promise.resolve();
  let wasPosted = false;

  async function postEvent(relay: RelayClient, signal?: AbortSignal): Promise<void> {
    const { envelope } = await getSealedEvent();
    signal?.throwIfAborted();
    const ttlSeconds = clamp(Math.ceil(getRemainingMs(event) / 1_000), 1, MAX_TTL_SECONDS);
    lastPost = relay.putEvent(itemId, { kind, envelope, ttlSeconds });
    await lastPost;
    wasPosted = true;
  }

  /** Posts first on every attempt, which restores the item on a relay that lost its database. */
  async function waitForAnswer(relay: RelayClient, signal: AbortSignal): Promise<Answer> {
    await postEvent(relay, signal);
    let envelope: string | undefined;
    while (envelope === undefined) {
      envelope = await relay.pollDecision(itemId, signal);
      requireDevice(device.pairingId);
    }
    const answer = openDecision(context, (await getSealedEvent()).requestHash, envelope);
    if (!isAnswerValid(event, answer)) {
      throw new Error(`action ${answer.action} is not valid for item ${itemId}`);
    }
    return answer;
  }

  async function postOutcome(relay: RelayClient, outcome: Outcome): Promise<void> {
    // Another phone can answer while this phone's event is still in flight.
    await Promise.allSettled([lastPost]);
    const entry = { itemId, kind, outcome };
    const isStored = await putOutcome(relay, device, entry);
    // The phone still shows its cached copy of an item that the relay has lost.
    if (!isStored && wasPosted && getRemainingMs(event) > 0) {
      await postEvent(relay);
      await putOutcome(relay, device, entry);
    }
  }

  return { device, postEvent, waitForAnswer, postOutcome };
}
