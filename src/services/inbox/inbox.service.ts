import { noop } from 'es-toolkit';
import type { Answer } from '../../protocols/envelope/payloads';
import type {
  DecisionSource,
  InboxItem,
  InboxSyncState,
  OpenedItem,
} from '../../types/inbox.types';
import type { Unsubscribe } from '../../types/subscription.types';
import { AppError, hasErrorCode } from '../../utils/appError';
import { combineUnsubscribes } from '../../utils/combineUnsubscribes';
import { createClosedItemError, requireValidAnswer } from './answerRules';
import { createDecisionSender } from './decisionSender';
import type { InboxFeedDependencies } from './inboxFeed';
import { createInboxFeed } from './inboxFeed';
import type { InboxPollerDependencies } from './inboxPoller';
import { createInboxPoller } from './inboxPoller';
import { createItemExpiry } from './itemExpiry';
import { applyDecision, canUndoAnswer } from './itemTransitions';

export interface InboxService {
  /** Newest first. An unchanged item keeps its object identity. */
  listItems: () => readonly InboxItem[];
  /** Decrypts the item, so call it only for what is shown. A corrupt item is fetched again. */
  readItem: (itemId: string) => OpenedItem | undefined;
  getSyncState: () => InboxSyncState;
  onChange: (listener: () => void) => Unsubscribe;
  /** Fires once per item, when it is first cached. It may have been resolved by then. */
  onItemReceived: (listener: (itemId: string) => void) => Unsubscribe;
  /** Fetches every change now. It needs only a loaded runtime. */
  refreshInbox: () => Promise<void>;
  /**
   * Stores the answer, and resolves after one attempt to send it; if that failed, it stays queued.
   * It needs only a loaded runtime. Rejects with `requestExpired` or `requestAlreadyAnswered`.
   */
  answerItem: (itemId: string, answer: Answer, source?: DecisionSource) => Promise<void>;
  /** Like `answerItem`, for a decision that native code sealed and may already have sent. */
  importDecision: (itemId: string, envelope: string) => Promise<void>;
  /** Rejects with `answerAlreadySent` after the first attempt to send the answer. */
  undoAnswer: (itemId: string) => Promise<void>;
}

export function createInboxService(dependencies: InboxFeedDependencies & InboxPollerDependencies) {
  const { errorReporter, pairingRegistry, cache, cipher } = dependencies;
  const feed = createInboxFeed(dependencies);
  const poller = createInboxPoller(dependencies, feed);
  const sender = createDecisionSender(dependencies);
  const expiry = createItemExpiry(dependencies);

  function decryptItem(itemId: string): OpenedItem | undefined {
    const item = cache.findItem(itemId);
    const pairing = item && pairingRegistry.findPairing(item.pairingId);
    if (!item || !pairing) {
      return undefined;
    }
    const { hostId, computerName } = pairing;
    return {
      ...item,
      hostId,
      computerName,
      sessionTarget: hostId && item.session ? { hostId, ...item.session } : undefined,
      event: cipher.readEvent(item),
      answer: item.decision && cipher.readAnswer(item, item.decision.envelope),
      outcome: item.outcomeEnvelope ? cipher.readOutcome(item, item.outcomeEnvelope) : undefined,
    };
  }

  async function refetchItem(itemId: string): Promise<void> {
    await cache.discardItem(itemId);
    // The sync state reports a failure, and the poller tries again.
    await poller.fetchAllPages().catch(noop);
  }

  function readItem(itemId: string): OpenedItem | undefined {
    try {
      return decryptItem(itemId);
    } catch (error) {
      if (!hasErrorCode(error, 'envelopeInvalid')) {
        throw error;
      }
      refetchItem(itemId).catch(errorReporter.reportError);
      return undefined;
    }
  }

  /** A notification can be answered before its item has been polled. */
  async function requireCachedItem(itemId: string): Promise<InboxItem> {
    if (!cache.findItem(itemId)) {
      await poller.fetchAllPages();
    }
    const item = cache.findItem(itemId);
    if (!item) {
      throw new AppError('requestExpired', `item ${itemId} is not in the inbox`);
    }
    return item;
  }

  async function submitDecision(
    itemId: string,
    decision: { envelope: string; source: DecisionSource; wasAttempted: boolean },
  ): Promise<void> {
    await expiry.expireItems();
    await cache.updateItem(itemId, (item) => {
      if (item.status !== 'pending') {
        throw createClosedItemError(item);
      }
      const answer = cipher.readAnswer(item, decision.envelope);
      const decidedAt = new Date().toISOString();
      return applyDecision(item, answer, { ...decision, decidedAt, delivery: 'queued' });
    });
    await sender.runNow();
    const item = cache.findItem(itemId);
    if (item?.decision?.delivery === 'unconfirmed') {
      throw createClosedItemError(item);
    }
  }

  const inboxService: InboxService = {
    listItems: cache.listItems,
    readItem,
    getSyncState: poller.getSyncState,
    onItemReceived: feed.onItemReceived,
    refreshInbox: poller.fetchAllPages,
    onChange: (listener) =>
      combineUnsubscribes([cache.onChange(listener), poller.onChange(listener)]),
    async answerItem(itemId, answer, source = 'app') {
      const item = await requireCachedItem(itemId);
      requireValidAnswer(cipher.readEvent(item), answer);
      const envelope = cipher.sealAnswer(item, answer);
      await submitDecision(itemId, { envelope, source, wasAttempted: false });
    },
    async importDecision(itemId, envelope) {
      const item = await requireCachedItem(itemId);
      if (item.decision?.envelope !== envelope) {
        await submitDecision(itemId, { envelope, source: 'notification', wasAttempted: true });
      }
    },
    undoAnswer: (itemId) =>
      cache.updateItem(itemId, (item) => {
        if (!canUndoAnswer(item)) {
          throw new AppError('answerAlreadySent', `item ${itemId} has no unsent decision`);
        }
        return { ...item, status: 'pending', decision: undefined };
      }),
  };

  return {
    inboxService,
    startInbox: () => {
      expiry.startTimer();
      poller.startPolling();
      sender.startAttempts();
    },
    dispose: () => {
      expiry.dispose();
      poller.dispose();
      sender.dispose();
    },
  };
}
