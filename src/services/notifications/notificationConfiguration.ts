import type { i18n as I18n } from 'i18next';
import { itemKindSchema } from '../../protocols/envelope/payloads';
import type { NotificationButton, NotificationConfiguration } from '../../types/notification.types';

/** `opensApp` applies to Approve and Reply: see `mustOpenAppToAnswer`. */
export function buildConfiguration(i18n: I18n, opensApp: boolean): NotificationConfiguration {
  const approveButton: NotificationButton = {
    type: 'approve',
    title: i18n.t('inbox:actions.approve'),
    requiresUnlock: true,
    opensApp,
  };
  const denyButton: NotificationButton = {
    type: 'deny',
    title: i18n.t('inbox:actions.deny'),
    requiresUnlock: false,
    opensApp: false,
  };
  const reviewButton: NotificationButton = {
    type: 'open',
    title: i18n.t('inbox:actions.review'),
    requiresUnlock: true,
    opensApp: true,
  };
  const buildReplyButton = (
    placeholder: string,
    submitButtonTitle: string,
  ): NotificationButton => ({
    type: 'reply',
    title: i18n.t('inbox:actions.reply'),
    requiresUnlock: true,
    opensApp,
    textInput: { placeholder, submitButtonTitle },
  });
  const denyWithTextButton = buildReplyButton(
    i18n.t('inbox:reply.approvalPlaceholder'),
    i18n.t('inbox:reply.denyAndSend'),
  );
  const answerButton = buildReplyButton(
    i18n.t('inbox:reply.fieldLabel'),
    i18n.t('notifications:send'),
  );

  return {
    categories: [
      { id: 'approval', buttons: [approveButton, denyButton, denyWithTextButton] },
      { id: 'review', buttons: [reviewButton, denyButton, denyWithTextButton] },
      { id: 'question', buttons: [answerButton] },
    ],
    channels: itemKindSchema.options.map((id) => ({
      id,
      name: i18n.t(`notifications:kinds.${id}.title`),
    })),
  };
}
