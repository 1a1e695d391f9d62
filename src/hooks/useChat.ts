import { useMemo, useState } from 'react';
import { AGENT_NAMES } from '../protocols/envelope/payloads';
import type { ChatPane } from '../services/chat/chatPanes';
import { findDefaultPane, findItemPane } from '../services/chat/chatPanes';
import { listChatPanes } from '../services/chat/listChatPanes';
import type { Conversation } from '../services/chat/readConversation';
import { readConversation } from '../services/chat/readConversation';
import { isUnresolved } from '../services/inbox/itemTransitions';
import { isSameTarget } from '../services/sessions/sessionTarget';
import type { OpenedItem } from '../types/inbox.types';
import type { SessionTarget } from '../types/session.types';
import { useAppRuntime } from './useAppRuntime';
import { useInboxStore, useOpenedItem } from './useInboxStore';
import { usePolling } from './usePolling';

const PANE_POLL_INTERVAL_MS = 4_000;
const CONVERSATION_POLL_INTERVAL_MS = 1_200;
const NO_PANES: ChatPane[] = [];

export type Chat = ReturnType<typeof useChat>;

/** Returns the host's requests that the agent has no answer to yet, oldest first. */
function useUnresolvedItems(hostId: string): OpenedItem[] {
  const { inboxService } = useAppRuntime();
  const items = useInboxStore((state) => state.items);
  return useMemo(
    () =>
      items
        .filter(isUnresolved)
        .flatMap(({ id }) => inboxService.readItem(id) ?? [])
        .filter((item) => item.hostId === hostId)
        .reverse(),
    [inboxService, items, hostId],
  );
}

/** The first pane found stays selected, so that a message always goes to the pane on screen. */
function usePaneSelection(panes: ChatPane[], initialPane: ChatPane | undefined) {
  const [selectedKey, selectPane] = useState<string>();
  if (selectedKey === undefined && initialPane) {
    selectPane(initialPane.key);
  }
  const pane = panes.find(({ key }) => key === selectedKey);
  return { pane, selectPane, hasPaneClosed: selectedKey !== undefined && !pane };
}

/** Stays true until the first poll after `hasItem` turns false, since older screens show its dialog. */
function useIsDialogInInbox(hasItem: boolean, screenUpdatedAtMs: number): boolean {
  const [lastScreenWithItemAtMs, setLastScreenWithItemAtMs] = useState<number>();
  if (hasItem && lastScreenWithItemAtMs !== screenUpdatedAtMs) {
    setLastScreenWithItemAtMs(screenUpdatedAtMs);
  }
  return lastScreenWithItemAtMs === screenUpdatedAtMs;
}

/** Polls the host's panes and the selected one's conversation, and adds its inbox items. */
export function useChat(target: SessionTarget, itemId: string | undefined) {
  const { hostId } = target;
  const { runCommand } = useAppRuntime().connectionService.getRemoteHost(hostId);
  const openedItem = useOpenedItem(itemId);
  const unresolvedItems = useUnresolvedItems(hostId);
  const isRelayDown = useInboxStore(({ syncState }) => syncState.status === 'failed');
  const panePoll = usePolling<ChatPane[]>({
    queryKey: ['chatPanes', hostId],
    intervalMs: PANE_POLL_INTERVAL_MS,
    readValue: (_previous, signal) => listChatPanes(runCommand, hostId, signal),
  });
  const panes = panePoll.value ?? NO_PANES;
  const selection = usePaneSelection(
    panes,
    openedItem ? findItemPane(panes, openedItem) : findDefaultPane(panes, target),
  );
  const { pane } = selection;
  const conversationPoll = usePolling<Conversation | undefined>({
    queryKey: ['conversation', hostId, pane?.key],
    intervalMs: CONVERSATION_POLL_INTERVAL_MS,
    isEnabled: pane !== undefined && !panePoll.error,
    readValue: async (previous, signal) =>
      pane && (await readConversation(runCommand, pane, { previous, signal })),
  });

  const items = useMemo(() => {
    if (pane) {
      return unresolvedItems.filter((item) => findItemPane(panes, item) === pane);
    }
    return openedItem
      ? [openedItem]
      : unresolvedItems.filter(
          ({ sessionTarget }) => sessionTarget && isSameTarget(sessionTarget, target),
        );
  }, [pane, panes, unresolvedItems, openedItem, target]);
  const conversation = conversationPoll.value;
  const screen = conversation?.type === 'agent' ? conversation : undefined;
  const currentPoll = pane && !panePoll.error ? conversationPoll : panePoll;
  const paneState = currentPoll.error ? undefined : (screen?.state ?? pane?.state);
  // If SSH works and the relay does not, only a key press can deliver the answer.
  const isOnlySshUp = isRelayDown && !currentPoll.error;
  const hasAnswerableItem = !isOnlySshUp && items.some(({ event }) => event.isAnswerable);
  const isDialogInInbox = useIsDialogInInbox(hasAnswerableItem, conversationPoll.updatedAtMs);
  const dialog = isDialogInInbox ? undefined : screen?.dialog;
  const agent = pane?.agent ?? items[0]?.event.agent;

  return {
    ...selection,
    panes,
    conversation,
    dialog,
    items: dialog ? [] : items,
    agentName: agent && agent !== 'script' ? AGENT_NAMES[agent] : undefined,
    state: items.some(({ status }) => status === 'pending') ? 'waiting' : paneState,
    isLoading: !currentPoll.value && !currentPoll.error,
    error: currentPoll.error,
    refresh: currentPoll.refresh,
    runCommand,
  };
}
