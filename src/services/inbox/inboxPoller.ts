import { createNanoEvents } from 'nanoevents';
import type { PlatformAdapters } from '../../platform/platformAdapters.types';
import type { InboxSyncState } from '../../types/inbox.types';
import type { Unsubscribe } from '../../types/subscription.types';
import { toAppError } from '../../utils/appError';
import type { BackgroundActivityService } from '../backgroundActivity.service';
import type { ErrorReporter } from '../errorReporter';
import type { PairingRegistry } from '../pairing/pairingRegistry';
import { createRetryLoop } from '../retryLoop';
import type { SettingsService } from '../settings.service';
import type { InboxFeed } from './inboxFeed';

const LONG_POLL_TIMEOUT_SECONDS = 50;
/** An empty response that comes sooner is followed by a backoff delay, to avoid a tight loop. */
const MIN_EMPTY_POLL_DURATION_MS = 1_000;

export interface InboxPollerDependencies {
  adapters: Pick<PlatformAdapters, 'network' | 'appState' | 'device'>;
  errorReporter: ErrorReporter;
  settingsService: SettingsService;
  backgroundActivityService: BackgroundActivityService;
  pairingRegistry: PairingRegistry;
}

/** Long-polls while a computer is paired: in the foreground, and on Android in the background. */
export function createInboxPoller(dependencies: InboxPollerDependencies, feed: InboxFeed) {
  const { adapters, settingsService, backgroundActivityService, pairingRegistry } = dependencies;
  const events = createNanoEvents<{ change: () => void }>();
  const subscriptions: Unsubscribe[] = [];
  let syncState: InboxSyncState = { status: 'idle' };
  let releaseHold: Unsubscribe | undefined;
  let isPolling = false;

  function setSyncState(nextState: InboxSyncState): void {
    if (nextState.status !== syncState.status || nextState.status === 'failed') {
      syncState = nextState;
      events.emit('change');
    }
  }

  async function fetchPage(timeoutSeconds: number, signal?: AbortSignal) {
    try {
      const page = await feed.fetchPage(timeoutSeconds, signal);
      setSyncState({ status: 'synced' });
      return page;
    } catch (error) {
      if (!signal?.aborted) {
        setSyncState({ status: 'failed', error: toAppError(error) });
      }
      throw error;
    }
  }

  const pollLoop = createRetryLoop(dependencies, async (signal) => {
    // A request that does not wait shows within the 10 s timeout whether the relay is reachable.
    if (syncState.status !== 'synced') {
      await fetchPage(0, signal);
      return 'continue';
    }
    const startedAtMs = Date.now();
    const { isEmpty } = await fetchPage(LONG_POLL_TIMEOUT_SECONDS, signal);
    return isEmpty && Date.now() - startedAtMs < MIN_EMPTY_POLL_DURATION_MS ? 'retry' : 'continue';
  });

  function updateHold(isRequired: boolean): void {
    if (isRequired) {
      releaseHold ??= backgroundActivityService.acquireHold('inbox');
    } else {
      releaseHold?.();
      releaseHold = undefined;
    }
  }

  function updatePolling(): void {
    const activePairings = pairingRegistry.listPairings().filter(({ state }) => state === 'active');
    // Without a pairing's keys, the cursor would move past its items.
    const isPaired =
      activePairings.length > 0 && activePairings.every(({ id }) => pairingRegistry.hasKeys(id));
    const canPollInBackground =
      adapters.device.operatingSystem === 'android' && settingsService.getSettings().pushEnabled;
    const shouldPoll =
      isPaired && (canPollInBackground || adapters.appState.getState() !== 'background');

    updateHold(isPaired && canPollInBackground);
    if (shouldPoll && !isPolling) {
      setSyncState({ status: 'loading' });
      pollLoop.startAttempts();
    } else if (!shouldPoll) {
      pollLoop.stopAttempts();
      setSyncState({ status: 'idle' });
    }
    isPolling = shouldPoll;
  }

  return {
    getSyncState: () => syncState,
    onChange: (listener: () => void) => events.on('change', listener),

    fetchAllPages: async () => {
      let hasMore = true;
      while (hasMore) {
        ({ hasMore } = await fetchPage(0));
      }
      // Ends a backoff delay, now that the relay is known to be reachable.
      if (isPolling) {
        pollLoop.startAttempts();
      }
    },

    startPolling(): void {
      for (const source of [pairingRegistry, settingsService, adapters.appState]) {
        subscriptions.push(source.onChange(updatePolling));
      }
      updatePolling();
    },

    dispose(): void {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      pollLoop.dispose();
      updateHold(false);
    },
  };
}
