import type { InboxItem } from '../../types/inbox.types';
import type { RelayService } from '../relay/relay.service';
import { hasRelayCode, isRelayFailure } from '../relay/relayClient';
import type { RetryLoop, RetryLoopDependencies } from '../retryLoop';
import { createRetryLoop } from '../retryLoop';
import type { InboxCache } from './inboxCache';
import { applyConflict, applyExpiry, isAwaitingOutcome, updateDecision } from './itemTransitions';

/** The relay keeps a decision that it accepted, unless its database is restored from a backup. */
const RESEND_INTERVAL_MS = 30_000;

type Transition = (item: InboxItem) => InboxItem;

interface DecisionSenderDependencies extends RetryLoopDependencies {
  relayService: RelayService;
  cache: InboxCache;
}

/** Posts each stored decision, always as the same bytes, until its item has an outcome or expires. */
export function createDecisionSender(dependencies: DecisionSenderDependencies): RetryLoop {
  const { adapters, relayService, cache } = dependencies;
  /** Keeps each new answer from posting all the unconfirmed ones again. */
  const acceptedAtMsByItemId = new Map<string, number>();

  function listDueItems(): InboxItem[] {
    for (const [itemId, acceptedAtMs] of acceptedAtMsByItemId) {
      if (Date.now() - acceptedAtMs >= RESEND_INTERVAL_MS) {
        acceptedAtMsByItemId.delete(itemId);
      }
    }
    return cache
      .listItems()
      .filter((item) => isAwaitingOutcome(item) && !acceptedAtMsByItemId.has(item.id));
  }

  /** Resolves with the item's transition for the relay's response. */
  async function postDecision(
    id: string,
    envelope: string,
    signal: AbortSignal,
  ): Promise<Transition> {
    try {
      await relayService.sendDeviceRequest(
        (api) => api.POST('/inbox/{id}/decision', { params: { path: { id } }, body: { envelope } }),
        { signal },
      );
      return (item) => {
        acceptedAtMsByItemId.set(id, Date.now());
        return updateDecision(item, { delivery: 'sent' });
      };
    } catch (error) {
      if (hasRelayCode(error, 'item_expired')) {
        return applyExpiry;
      }
      if (hasRelayCode(error, 'item_already_decided')) {
        return applyConflict;
      }
      // This includes `item_not_found`: the host helper posts a lost item again.
      if (isRelayFailure(error)) {
        return (item) => item;
      }
      throw error;
    }
  }

  async function sendDecision(itemId: string, signal: AbortSignal): Promise<void> {
    await cache.updateItem(itemId, (item) => updateDecision(item, { wasAttempted: true }));
    const decision = cache.findItem(itemId)?.decision;
    if (!decision?.wasAttempted) {
      return;
    }
    const transition = await postDecision(itemId, decision.envelope, signal);
    // The outcome can arrive before the response does.
    await cache.updateItem(itemId, (item) =>
      isAwaitingOutcome(item) && item.decision?.envelope === decision.envelope
        ? transition(item)
        : item,
    );
  }

  const loop = createRetryLoop(dependencies, async (signal) => {
    // Offline is not an attempt, so the decisions can still be undone.
    if (adapters.network.isOnline()) {
      await Promise.all(listDueItems().map(({ id }) => sendDecision(id, signal)));
    }
    return cache.listItems().some(isAwaitingOutcome) ? 'retry' : 'done';
  });

  // A new registration means that the relay has lost every decision.
  relayService.onRegistered(() => {
    acceptedAtMsByItemId.clear();
    loop.startAttempts();
  });
  return loop;
}
