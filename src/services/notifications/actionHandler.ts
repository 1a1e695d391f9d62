import { getErrorText } from '../../i18n/getErrorText';
import type { Answer } from '../../protocols/envelope/payloads';
import { isAnswerComplete } from '../../protocols/envelope/payloads';
import type { OpenedItem } from '../../types/inbox.types';
import type { NotificationAction } from '../../types/notification.types';
import { AppError, hasErrorCode } from '../../utils/appError';
import { importNativeDecisions } from './nativeDecisions';
import { buildStatusNotification, canApproveShownText } from './notificationContent';
import type { NotificationDependencies } from './notificationService.types';
import { mustOpenAppToAnswer, requireUnlockedApp } from './unlockRules';

/** Returns the function that turns a notification action into an answer or an opened item. */
export function createActionHandler(
  dependencies: NotificationDependencies,
  openItem: (itemId: string) => void,
) {
  const { adapters, errorReporter, i18n, settingsService, inboxService } = dependencies;
  const { pushChannel, notificationResponder, appState, device } = adapters;
  const resultsByActionId = new Map<string, Promise<void>>();

  /** A push can be answered before its item has been polled. */
  async function fetchItem(itemId: string): Promise<OpenedItem | undefined> {
    if (!inboxService.readItem(itemId)) {
      await inboxService.refreshInbox();
    }
    return inboxService.readItem(itemId);
  }

  /** Outside the app there is no toast and no inbox to show the problem. */
  async function showStatus(
    itemId: string,
    text: { title: string; message: string },
  ): Promise<void> {
    const item = inboxService.readItem(itemId);
    if (item && appState.getState() !== 'active') {
      await pushChannel.showNotification(buildStatusNotification(item, text));
    }
  }

  async function sendAnswer(itemId: string, answer: Answer, shownText: string): Promise<void> {
    const item = await fetchItem(itemId);
    if (!item) {
      throw new AppError('requestExpired', `item ${itemId} is not in the inbox`);
    }
    // The OS can report an action again to the next launch.
    if (item.decision?.source === 'notification') {
      return;
    }
    const requiresReview =
      answer.action === 'approve' &&
      !canApproveShownText(item.event, shownText, device.operatingSystem);
    if (requiresReview || !isAnswerComplete(item.event, answer)) {
      openItem(itemId);
      return;
    }
    if (answer.action !== 'deny' && mustOpenAppToAnswer(device, settingsService.getSettings())) {
      openItem(itemId);
      await requireUnlockedApp(dependencies);
    }
    await inboxService.answerItem(itemId, answer, 'notification');
    if (inboxService.readItem(itemId)?.decision?.delivery === 'queued') {
      await showStatus(itemId, i18n.t('notifications:notSent', { returnObjects: true }));
    }
  }

  async function runAction(
    itemId: string,
    { type, shownText, replyText = '' }: NotificationAction,
  ): Promise<void> {
    if (type === 'open') {
      // The Request screen repeats a failed fetch and shows its error.
      await Promise.allSettled([fetchItem(itemId)]);
      openItem(itemId);
    } else if (notificationResponder?.getDecisions()[itemId] !== undefined) {
      await importNativeDecisions(dependencies);
    } else {
      const answer = type === 'reply' ? { action: type, text: replyText } : { action: type };
      await sendAnswer(itemId, answer, shownText);
    }
  }

  async function reportFailure(itemId: string, error: unknown): Promise<void> {
    if (!hasErrorCode(error, 'cancelled')) {
      errorReporter.reportError(error);
      await showStatus(itemId, getErrorText(i18n, error)).catch(errorReporter.reportError);
    }
  }

  return function handleAction(itemId: string, action: NotificationAction): Promise<void> {
    const result =
      resultsByActionId.get(action.id) ??
      runAction(itemId, action).catch((error: unknown) => reportFailure(itemId, error));
    resultsByActionId.set(action.id, result);
    return result;
  };
}
