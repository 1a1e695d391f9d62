import type { Chat } from '../../hooks/useChat';
import type { ChatPane } from '../../services/chat/chatPanes';
import type { Conversation } from '../../services/chat/readConversation';
import type { ChatMessage, PaneDialog, ToolCall } from '../../types/chat.types';
import type { OpenedItem } from '../../types/inbox.types';

export type ChatRow = { key: string } & (
  | { type: 'message'; message: ChatMessage }
  /** Consecutive tool calls form one card. */
  | { type: 'tool'; toolCall: ToolCall; isFirst: boolean; isLast: boolean }
  | { type: 'plainText'; text: string }
  | { type: 'item'; item: OpenedItem }
  | { type: 'dialog'; dialog: PaneDialog; pane: ChatPane }
  | { type: 'working'; agentName: string }
  | { type: 'earlierMessages' }
);

type ChatContents = Pick<
  Chat,
  'conversation' | 'items' | 'dialog' | 'pane' | 'state' | 'agentName'
>;

function buildConversationRows(conversation: Conversation, isWaiting: boolean): ChatRow[] {
  if (conversation.type === 'plainText') {
    return conversation.text === '' ? [] : [{ ...conversation, key: 'plainText' }];
  }
  const lastEntry = conversation.entries.at(-1);
  // The request's own card shows the call that the agent is asking about.
  const endsWithRequest = isWaiting && lastEntry?.type === 'tool' && lastEntry.status === 'running';
  const entries = endsWithRequest ? conversation.entries.slice(0, -1) : conversation.entries;
  const rows = entries.map((entry, index): ChatRow =>
    entry.type === 'tool'
      ? {
          key: entry.id,
          type: 'tool',
          toolCall: entry,
          isFirst: entries[index - 1]?.type !== 'tool',
          isLast: entries[index + 1]?.type !== 'tool',
        }
      : { key: entry.id, type: 'message', message: entry },
  );
  return conversation.transcript?.hasEarlierEntries
    ? [{ key: 'earlierMessages', type: 'earlierMessages' }, ...rows]
    : rows;
}

export function isRequestRow({ type }: ChatRow): boolean {
  return type === 'item' || type === 'dialog';
}

export function buildChatRows({
  conversation,
  items,
  dialog,
  pane,
  state,
  agentName,
}: ChatContents): ChatRow[] {
  const rows = conversation ? buildConversationRows(conversation, state === 'waiting') : [];
  rows.push(...items.map((item): ChatRow => ({ key: item.id, type: 'item', item })));
  if (dialog && pane) {
    rows.push({ key: dialog.screenSuffix, type: 'dialog', dialog, pane });
  }
  if (conversation && state === 'working' && agentName) {
    rows.push({ key: 'working', type: 'working', agentName });
  }
  return rows;
}
