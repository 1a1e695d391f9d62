// targets/notification-service/InboxRequest.swift builds the same body and category for a push.
import type { i18n as I18n } from 'i18next';
import type { DeviceInfo } from '../../platform/device.types';
import type { AgentEvent, EventContent } from '../../protocols/envelope/payloads';
import {
  AGENT_NAMES,
  getAllowedActions,
  hasMultipleQuestions,
} from '../../protocols/envelope/payloads';
import type { OpenedItem } from '../../types/inbox.types';
import type { LocalNotification, NotificationCategoryId } from '../../types/notification.types';
import { revealHiddenCharacters } from '../../utils/hiddenCharacters';

type OperatingSystem = DeviceInfo['operatingSystem'];

export const MAX_TEXT_LENGTH = 160;

/** iOS shows buttons only on an expanded notification. Android also shows them under one line. */
export const MAX_APPROVABLE_LENGTHS: Record<OperatingSystem, number> = { ios: 120, android: 32 };

/**
 * Matches anything but printable ASCII, whose width is bounded and which hides nothing. It also
 * matches `%`, which iOS treats as a format character. A string, because Swift compiles it too.
 */
export const UNAPPROVABLE_PATTERN = '[^\\x20-\\x24\\x26-\\x7E]';

export function getAgentNames(i18n: I18n): Record<AgentEvent['agent'], string> {
  return { ...AGENT_NAMES, script: i18n.t('inbox:script') };
}

function describeContent(content: EventContent): string {
  switch (content.type) {
    case 'edit':
      return content.filePaths.join('\n');
    case 'tool':
      return `${content.toolName}\n${content.text}`;
    case 'question': {
      const options = content.questions.length === 1 ? content.questions[0]?.options : undefined;
      const labels = options?.map(({ label }) => label).join(' · ');
      return labels ? `${content.text}\n${labels}` : content.text;
    }
    default:
      return content.text;
  }
}

function truncateText(text: string): string {
  // A code point takes at most two UTF-16 units.
  const prefix = Array.from(text.slice(0, MAX_TEXT_LENGTH * 2))
    .slice(0, MAX_TEXT_LENGTH)
    .join('');
  return prefix === text ? text : `${prefix}…`;
}

function getBody({ content, notice }: AgentEvent): string {
  const paragraphs = [truncateText(describeContent(content)), notice];
  return revealHiddenCharacters(paragraphs.filter(Boolean).join('\n\n'));
}

function isShownWhole({ type, text }: EventContent, operatingSystem: OperatingSystem): boolean {
  return (
    type === 'command' &&
    text.length > 0 &&
    text.length <= MAX_APPROVABLE_LENGTHS[operatingSystem] &&
    !new RegExp(UNAPPROVABLE_PATTERN).test(text)
  );
}

function getCategoryId(
  event: AgentEvent,
  operatingSystem: OperatingSystem,
): NotificationCategoryId | undefined {
  const { content } = event;
  const allowedActions = getAllowedActions(event);
  if (allowedActions.length === 0) {
    return undefined;
  }
  if (content.type === 'question') {
    // A notification has only one text field.
    return hasMultipleQuestions(event) ? undefined : 'question';
  }
  const isApprovable = allowedActions.includes('approve') && isShownWhole(content, operatingSystem);
  return isApprovable ? 'approval' : 'review';
}

/** A relay can push any text with any buttons, so the button alone proves nothing. */
export function canApproveShownText(
  event: AgentEvent,
  shownText: string,
  operatingSystem: OperatingSystem,
): boolean {
  return getCategoryId(event, operatingSystem) === 'approval' && shownText === getBody(event);
}

function getSubtitle({ computerName, event }: OpenedItem): string {
  return [computerName, revealHiddenCharacters(event.project)].filter(Boolean).join(' · ');
}

export function buildItemNotification(
  i18n: I18n,
  item: OpenedItem,
  operatingSystem: OperatingSystem,
): LocalNotification {
  const { id: itemId, pairingId, kind, event, payloadEncrypted } = item;
  return {
    // Equal to the collapse id of the item's push, so that either replaces the other.
    id: itemId,
    title: i18n.t(`inbox:summary.${event.content.type}`, {
      agent: getAgentNames(i18n)[event.agent],
    }),
    subtitle: getSubtitle(item),
    body: getBody(event),
    categoryId: getCategoryId(event, operatingSystem),
    data: { type: 'event', pairingId, itemId, kind, envelope: payloadEncrypted },
  };
}

export function buildStatusNotification(
  item: OpenedItem,
  { title, message }: { title: string; message: string },
): LocalNotification {
  const { id: itemId, pairingId, kind } = item;
  return {
    // Differs from itemId, so that a concurrent dismissal of the item's notification misses it.
    id: `${itemId}-status`,
    title,
    subtitle: getSubtitle(item),
    body: message,
    data: { type: 'status', pairingId, itemId, kind },
  };
}
