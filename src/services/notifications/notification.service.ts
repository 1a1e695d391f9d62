import { isEqual } from 'es-toolkit';
import { createNanoEvents } from 'nanoevents';
import type { NotificationConfiguration } from '../../types/notification.types';
import type { Unsubscribe } from '../../types/subscription.types';
import { coalesceRuns } from '../../utils/coalesceRuns';
import { combineUnsubscribes } from '../../utils/combineUnsubscribes';
import { isRelayFailure } from '../relay/relayClient';
import { createActionHandler } from './actionHandler';
import { importNativeDecisions } from './nativeDecisions';
import { buildConfiguration } from './notificationConfiguration';
import { createNotificationPresenter } from './notificationPresenter';
import type {
  NotificationDependencies,
  NotificationService,
  NotificationState,
} from './notificationService.types';
import { createPushRegistration } from './pushRegistration';
import { createSharedContextSync } from './sharedContext';
import { mustOpenAppToAnswer } from './unlockRules';

export function createNotificationService(dependencies: NotificationDependencies) {
  const { adapters, i18n, settingsService, deviceRegistry, inboxService } = dependencies;
  const { pushChannel, appState } = adapters;
  const { reportError } = dependencies.errorReporter;
  const events = createNanoEvents<{ change: () => void }>();
  let state: NotificationState = { hasTokenError: false };
  let appliedConfiguration: NotificationConfiguration | undefined;

  const presenter = createNotificationPresenter(dependencies);
  const registration = createPushRegistration(dependencies, { getState: () => state, updateState });
  const handleAction = createActionHandler(dependencies, (itemIdToOpen) =>
    updateState({ itemIdToOpen }),
  );
  const syncNotifications = coalesceRuns(presenter.syncNotifications, reportError);
  const syncSharedContext = coalesceRuns(createSharedContextSync(dependencies), reportError);
  const syncConfiguration = coalesceRuns(applyConfiguration, reportError);

  function updateState(changes: Partial<NotificationState>): void {
    state = { ...state, ...changes };
    events.emit('change');
  }

  async function applyConfiguration(): Promise<void> {
    const opensApp = mustOpenAppToAnswer(adapters.device, settingsService.getSettings());
    const configuration = buildConfiguration(i18n, opensApp);
    if (!isEqual(configuration, appliedConfiguration)) {
      await pushChannel.configureNotifications(configuration);
      appliedConfiguration = configuration;
    }
  }

  /** The language is a setting too, and the core runtime has applied it by now. */
  function applySettings(): void {
    syncConfiguration();
    syncNotifications();
    syncSharedContext();
    registration.syncRegistration();
  }

  function handleInboxChange(): void {
    presenter.trackSyncState();
    syncNotifications();
    syncSharedContext();
  }

  function handleReceivedItem(itemId: string): void {
    if (adapters.notificationResponder?.getDecisions()[itemId] === undefined) {
      presenter.addReceivedItem(itemId);
      syncNotifications();
    } else {
      importNativeDecisions(dependencies).catch(reportError);
    }
  }

  function handlePush(itemId: string): void {
    if (!inboxService.readItem(itemId)) {
      inboxService.refreshInbox().catch((error: unknown) => {
        if (!isRelayFailure(error)) {
          reportError(error);
        }
      });
    }
  }

  /** The user may have answered on the lock screen, or changed the permission in Settings. */
  function readSystemChanges(): void {
    importNativeDecisions(dependencies).catch(reportError);
    pushChannel.getPermission().then((permission) => updateState({ permission }), reportError);
    syncNotifications();
  }

  const notificationService: NotificationService = {
    getState: () => state,
    onChange: (listener) => events.on('change', listener),
    handleAction,
    clearItemToOpen: () => updateState({ itemIdToOpen: undefined }),
    requestPermission: async () =>
      updateState({ permission: await pushChannel.requestPermission() }),
    addVisibleSession(target) {
      const removeSession = presenter.addVisibleSession(target);
      syncNotifications();
      return removeSession;
    },
  };

  return {
    notificationService,

    /** Enough for a background task, whose answer has to dismiss its notification. */
    observeInbox: (): Unsubscribe =>
      combineUnsubscribes([
        inboxService.onChange(handleInboxChange),
        inboxService.onItemReceived(handleReceivedItem),
      ]),

    startNotifications: (): Unsubscribe => {
      applySettings();
      readSystemChanges();
      return combineUnsubscribes([
        settingsService.onChange(applySettings),
        deviceRegistry.onChange(applySettings),
        events.on('change', registration.syncRegistration),
        appState.onChange((nextState) => {
          if (nextState === 'active') {
            readSystemChanges();
          }
        }),
        pushChannel.onMessage(handlePush),
        pushChannel.onAction((itemId, action) => {
          handleAction(itemId, action).catch(reportError);
        }),
      ]);
    },

    dispose: registration.dispose,
  };
}
